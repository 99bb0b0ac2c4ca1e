import { unwrap } from '@single-shift/api-client';
import type { TaxEntry } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, byId, type QueryOf } from './api.ts';
import { LIVE, usePaged } from './use-paged.ts';

export const usePayouts = (filter: QueryOf<'/staff/payouts'>) =>
  usePaged(
    ['payouts', filter],
    (cursor) => api.GET('/staff/payouts', { params: { query: { ...filter, cursor } } }),
    LIVE,
  );

export const useTaxWarnings = () =>
  usePaged(['tax-warnings'], (cursor) =>
    api.GET('/staff/tax-warnings', { params: { query: { cursor } } }),
  );

/** Each fetch is audited, so it is made once a dialog and kept no longer. */
export const useTransferAccount = (id: string) =>
  useQuery({
    queryKey: ['transfer-account', id],
    queryFn: () => unwrap(api.GET('/staff/payouts/{id}/account', byId(id))),
    staleTime: 'static',
    gcTime: 0,
  });

export const startTransfer = (id: string) =>
  unwrap(api.POST('/staff/payouts/{id}/start', byId(id)));

export const markPaid = (id: string) => unwrap(api.POST('/staff/payouts/{id}/paid', byId(id)));

export const markFailed = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/payouts/{id}/failed', { ...byId(id), body }));

export const approveAccount = (id: string) =>
  unwrap(api.POST('/staff/payouts/{id}/approve-account', byId(id)));

export const enterTax = (id: string, body: TaxEntry) =>
  unwrap(api.POST('/staff/payouts/{id}/tax', { ...byId(id), body }));

export const resolveDispute = (id: string, body: { moneyMoved: boolean; reason: string }) =>
  unwrap(api.POST('/staff/payouts/{id}/resolve', { ...byId(id), body }));

export const prepareCash = (id: string, key: string) =>
  unwrap(
    api.POST('/staff/workers/{id}/cash-payments', {
      params: { path: { id }, header: { 'idempotency-key': key } },
    }),
  );
