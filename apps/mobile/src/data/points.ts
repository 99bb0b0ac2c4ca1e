import { cursorPaging, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './api';

export const usePoints = () =>
  useInfiniteQuery({
    queryKey: ['points'],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/points', { params: { query: { cursor } } })),
    ...cursorPaging,
  });
