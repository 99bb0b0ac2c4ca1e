import { unwrap } from '@single-shift/api-client';
import type { PromotionInput } from '@single-shift/rules';
import { useQuery } from '@tanstack/react-query';
import { api, once, type QueryOf } from './api.ts';
import { LIVE, usePaged } from './use-paged.ts';

export const usePromotions = () =>
  usePaged(
    ['promotions'],
    (cursor) => api.GET('/staff/promotions', { params: { query: { cursor } } }),
    LIVE,
  );

export const useReach = (query: QueryOf<'/staff/promotions/reach'>) =>
  useQuery({
    queryKey: ['reach', query],
    queryFn: () => unwrap(api.GET('/staff/promotions/reach', { params: { query } })),
  });

export const sendPromotion = (body: PromotionInput, key: string) =>
  unwrap(api.POST('/staff/promotions', { body, ...once(key) }));
