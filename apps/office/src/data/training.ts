import { unwrap } from '@single-shift/api-client';
import type { TrainingSessionInput } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, asJson, byId, once } from './api.ts';
import { usePaged } from './use-paged.ts';

export const useSessions = (past: boolean) =>
  usePaged(['sessions', past], (cursor) =>
    api.GET('/staff/training', { params: { query: { past, cursor } } }),
  );

export const useTrainingSession = (id: string) =>
  useQuery({
    queryKey: ['training-session', id],
    queryFn: () => unwrap(api.GET('/staff/training/{id}', byId(id))),
  });

export const useTrainees = (id: string) =>
  usePaged(['trainees', id], (cursor) =>
    api.GET('/staff/training/{id}/trainees', {
      params: { path: { id }, query: { cursor, limit: 100 } },
    }),
  );

export const createSession = (session: TrainingSessionInput, key: string) =>
  unwrap(api.POST('/staff/training', { body: asJson(session), ...once(key) }));

export const setCapacity = (id: string, body: { capacity: number }) =>
  unwrap(api.POST('/staff/training/{id}/capacity', { ...byId(id), body }));

export const cancelSession = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/training/{id}/cancel', { ...byId(id), body }));

export const recordAttendance = (id: string, body: { workerId: string; attended: boolean }) =>
  unwrap(api.POST('/staff/training/{id}/attendance', { ...byId(id), body }));
