import { MINUTE_MS } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { currentPosition, type Position } from '../device/location';
import { queryClient } from './query-client';

/** Held in memory alone. It is in no query's key, which would be saved to disk. */
export const knownPosition = () =>
  queryClient.getQueryData<Position | null>(['position']) ?? undefined;

/** Keeps the position fresh while the worker allows it, and reorders searches when it changes. */
export function useTrackPosition(isAllowed: boolean): void {
  const { data } = useQuery({
    queryKey: ['position'],
    queryFn: currentPosition,
    enabled: isAllowed,
    staleTime: 5 * MINUTE_MS,
    networkMode: 'always',
  });
  useEffect(() => {
    if (!data) return;
    if (!isAllowed) queryClient.setQueryData(['position'], null, { updatedAt: 0 });
    void queryClient.invalidateQueries({ queryKey: ['postings'] });
  }, [data, isAllowed]);
}
