import { type RosterLine, unwrap } from '@single-shift/api-client';
import type { Approval, Correction, ManualClock } from '@single-shift/rules';
import { api, asJson, byId, once } from './api.ts';
import { postingQuery } from './postings.ts';
import { queryClient } from './query-client.ts';
import { FRESH, LIVE, pagedQuery, usePaged } from './use-paged.ts';

const rosterPage = (id: string, cursor?: string, wholeEvent?: boolean) =>
  api.GET('/staff/postings/{id}/roster', {
    params: { path: { id }, query: { cursor, wholeEvent, limit: 100 } },
  });

export const useRoster = (id: string, wholeEvent: boolean) =>
  usePaged(['roster', id, wholeEvent], (cursor) => rosterPage(id, cursor, wholeEvent), LIVE);

/** Asks for both while the page's code is still on its way. The page reports any failure. */
export function preloadRoster(id: string, wholeEvent: boolean): void {
  const staleTime = LIVE.refetchInterval;
  const roster = pagedQuery(['roster', id, wholeEvent], (cursor) =>
    rosterPage(id, cursor, wholeEvent),
  );
  void Promise.allSettled([
    queryClient.query({ ...postingQuery(id), staleTime }),
    queryClient.infiniteQuery({ ...roster, staleTime }),
  ]);
}

export async function wholeRoster(id: string, cursor?: string): Promise<RosterLine[]> {
  const { items, nextCursor } = await unwrap(rosterPage(id, cursor));
  return nextCursor ? [...items, ...(await wholeRoster(id, nextCursor))] : items;
}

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

export const clockByHand = (id: string, body: ManualClock) =>
  unwrap(
    api.POST('/staff/applications/{id}/clock', {
      ...byId(id),
      body: { ...body, at: body.at?.toISOString() },
    }),
  );

export const clockCodeOf = (id: string) =>
  unwrap(api.POST('/staff/postings/{id}/clock-code', byId(id)));

export const useDisputes = () =>
  usePaged(
    ['disputes'],
    (cursor) => api.GET('/staff/disputes', { params: { query: { cursor } } }),
    FRESH,
  );

export const upholdDispute = (id: string) =>
  unwrap(api.POST('/staff/disputes/{id}/uphold', byId(id)));

export const refuseDispute = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/disputes/{id}/refuse', { ...byId(id), body }));
