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

/** One key for each text, so that trying again after a lost reply sends nothing twice. */
export function useSendMessage(id: string) {
  const [keys] = useState(() => new Map<string, string>());
  return useMutation({
    mutationFn(message: { body: string }) {
      const key = keys.get(message.body) ?? newIdempotencyKey();
      keys.set(message.body, key);
      return unwrap(
        api.POST('/applications/{id}/messages', {
          params: { path: { id } },
          body: message,
          headers: { 'idempotency-key': key },
        }),
      );
    },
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
