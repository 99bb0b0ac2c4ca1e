import { cursorPaging, itemsOf, type Page, type Problem, unwrap } from '@single-shift/api-client';
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** For lists that staff watch, such as who is running late. */
export const LIVE = { refetchInterval: 3000 };
export const FRESH = { refetchInterval: 15_000 };

type Call<Reply> = Promise<{ data?: Reply; error?: Problem; response: Response }>;

type FetchPage<Reply> = (cursor: string | undefined) => Call<Reply>;

export const pagedQuery = <Reply extends Page<unknown>>(
  queryKey: unknown[],
  fetchPage: FetchPage<Reply>,
) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => unwrap(fetchPage(pageParam)),
    ...cursorPaging,
  });

export function usePaged<Item, Extra = unknown>(
  queryKey: unknown[],
  fetchPage: FetchPage<Page<Item> & Extra>,
  options?: typeof LIVE,
) {
  const query = useInfiniteQuery({
    ...pagedQuery(queryKey, fetchPage),
    placeholderData: keepPreviousData,
    ...options,
  });
  return { query, items: itemsOf<Item>(query.data) };
}

export interface Paged<Item> {
  query: UseInfiniteQueryResult;
  items: Item[];
}

/** Every item of a list, fetching the pages that are still to come. */
export async function loadWhole<Item>(
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>,
): Promise<Item[]> {
  if (!query.hasNextPage) return itemsOf(query.data);
  return loadWhole(await query.fetchNextPage({ throwOnError: true }));
}
