import { signInForm } from '@single-shift/rules';
import { refuseCrossSite, STAFF_COOKIE } from '../../platform/http/access.ts';
import { emptyReply, route } from '../../platform/http/route.ts';
import { signOut, STAFF_SESSION_MS } from './sessions.ts';
import { signInStaff } from './sign-in.ts';
import { readStaff, staffSchema } from './staff-view.ts';

const COOKIE = { path: '/staff', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

export const staffSessionRoutes = [
  route({
    method: 'POST',
    url: '/staff/auth/signin',
    summary: 'Sign in to the back office, setting its cookie',
    access: 'public',
    body: signInForm,
    reply: staffSchema,
    async handle(context, { body, http }) {
      refuseCrossSite(http.request);
      const { staffId, token } = await signInStaff(context, body, http.request.ip);
      http.reply.setCookie(STAFF_COOKIE, token, { ...COOKIE, maxAge: STAFF_SESSION_MS / 1000 });
      return readStaff(context.db, staffId);
    },
  }),
  route({
    method: 'POST',
    url: '/staff/auth/signout',
    summary: 'End this session',
    access: 'staff',
    reply: emptyReply,
    async handle(context, { http }) {
      await signOut(context);
      http.reply.clearCookie(STAFF_COOKIE, COOKIE);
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
