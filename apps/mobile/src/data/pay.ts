import { cursorPaging, itemsOf, unwrap } from '@single-shift/api-client';
import type { DisputeInput } from '@single-shift/rules';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useLanguage } from '../i18n/language';
import { api } from './api';

const WATCH_PAYOUT_MS = 3000;

export function useEarningsSummary() {
  const { language } = useLanguage();
  return useQuery({
    queryKey: ['earnings-summary', language],
    queryFn: () => unwrap(api.GET('/earnings/summary')),
  });
}

export const useEarnings = () =>
  useInfiniteQuery({
    queryKey: ['earnings'],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/earnings', { params: { query: { cursor } } })),
    ...cursorPaging,
  });

export const useEarning = (id: string) =>
  useQuery({
    queryKey: ['earning', id],
    queryFn: () => unwrap(api.GET('/earnings/{id}', { params: { path: { id } } })),
  });

/** Watches a payout that is under way, so that the worker sees it arrive. */
export const usePayouts = () =>
  useInfiniteQuery({
    queryKey: ['payouts'],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/payouts', { params: { query: { cursor } } })),
    ...cursorPaging,
    refetchInterval: ({ state }) =>
      itemsOf(state.data).some((payout) => !payout.settledAt) && WATCH_PAYOUT_MS,
  });

/**
 * The key says which payout this one follows. It is therefore the same after a lost reply, even
 * across a restart, with nothing to store, and differs as soon as the app has seen the result.
 */
export const useRequestPayout = (latestPayoutId: string | undefined) =>
  useMutation({
    mutationFn(netYen: number) {
      const header = { 'idempotency-key': `${netYen} after ${latestPayoutId ?? 'none'}` };
      return unwrap(api.POST('/payouts', { params: { header }, body: { netYen } }));
    },
  });

export const useDispute = (id: string) =>
  useMutation({
    mutationFn({ checkIn, checkOut, ...claim }: DisputeInput) {
      const body = { ...claim, checkIn: checkIn.toISOString(), checkOut: checkOut.toISOString() };
      return unwrap(api.POST('/applications/{id}/dispute', { params: { path: { id } }, body }));
    },
  });

export const useStatements = () =>
  useQuery({ queryKey: ['statements'], queryFn: () => unwrap(api.GET('/statements')) });
