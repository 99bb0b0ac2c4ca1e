import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';
import { work } from '../../../../test/support/pay.ts';

test('each shift has an itemised payslip, and the months add up', async ({ app }) => {
  const worker = await app.addWorker();
  const venueId = (await app.addVenue({ prefecture: '40' })).id;
  const december = await work(app, worker, { date: '2026-12-31', dailyPayOk: false });
  const long = await work(app, worker, {
    venueId,
    date: '2027-01-04',
    hourlyYen: 1200,
    startTime: '09:00',
    endTime: '23:00',
    breakMinutes: 60,
    transportYen: 500,
  });

  expect(await allPages(worker, '/earnings?limit=1')).toMatchObject([
    {
      applicationId: long.id,
      shift: { title: '披露宴サービススタッフ', hourlyYen: 1200 },
      baseYen: 15_600,
      nightYen: 300,
      overtimeYen: 1500,
      transportYen: 500,
      approvedYen: 17_900,
      payStatus: 'ready',
      payday: '2027-02-15',
    },
    { applicationId: december.id, approvedYen: 7000, payStatus: 'on_payday', payday: '2027-01-15' },
  ]);
  const { months, nextPayday } = await ok(worker.get('/earnings/summary'));
  expect(months.map(({ month, yen }) => `${month} ${yen}`)).toEqual([
    '2026-08 0',
    '2026-09 0',
    '2026-10 0',
    '2026-11 0',
    '2026-12 7000',
    '2027-01 17900',
  ]);
  expect(nextPayday).toBe('2027-01-15');
});
