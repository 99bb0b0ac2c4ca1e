import { unwrap } from '@single-shift/api-client';
import { HOUR_MS, type ReportInput } from '@single-shift/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';

export const useFeedback = (id: string) =>
  useQuery({
    queryKey: ['feedback', id],
    queryFn: () => unwrap(api.GET('/applications/{id}/feedback', { params: { path: { id } } })),
  });

export const useAnswerAsPosted = (id: string) =>
  useMutation({
    mutationFn: (asPosted: boolean) =>
      unwrap(
        api.POST('/applications/{id}/feedback', { params: { path: { id } }, body: { asPosted } }),
      ),
  });

export const useSendReport = (id: string) =>
  useMutation({
    mutationFn: (body: ReportInput) =>
      unwrap(api.POST('/applications/{id}/reports', { params: { path: { id } }, body })),
  });

export const useVenueRating = (id: string) =>
  useQuery({
    queryKey: ['venue-rating', id],
    queryFn: () => unwrap(api.GET('/venues/{id}/rating', { params: { path: { id } } })),
    staleTime: HOUR_MS,
  });
