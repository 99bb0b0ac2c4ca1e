import {
  cursorPaging,
  itemsOf,
  newIdempotencyKey,
  type OwnVideo,
  type PointsToday,
  unwrap,
} from '@single-shift/api-client';
import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { serverAddress } from '../device/server-address';
import { useAgency } from './agency';
import { api } from './api';
import { queryClient } from './query-client';

export const usePoints = () =>
  useInfiniteQuery({
    queryKey: ['points'],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/points', { params: { query: { cursor } } })),
    ...cursorPaging,
  });

const todayQuery = queryOptions({
  queryKey: ['points-today'],
  queryFn: () => unwrap(api.GET('/points/today')),
});

export const usePointsToday = () => useQuery(todayQuery);

/** With points switched off, they stay in sight only for someone who has had some. */
export function useShowsPoints(): boolean {
  const hasHistory = itemsOf(usePoints().data).length > 0;
  return useAgency().data?.pointsEnabled !== false || hasHistory;
}

const onSuccess = (today: PointsToday) => queryClient.setQueryData(todayQuery.queryKey, today);

export const videoAddress = (video: OwnVideo): string => serverAddress + video.url;

export const useStartVideo = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/videos/{id}/start', { params: { path: { id } } })),
  });

export const useCompleteVideo = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/videos/{id}/complete', { params: { path: { id } } })),
    onSuccess,
  });

export const useAnswerQuiz = (id: string) =>
  useMutation({
    mutationFn: (choiceIndex: number) =>
      unwrap(api.POST('/quizzes/{id}/answer', { params: { path: { id } }, body: { choiceIndex } })),
    onSuccess,
  });

export const useExchanges = () =>
  useInfiniteQuery({
    queryKey: ['exchanges'],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/exchanges', { params: { query: { cursor } } })),
    ...cursorPaging,
  });

/** Trying again after a lost reply sends the same key, and so spends nothing twice. */
export function useExchange() {
  const [key] = useState(newIdempotencyKey);
  return useMutation({
    mutationFn: (points: number) =>
      unwrap(
        api.POST('/exchanges', {
          params: { header: { 'idempotency-key': key } },
          body: { points },
        }),
      ),
  });
}
