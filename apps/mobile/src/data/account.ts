import { type OwnData, unwrap } from '@single-shift/api-client';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { setSessionToken } from './session';

export const useChangePassword = () =>
  useMutation({
    mutationFn: (body: { password: string; newPassword: string }) =>
      unwrap(api.POST('/auth/password', { body })),
  });

/** Fetched on request and handed straight on, so that it rests in no cache. */
export const useOwnData = (handOver: (data: OwnData) => Promise<void>) =>
  useMutation({ mutationFn: () => unwrap(api.GET('/me/data')).then(handOver) });

export const useDeletionPreview = () =>
  useQuery({
    queryKey: ['deletion'],
    queryFn: () => unwrap(api.GET('/me/deletion')),
    staleTime: 0,
  });

export const useDeleteAccount = () =>
  useMutation({
    mutationFn: (body: { password: string }) => unwrap(api.DELETE('/me', { body })),
    onSuccess: () => setSessionToken(null),
  });
