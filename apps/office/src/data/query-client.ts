import { shouldReadAgain } from '@single-shift/api-client';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { problemOf } from './api.ts';

export const SESSION_KEY = ['session'];

/** The page stays as it is behind the sign-in form, so that nothing typed is lost. */
function noticeExpiry(error: unknown): void {
  if (problemOf(error)?.code === 'unauthenticated') queryClient.setQueryData(SESSION_KEY, null);
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: shouldReadAgain,
    },
    // Otherwise a write made offline would wait, and be sent later by itself.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: noticeExpiry }),
  mutationCache: new MutationCache({
    onError: noticeExpiry,
    // One write touches many lists and counts. A refusal also shows that we were behind.
    onSettled: () => void queryClient.invalidateQueries(),
  }),
});
