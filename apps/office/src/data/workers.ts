import { type PointEntry, unwrap } from '@single-shift/api-client';
import { useQuery } from '@tanstack/react-query';
import { api, byId, once } from './api.ts';
import { usePaged } from './use-paged.ts';

export const useWorkers = (q: string | undefined) =>
  usePaged(['workers', q], (cursor) =>
    api.GET('/staff/workers', { params: { query: { q, cursor } } }),
  );

export const useWorker = (id: string) =>
  useQuery({
    queryKey: ['worker', id],
    queryFn: () => unwrap(api.GET('/staff/workers/{id}', byId(id))),
  });

export const useBankAccount = (id: string) =>
  useQuery({
    queryKey: ['bank-account', id],
    queryFn: () => unwrap(api.GET('/staff/workers/{id}/bank-account', byId(id))),
  });

export const useEarningsSummary = (id: string) =>
  useQuery({
    queryKey: ['earnings', id],
    queryFn: () => unwrap(api.GET('/staff/workers/{id}/earnings-summary', byId(id))),
  });

export const usePoints = (id: string) =>
  usePaged<PointEntry, { balance: number }>(['points', id], (cursor) =>
    api.GET('/staff/workers/{id}/points', { params: { path: { id }, query: { cursor } } }),
  );

export const adjustPoints = (id: string, body: { delta: number; reason: string }, key: string) =>
  unwrap(api.POST('/staff/workers/{id}/points', { ...byId(id), body, ...once(key) }));

export const issueResetCode = (workerId: string) =>
  unwrap(api.POST('/staff/auth/reset-codes', { body: { workerId } }));

export const signWorkerOut = (id: string) =>
  unwrap(api.POST('/staff/workers/{id}/signout', byId(id)));
