import { unwrap } from '@single-shift/api-client';
import type { PhotoSide } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, byId } from './api.ts';
import { FRESH, usePaged } from './use-paged.ts';

export const useSubmissions = () =>
  usePaged(
    ['submissions'],
    (cursor) => api.GET('/staff/identity', { params: { query: { cursor } } }),
    FRESH,
  );

export const useIdentity = (id: string) =>
  useQuery({
    queryKey: ['identity', id],
    queryFn: () => unwrap(api.GET('/staff/identity/{id}', byId(id))),
  });

export const photoAddress = (workerId: string, side: PhotoSide): string =>
  `/staff/identity/${workerId}/photos/${side}`;

export const verifyIdentity = (id: string) =>
  unwrap(api.POST('/staff/identity/{id}/verify', byId(id)));

export const rejectIdentity = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/identity/{id}/reject', { ...byId(id), body }));
