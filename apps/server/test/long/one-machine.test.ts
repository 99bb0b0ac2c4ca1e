import fs from 'node:fs';
import { expect, test } from 'vitest';
import { callerAt, ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { startNginx } from '../support/nginx.ts';
import { putPhoto } from '../support/pay.ts';
import { PASSWORD, PHOTO_FILE, uniqueEmail } from '../support/samples.ts';
import { setUpAuthenticator } from '../support/staff.ts';

async function startMachine() {
  await using resources = new AsyncDisposableStack();
  const installation = resources.use(await install('embedded', { TRUSTED_PROXIES: 'loopback' }));
  const server = await installation.start();
  const nginx = resources.use(await startNginx('one-server', [server.origin]));
  const app = await installation.arranger(nginx);
  return Object.assign(resources.move(), { server, nginx, app });
}

test('behind TLS, cookies are secure, uploads pass and addresses are the public ones', async () => {
  await using machine = await startMachine();
  const { nginx, app } = machine;

  const plain = await fetch(`${nginx.plainOrigin}/office/`, { redirect: 'manual' });
  expect(plain.headers.get('location')).toBe('https://shifts.example.com/office/');

  const staff = { email: uniqueEmail(), password: PASSWORD };
  await ok(app.staff.post('/staff/accounts', { name: '小林 恵', role: 'coordinator', ...staff }));
  const browser = callerAt(nginx.origin, { origin: nginx.origin });
  expect((await setUpAuthenticator(browser, staff)).setCookie).toContain('; Secure');
  const { headers } = await browser.get('/health');
  expect(headers.get('strict-transport-security')).toContain('max-age=');

  const worker = await app.addWorker();
  const claims = { 'x-forwarded-host': 'localhost:1', 'x-forwarded-proto': 'http' };
  const { urls } = await ok(worker.post('/identity/uploads', { docType: 'passport' }, claims));
  expect(new URL(urls.front).origin).toBe(nginx.origin);
  const photoOf = (megabytes: number) =>
    Buffer.concat([fs.readFileSync(PHOTO_FILE)], megabytes * 2 ** 20);
  expect((await putPhoto(worker, urls.front, photoOf(14))).status).toBe(200);
  expect((await putPhoto(worker, urls.front, photoOf(16))).body.code).toBe('body_too_large');
});

test("nginx logs the server's request id, and no position or secret, even when it is down", async () => {
  await using machine = await startMachine();
  const { server, nginx, app } = machine;
  const visit = async () => [
    await app.visitor.get('/postings?lat=35.123456&lng=139.7'),
    await app.visitor.get('/calendar/a-secret/shifts.ics'),
  ];

  const [refused] = await visit();
  await server.stop();
  expect(await visit()).toMatchObject([{ status: 502 }, { status: 502 }]);

  await expect.poll(nginx.requests).toHaveLength(4);
  expect((await nginx.requests())[0]).toMatchObject({
    path: '/postings',
    reqId: refused.headers.get('x-request-id'),
  });
  expect(await nginx.allLogs()).not.toMatch(/35\.123456|a-secret/);
});
