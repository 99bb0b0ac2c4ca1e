import { unwrap } from '@single-shift/api-client';
import { useMutation } from '@tanstack/react-query';
import { api } from './api';
import { setSessionToken } from './session';

interface Credentials {
  email: string;
  password: string;
}

const onSuccess = ({ token }: { token: string }) => setSessionToken(token);

export const useSignUp = () =>
  useMutation({
    mutationFn: (body: Credentials) => unwrap(api.POST('/auth/signup', { body })),
    onSuccess,
  });

export const useSignIn = () =>
  useMutation({
    mutationFn: (body: Credentials) => unwrap(api.POST('/auth/signin', { body })),
    onSuccess,
  });

export const useRequestReset = () =>
  useMutation({
    mutationFn: (email: string) => unwrap(api.POST('/auth/reset-request', { body: { email } })),
  });

export const useResetPassword = () =>
  useMutation({
    mutationFn: (body: Credentials & { code: string }) => unwrap(api.POST('/auth/reset', { body })),
    onSuccess,
  });

/** The device forgets the account even when the server cannot be told. */
export const useSignOut = () =>
  useMutation({
    mutationFn: () => unwrap(api.POST('/auth/signout')),
    onSettled: () => setSessionToken(null),
  });
