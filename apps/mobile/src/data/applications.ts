import {
  type Application,
  cursorPaging,
  itemsOf,
  newIdempotencyKey,
  unwrap,
} from '@single-shift/api-client';
import type { ClockInput, Section } from '@single-shift/rules';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { api } from './api';
import { useIsOnline } from './connection';
import { cachedItems, startingFrom } from './paging';
import { queryClient } from './query-client';

/** All that is still to come fits one page, so that it is all there offline. */
const UPCOMING_PAGE_SIZE = 100;

export function useApplications(section: Section) {
  const limit = section === 'applied' || section === 'confirmed' ? UPCOMING_PAGE_SIZE : undefined;
  return useInfiniteQuery({
    queryKey: ['applications', section],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/applications', { params: { query: { section, cursor, limit } } })),
    ...cursorPaging,
  });
}

export const useApplication = (id: string) =>
  useQuery({
    queryKey: ['application', id],
    queryFn: () => unwrap(api.GET('/applications/{id}', { params: { path: { id } } })),
    ...startingFrom(id, () => cachedItems<Application>('applications')),
  });

export function useActiveApplications(): Application[] {
  return [
    ...itemsOf(useApplications('confirmed').data),
    ...itemsOf(useApplications('applied').data),
  ];
}

/** Trying again after a lost reply sends the same key, and so finds the same application. */
export function useApply(postingId: string) {
  const [key] = useState(newIdempotencyKey);
  return useMutation({
    mutationFn: () =>
      unwrap(
        api.POST('/applications', { body: { postingId }, headers: { 'idempotency-key': key } }),
      ),
  });
}

export const useWithdraw = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/applications/{id}/withdraw', { params: { path: { id } } })),
  });

export const useCancel = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/applications/{id}/cancel', { params: { path: { id } } })),
  });

export const useReportLate = (id: string) =>
  useMutation({
    mutationFn: (body: { minutes: number; message: string | null }) =>
      unwrap(api.POST('/applications/{id}/late', { params: { path: { id } }, body })),
  });

export const useReportAbsence = (id: string) =>
  useMutation({
    mutationFn: (body: { message: string | null }) =>
      unwrap(api.POST('/applications/{id}/absence', { params: { path: { id } }, body })),
  });

export const useAcceptChange = ({ id, conditions }: Application) =>
  useMutation({
    mutationFn: () =>
      unwrap(
        api.POST('/applications/{id}/accept', {
          params: { path: { id } },
          body: { version: conditions.length },
        }),
      ),
  });

/** Tells the office that a change or cancellation is on screen, so that it need not phone. */
export function useReportSeen({ id, unseenSequence }: Application): void {
  const [isOnline, isInSight] = [useIsOnline(), useIsFocused()];
  const { mutate: report } = useMutation({
    mutationFn: (sequence: number) =>
      unwrap(api.POST('/applications/{id}/seen', { params: { path: { id } }, body: { sequence } })),
  });
  useEffect(() => {
    if (unseenSequence !== null && isOnline && isInSight) report(unseenSequence);
  }, [unseenSequence, isOnline, isInSight, report]);
}

export const useReconfirm = (id: string) =>
  useMutation({
    mutationFn: () =>
      unwrap(api.POST('/applications/{id}/reconfirm', { params: { path: { id } } })),
  });

export const useClock = (id: string) =>
  useMutation({
    mutationFn: (body: ClockInput) =>
      unwrap(api.POST('/applications/{id}/clock', { params: { path: { id } }, body })),
    onSuccess: (application) => queryClient.setQueryData(['application', id], application),
  });

export const useReliability = () =>
  useQuery({ queryKey: ['reliability'], queryFn: () => unwrap(api.GET('/me/reliability')) });
