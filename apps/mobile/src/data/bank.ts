import { unwrap } from '@single-shift/api-client';
import type { BankAccountInput } from '@single-shift/rules';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';

export const useBankAccount = () =>
  useQuery({ queryKey: ['bank-account'], queryFn: () => unwrap(api.GET('/me/bank-account')) });

/** Banks, or with `bankCode` that bank's branches. */
export const useBankListings = (q: string, bankCode?: string) =>
  useQuery({
    queryKey: ['banks', bankCode, q],
    queryFn: ({ signal }) =>
      bankCode
        ? unwrap(
            api.GET('/banks/{code}/branches', {
              params: { path: { code: bankCode }, query: { q } },
              signal,
            }),
          )
        : unwrap(api.GET('/banks', { params: { query: { q } }, signal })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

export const useSaveBankAccount = () =>
  useMutation({
    mutationFn: (body: BankAccountInput) => unwrap(api.PUT('/me/bank-account', { body })),
    onSuccess: (saved) => queryClient.setQueryData(['bank-account'], saved),
  });
