import { expect } from 'vitest';
import { type App, test } from '../../../test/support/app.ts';
import { bearer, ok } from '../../../test/support/caller.ts';
import { PASSWORD, uniqueEmail } from '../../../test/support/samples.ts';

const reset = (app: App, email: string, code: string) =>
  app.visitor.post('/auth/reset', { email, code, password: 'a new password' });

const issueCode = async (app: App, workerId: string) =>
  (await ok(app.staff.post('/staff/auth/reset-codes', { workerId }))).code;

test('a mailed code sets a new password, once, and ends every session', async ({ app }) => {
  const worker = await app.addWorker();
  const mail = Promise.withResolvers<string>();
  app.providers.mailer = {
    reachesAddressee: true,
    send: async (_to, _subject, body) => mail.resolve(body),
  };
  await ok(app.visitor.post('/auth/reset-request', { email: worker.email }));
  const [code = ''] = /\d{8}/.exec(await mail.promise) ?? [];
  const signIn = async (password: string) =>
    (await app.visitor.post('/auth/signin', { email: worker.email, password })).status;

  const { token } = await ok(reset(app, worker.email, `${code.slice(0, 4)} ${code.slice(4)}`));

  expect((await worker.get('/me')).status).toBe(401);
  expect((await app.visitor.get('/me', bearer(token))).status).toBe(200);
  expect([await signIn(PASSWORD), await signIn('a new password')]).toEqual([401, 200]);
  expect((await reset(app, worker.email, code)).body.errors).toMatchObject([
    { field: 'code', code: 'wrong_code' },
  ]);
});

test("with no mail server the outbox gets no code, and an admin's is audited", async ({ app }) => {
  const worker = await app.addWorker();
  expect(await ok(app.visitor.get('/agency'))).toMatchObject({ resetByMail: false });
  const code = await issueCode(app, worker.id);

  await ok(app.visitor.post('/auth/reset-request', { email: worker.email }));

  const outbox = async () => (await ok(app.staff.get('/staff/outbox'))).items;
  await expect.poll(outbox).toMatchObject([{ to: worker.email }]);
  expect((await outbox())[0].body).not.toMatch(/\d{8}/);
  expect((await ok(app.staff.get(`/staff/audit?subjectId=${worker.id}`))).items).toMatchObject([
    { action: 'reset_code.issue' },
  ]);
  expect((await reset(app, worker.email, code)).status).toBe(200);
});

test("a code lasts 10 minutes, and opens nobody else's account", async ({ app }) => {
  const [worker, other] = [await app.addWorker(), await app.addWorker()];
  const code = await issueCode(app, worker.id);

  expect((await reset(app, other.email, code)).status).toBe(422);
  app.setTime('2027-01-06T09:10+09:00');
  expect((await reset(app, worker.email, code)).status).toBe(422);
});

test('a code cannot be found by guessing', async ({ app }) => {
  const worker = await app.addWorker();
  const code = await issueCode(app, worker.id);
  for (let guess = 0; guess < 10; guess++) await reset(app, worker.email, `wrong${guess}`);
  expect((await reset(app, worker.email, code)).status).toBe(429);
});

test('requests are limited, and do not tell who has an account', async ({ app }) => {
  for (const email of [(await app.addWorker()).email, uniqueEmail()]) {
    const statuses = [];
    for (let request = 0; request < 4; request++)
      statuses.push((await app.visitor.post('/auth/reset-request', { email })).status);
    expect(statuses).toEqual([202, 202, 202, 429]);
  }
});
