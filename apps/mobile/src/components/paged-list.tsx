import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Page } from '@single-shift/api-client';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import {
  Activity,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../data/connection';
import { itemsOf } from '../data/paging';
import { refreshAll } from '../data/query-client';
import { Column } from '../ui/layout';
import { space } from '../ui/theme';
import { NoDataYet } from './query-view';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  keyOf: (item: Item, index: number) => string;
  /** While it is the same function, only an item that changes is drawn again. */
  children: (item: Item) => ReactElement;
  empty: ReactElement | null;
  header?: ReactNode;
  /** The first item is at the bottom, as in a conversation. */
  inverted?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const Gap = () => <View style={{ height: space.md }} />;

/**
 * A browser gives no size to a screen behind another. A list that measured itself there would draw
 * every item that it has, and lose its place.
 */
function StillWhileBehind({ children }: { children: ReactNode }) {
  const isLaidOut = useIsFocused() || Platform.OS !== 'web';
  return <Activity mode={isLaidOut ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function PagedList<Item>({
  query,
  keyOf,
  children,
  empty,
  header,
  inverted,
  ref,
}: Props<Item>) {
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

  const items = useMemo(() => itemsOf(query.data), [query.data]);
  const renderItem = useCallback(({ item }: { item: Item }) => children(item), [children]);
  return (
    <StillWhileBehind>
      <FlashList
        ref={ref}
        data={items}
        inverted={inverted}
        keyExtractor={keyOf}
        renderItem={renderItem}
        // Inverted, a separator falls on the wrong side of its item, so items bring their own margin.
        ItemSeparatorComponent={inverted ? undefined : Gap}
        ListHeaderComponent={
          header ? <Column style={{ paddingBottom: space.md }}>{header}</Column> : null
        }
        ListEmptyComponent={
          query.data && !query.isPlaceholderData ? (
            query.hasNextPage ? null : (
              empty
            )
          ) : (
            <NoDataYet query={query} />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? (
            <NoDataYet query={{ error: query.error, isPaused: !isOnline, refetch: loadMore }} />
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
    </StillWhileBehind>
  );
}
