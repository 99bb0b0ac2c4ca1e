import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type DehydratedState,
  focusManager,
  type InfiniteData,
  onlineManager,
  type Query,
} from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { version } from '../../package.json';
import { watchConnection } from '../device/connection';
import { storage } from '../device/storage';
import { CACHE_LIFETIME_MS, queryClient, refreshAll } from './query-client';
import { useSession } from './session';

/** Only these reach the disk. The profile, pay, bank and identity never do. */
const SAVED_FOR_OFFLINE: unknown[] = [
  'agency',
  'viewer',
  'postings',
  'posting',
  'applications',
  'application',
  'points',
  'points-today',
];

/** Older searches are dropped, so that the saved cache stays small however much one browses. */
const SEARCHES_SAVED = 8;

function isSaved(query: Query): boolean {
  const [kind] = query.queryKey;
  if (query.state.data === undefined || !SAVED_FOR_OFFLINE.includes(kind)) return false;
  if (kind !== 'postings' || query.isActive()) return true;
  const searches = queryClient.getQueryCache().findAll({ queryKey: ['postings'] });
  return (
    searches.filter((other) => other.state.dataUpdatedAt > query.state.dataUpdatedAt).length <
    SEARCHES_SAVED
  );
}

/** A long scroll would be written out again for each page, and fetched again at the next start. */
function withFirstPageOfSearch(query: DehydratedState['queries'][number]) {
  if (query.queryKey[0] !== 'postings') return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** Distances to three venues would tell where the worker stood. */
const withoutDistance = (key: string, value: unknown) =>
  key === 'distanceMeters' ? undefined : value;

const persister = createAsyncStoragePersister({
  storage,
  key: 'cache',
  throttleTime: 250,
  serialize({ clientState, ...saved }) {
    const queries = clientState.queries.map(withFirstPageOfSearch);
    return JSON.stringify({ ...saved, clientState: { ...clientState, queries } }, withoutDistance);
  },
});

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener((report) => {
  const subscription = AppState.addEventListener('change', (state) => report(state === 'active'));
  return () => subscription.remove();
});

export function DataProvider({ children }: { children: ReactNode }) {
  const cacheId = useSession((session) => session.cacheId);
  return (
    <PersistQueryClientProvider
      key={cacheId}
      client={queryClient}
      // What was saved is shown at once, and may be behind however young it is.
      onSuccess={() => void refreshAll()}
      persistOptions={{
        persister,
        buster: `${version} ${cacheId}`,
        maxAge: CACHE_LIFETIME_MS,
        dehydrateOptions: { shouldDehydrateQuery: isSaved },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
