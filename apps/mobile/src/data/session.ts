import { newIdempotencyKey } from '@single-shift/api-client';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { setReminders } from '../device/reminders';
import { secureStorage } from '../device/secure-storage';
import { resetLocalState } from './local-state';
import { queryClient } from './query-client';

interface Session {
  token: string | null;
  /** Names this sign-in without being a secret. A saved cache opens only under the same one. */
  cacheId: string;
}

export const useSession = create(
  persist((): Session => ({ token: null, cacheId: '' }), {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
  }),
);

/** Starts or ends a session. Nothing of the account before it stays on the device. */
export function setSessionToken(token: string | null): void {
  useSession.setState({ token, cacheId: newIdempotencyKey() });
  resetLocalState();
  setReminders([]);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'agency' });
}
