import type { Posting } from '@single-shift/api-client';
import { PagedList } from '../../components/paged-list';
import { PostingCard } from '../../components/posting-card';
import { type Search, useSearch } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { SearchIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { CLEAR, clearFilters } from './filters';

const TEXT = {
  none: { ja: '条件に合うシフトがありません', en: 'No shifts match' },
  widen: {
    ja: '日付や条件、場所を変えてみてください。',
    en: 'Try another day, fewer filters or another place.',
  },
};

export function ResultsList({ search }: { search: Search }) {
  const { t } = useLanguage();
  const empty = (
    <Placeholder icon={SearchIcon} title={t(TEXT.none)} body={t(TEXT.widen)}>
      <Button kind="secondary" label={t(CLEAR)} onPress={clearFilters} />
    </Placeholder>
  );
  return (
    <PagedList<Posting>
      key={JSON.stringify(search)}
      query={useSearch(search)}
      keyOf={(posting) => posting.id}
      empty={empty}
    >
      {(posting) => <PostingCard posting={posting} />}
    </PagedList>
  );
}
