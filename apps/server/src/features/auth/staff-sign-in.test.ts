import { addMs, MINUTE_MS } from '@single-shift/rules';
import { expect } from 'vitest';
import { type App, test } from '../../../test/support/app.ts';
import { callerAt, ok } from '../../../test/support/caller.ts';
import { PASSWORD, uniqueEmail } from '../../../test/support/samples.ts';
import { appCode } from '../../../test/support/app-code.ts';
import { setUpAuthenticator } from '../../../test/support/staff.ts';
import { stepOfCode } from './one-time-codes.ts';

async function newcomer(app: App, role = 'payroll') {
  const credentials = { email: uniqueEmail(), password: PASSWORD };
  const { id } = await ok(
    app.staff.post('/staff/accounts', { name: '小林', role, ...credentials }),
  );
  const send = (step: string, more = {}, headers = {}) =>
    app.visitor.post(`/staff/auth/${step}`, { ...credentials, ...more }, headers);
  return { id, credentials, send, signIn: (code?: string) => send('signin', { code }) };
}

async function member(app: App) {
  const person = await newcomer(app);
  const setup = await setUpAuthenticator(app.visitor, person.credentials, app.now());
  return { ...person, ...setup, browser: callerAt(app.origin, { cookie: setup.cookie }) };
}

const wait = (app: App, minutes: number) => app.setTime(addMs(app.now(), minutes * MINUTE_MS));

test('codes are those of RFC 6238', () => {
  const secret = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
  expect(stepOfCode('081804', secret, new Date(1_111_111_109_000), null)).toBe(0x23523ec);
});

test.for(['coordinator', 'payroll', 'admin'])(
  'a password alone gives %s no session',
  async (role, { app }) => {
    const { signIn, send, credentials } = await newcomer(app, role);
    const unconfirmed = await ok(send('authenticator'));
    const before = [await signIn(), await signIn(unconfirmed.recoveryCodes[0])];
    await setUpAuthenticator(app.visitor, credentials, app.now());

    const replies = [...before, await signIn()];

    expect(replies.map(({ body, headers }) => [body.code, headers.get('set-cookie')])).toEqual([
      ['authenticator_required', null],
      ['authenticator_required', null],
      ['code_required', null],
    ]);
  },
);

test('in the demo a password is enough, until an authenticator is set up', async ({ app }) => {
  app.config.requiresAuthenticator = false;
  expect((await (await newcomer(app)).signIn()).status).toBe(200);
  expect((await (await member(app)).signIn()).body.code).toBe('code_required');
});

test('a code works once, even when sent twice at once, and only near its time', async ({ app }) => {
  const { signIn, send, secret } = await member(app);
  const codeAt = (seconds: number) => appCode(secret, addMs(app.now(), seconds * 1000));
  expect((await signIn(codeAt(0))).body.errors).toMatchObject([{ code: 'wrong_code' }]);
  wait(app, 10);

  expect((await send('signin', { code: codeAt(0), password: 'a guess' })).status).toBe(401);
  expect((await signIn(codeAt(-60))).status).toBe(422);
  expect((await signIn(codeAt(60))).status).toBe(422);
  expect((await signIn(codeAt(-30))).status).toBe(200);
  const twice = await Promise.all([signIn(codeAt(0)), signIn(codeAt(0))]);
  expect(twice.filter(({ status }) => status === 200)).toHaveLength(1);
  expect((await signIn('あいうえおか')).status).toBe(422);
});

test('a recovery code works once, however it is typed, and is audited', async ({ app }) => {
  const { id, signIn, recoveryCodes } = await member(app);
  const [code] = recoveryCodes;

  const typed = code.toUpperCase().replaceAll('-', '　');
  expect(await ok(signIn(typed))).toMatchObject({ recoveryCodesLeft: 9 });

  expect((await signIn(code)).status).toBe(422);
  expect((await signIn((await member(app)).recoveryCodes[0])).status).toBe(422);
  const { items } = await ok(app.staff.get(`/staff/audit?subjectId=${id}`));
  expect(items[0]).toMatchObject({ action: 'session.recover', staffId: id });
});

test('codes get 5 guesses in 15 minutes and 20 in a day, from all addresses together', async ({
  app,
}) => {
  const { id, send, signIn, secret } = await member(app);
  const judged = [];
  for (let round = 0; round < 5; round++) {
    const guesses = await Promise.all(
      Array.from({ length: 6 }, (_, index) =>
        send('signin', { code: 'wrong' }, { 'x-forwarded-for': `198.51.100.${index}` }),
      ),
    );
    judged.push(guesses.filter(({ status }) => status === 422).length);
    wait(app, 15);
  }
  expect(judged).toEqual([5, 5, 5, 5, 0]);
  const code = appCode(secret, app.now());
  expect((await signIn(code)).status).toBe(429);

  const password = 'one the guesser lacks';
  await ok(app.staff.post(`/staff/accounts/${id}/password`, { password }));
  expect((await send('signin', { password })).body.code).toBe('code_required');
  expect((await send('signin', { password, code })).status).toBe(200);
});

test('moving to a new phone takes a code of the old, which works until then', async ({ app }) => {
  const { send, signIn, browser, recoveryCodes } = await member(app);
  expect((await send('authenticator')).body.code).toBe('code_required');
  const next = await ok(send('authenticator', { code: recoveryCodes[0] }));
  const confirm = (code: string) => send('authenticator/confirm', { code });
  expect((await confirm(next.recoveryCodes[0])).status).toBe(422);
  await ok(signIn(recoveryCodes[1]));

  await ok(confirm(appCode(next.secret, app.now())));

  expect((await browser.get('/staff/me')).status).toBe(401);
  expect((await signIn(recoveryCodes[2])).status).toBe(422);
  expect((await signIn(next.recoveryCodes[0])).status).toBe(200);
});

test('a setup left unfinished lapses after an hour', async ({ app }) => {
  const { send } = await newcomer(app);
  const { secret } = await ok(send('authenticator'));
  wait(app, 60);
  const { body } = await send('authenticator/confirm', { code: appCode(secret, app.now()) });
  expect(body.code).toBe('setup_expired');
});

test("an admin's reset ends the sessions and the codes of a lost phone", async ({ app }) => {
  const { id, signIn, browser, recoveryCodes } = await member(app);

  const reset = await ok(app.staff.post(`/staff/accounts/${id}/reset-authenticator`));

  expect(reset.recoveryCodesLeft).toBeNull();
  expect((await browser.get('/staff/me')).status).toBe(401);
  expect((await signIn(recoveryCodes[0])).body.code).toBe('authenticator_required');
});

test('staff change their own password with the old one, ending their other sessions', async ({
  app,
}) => {
  const { send, signIn, browser, recoveryCodes } = await member(app);
  const cookie = (await signIn(recoveryCodes[0])).headers.get('set-cookie');
  const newPassword = 'known to me alone';
  const change = (password: string) =>
    browser.post('/staff/auth/password', { password, newPassword });

  expect((await change('a guess')).body.errors).toMatchObject([{ code: 'wrong_password' }]);
  await ok(change(PASSWORD));

  expect((await app.visitor.get('/staff/me', { cookie })).status).toBe(401);
  expect((await browser.get('/staff/me')).status).toBe(200);
  expect((await send('signin', { password: newPassword, code: recoveryCodes[1] })).status).toBe(
    200,
  );
});
