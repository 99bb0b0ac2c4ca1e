import { cursorPaging, itemsOf, type Page, type Problem, unwrap } from '@single-shift/api-client';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** For lists that staff watch, such as who is running late. */
export const LIVE = { refetchInterval: 3000 };
export const FRESH = { refetchInterval: 15_000 };

type Call<Reply> = Promise<{ data?: Reply; error?: Problem; response: Response }>;

export function usePaged<Item, Extra = unknown>(
  queryKey: unknown[],
  fetchPage: (cursor: string | undefined) => Call<Page<Item> & Extra>,
  options?: typeof LIVE,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => unwrap(fetchPage(pageParam)),
    ...cursorPaging,
    placeholderData: keepPreviousData,
    ...options,
  });
  return { query, items: itemsOf<Item>(query.data) };
}

export interface Paged<Item> {
  query: UseInfiniteQueryResult;
  items: Item[];
}
