import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { allPages, ok } from '../../../test/support/caller.ts';
import { MINOR, MINOR_DOCUMENTS, ON_VISA } from '../../../test/support/lawful.ts';
import { hoursOn } from '../../../test/support/pay.ts';

const EIGHT_HOURS = { startTime: '09:00', endTime: '17:45', breakMinutes: 45 };
const declare = (worker, dates, minutes) => worker.put('/me/other-jobs', { dates, minutes });

test('hours at other jobs count, to the minute, and cannot undo a booking', async ({ app }) => {
  const worker = await app.addWorker(ON_VISA);
  const monday = await app.addPosting({ date: '2027-01-11' });

  await ok(declare(worker, ['2027-01-08', '2027-01-09'], 11 * 60 + 31));
  expect((await worker.apply(monday)).body).toMatchObject({
    code: 'visa_hours',
    usedMinutes: 23 * 60 + 2,
  });
  await ok(declare(worker, ['2027-01-09'], 11 * 60 + 29));
  await ok(worker.apply(monday));

  expect((await declare(worker, ['2027-01-12'], 1)).body).toMatchObject({
    code: 'profile_breaks_booking',
    date: '2027-01-11',
  });
  expect((await ok(declare(worker, ['2027-01-08'], 0))).otherJobs).toEqual([
    { date: '2027-01-09', paidMinutes: 689 },
  ]);
});

test('a school holiday lifts the 28 hours, and stays while a shift depends on it', async ({
  app,
}) => {
  const worker = await app.addWorker(ON_VISA);
  const holidays = `/staff/workers/${worker.id}/school-holidays`;
  const apply = async (day) =>
    worker.apply(await app.addPosting({ ...EIGHT_HOURS, date: `2027-02-${day}` }));
  for (const day of [14, 15, 16]) await ok(apply(day));
  expect((await apply(17)).body.code).toBe('visa_hours');

  expect(
    (await app.staff.post(holidays, { firstDay: '2027-02-10', lastDay: '2028-03-31' })).status,
  ).toBe(422);
  const { schoolHolidays } = await ok(
    app.staff.post(holidays, { firstDay: '2027-02-10', lastDay: '2027-03-31' }),
  );
  for (const day of [17, 18]) await ok(apply(day));

  expect((await apply(19)).body.code).toBe('holiday_weekly_hours');
  expect((await app.staff.delete(`${holidays}/${schoolHolidays[0].id}`)).body.code).toBe(
    'profile_breaks_booking',
  );
});

test('search can keep only what the worker could apply for, page after page', async ({ app }) => {
  const venueId = (await app.addVenue({ prefecture: '05' })).id;
  const open = [];
  for (let day = 10; day < 22; day++) {
    const posting = await app.addPosting({
      venueId,
      date: `2027-03-${day}`,
      startTime: '18:00',
      endTime: day % 4 ? '22:01' : '22:00',
    });
    if (day % 4 === 0) open.push(posting.id);
  }
  const minor = await app.addWorker(MINOR);
  const found = async (query) =>
    (await allPages(minor, `/postings?prefecture=05&limit=1&${query}`)).map(({ id }) => id);

  expect(await found('eligibleOnly=false')).toHaveLength(12);
  expect(await found('eligibleOnly=true')).toEqual(open);
  expect(await found('eligibleOnly=true&lat=35&lng=139')).toEqual(open);
});

test('recorded times that broke a limit are paid in full, flagged, and counted', async ({
  app,
}) => {
  const worker = await app.addWorker(MINOR);
  const { id, postingId } = await worker.book(
    await app.addPosting({ startTime: '16:00', endTime: '22:00' }),
    MINOR_DOCUMENTS,
  );
  app.setTime('2027-01-10T09:00+09:00');

  const payslip = await ok(
    app.staff.post(`/staff/applications/${id}/approve`, hoursOn('2027-01-09', '16:00', '22:30')),
  );

  expect(payslip.approvedYen).toBe(9275);
  const breaches = ['minor_night_work', 'break_too_short'];
  expect((await ok(app.staff.get('/staff/breaches'))).items).toMatchObject([
    { application: { id }, breaches },
  ]);
  expect((await ok(app.staff.get(`/staff/postings/${postingId}/roster`))).items).toMatchObject([
    { breaches },
  ]);
  expect((await ok(worker.get('/schedule'))).heldTimes).toMatchObject([{ paidMinutes: 390 }]);

  await ok(
    app.staff.post(`/staff/applications/${id}/correct`, {
      ...hoursOn('2027-01-09', '16:00', '22:00'),
      reason: '誤記',
    }),
  );
  expect((await ok(app.staff.get('/staff/breaches'))).items).toEqual([]);
});
