import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { hoursOn } from '../../../../test/support/pay.ts';

const AFTERWARDS = '2027-01-20T09:00+09:00';

const approve = (
  app: App,
  booking: { id: string },
  checkIn: string,
  checkOut: string,
  breakMinutes = 0,
) =>
  app.staff.post(`/staff/applications/${booking.id}/approve`, { checkIn, checkOut, breakMinutes });

test('approving completes the shift and pays the recorded minutes, premiums and transport', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const booking = await worker.book(
    await app.addPosting({ startTime: '18:00', endTime: '22:00', transportYen: 500 }),
  );
  app.setTime(AFTERWARDS);

  const { body } = await approve(app, booking, '2027-01-09T18:00:00+09:00', '2027-01-09T14:00:00Z');

  expect(body).toMatchObject({ workedMinutes: 300, approvedYen: 7350 + 500 });
  expect((await ok(worker.get('/applications?section=completed'))).items).toMatchObject([
    { id: booking.id, status: 'completed', approvedYen: 7850 },
  ]);
  expect((await approve(app, booking, '2027-01-09T18:00', '2027-01-09T23:00')).body.code).toBe(
    'wrong_status',
  );
});

test("a day's second shift is overtime past 8 hours, whoever the employer is", async ({ app }) => {
  const worker = await app.addWorker();
  const venueId = (await app.addVenue({ employerName: '別の会社' })).id;
  const morning = await worker.book(await app.addPosting({ startTime: '08:00', endTime: '14:00' }));
  const evening = await worker.book(
    await app.addPosting({ venueId, startTime: '15:00', endTime: '19:00' }),
  );
  app.setTime(AFTERWARDS);

  await ok(approve(app, morning, '2027-01-09T08:00', '2027-01-09T14:00'));
  const { approvedYen } = await ok(approve(app, evening, '2027-01-09T15:00', '2027-01-09T19:00'));

  expect(approvedYen).toBe(4 * 1400 + 2 * 350);
});

test('the 40 hours count from Sunday to Saturday', async ({ app }) => {
  const worker = await app.addWorker();
  const dates = [9, 10, 11, 12, 13, 14, 16, 17].map(
    (day) => `2027-01-${String(day).padStart(2, '0')}`,
  );
  const bookings = [];
  for (const date of dates) bookings.push(await worker.book(await app.addPosting({ date })));
  app.setTime(AFTERWARDS);

  const pay = [];
  for (const booking of bookings) {
    const { date } = booking.posting;
    pay.push((await ok(approve(app, booking, `${date}T09:00`, `${date}T18:00`, 60))).approvedYen);
  }

  expect(pay).toEqual([11_200, 11_200, 11_200, 11_200, 11_200, 11_200, 14_000, 11_200]);
});

test('times that make no sense are refused by name, and the booking stands', async ({ app }) => {
  const worker = await app.addWorker();
  const booking = await worker.book(await app.addPosting());
  const attempt = async (...times: [string, string, number?]) =>
    (await approve(app, booking, ...times)).body;

  expect(await attempt('2027-01-09T10:00', '2027-01-09T15:00')).toMatchObject({
    code: 'shift_not_started',
  });
  app.setTime(AFTERWARDS);
  expect(await attempt('2027-01-09T15:00', '2027-01-09T10:00')).toMatchObject({
    errors: [{ field: 'checkOut' }],
  });
  expect(await attempt('2027-01-09T10:00', '2027-01-09T11:00', 60)).toMatchObject({
    errors: [{ field: 'breakMinutes' }],
  });
  expect(await attempt('2027-01-10T10:00', '2027-01-10T15:00')).toMatchObject({
    errors: [{ code: 'outside_shift' }],
  });
  expect(await ok(worker.get(`/applications/${booking.id}`))).toMatchObject({
    status: 'confirmed',
    approvedYen: null,
  });
});

test('hours that are not yet worked cannot be approved, corrected to or claimed', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  const until = (time: string) => ({ ...hoursOn('2027-01-09', '10:00', time), reason: '延長' });
  const inFuture = [{ field: 'checkOut', message: 'Check-out is in the future.' }];
  app.setTime('2027-01-09T12:00:10+09:00');

  const early = await app.staff.post(`/staff/applications/${id}/approve`, until('12:02'));
  expect(early.body.errors).toMatchObject(inFuture);
  await ok(app.staff.post(`/staff/applications/${id}/approve`, until('12:01')));

  for (const { body } of [
    await app.staff.post(`/staff/applications/${id}/correct`, until('15:00')),
    await worker.post(`/applications/${id}/dispute`, until('15:00')),
  ])
    expect(body.errors).toMatchObject(inFuture);
});
