import { unwrap } from '@single-shift/api-client';
import { type AgencySettings, MINUTE_MS } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api } from './api.ts';
import { LIVE, usePaged } from './use-paged.ts';

export const useAgency = () =>
  useQuery({ queryKey: ['agency'], queryFn: () => unwrap(api.GET('/agency')) });

export const saveAgency = (body: AgencySettings) => unwrap(api.PUT('/staff/agency', { body }));

export const useAttention = () =>
  useQuery({
    queryKey: ['attention'],
    queryFn: () => unwrap(api.GET('/staff/attention')),
    ...LIVE,
  });

export const useOutbox = () =>
  usePaged(['outbox'], (cursor) => api.GET('/staff/outbox', { params: { query: { cursor } } }));

export const useAuditLog = () =>
  usePaged(['audit'], (cursor) =>
    api.GET('/staff/audit', { params: { query: { cursor, limit: 50 } } }),
  );

export const useDashboard = () =>
  useQuery({
    queryKey: ['dashboard'],
    queryFn: () => unwrap(api.GET('/staff/dashboard')),
    staleTime: 5 * MINUTE_MS,
  });
