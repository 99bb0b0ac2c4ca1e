import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import {
  addPayableWorker,
  hoursOn,
  requestPayout,
  settle,
  work,
} from '../../../../test/support/pay.ts';

const MONDAY = { date: '2027-01-04' };
const NEXT_DAY = '2027-01-07T09:00+09:00';

test('a correction posts the difference beside the approval, and tells the worker', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const shift = await work(app, worker, MONDAY);

  expect(await ok(shift.correct('10:00', '14:30'))).toMatchObject({
    approvedYen: 6300,
    workedMinutes: 270,
    awaitingConsentYen: 0,
    entries: [
      { kind: 'approval', amountYen: 7000 },
      { kind: 'correction', amountYen: -700, reason: '確認しました' },
    ],
  });
  expect((await ok(worker.get('/notifications'))).items[0]).toMatchObject({
    type: 'pay_corrected',
    body: expect.stringContaining('−¥700'),
  });
});

test('extra pay needs a reason, never takes pay under what is worked out, and outlasts a correction', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  app.setTime('2027-01-09T15:00+09:00');
  const send = async (action: string, more: object) =>
    (
      await app.staff.post(`/staff/applications/${id}/${action}`, {
        ...hoursOn('2027-01-09', '10:00', '15:00'),
        ...more,
      })
    ).body;

  expect(await send('approve', { extraYen: 1000 })).toMatchObject({
    errors: [{ field: 'reason' }],
  });
  expect(await send('approve', { extraYen: -1, reason: '減額' })).toMatchObject({
    errors: [{ field: 'extraYen' }],
  });
  expect(await send('approve', { extraYen: 1000, reason: '大入り' })).toMatchObject({
    approvedYen: 8000,
  });
  expect(await send('correct', { breakMinutes: 30, reason: '休憩' })).toMatchObject({
    baseYen: 6300,
    extraYen: 1000,
  });
});

test('money already paid is recovered only with recorded consent', async ({ app }) => {
  const worker = await addPayableWorker(app);
  const shift = await work(app, worker, MONDAY);
  expect((await shift.act('recovery-consent', {})).body.code).toBe('nothing_to_recover');
  await ok(settle(app, await ok(requestPayout(worker)), 'paid'));
  expect(await ok(shift.correct('10:00', '14:00'))).toMatchObject({
    awaitingConsentYen: 1400,
    payStatus: 'paid',
  });
  app.setTime(NEXT_DAY);
  await work(app, worker, { date: '2027-01-05' });
  const offer = async () => (await ok(worker.get('/earnings/summary'))).today.amountYen;

  expect(await offer()).toBe(7000);
  await ok(shift.act('recovery-consent', {}));
  expect(await offer()).toBe(5600);
  expect(await ok(requestPayout(worker))).toMatchObject({ netYen: 5600 });
});

test('a payout is never negative, and a failed one needs no consent to be netted', async ({
  app,
}) => {
  const worker = await addPayableWorker(app);
  const shift = await work(app, worker, MONDAY);
  const inFlight = await ok(requestPayout(worker));
  await ok(shift.correct('10:00', '14:00'));
  await ok(settle(app, inFlight, 'failed'));
  await ok(settle(app, await ok(requestPayout(worker, { netYen: 5600 })), 'paid'));

  await ok(shift.correct('10:00', '13:00'));
  await ok(shift.act('recovery-consent', {}));
  app.setTime(NEXT_DAY);

  expect((await requestPayout(worker)).body.code).toBe('nothing_to_pay');
});

test("correcting a morning moves the overtime of that day's evening", async ({ app }) => {
  const worker = await app.addWorker();
  const morning = await work(app, worker, { ...MONDAY, startTime: '08:00', endTime: '12:00' });
  const evening = await work(app, worker, { ...MONDAY, startTime: '15:00', endTime: '19:00' });
  const overtime = async () => (await ok(worker.get(`/earnings/${evening.id}`))).overtimeYen;

  expect(await ok(morning.correct('08:00', '14:00'))).toMatchObject({ overtimeYen: 0 });
  expect(await overtime()).toBe(700);
  expect(
    (await ok(app.staff.get(`/staff/postings/${evening.postingId}/roster`))).items,
  ).toMatchObject([
    {
      application: { id: evening.id },
      payslip: { approvedYen: 6300 },
      earlierWork: { dayMinutes: 360 },
    },
  ]);
  expect((await morning.correct('08:00', '15:01')).body.errors).toMatchObject([
    { field: 'checkOut', code: 'overlaps_other_work' },
  ]);
  await ok(morning.act('reverse', {}));
  expect(await overtime()).toBe(0);
});

test('an approval of someone who did not come is reversed, and can be made again', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const shift = await work(app, worker, MONDAY);

  expect(await ok(shift.act('reverse', {}))).toMatchObject({
    status: 'confirmed',
    approvedYen: null,
  });

  expect((await ok(worker.get('/earnings'))).items).toEqual([]);
  expect((await shift.act('reverse', {})).body.code).toBe('wrong_status');
  expect(await ok(shift.act('approve', hoursOn(MONDAY.date, '10:00', '12:00')))).toMatchObject({
    approvedYen: 2800,
  });
});

test('a wrong no-show is reversed, unless the worker has since booked that time', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  const act = async (action: string) =>
    (await app.staff.post(`/staff/applications/${id}/${action}`, { reason: '別人と取り違え' }))
      .body;
  app.setTime('2027-01-09T10:30+09:00');
  await act('no-show');
  const other = await ok(worker.apply(await app.addPosting({ startTime: '14:00' })));

  expect(await act('reverse')).toMatchObject({ code: 'overlap' });
  await ok(worker.post(`/applications/${other.id}/withdraw`));
  expect(await act('reverse')).toMatchObject({ status: 'confirmed', worker: { noShowCount: 0 } });
  expect((await ok(worker.get('/notifications'))).items[0].type).toBe('record_reversed');
});
