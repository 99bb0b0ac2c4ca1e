import { type Application, cursorPaging, type Posting, unwrap } from '@single-shift/api-client';
import { addDays, COUNTED_DAYS, dayOf, type SearchQuery } from '@single-shift/rules';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from './api';
import { useNow } from './clock';
import { useLocalState } from './local-state';
import { useViewer } from './me';
import { cachedItems, startingFrom } from './paging';
import { knownPosition } from './position';
import { FRESH_MS } from './query-client';

export type Search = Omit<SearchQuery, 'lat' | 'lng'>;

/** The saved filters as they apply today: past dates dropped, and the place settled. */
export function useFilters(): Search {
  const saved = useLocalState((state) => state.filters);
  const { prefecture: ownPrefecture, hasLimits } = useViewer().data ?? {};
  const today = dayOf(useNow());
  return useMemo(() => {
    const { dateFrom, dateTo, prefecture = ownPrefecture, bounds, eligibleOnly, ...rest } = saved;
    const dates =
      dateFrom && dateTo && dateTo >= today
        ? { dateFrom: dateFrom < today ? today : dateFrom, dateTo }
        : {};
    return {
      ...rest,
      ...dates,
      ...(bounds ?? { prefecture: prefecture ?? undefined }),
      eligibleOnly: (eligibleOnly ?? hasLimits) || undefined,
    };
  }, [saved, ownPrefecture, hasLimits, today]);
}

/** With `keepsLast`, the results of the last search stand in while those of a new one are coming. */
export const useSearch = (search: Search, { keepsLast = false } = {}) =>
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
    // Refreshing asks for every page again, so a long list does it less often.
    staleTime: ({ state }) => FRESH_MS * (state.data?.pages.length ?? 1),
    placeholderData: keepsLast ? keepPreviousData : undefined,
  });

/** The counts of at least so many days from today. The last ones stay while new ones are coming. */
export function useDayCounts({ order, ...search }: Search, days: number) {
  const today = dayOf(useNow());
  const firstDays = Array.from({ length: Math.ceil(days / COUNTED_DAYS) }, (_, index) =>
    addDays(today, index * COUNTED_DAYS),
  );
  const { data, isPlaceholderData, isPaused } = useQuery({
    queryKey: ['day-counts', search, firstDays],
    async queryFn({ signal }) {
      const calls = firstDays.map((dateFrom) =>
        unwrap(api.GET('/postings/days', { params: { query: { ...search, dateFrom } }, signal })),
      );
      return (await Promise.all(calls)).flatMap(({ items }) => items);
    },
    placeholderData: keepPreviousData,
  });
  return !data || (isPlaceholderData && isPaused) ? [] : data;
}

export const useVenuePins = ({ order, ...query }: Search) =>
  useQuery({
    queryKey: ['venue-pins', query],
    queryFn: ({ signal }) => unwrap(api.GET('/postings/pins', { params: { query }, signal })),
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
