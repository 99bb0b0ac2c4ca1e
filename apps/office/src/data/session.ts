import { type AuthenticatorSetup, type Staff, unwrap } from '@single-shift/api-client';
import {
  mayActAs,
  type passwordChangeForm,
  type StaffRole,
  type staffSignInForm,
} from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { z } from 'zod';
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

type Proof = z.output<typeof staffSignInForm>;

/** There is no session until the setup is finished, so it carries the password along. */
export type StartedSetup = AuthenticatorSetup & { proof: Proof };

export const startSetup = async (proof: Proof): Promise<StartedSetup> => ({
  ...(await unwrap(api.POST('/staff/auth/authenticator', { body: proof }))),
  proof,
});

export async function confirmSetup({ proof }: StartedSetup, code: string): Promise<void> {
  const confirming = api.POST('/staff/auth/authenticator/confirm', { body: { ...proof, code } });
  queryClient.setQueryData(SESSION_KEY, await unwrap(confirming));
}

/** Gives what is still needed, if anything: a code, or a setup to finish. */
export async function signIn(body: Proof): Promise<'code' | StartedSetup | undefined> {
  try {
    queryClient.setQueryData(SESSION_KEY, await unwrap(api.POST('/staff/auth/signin', { body })));
    return undefined;
  } catch (error) {
    if (problemOf(error)?.code === 'code_required') return 'code';
    if (problemOf(error)?.code === 'authenticator_required') return startSetup(body);
    throw error;
  }
}

export const changePassword = (body: z.output<typeof passwordChangeForm>) =>
  unwrap(api.POST('/staff/auth/password', { body }));

/** Loads the page afresh, which leaves nothing in memory for the next person at this desk. */
export async function signOut(): Promise<void> {
  await unwrap(api.POST('/staff/auth/signout'));
  location.assign(import.meta.env.BASE_URL);
}
