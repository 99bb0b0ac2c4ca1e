import { cursorPaging, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useLanguage } from '../i18n/language';
import { api } from './api';

const POLL_MS = 20_000;

export function useInbox() {
  const { language } = useLanguage();
  return useInfiniteQuery({
    queryKey: ['inbox', language],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/notifications', { params: { query: { cursor } } })),
    ...cursorPaging,
    refetchInterval: POLL_MS,
    refetchOnWindowFocus: 'always',
  });
}

export const useMarkRead = () =>
  useMutation({
    mutationFn: (upToSequence: number) =>
      unwrap(api.POST('/notifications/read', { body: { upToSequence } })),
  });

export const markShown = (ids: string[]) =>
  unwrap(api.POST('/notifications/shown', { body: { ids } }));
