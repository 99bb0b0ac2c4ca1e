import { unwrap } from '@single-shift/api-client';
import type { staffAccountForm, StaffRole } from '@single-shift/rules';
import type { z } from 'zod';
import { api, byId, once } from './api.ts';
import { usePaged } from './use-paged.ts';

export const useStaffAccounts = () =>
  usePaged(['staff'], (cursor) => api.GET('/staff/accounts', { params: { query: { cursor } } }));

export const addStaff = (body: z.output<typeof staffAccountForm>, key: string) =>
  unwrap(api.POST('/staff/accounts', { body, ...once(key) }));

export const changeRole = (id: string, body: { role: StaffRole }) =>
  unwrap(api.POST('/staff/accounts/{id}/role', { ...byId(id), body }));

export const setPassword = (id: string, body: { password: string }) =>
  unwrap(api.POST('/staff/accounts/{id}/password', { ...byId(id), body }));

export const disableStaff = (id: string) =>
  unwrap(api.POST('/staff/accounts/{id}/disable', byId(id)));

export const enableStaff = (id: string) =>
  unwrap(api.POST('/staff/accounts/{id}/enable', byId(id)));

export const resetAuthenticator = (id: string) =>
  unwrap(api.POST('/staff/accounts/{id}/reset-authenticator', byId(id)));
