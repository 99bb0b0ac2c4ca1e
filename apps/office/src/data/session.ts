import { type Staff, unwrap } from '@single-shift/api-client';
import { mayActAs, type StaffRole } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, problemOf } from './api.ts';
import { queryClient, SESSION_KEY } from './query-client.ts';

/** Null when nobody is signed in. */
export const useSession = () =>
  useQuery({
    queryKey: SESSION_KEY,
    queryFn: () =>
      unwrap(api.GET('/staff/me')).catch((error: unknown) => {
        if (problemOf(error)?.status === 401) return null;
        throw error;
      }),
  });

export const StaffContext = createContext<Staff | null>(null);

export function useMay(): (role: StaffRole) => boolean {
  const staff = use(StaffContext);
  return (role) => staff !== null && mayActAs(staff.role, role);
}

export async function signIn(body: { email: string; password: string }): Promise<void> {
  queryClient.setQueryData(SESSION_KEY, await unwrap(api.POST('/staff/auth/signin', { body })));
}

/** Loads the page afresh, which leaves nothing in memory for the next person at this desk. */
export async function signOut(): Promise<void> {
  await unwrap(api.POST('/staff/auth/signout'));
  location.assign(import.meta.env.BASE_URL);
}
