import { unwrap } from '@single-shift/api-client';
import type { Replacement, Suspension } from '@single-shift/rules';
import { api, byId, once } from './api.ts';

export const recordComing = (id: string) =>
  unwrap(api.POST('/staff/applications/{id}/reconfirm', byId(id)));

export const setExcused = (id: string, excused: boolean) =>
  unwrap(api.POST('/staff/applications/{id}/excuse', { ...byId(id), body: { excused } }));

export const setRegular = (id: string, isRegular: boolean) =>
  unwrap(api.POST('/staff/applications/{id}/regular', { ...byId(id), body: { isRegular } }));

export const bookReplacement = (id: string, body: Replacement, key: string) =>
  unwrap(api.POST('/staff/postings/{id}/replacement', { ...byId(id), body, ...once(key) }));

export const suspendWorker = (id: string, body: Suspension) =>
  unwrap(api.PUT('/staff/workers/{id}/suspension', { ...byId(id), body }));

export const liftSuspension = (id: string) =>
  unwrap(api.DELETE('/staff/workers/{id}/suspension', byId(id)));
