import { type StaffApplication, unwrap } from '@single-shift/api-client';
import type { Cancellation, DocumentsInput } from '@single-shift/rules';
import { api, byId, type QueryOf } from './api.ts';
import { FRESH, LIVE, usePaged } from './use-paged.ts';

export const useApplications = (filter: QueryOf<'/staff/applications'>) =>
  usePaged(
    ['applications', filter],
    (cursor) => api.GET('/staff/applications', { params: { query: { ...filter, cursor } } }),
    FRESH,
  );

export const confirmApplication = (id: string, body: Partial<DocumentsInput> = {}) =>
  unwrap(api.POST('/staff/applications/{id}/confirm', { ...byId(id), body }));

export const declineApplication = (id: string, body: { reason: string | null }) =>
  unwrap(api.POST('/staff/applications/{id}/decline', { ...byId(id), body }));

export const cancelBooking = (id: string, body: Cancellation) =>
  unwrap(api.POST('/staff/applications/{id}/cancel', { ...byId(id), body }));

export const useDayNotices = () =>
  usePaged(
    ['day-notices'],
    (cursor) => api.GET('/staff/day-notices', { params: { query: { cursor } } }),
    LIVE,
  );

export const markNoticeSeen = (id: string) =>
  unwrap(api.POST('/staff/day-notices/{id}/seen', byId(id)));

export const recordAcceptance = ({ id, conditions }: StaffApplication) =>
  unwrap(
    api.POST('/staff/applications/{id}/accept', {
      ...byId(id),
      body: { version: conditions.length },
    }),
  );

export const recordTold = (id: string, sequence: number) =>
  unwrap(api.POST('/staff/applications/{id}/told', { ...byId(id), body: { sequence } }));
