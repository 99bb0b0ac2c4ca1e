import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import {
  addPayableWorker,
  payStatuses,
  requestPayout,
  settle,
  submitId,
  work,
} from '../../../../test/support/pay.ts';
import { BANK_ACCOUNT, PASSWORD } from '../../../../test/support/samples.ts';

const MONDAY = { date: '2027-01-04' };
const TUESDAY = { date: '2027-01-05' };

test('each thing that same-day pay needs is named in turn', async ({ app }) => {
  const worker = await app.addWorker();
  const refusal = async () => (await requestPayout(worker)).body.code;

  expect(await refusal()).toBe('identity_required');
  await submitId(worker);
  expect(await refusal()).toBe('identity_required');
  await ok(app.staff.post(`/staff/identity/${worker.id}/verify`));
  expect(await refusal()).toBe('bank_account_required');
  await ok(worker.put('/me/bank-account', BANK_ACCOUNT));
  await work(app, worker, { ...MONDAY, dailyPayOk: false });
  expect(await refusal()).toBe('nothing_to_pay');
  expect((await worker.post('/payouts', {})).body.errors).toMatchObject([
    { field: 'idempotency-key', code: 'required' },
  ]);
});

test('a payout is what was shown, and goes from requested to paid only as staff say', async ({
  app,
}) => {
  app.config.payoutFeeYen = 110;
  const worker = await addPayableWorker(app);
  const shift = await work(app, worker, { ...MONDAY, hourlyYen: 2400, transportYen: 500 });
  await work(app, worker, { ...TUESDAY, dailyPayOk: false });
  const amounts = {
    amountYen: 12_500,
    taxYen: 72,
    feeYen: 110,
    netYen: 12_318,
    expectedOn: '2027-01-06',
  };
  expect(await ok(worker.get('/earnings/summary'))).toMatchObject({
    today: { ...amounts, refusal: null },
    unpaidYen: 19_500,
    nextPayday: '2027-02-15',
  });
  expect(await payStatuses(worker)).toEqual(['on_payday', 'ready']);

  const payout = await ok(requestPayout(worker, { netYen: 12_318 }));

  expect(payout).toMatchObject({
    ...amounts,
    status: 'requested',
    applicationIds: [shift.id],
    account: { lastDigits: '321' },
  });
  app.setTime('2027-01-06T19:00+09:00');
  await app.sweep();
  expect(await payStatuses(worker)).toEqual(['on_payday', 'requested']);
  await ok(settle(app, payout, 'start'));
  expect((await settle(app, payout, 'start')).body.code).toBe('wrong_payout_status');
  expect(await payStatuses(worker)).toEqual(['on_payday', 'processing']);
  await ok(settle(app, payout, 'paid'));
  expect(await ok(worker.get(`/earnings/${shift.id}`))).toMatchObject({
    payStatus: 'paid',
    withheldYen: 72,
    unpaidYen: 0,
  });
  expect((await settle(app, payout, 'failed')).body.code).toBe('wrong_payout_status');
  await expect
    .poll(async () => (await ok(app.staff.get('/staff/outbox'))).items)
    .toContainEqual(
      expect.objectContaining({
        to: worker.email,
        body: expect.stringContaining('Take-home ¥12,318'),
      }),
    );
});

test('one request a day in Japan, which a failed payout does not use up', async ({ app }) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, MONDAY);
  await ok(settle(app, await ok(requestPayout(worker)), 'failed'));
  expect((await ok(worker.get('/payouts'))).items).toMatchObject([
    { status: 'failed', failureReason: '口座番号の誤り' },
  ]);
  expect(await payStatuses(worker)).toEqual(['ready']);
  await ok(requestPayout(worker));
  await work(app, worker, TUESDAY);

  app.setTime('2027-01-06T23:59:59+09:00');
  expect((await requestPayout(worker)).body.code).toBe('already_requested_today');
  app.setTime('2027-01-07T00:00:00+09:00');
  expect(await ok(requestPayout(worker))).toMatchObject({ amountYen: 7000 });
});

test("from the office's cut-off, the money is expected the next day", async ({ app }) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, MONDAY);
  app.setTime('2027-01-06T20:00+09:00');
  expect(await ok(requestPayout(worker))).toMatchObject({ expectedOn: '2027-01-07' });
});

test('a reply that was lost is found again by its key, even on a later day', async ({ app }) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, MONDAY);
  const { id } = await ok(requestPayout(worker, {}, 'tap'));
  await work(app, worker, TUESDAY);
  app.setTime('2027-01-08T09:00+09:00');

  expect(await ok(requestPayout(worker, {}, 'tap'))).toMatchObject({ id });
  expect((await ok(worker.get('/payouts'))).items).toHaveLength(1);
});

test('an amount that changed after it was shown is not paid unseen', async ({ app }) => {
  const worker = await addPayableWorker(app);
  await ok((await work(app, worker, MONDAY)).correct('10:00', '14:00'));
  expect((await requestPayout(worker, { netYen: 7000 })).body).toMatchObject({
    code: 'amount_changed',
    netYen: 5600,
  });
});

test('a new bank account never redirects a transfer, and waits for approval in another name', async ({
  app,
}) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, MONDAY);
  const underWay = await ok(requestPayout(worker));
  await ok(
    worker.put('/me/bank-account', {
      ...BANK_ACCOUNT,
      number: '1111111',
      holderKana: 'スズキ イチロウ',
      password: PASSWORD,
    }),
  );

  expect((await app.staff.get(`/staff/payouts/${underWay.id}/account`)).status).toBe(409);
  await ok(settle(app, underWay, 'start'));
  expect(await ok(app.staff.get(`/staff/payouts/${underWay.id}/account`))).toMatchObject({
    number: '7654321',
    holderName: 'ｻﾄｳ ﾊﾅｺ',
  });
  expect((await ok(app.staff.get(`/staff/audit?subjectId=${underWay.id}`))).items[0].action).toBe(
    'payout.view_account',
  );

  await ok(settle(app, underWay, 'failed'));
  const held = await ok(requestPayout(worker));
  expect(held.holds).toEqual(['account']);
  for (const action of ['start', 'paid'])
    expect((await settle(app, held, action)).body).toMatchObject({
      code: 'payout_held',
      hold: 'account',
    });
  await ok(settle(app, held, 'approve-account'));
  expect((await settle(app, held, 'start')).status).toBe(200);
});

test('cash needs no ID or account, costs no fee, and covers what waits for payday', async ({
  app,
}) => {
  app.config.payoutFeeYen = 110;
  const worker = await app.addWorker();
  await work(app, worker, { ...MONDAY, dailyPayOk: false });
  const prepare = (key: string) =>
    app.staff.post(`/staff/workers/${worker.id}/cash-payments`, {}, { 'idempotency-key': key });

  const payout = await ok(prepare('first'));

  expect(payout).toMatchObject({ kind: 'cash', netYen: 7000, account: null });
  expect((await prepare('second')).body.code).toBe('nothing_to_pay');
  const listed = async (settled: boolean) =>
    (await ok(app.staff.get(`/staff/payouts?workerId=${worker.id}&settled=${settled}`))).items
      .length;
  expect([await listed(false), await listed(true)]).toEqual([1, 0]);
  await ok(settle(app, payout, 'paid'));
  expect([await listed(false), await listed(true)]).toEqual([0, 1]);
  expect(await payStatuses(worker)).toEqual(['paid']);
});
