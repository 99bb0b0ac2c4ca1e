import { codeForm, passwordChangeForm, signInForm, staffSignInForm } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { refuseCrossSite } from '../../platform/http/access.ts';
import { done, emptyReply, type HttpCall, route } from '../../platform/http/route.ts';
import { staffCookie } from '../../platform/http/staff-cookie.ts';
import { changeStaffPassword } from './change-password.ts';
import { signOut, STAFF_SESSION_MS } from './sessions.ts';
import { confirmAuthenticator, signInStaff, startAuthenticatorSetup } from './staff-sign-in.ts';
import { readStaff, staffSchema } from './staff-view.ts';

const setupSchema = z
  .object({
    secret: z.string().describe('In Base32, to type into an authenticator app.'),
    uri: z.string().describe('The same, for a QR code.'),
    recoveryCodes: z.array(z.string()).describe('Each stands in for a code once.'),
  })
  .meta({ id: 'AuthenticatorSetup' });

function letIn(
  { db }: Context,
  { request, reply }: HttpCall,
  session: { staffId: string; token: string },
) {
  const { name, options } = staffCookie(request);
  reply.setCookie(name, session.token, { ...options, maxAge: STAFF_SESSION_MS / 1000 });
  return readStaff(db, session.staffId);
}

export const staffSessionRoutes = [
  route({
    method: 'POST',
    url: '/staff/auth/signin',
    summary: 'Sign in to the back office, setting its cookie',
    access: 'public',
    body: staffSignInForm,
    reply: staffSchema,
    async handle(context, { body, http }) {
      refuseCrossSite(http.request);
      return letIn(context, http, await signInStaff(context, body, http.request.ip));
    },
  }),
  route({
    method: 'POST',
    url: '/staff/auth/authenticator',
    summary: 'Start setting up an authenticator app. Replacing one takes a code of it',
    access: 'public',
    body: staffSignInForm,
    reply: setupSchema,
    status: 201,
    handle(context, { body, http }) {
      refuseCrossSite(http.request);
      return startAuthenticatorSetup(context, body, http.request.ip);
    },
  }),
  route({
    method: 'POST',
    url: '/staff/auth/authenticator/confirm',
    summary: 'Finish the setup with a code of the new app and sign in, ending every other session',
    access: 'public',
    body: signInForm.extend(codeForm.shape),
    reply: staffSchema,
    async handle(context, { body, http }) {
      refuseCrossSite(http.request);
      return letIn(context, http, await confirmAuthenticator(context, body, http.request.ip));
    },
  }),
  route({
    method: 'POST',
    url: '/staff/auth/password',
    summary: "Change one's own password, ending every other session",
    access: 'staff',
    body: passwordChangeForm,
    reply: emptyReply,
    handle: (context, { body, http }) =>
      changeStaffPassword(context, body, http.request.ip).then(done),
  }),
  route({
    method: 'POST',
    url: '/staff/auth/signout',
    summary: 'End this session',
    access: 'staff',
    reply: emptyReply,
    async handle(context, { http }) {
      await signOut(context);
      const { name, options } = staffCookie(http.request);
      http.reply.clearCookie(name, options);
      return {};
    },
  }),
  route({
    method: 'GET',
    url: '/staff/me',
    summary: 'Who is signed in',
    access: 'staff',
    reply: staffSchema,
    handle: ({ db, actor }) => readStaff(db, actor.id),
  }),
];
