import { newIdempotencyKey, unwrap } from '@single-shift/api-client';
import { MAX_DATES_AT_ONCE } from '@single-shift/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from './api';

export const useOtherDates = (id: string) =>
  useQuery({
    queryKey: ['other-dates', id],
    async queryFn() {
      const params = { path: { id }, query: { limit: MAX_DATES_AT_ONCE - 1 } };
      return (await unwrap(api.GET('/postings/{id}/other-dates', { params }))).items;
    },
  });

/** Trying again after a lost reply sends the same key, and so finds the same applications. */
export function useApplyForSeveral(postingIds: string[]) {
  const [key] = useState(newIdempotencyKey);
  const request = { body: { postingIds }, headers: { 'idempotency-key': key } };
  return useMutation({ mutationFn: () => unwrap(api.POST('/applications/several', request)) });
}
