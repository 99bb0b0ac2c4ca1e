import {
  type Application,
  cursorPaging,
  type paths,
  type Posting,
  unwrap,
} from '@single-shift/api-client';
import { dayOf } from '@single-shift/rules';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { useNow } from './clock';
import { type Filters, useLocalState } from './local-state';
import { useViewer } from './me';
import { cachedItems, startingFrom } from './paging';
import { knownPosition } from './position';

type Search = NonNullable<paths['/postings']['get']['parameters']['query']>;

/** The saved filters as they apply today: past dates dropped, and the prefecture settled. */
export function useFilters() {
  const { dateFrom, dateTo, prefecture, eligibleOnly, ...rest } = useLocalState(
    (state) => state.filters,
  );
  const { prefecture: ownPrefecture, hasLimits } = useViewer().data ?? {};
  const today = dayOf(useNow());
  const dates =
    dateFrom && dateTo && dateTo >= today
      ? { dateFrom: dateFrom < today ? today : dateFrom, dateTo }
      : {};
  return {
    ...rest,
    ...dates,
    eligibleOnly: (eligibleOnly ?? hasLimits) || undefined,
    prefecture: (prefecture === undefined ? ownPrefecture : prefecture) ?? undefined,
  } satisfies Filters;
}

export const useSearch = (search: Search) =>
  useInfiniteQuery({
    queryKey: ['postings', search],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET('/postings', {
          params: { query: { ...search, ...knownPosition(), cursor } },
          signal,
        }),
      ),
    ...cursorPaging,
  });

const cachedPostings = () =>
  [
    ...cachedItems<Posting>('postings'),
    ...cachedItems<Application>('applications').map(({ item, fetchedAt }) => ({
      item: item.posting,
      fetchedAt,
    })),
  ].sort((a, b) => b.fetchedAt - a.fetchedAt);

export const usePosting = (id: string) =>
  useQuery({
    queryKey: ['posting', id],
    queryFn: () => unwrap(api.GET('/postings/{id}', { params: { path: { id } } })),
    ...startingFrom(id, cachedPostings),
  });

export const useAreas = (prefecture: string | undefined) =>
  useQuery({
    queryKey: ['areas', prefecture],
    queryFn: prefecture
      ? () => unwrap(api.GET('/areas', { params: { query: { prefecture } } }))
      : skipToken,
  });
