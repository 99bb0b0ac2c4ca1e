import { unwrap } from '@single-shift/api-client';
import type { Day, DocumentsInput } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, byId, once } from './api.ts';
import { usePaged } from './use-paged.ts';

export const useBreaches = () =>
  usePaged(['breaches'], (cursor) => api.GET('/staff/breaches', { params: { query: { cursor } } }));

export const useSchedule = (id: string) =>
  useQuery({
    queryKey: ['schedule', id],
    queryFn: () => unwrap(api.GET('/staff/workers/{id}/schedule', byId(id))),
  });

export const recordDocuments = (id: string, body: DocumentsInput) =>
  unwrap(api.POST('/staff/workers/{id}/documents', { ...byId(id), body }));

export const addSchoolHoliday = (id: string, body: { firstDay: Day; lastDay: Day }, key: string) =>
  unwrap(api.POST('/staff/workers/{id}/school-holidays', { ...byId(id), body, ...once(key) }));

export const removeSchoolHoliday = (id: string, holidayId: string) =>
  unwrap(
    api.DELETE('/staff/workers/{id}/school-holidays/{holidayId}', {
      params: { path: { id, holidayId } },
    }),
  );
