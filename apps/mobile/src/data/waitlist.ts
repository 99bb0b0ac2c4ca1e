import { unwrap } from '@single-shift/api-client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';

export const useWaitlist = () =>
  useQuery({ queryKey: ['waitlist'], queryFn: () => unwrap(api.GET('/waitlist')) });

export const useJoinLine = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/postings/{id}/waitlist', { params: { path: { id } } })),
  });

export const useLeaveLine = (id: string) =>
  useMutation({
    mutationFn: () => unwrap(api.DELETE('/postings/{id}/waitlist', { params: { path: { id } } })),
  });
