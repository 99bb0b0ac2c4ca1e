import type { FlashListRef } from '@shopify/flash-list';
import type { Posting } from '@single-shift/api-client';
import { hashKey } from '@tanstack/react-query';
import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/paged-list';
import { PostingCard } from '../../components/posting-card';
import { SaveSearchButton } from '../../components/save-search-button';
import { useIsOnline } from '../../data/connection';
import { type Search, useSearch } from '../../data/postings';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { SearchIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { CLEAR, clearFilters } from './filters';

const TEXT = {
  none: { ja: '条件に合うシフトがありません', en: 'No shifts match' },
  widen: {
    ja: '日付や条件、場所を変えてみてください。',
    en: 'Try another day, fewer filters or another place.',
  },
};

/** Keyed by id, reordered cards would only be moved, and a screen reader would keep the old order. */
const placeOf = (_posting: Posting, index: number) => String(index);
const cardOf = (posting: Posting) => <PostingCard posting={posting} />;

/** One search's cards are filled in again for the next, which is far quicker than making new ones. */
export const ResultsList = memo(function ResultsList({ search }: { search: Search }) {
  const { t } = useLanguage();
  const shown = useDeferredValue(search);
  const results = useSearch(shown, { keepsLast: useIsOnline() });
  const shownKey = hashKey([shown]);
  const isOutdated = results.isPlaceholderData || shownKey !== hashKey([search]);

  const list = useRef<FlashListRef<Posting>>(null);
  // oxlint-disable-next-line react/exhaustive-effect-dependencies -- each search starts at its top
  useEffect(() => list.current?.scrollToTop(), [shownKey]);

  const empty = (
    <Placeholder icon={SearchIcon} title={t(TEXT.none)} body={t(TEXT.widen)}>
      <Button kind="secondary" label={t(CLEAR)} onPress={clearFilters} />
    </Placeholder>
  );
  return (
    <Column fill aria-hidden={isOutdated} style={isOutdated && styles.outdated}>
      <PagedList
        ref={list}
        query={results}
        keyOf={placeOf}
        header={<SaveSearchButton />}
        empty={empty}
      >
        {cardOf}
      </PagedList>
    </Column>
  );
});

const styles = StyleSheet.create({ outdated: { opacity: 0.5, pointerEvents: 'none' } });
