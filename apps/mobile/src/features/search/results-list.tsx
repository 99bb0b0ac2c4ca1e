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
import { Column } from '../../ui/layout';
import { NoResults } from './no-results';

/** Keyed by id, reordered cards would only be moved, and a screen reader would keep the old order. */
const placeOf = (_posting: Posting, index: number) => String(index);
const cardOf = (posting: Posting) => <PostingCard posting={posting} />;

/** One search's cards are filled in again for the next, which is far quicker than making new ones. */
export const ResultsList = memo(function ResultsList({ search }: { search: Search }) {
  const shown = useDeferredValue(search);
  const results = useSearch(shown, { keepsLast: useIsOnline() });
  const shownKey = hashKey([shown]);
  const isOutdated = results.isPlaceholderData || shownKey !== hashKey([search]);

  const list = useRef<FlashListRef<Posting>>(null);
  // oxlint-disable-next-line react/exhaustive-effect-dependencies -- each search starts at its top
  useEffect(() => list.current?.scrollToTop(), [shownKey]);

  return (
    <Column fill aria-hidden={isOutdated} style={isOutdated && styles.outdated}>
      <PagedList
        ref={list}
        query={results}
        keyOf={placeOf}
        header={<SaveSearchButton />}
        empty={<NoResults search={shown} />}
      >
        {cardOf}
      </PagedList>
    </Column>
  );
});

const styles = StyleSheet.create({ outdated: { opacity: 0.5, pointerEvents: 'none' } });
