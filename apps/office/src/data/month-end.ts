import { unwrap } from '@single-shift/api-client';
import type { Language, LedgerSex, MonthlySheet, Originator } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, byId } from './api.ts';
import { usePaged } from './use-paged.ts';

const WATCH_RUN_MS = 1000;

const ofMonth = (month: string) => ({ params: { path: { month } } });

export const useMonth = (month: string) =>
  useQuery({
    queryKey: ['month', month],
    queryFn: () => unwrap(api.GET('/staff/months/{month}', ofMonth(month))),
    refetchInterval: ({ state: { data } }) =>
      (data?.status === 'running' || data?.files.some(({ status }) => status === 'settling')) &&
      WATCH_RUN_MS,
  });

export const stepMonth = (month: string, step: 'close' | 'stop' | 'reopen') =>
  unwrap(api.POST(`/staff/months/{month}/${step}`, ofMonth(month)));

/** `status` is the close's, since each run makes the list anew. */
export const useLeftOvers = (month: string, status: string) =>
  usePaged(['left-overs', month, status], (cursor) =>
    api.GET('/staff/months/{month}/left-overs', { params: { path: { month }, query: { cursor } } }),
  );

export const prepareTransfer = (month: string, workerId: string) =>
  unwrap(api.POST('/staff/months/{month}/transfers', { ...ofMonth(month), body: { workerId } }));

export const useWithoutSex = (month: string) =>
  usePaged(['without-sex', month], (cursor) =>
    api.GET('/staff/months/{month}/without-sex', {
      params: { path: { month }, query: { cursor, limit: 5 } },
    }),
  );

export const recordSex = (id: string, sex: LedgerSex) =>
  unwrap(api.PUT('/staff/workers/{id}/ledger-sex', { ...byId(id), body: { sex } }));

export const sheetAddress = (month: string, sheet: MonthlySheet, language: Language): string =>
  `/staff/months/${month}/sheets/${sheet}.csv?language=${language}`;

export const useOriginator = () =>
  useQuery({ queryKey: ['originator'], queryFn: () => unwrap(api.GET('/staff/originator')) });

export const saveOriginator = (body: Originator) => unwrap(api.PUT('/staff/originator', { body }));

export const bankFileAddress = (id: string): string => `/staff/bank-files/${id}/file`;

export const voidBankFile = (id: string) =>
  unwrap(api.POST('/staff/bank-files/{id}/void', byId(id)));

export const markFilePaid = (id: string) =>
  unwrap(api.POST('/staff/bank-files/{id}/paid', byId(id)));

export const markFileFailed = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/bank-files/{id}/failed', { ...byId(id), body }));
