import { cursorPaging, type SavedSearch, unwrap } from '@single-shift/api-client';
import { type SavedFilters, savedFiltersOf } from '@single-shift/rules';
import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';

const savedSearches = queryOptions({
  queryKey: ['saved-searches'],
  queryFn: async () => (await unwrap(api.GET('/saved-searches'))).items,
});

export const useSavedSearches = () => useQuery(savedSearches);

const textOf = (filters: SavedFilters) => JSON.stringify(savedFiltersOf(filters));

export const useSavedAs = (filters: SavedFilters) =>
  useSavedSearches().data?.find((saved) => textOf(saved.filters) === textOf(filters));

function replaceInList(id: string, ...added: SavedSearch[]): void {
  queryClient.setQueryData(
    savedSearches.queryKey,
    (list) => list && [...added, ...list.filter((saved) => saved.id !== id)],
  );
}

export const useSaveSearch = (body: SavedFilters) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/saved-searches', { body })),
    onSuccess: (saved) => replaceInList(saved.id, saved),
  });

export const useDeleteSavedSearch = () =>
  useMutation({
    mutationFn: (id: string) =>
      unwrap(api.DELETE('/saved-searches/{id}', { params: { path: { id } } })),
    onSuccess: (_, id) => replaceInList(id),
  });

export const useAlertedPostings = (ids: string | undefined) =>
  useInfiniteQuery({
    queryKey: ['postings', 'alerted', ids],
    queryFn: async () =>
      ids
        ? unwrap(api.GET('/postings/several', { params: { query: { ids } } }))
        : { items: [], nextCursor: null },
    ...cursorPaging,
  });
