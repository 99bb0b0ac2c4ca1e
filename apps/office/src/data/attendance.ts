import { unwrap } from '@single-shift/api-client';
import type { Approval, Correction } from '@single-shift/rules';
import { api, asJson, byId, once } from './api.ts';
import { FRESH, usePaged } from './use-paged.ts';

export const useRoster = (id: string) =>
  usePaged(
    ['roster', id],
    (cursor) =>
      api.GET('/staff/postings/{id}/roster', {
        params: { path: { id }, query: { cursor, limit: 100 } },
      }),
    FRESH,
  );

export const approveHours = (id: string, approval: Approval) =>
  unwrap(api.POST('/staff/applications/{id}/approve', { ...byId(id), body: asJson(approval) }));

export const correctHours = (id: string, correction: Correction, key: string) =>
  unwrap(
    api.POST('/staff/applications/{id}/correct', {
      ...byId(id),
      body: asJson(correction),
      ...once(key),
    }),
  );

export const markNoShow = (id: string) =>
  unwrap(api.POST('/staff/applications/{id}/no-show', byId(id)));

export const reverseRecord = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/applications/{id}/reverse', { ...byId(id), body }));

export const recordConsent = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/applications/{id}/recovery-consent', { ...byId(id), body }));
