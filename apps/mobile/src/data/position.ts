import { MINUTE_MS } from '@single-shift/rules';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentPosition, type Position } from '../device/location';
import { queryClient } from './query-client';

const positionQuery = queryOptions({
  queryKey: ['position'],
  queryFn: currentPosition,
  staleTime: 5 * MINUTE_MS,
  networkMode: 'always',
});

/** Held in memory alone. It is in no query's key, which would be saved to disk. */
export const knownPosition = () => queryClient.getQueryData(positionQuery.queryKey) ?? undefined;

export const useHasPosition = () => Boolean(useQuery({ ...positionQuery, enabled: false }).data);

/** Keeps the position fresh while the worker allows it, and reorders searches when it changes. */
export function useTrackPosition(isAllowed: boolean): void {
  const { data } = useQuery({ ...positionQuery, enabled: isAllowed });
  useEffect(() => {
    if (!data) return;
    if (!isAllowed) queryClient.setQueryData(positionQuery.queryKey, null, { updatedAt: 0 });
    void queryClient.invalidateQueries({ queryKey: ['postings'] });
  }, [data, isAllowed]);
}

const FIX_WAIT_MS = 1000;

/** A fix that is on its way gets a moment, or the cards would change places twice at each start. */
export async function positionIfQuick(): Promise<Position | null | undefined> {
  const fix = queryClient
    .getQueryCache()
    .find<Position | null>({ queryKey: positionQuery.queryKey, fetchStatus: 'fetching' })?.promise;
  if (!fix || knownPosition()) return knownPosition();
  const tooSlow = new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_WAIT_MS));
  return Promise.race([fix.catch(() => null), tooSlow]);
}
