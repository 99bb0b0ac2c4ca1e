import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import {
  addPayableWorker,
  hoursOn,
  requestPayout,
  settle,
  submitId,
  work,
} from '../../../test/support/pay.ts';
import { exchange, givePoints } from '../../../test/support/points.ts';
import { BANK_ACCOUNT, PASSWORD, PROFILE, TRAINING } from '../../../test/support/samples.ts';
import { filesIn, tablesHolding } from '../../../test/support/stored-data.ts';

const leave = (worker, password = PASSWORD) => worker.delete('/me', { password });

test('each tie blocks the deletion, and is named', async ({ app }) => {
  const worker = await addPayableWorker(app);
  const booking = await worker.book(await app.addPosting());
  await work(app, worker, { date: '2027-01-04' });
  await givePoints(app.staff, worker, 520);
  const { id: exchangeId } = await ok(exchange(worker));

  expect((await leave(worker, 'a guess')).body.errors).toMatchObject([{ code: 'wrong_password' }]);
  expect((await leave(worker)).body).toMatchObject({
    status: 409,
    code: 'deletion_blocked',
    confirmedShifts: 1,
    unpaidYen: 7000,
    pendingExchanges: 1,
    detail: expect.stringMatching(/1 confirmed shift.*¥7,000.*gift card/),
  });

  await ok(worker.post(`/applications/${booking.id}/cancel`));
  await ok(app.staff.post(`/staff/exchanges/${exchangeId}/fulfil`, { code: 'ONE' }));
  const payout = await ok(requestPayout(worker));
  expect((await leave(worker)).body).toMatchObject({ unpaidYen: 0, pendingPayouts: 1 });

  await ok(settle(app, payout, 'paid'));
  expect(await ok(worker.get('/me/deletion'))).toMatchObject({
    points: 20,
    giftCodes: 1,
    paidShifts: 1,
  });
  expect((await leave(worker)).status).toBe(200);
});

test('deletion frees slots and seats, and leaves only the wage records', async ({ app }) => {
  const profile = {
    familyName: '消去',
    kana: 'シヨウキヨ ハナコ',
    phone: '08055556666',
    birthDate: '1988-08-08',
  };
  const worker = await addPayableWorker(app, { holderKana: profile.kana }, profile);
  const worked = await work(app, worker, { date: '2027-01-04' });
  const claim = { ...hoursOn('2027-01-04', '10:00', '15:30'), reason: `連絡先は${profile.phone}` };
  const { dispute } = await ok(worker.post(`/applications/${worked.id}/dispute`, claim));
  await ok(app.staff.post(`/staff/disputes/${dispute.id}/uphold`));
  await ok(settle(app, await ok(requestPayout(worker)), 'paid'));
  await ok(worker.post(`/applications/${worked.id}/messages`, { body: BANK_ACCOUNT.number }));
  const { postingId } = await ok(worker.apply(await app.addPosting()));
  const session = await ok(
    app.staff.post('/staff/training', { ...TRAINING, startsAt: '2027-01-08T10:00' }),
  );
  await ok(worker.post(`/training/${session.id}/book`));
  await expect.poll(() => tablesHolding(app.db, worker.email)).toContain('public.outbox');

  await ok(leave(worker));

  expect((await worker.get('/me')).status).toBe(401);
  expect((await ok(app.staff.get(`/staff/postings/${postingId}`))).filled).toBe(0);
  expect((await ok(app.staff.get(`/staff/training/${session.id}`))).booked).toBe(0);
  for (const detail of [
    worker.email,
    profile.phone,
    profile.kana,
    profile.birthDate,
    BANK_ACCOUNT.number,
  ]) {
    expect(await tablesHolding(app.db, detail)).toEqual([]);
  }
  expect(await tablesHolding(app.db, '消去')).toEqual([
    'public.booking_terms',
    'public.earning_entries',
    'public.payouts',
  ]);
  expect(
    (await app.visitor.post('/auth/signup', { email: worker.email, password: PASSWORD })).status,
  ).toBe(201);

  await ok(worked.correct('10:00', '16:00'));
  const cash = await app.staff.post(
    `/staff/workers/${worker.id}/cash-payments`,
    {},
    { 'idempotency-key': 'owed' },
  );
  expect(cash.body).toMatchObject({ workerName: '消去 花子', amountYen: 700 });
});

test('photos that wait for review are deleted from the disk', async ({ app }) => {
  const worker = await app.addWorker();
  const files = () => filesIn(app.config);
  await submitId(worker);
  expect(files()).not.toEqual([]);

  await ok(leave(worker));

  await expect.poll(files).toEqual([]);
});

test('an account with no profile can be deleted', async ({ app }) => {
  expect((await leave(await app.addWorker(null))).status).toBe(200);
});

test("the worker's own data comes whole, and with no secret", async ({ app }) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, { date: '2027-01-04' });
  await givePoints(app.staff, worker, 5);

  const { body, text } = await worker.get('/me/data');

  expect(body).toMatchObject({
    account: { email: worker.email, phone: PROFILE.phone },
    bankAccount: { lastDigits: '321' },
    applications: [{ status: 'completed' }],
    earnings: [{ approvedYen: 7000 }],
    pointEntries: [{ delta: 5 }],
  });
  expect(text).not.toMatch(/argon2|7654321/);
});
