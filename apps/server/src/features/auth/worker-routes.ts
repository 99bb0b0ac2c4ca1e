import {
  passwordChangeForm,
  resetForm,
  resetRequestForm,
  signInForm,
  signUpForm,
} from '@single-shift/rules';
import { z } from 'zod';
import { done, emptyReply, route } from '../../platform/http/route.ts';
import { changePassword } from './change-password.ts';
import { requestReset, resetPassword } from './reset-password.ts';
import { signOut } from './sessions.ts';
import { signOutEverywhere } from './accounts.ts';
import { signInWorker } from './sign-in.ts';
import { signUp } from './sign-up.ts';

const sessionSchema = z.object({
  token: z.string().describe('Send it as `Authorization: Bearer`.'),
});

export const workerRoutes = [
  route({
    method: 'POST',
    url: '/auth/signup',
    summary: "Make an account, agreeing to the agency's terms",
    access: 'public',
    // Enough for a lecture hall on one campus address.
    callLimit: 500,
    body: signUpForm,
    reply: sessionSchema,
    status: 201,
    handle: (context, { body }) => signUp(context, body),
  }),
  route({
    method: 'POST',
    url: '/auth/signin',
    summary: 'Sign in',
    access: 'public',
    body: signInForm,
    reply: sessionSchema,
    handle: (context, { body, http }) => signInWorker(context, body, http.request.ip),
  }),
  route({
    method: 'POST',
    url: '/auth/signout',
    summary: 'End this session',
    access: 'worker',
    reply: emptyReply,
    handle: (context) => signOut(context).then(done),
  }),
  route({
    method: 'POST',
    url: '/auth/signout-everywhere',
    summary: 'End every session of this account',
    access: 'worker',
    reply: emptyReply,
    handle: (context) => signOutEverywhere(context, context.actor.id).then(done),
  }),
  route({
    method: 'POST',
    url: '/auth/password',
    summary: 'Change the password, ending every other session',
    access: 'worker',
    body: passwordChangeForm,
    reply: emptyReply,
    handle: (context, { body, http }) => changePassword(context, body, http.request.ip).then(done),
  }),
  route({
    method: 'POST',
    url: '/auth/reset-request',
    summary: 'Ask for a password reset code by mail',
    access: 'public',
    callLimit: 100,
    body: resetRequestForm,
    reply: emptyReply,
    status: 202,
    handle: (context, { body }) => requestReset(context, body.email).then(done),
  }),
  route({
    method: 'POST',
    url: '/auth/reset',
    summary: 'Set a new password with a reset code, ending every earlier session',
    access: 'public',
    body: resetForm,
    reply: sessionSchema,
    handle: (context, { body, http }) => resetPassword(context, body, http.request.ip),
  }),
];
