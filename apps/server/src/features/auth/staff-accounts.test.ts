import { expect } from 'vitest';
import { type App, test } from '../../../test/support/app.ts';
import { callerAt, ok } from '../../../test/support/caller.ts';
import { PASSWORD, uniqueEmail, VENUE } from '../../../test/support/samples.ts';
import { setUpAuthenticator } from '../../../test/support/staff.ts';

async function signedInStaff(app: App, role = 'coordinator') {
  const credentials = { email: uniqueEmail(), password: PASSWORD };
  const { id } = await ok(
    app.staff.post('/staff/accounts', { name: '小林 恵', role, ...credentials }),
  );
  const { cookie, setCookie, recoveryCodes } = await setUpAuthenticator(
    app.visitor,
    credentials,
    app.now(),
  );
  const signIn = (headers = {}) =>
    app.visitor.post('/staff/auth/signin', { ...credentials, code: recoveryCodes.pop() }, headers);
  const browser = callerAt(app.origin, { cookie });
  const manage = (action: string, body = {}) =>
    app.staff.post(`/staff/accounts/${id}/${action}`, body);
  return { id, signIn, setCookie, browser, manage };
}

test('the cookie is out of reach of scripts, and lasts 12 hours', async ({ app }) => {
  const { setCookie, browser, signIn } = await signedInStaff(app);

  expect(setCookie).toMatch(/Path=\/staff; HttpOnly; SameSite=Strict/);
  const overTls = { 'x-forwarded-proto': 'https' };
  const cookie = (await signIn(overTls)).headers.get('set-cookie');
  expect(cookie).toMatch(/^__Host-.* Path=\/; HttpOnly; Secure; SameSite=Strict/);
  expect((await app.visitor.get('/staff/me', { ...overTls, cookie })).status).toBe(200);
  expect((await browser.get('/staff/me', overTls)).status).toBe(401);
  expect(await ok(browser.get('/staff/me'))).toMatchObject({
    name: '小林 恵',
    role: 'coordinator',
  });
  app.setTime('2027-01-06T21:00+09:00');
  expect((await browser.get('/staff/me')).status).toBe(401);
});

test("another site's page can neither use the cookie nor sign in", async ({ app }) => {
  const { browser, signIn } = await signedInStaff(app);

  for (const from of [
    { 'sec-fetch-site': 'cross-site' },
    { 'sec-fetch-site': 'same-site' },
    { origin: 'https://example.com' },
    { origin: 'null' },
  ]) {
    expect((await browser.post('/staff/venues', VENUE, from)).body.code).toBe('cross_site_request');
    expect((await signIn(from)).body.code).toBe('cross_site_request');
  }
  for (const from of [{ 'sec-fetch-site': 'same-origin' }, { origin: app.origin }]) {
    expect((await browser.post('/staff/venues', VENUE, from)).status).toBe(201);
  }
});

test('signing out, a new password and disabling each end the session', async ({ app }) => {
  const [leaver, forgetful, dismissed] = [
    await signedInStaff(app),
    await signedInStaff(app),
    await signedInStaff(app),
  ];

  await ok(leaver.browser.post('/staff/auth/signout'));
  await ok(forgetful.manage('password', { password: 'another password' }));
  await ok(dismissed.manage('disable'));

  for (const { browser } of [leaver, forgetful, dismissed])
    expect((await browser.get('/staff/me')).status).toBe(401);
  expect([(await forgetful.signIn()).status, (await dismissed.signIn()).status]).toEqual([
    401, 401,
  ]);
  await ok(dismissed.manage('enable'));
  expect((await dismissed.signIn()).status).toBe(200);
});

test('a new role holds from the next request', async ({ app }) => {
  const { browser, manage } = await signedInStaff(app);
  await ok(manage('role', { role: 'payroll' }));
  expect((await browser.post('/staff/venues', VENUE)).status).toBe(403);
});

test('the last admin cannot be removed', async ({ app }) => {
  const [first, last] = [await signedInStaff(app, 'admin'), await signedInStaff(app, 'admin')];
  await ok(first.manage('disable'));
  expect((await last.manage('disable')).body.code).toBe('last_admin');
  expect((await last.manage('role', { role: 'payroll' })).body.code).toBe('last_admin');
  expect((await last.browser.get('/staff/me')).status).toBe(200);
});

test('a revoked API token stays dead', async ({ app }) => {
  const script = await app.staffAs('coordinator');
  const { id } = await ok(script.get('/staff/me'));
  await ok(app.staff.post(`/staff/accounts/${id}/disable`));
  await ok(app.staff.post(`/staff/accounts/${id}/enable`));
  expect((await script.get('/staff/me')).status).toBe(401);
});

test('the audit log says who did what, leaves out what was refused, and cannot be rewritten', async ({
  app,
}) => {
  const { id: staffId, browser } = await signedInStaff(app);
  const { id } = await ok((await app.addWorker()).apply(await app.addPosting()));
  await ok(browser.post(`/staff/applications/${id}/confirm`));
  await browser.post(`/staff/applications/${id}/decline`);

  expect((await ok(app.staff.get(`/staff/audit?subjectId=${id}`))).items).toMatchObject([
    { staffId, staffName: '小林 恵', action: 'application.confirm' },
  ]);
  await expect(app.db.deleteFrom('auditEntries').execute()).rejects.toThrow('append-only');
});
