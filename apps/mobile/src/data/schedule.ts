import { unwrap } from '@single-shift/api-client';
import type { OtherJobInput } from '@single-shift/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { useMe } from './me';
import { queryClient } from './query-client';

export const useSchedule = () =>
  useQuery({ queryKey: ['schedule'], queryFn: () => unwrap(api.GET('/schedule')) });

/** What the rules need to judge this worker, once it has come. */
export function useCandidate() {
  const [worker, schedule] = [useMe().data, useSchedule().data];
  return worker?.hasProfile && schedule ? { worker, ...schedule } : undefined;
}

export const useDeclareOtherJob = () =>
  useMutation({
    mutationFn: (body: OtherJobInput) => unwrap(api.PUT('/me/other-jobs', { body })),
    onSuccess: (schedule) => queryClient.setQueryData(['schedule'], schedule),
  });
