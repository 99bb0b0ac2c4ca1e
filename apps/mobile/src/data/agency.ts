import { unwrap } from '@single-shift/api-client';
import { MINUTE_MS } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';

export const useAgency = () =>
  useQuery({
    queryKey: ['agency'],
    queryFn: () => unwrap(api.GET('/agency')),
    staleTime: 10 * MINUTE_MS,
  });
