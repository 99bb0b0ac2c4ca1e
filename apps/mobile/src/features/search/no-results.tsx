import { changeFilters } from '../../data/local-state';
import type { Search } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { SearchIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { CLEAR, clearFilters, useHasFiltersToClear } from './filters';

const TEXT = {
  none: { ja: '条件に合うシフトがありません', en: 'No shifts match' },
  widen: {
    ja: '日付や条件、場所を変えてみてください。',
    en: 'Try another day, fewer filters or another place.',
  },
  everywhere: { ja: '全国からさがす', en: 'Search all Japan' },
};

/** Offers the next step that would widen the search, while there is one. */
export function NoResults({ search }: { search: Search }) {
  const { t } = useLanguage();
  const widening = useHasFiltersToClear()
    ? { label: t(CLEAR), onPress: clearFilters }
    : search.prefecture && {
        label: t(TEXT.everywhere),
        onPress: () => changeFilters({ prefecture: null }),
      };
  return (
    <Placeholder icon={SearchIcon} title={t(TEXT.none)} body={t(TEXT.widen)}>
      {widening ? <Button kind="secondary" {...widening} /> : null}
    </Placeholder>
  );
}
