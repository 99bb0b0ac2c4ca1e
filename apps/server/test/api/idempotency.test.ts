import { expect } from 'vitest';
import { test } from '../support/app.ts';
import { ok } from '../support/caller.ts';
import { PASSWORD, uniqueEmail } from '../support/samples.ts';

const KEY = { 'idempotency-key': 'tap-1' };

test('a retry gets the first result, even when that took the last slot', async ({ app }) => {
  const [worker, { id: postingId }] = [await app.addWorker(), await app.addPosting({ slots: 1 })];
  const first = await worker.post('/applications', { postingId }, KEY);
  const retry = await worker.post('/applications', { postingId }, KEY);
  expect([retry.status, retry.body]).toEqual([201, first.body]);
});

test('requests at once have one effect', async ({ app }) => {
  const worker = await app.addWorker();
  const give = () =>
    app.staff.post(`/staff/workers/${worker.id}/points`, { delta: 10, reason: 'お礼' }, KEY);

  const replies = await Promise.all(Array.from({ length: 10 }, give));

  expect(
    replies.filter(({ status, body }) => status !== 201 && body.code !== 'request_in_progress'),
  ).toEqual([]);
  expect((await ok(worker.get('/points'))).balance).toBe(10);
});

test("a key is one caller's, for one request", async ({ app }) => {
  const [hanako, ken] = [await app.addWorker(), await app.addWorker()];
  const [saturday, sunday] = [await app.addPosting(), await app.addPosting({ date: '2027-01-10' })];
  await ok(hanako.post('/applications', { postingId: saturday.id }, KEY));

  expect(await hanako.post('/applications', { postingId: sunday.id }, KEY)).toMatchObject({
    status: 422,
    body: { code: 'idempotency_key_reused' },
  });
  expect(await ok(ken.post('/applications', { postingId: saturday.id }, KEY))).toMatchObject({
    userId: ken.id,
  });
});

test('a refused request does not use up its key', async ({ app }) => {
  const [worker, { id: postingId }] = [
    await app.addWorker(),
    await app.addPosting({ draft: true }),
  ];
  expect((await worker.post('/applications', { postingId }, KEY)).status).toBe(404);
  await ok(app.staff.post(`/staff/postings/${postingId}/publish`));
  expect((await worker.post('/applications', { postingId }, KEY)).status).toBe(201);
});

test('routes that answer with a secret ignore the key', async ({ app }) => {
  const signUp = () =>
    ok(app.visitor.post('/auth/signup', { email: uniqueEmail(), password: PASSWORD }, KEY));
  expect(await signUp()).not.toEqual(await signUp());

  const { id: workerId, email } = await app.addWorker();
  const issue = () =>
    ok(app.staff.post('/staff/auth/reset-codes', { workerId }, { 'idempotency-key': 'code' }));
  await issue();
  const { code } = await issue();
  expect((await app.visitor.post('/auth/reset', { email, code, password: PASSWORD })).status).toBe(
    200,
  );
});
