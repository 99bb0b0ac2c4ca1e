import { unwrap } from '@single-shift/api-client';
import { useQuery } from '@tanstack/react-query';
import { api, byId } from './api.ts';
import { FRESH, usePaged } from './use-paged.ts';

export const useReports = (handled: boolean) =>
  usePaged(
    ['reports', handled],
    (cursor) => api.GET('/staff/reports', { params: { query: { handled, cursor } } }),
    FRESH,
  );

/** Each fetch is audited, so it is made once a dialog and kept no longer. */
export const useReportText = (id: string) =>
  useQuery({
    queryKey: ['report', id],
    queryFn: () => unwrap(api.GET('/staff/reports/{id}', byId(id))),
    staleTime: 'static',
    gcTime: 0,
  });

export const markHandled = (id: string) =>
  unwrap(api.POST('/staff/reports/{id}/handled', byId(id)));
