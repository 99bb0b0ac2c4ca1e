import { cursorPaging, newIdempotencyKey, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './api';

const POLL_MS = 5000;

export const useThread = (id: string) =>
  useInfiniteQuery({
    queryKey: ['thread', id],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(
        api.GET('/applications/{id}/messages', { params: { path: { id }, query: { cursor } } }),
      ),
    ...cursorPaging,
    refetchInterval: POLL_MS,
  });

/** One key for each draft, so that trying again after a lost reply sends nothing twice. */
export function useSendMessage(id: string) {
  const [key] = useState(newIdempotencyKey);
  return useMutation({
    mutationFn: (body: { body: string }) =>
      unwrap(
        api.POST('/applications/{id}/messages', {
          params: { path: { id } },
          body,
          headers: { 'idempotency-key': key },
        }),
      ),
  });
}

export const useMarkThreadRead = (id: string) =>
  useMutation({
    mutationFn: (upToId: string) =>
      unwrap(
        api.POST('/applications/{id}/messages/read', {
          params: { path: { id } },
          body: { upToId },
        }),
      ),
  });
