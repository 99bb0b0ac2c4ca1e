import { appCode } from './app-code.ts';
import { type Caller, ok } from './caller.ts';

/** A first sign-in, which sets up an authenticator. */
export async function setUpAuthenticator(
  visitor: Caller,
  proof: { email: string; password: string; code?: string },
  now?: Date,
) {
  const setup = await ok(visitor.post('/staff/auth/authenticator', proof));
  const confirming = visitor.post('/staff/auth/authenticator/confirm', {
    ...proof,
    code: appCode(setup.secret, now),
  });
  await ok(confirming);
  const setCookie = (await confirming).headers.get('set-cookie') ?? '';
  return { ...setup, setCookie, cookie: setCookie.replace(/;.*/, '') };
}
