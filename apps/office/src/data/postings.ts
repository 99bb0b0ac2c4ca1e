import { unwrap } from '@single-shift/api-client';
import type { PostingCancellation, HeadCountCut, PostingInput } from '@single-shift/rules';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api, asJson, byId, once, type QueryOf } from './api.ts';
import { FRESH, usePaged } from './use-paged.ts';

export const usePostings = (filter: QueryOf<'/staff/postings'>) =>
  usePaged(
    ['postings', filter],
    (cursor) => api.GET('/staff/postings', { params: { query: { ...filter, cursor } } }),
    FRESH,
  );

/** A posting and the other roles of its event. */
export const useRoles = (id: string) => usePostings({ eventOf: id, limit: 100 });

export const postingQuery = (id: string) =>
  queryOptions({
    queryKey: ['posting', id],
    queryFn: () => unwrap(api.GET('/staff/postings/{id}', byId(id))),
    ...FRESH,
  });

export const usePosting = (id: string) => useQuery(postingQuery(id));

export const createPosting = (posting: PostingInput & { draft: boolean }, key: string) =>
  unwrap(api.POST('/staff/postings', { body: asJson(posting), ...once(key) }));

export const editPosting = (id: string, posting: PostingInput & { version: number }) =>
  unwrap(api.PUT('/staff/postings/{id}', { ...byId(id), body: asJson(posting) }));

export const publishPosting = (id: string) =>
  unwrap(api.POST('/staff/postings/{id}/publish', byId(id)));

export const closePosting = (id: string) =>
  unwrap(api.POST('/staff/postings/{id}/close', byId(id)));

export const deleteDraft = (id: string) => unwrap(api.DELETE('/staff/postings/{id}', byId(id)));

export const useHolders = (id: string) =>
  useQuery({
    queryKey: ['holders', id],
    queryFn: async () => (await unwrap(api.GET('/staff/postings/{id}/holders', byId(id)))).items,
    gcTime: 0,
  });

export const cancelPosting = (id: string, body: PostingCancellation) =>
  unwrap(api.POST('/staff/postings/{id}/cancel', { ...byId(id), body }));

export const cutHeadCount = (id: string, body: HeadCountCut) =>
  unwrap(api.POST('/staff/postings/{id}/cut', { ...byId(id), body }));

export const useWaiters = (id: string) =>
  usePaged(
    ['waiters', id],
    (cursor) =>
      api.GET('/staff/postings/{id}/waitlist', { params: { path: { id }, query: { cursor } } }),
    FRESH,
  );
