import { unwrap } from '@single-shift/api-client';
import type { FreeTime } from '@single-shift/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';

export const useFreeTime = () =>
  useQuery({ queryKey: ['free-time'], queryFn: () => unwrap(api.GET('/me/free-time')) });

export const useSaveFreeTime = () =>
  useMutation({
    mutationFn: (body: FreeTime) => unwrap(api.PUT('/me/free-time', { body })),
    onSuccess: (saved) => queryClient.setQueryData(['free-time'], saved),
  });
