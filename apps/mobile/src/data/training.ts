import { cursorPaging, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';

export const useTrainingSessions = (filter: { prefecture?: string; mine?: boolean }) =>
  useInfiniteQuery({
    queryKey: ['training', filter],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/training', { params: { query: { ...filter, cursor } } })),
    ...cursorPaging,
  });

export const useSuggestedTraining = () =>
  useQuery({
    queryKey: ['suggested-training'],
    queryFn: () => unwrap(api.GET('/training/suggested')),
  });

export const useBookTraining = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/training/{id}/book', { params: { path: { id } } })),
  });

export const useCancelTraining = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/training/{id}/cancel', { params: { path: { id } } })),
  });
