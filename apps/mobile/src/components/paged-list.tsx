import { FlashList } from '@shopify/flash-list';
import type { Page } from '@single-shift/api-client';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../data/connection';
import { itemsOf } from '../data/paging';
import { refreshAll } from '../data/query-client';
import { Column } from '../ui/layout';
import { space } from '../ui/theme';
import { NoDataYet } from './query-view';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  keyOf: (item: Item) => string;
  children: (item: Item) => ReactElement;
  empty: ReactElement | null;
  header?: ReactNode;
  /** The first item is at the bottom, as in a conversation. */
  inverted?: boolean;
}

const Gap = () => <View style={{ height: space.md }} />;

export function PagedList<Item>({ query, keyOf, children, empty, header, inverted }: Props<Item>) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isPulled, setIsPulled] = useState(false);

  function refresh(): void {
    setIsPulled(true);
    void refreshAll().finally(() => setIsPulled(false));
  }
  const loadMore = () => query.fetchNextPage({ cancelRefetch: false });

  // A filter that little passes can give an empty page with more to come, and no end to reach.
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isSieving =
    hasNextPage && !isFetching && !isError && query.data?.pages.at(-1)?.items.length === 0;
  useEffect(() => {
    if (isSieving) void fetchNextPage();
  }, [isSieving, fetchNextPage]);

  return (
    <FlashList
      data={itemsOf(query.data)}
      inverted={inverted}
      keyExtractor={keyOf}
      renderItem={({ item }) => children(item)}
      // Inverted, a separator falls on the wrong side of its item, so items bring their own margin.
      ItemSeparatorComponent={inverted ? undefined : Gap}
      ListHeaderComponent={
        header ? <Column style={{ paddingBottom: space.md }}>{header}</Column> : null
      }
      ListEmptyComponent={
        query.data ? query.hasNextPage ? null : empty : <NoDataYet query={query} />
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <NoDataYet query={{ ...query, isPaused: !isOnline, refetch: loadMore }} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && void loadMore()}
      onEndReachedThreshold={1}
      refreshing={isPulled && isOnline}
      onRefresh={refresh}
      // A new item at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: space.lg,
        paddingBottom: space.xl + insets.bottom,
      }}
    />
  );
}
