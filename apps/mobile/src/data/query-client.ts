import { shouldReadAgain } from '@single-shift/api-client';
import { DAY_MS } from '@single-shift/rules';
import { MutationCache, QueryClient } from '@tanstack/react-query';

export const CACHE_LIFETIME_MS = 14 * DAY_MS;
export const FRESH_MS = 5000;

/** Asks again for all that is on screen, and marks the rest as stale. */
export const refreshAll = (): Promise<void> => queryClient.invalidateQueries();

export const refreshStale = (): Promise<void> =>
  queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: shouldReadAgain,
    },
    // Otherwise a write made offline would wait, and be sent later by itself.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    // One write touches slots, hours, pay and the inbox. A refusal also shows that we were behind.
    onSettled() {
      void refreshAll();
    },
  }),
});
