import type { Page } from '@single-shift/api-client';
import type { InfiniteData } from '@tanstack/react-query';
import { itemsOf } from '@single-shift/api-client';
import { queryClient } from './query-client';

export { itemsOf };

interface Cached<Item> {
  item: Item;
  fetchedAt: number;
}

/** Every item of the cached lists of one kind, the freshest first. */
export function cachedItems<Item>(kind: string): Cached<Item>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [kind] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) =>
      itemsOf(state.data as InfiniteData<Page<Item>> | undefined).map((item) => ({
        item,
        fetchedAt: state.dataUpdatedAt,
      })),
    );
}

/** Options that start one record from a list that already holds it: at once, and offline too. */
export const startingFrom = <Item extends { id: string }>(
  id: string,
  cached: () => Cached<Item>[],
) => {
  const find = () => cached().find(({ item }) => item.id === id);
  return {
    initialData: () => find()?.item,
    initialDataUpdatedAt: () => find()?.fetchedAt,
    staleTime: 0,
  };
};
