import { MINUTE_MS } from '@single-shift/rules';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentPosition } from '../device/location';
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
    if (!isAllowed) queryClient.setQueryData(['position'], null, { updatedAt: 0 });
    void queryClient.invalidateQueries({ queryKey: ['postings'] });
  }, [data, isAllowed]);
}
