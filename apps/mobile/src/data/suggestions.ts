import { cursorPaging, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { Position } from '../device/location';
import { api } from './api';
import { knownPosition } from './position';
import { queryClient } from './query-client';

const FIX_WAIT_MS = 1000;

/** A fix that is on its way gets a moment, or the cards would change places twice at each start. */
async function positionIfQuick(): Promise<Position | null | undefined> {
  const fix = queryClient
    .getQueryCache()
    .find<Position | null>({ queryKey: ['position'], fetchStatus: 'fetching' })?.promise;
  if (!fix || knownPosition()) return knownPosition();
  const tooSlow = new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_WAIT_MS));
  return Promise.race([fix.catch(() => null), tooSlow]);
}

/** The server knows the worker's prefecture and limits, so this waits for no other request. */
export const useSuggestions = () =>
  useInfiniteQuery({
    queryKey: ['postings', 'suggested'],
    async queryFn({ signal }) {
      const query = { ...(await positionIfQuick()) };
      return unwrap(api.GET('/suggestions', { params: { query }, signal }));
    },
    ...cursorPaging,
  });
