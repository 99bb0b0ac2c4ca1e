import { useQuery } from '@tanstack/react-query';
import { FRESH } from './use-paged.ts';

const readClock = () => new Date();

/** Drawn again as it passes, so that a page left open overnight moves on to the new day. */
export const useNow = (): Date =>
  useQuery({
    queryKey: ['now'],
    queryFn: readClock,
    initialData: readClock,
    ...FRESH,
    staleTime: FRESH.refetchInterval,
  }).data;
