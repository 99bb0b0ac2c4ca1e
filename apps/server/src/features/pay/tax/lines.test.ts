import { addDays, dailyTaxYen } from '@single-shift/rules';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import {
  addPayableWorker,
  hoursOn,
  requestPayout,
  settle,
  work,
} from '../../../../test/support/pay.ts';

const MONDAY = { date: '2027-01-04' };
const TWELVE_THOUSAND = { hourlyYen: 2400 };

const bandsOf = (app: App, year: number) =>
  app.db
    .selectFrom('taxBands')
    .selectAll()
    .where('effectiveFrom', '=', `${year}-01-01`)
    .orderBy('fromYen')
    .execute();

test.for([
  [2026, 9799, 0],
  [2026, 9800, 1],
  [2026, 26_500, 1001],
  [2027, 9999, 0],
  [2027, 10_000, 1],
  [2027, 10_099, 1],
  [2027, 10_100, 4],
  [2027, 12_000, 72],
  [2027, 24_000, 731],
  [2027, 26_499, 986],
  [2027, 32_500, 2211],
  [2027, 36_500, 3232],
  [2027, 57_999, 8719],
  [2027, 58_000, 8720],
  [2027, 126_500, 32_514],
] as const)('in %i, ¥%i for a day has ¥%i of tax', async ([year, yen, tax], { app }) => {
  expect(dailyTaxYen(await bandsOf(app, year), yen)).toBe(tax);
});

test.for([2026, 2027])('every band of %i starts exactly at its own yen', async (year, { app }) => {
  const bands = await bandsOf(app, year);
  for (const [index, band] of bands.slice(1).entries()) {
    expect(dailyTaxYen(bands, band.fromYen)).toBe(band.taxYen);
    expect(dailyTaxYen(bands, band.fromYen - 1)).toBeGreaterThanOrEqual(bands[index].taxYen);
    expect(dailyTaxYen(bands, band.fromYen - 1)).toBeLessThanOrEqual(band.taxYen);
  }
});

test('ten days of ¥8,400 paid together have no tax', async ({ app }) => {
  const worker = await addPayableWorker(app);
  for (let day = 1; day <= 10; day++)
    await work(app, worker, { date: addDays('2026-12-10', 2 * day), endTime: '16:00' });
  expect(await ok(requestPayout(worker))).toMatchObject({ amountYen: 84_000, taxYen: 0 });
});

test("one day's shifts are taxed together for one employer, and apart for two", async ({ app }) => {
  const venueId = (await app.addVenue({ employerName: '別の会社' })).id;
  const taxWith = async (evening: object) => {
    const worker = await addPayableWorker(app);
    await work(app, worker, { ...MONDAY, hourlyYen: 1500, endTime: '14:00' });
    await work(app, worker, {
      ...MONDAY,
      hourlyYen: 1500,
      startTime: '16:00',
      endTime: '20:00',
      ...evening,
    });
    return (await ok(requestPayout(worker))).taxYen;
  };
  expect([await taxWith({}), await taxWith({ venueId })]).toEqual([72, 0]);
});

test('the table is the one in force on the day of payment', async ({ app }) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, { date: '2026-12-30', ...TWELVE_THOUSAND });
  const taxAt = async (time: string) => {
    app.setTime(time);
    return (await ok(worker.get('/earnings/summary'))).today.taxYen;
  };

  expect(await taxAt('2026-12-31T19:59+09:00')).toBe(dailyTaxYen(await bandsOf(app, 2026), 12_000));
  expect(await taxAt('2026-12-31T19:59+09:00')).toBeGreaterThan(72);
  expect(await taxAt('2026-12-31T20:00+09:00')).toBe(72);
});

test('past two months with one employer, the office is warned and payroll enters the tax', async ({
  app,
}) => {
  const worker = await addPayableWorker(app);
  const warnings = async () =>
    (await ok(app.staff.get('/staff/tax-warnings'))).items.filter(
      (warning) => warning.worker.id === worker.id,
    );
  for (const date of ['2026-11-05', '2026-12-05']) await work(app, worker, { date });
  app.setTime('2026-12-21T09:00+09:00');
  expect(await warnings()).toEqual([]);
  app.setTime('2026-12-22T09:00+09:00');
  expect(await warnings()).toMatchObject([{ dailyTableEndsOn: '2027-01-05' }]);

  app.setTime('2027-01-06T09:00+09:00');
  for (const date of ['2027-01-04', '2027-01-05'])
    await work(app, worker, { date, ...TWELVE_THOUSAND });
  expect(
    (await ok(worker.get('/earnings'))).items.map((earning) => earning.expectedTaxYen),
  ).toEqual([null, 72, 0, 0]);
  const payout = await ok(requestPayout(worker));
  const enter = (taxYen: number) =>
    settle(app, payout, 'tax', { ...payout.taxLines.at(-1), taxYen });

  expect((await settle(app, payout, 'start')).body).toMatchObject({
    code: 'payout_held',
    hold: 'tax',
  });
  expect((await enter(12_001)).body.errors).toMatchObject([{ field: 'taxYen', maximum: 12_000 }]);
  expect(await ok(enter(1500))).toMatchObject({ taxYen: 1572, netYen: 38_000 - 1572, holds: [] });
  expect((await enter(0)).body.code).toBe('nothing_to_resolve');
});

test("however a day's pay is corrected, split and failed, its tax is the table's on the whole", async ({
  app,
}) => {
  const bands = await bandsOf(app, 2027);
  const steps = fc.array(
    fc.record({ addedMinutes: fc.integer({ min: 1, max: 110 }), fails: fc.boolean() }),
    { minLength: 1, maxLength: 4 },
  );

  await fc.assert(
    fc.property(steps, async (corrections) => {
      app.setTime('2027-01-06T09:00+09:00');
      const worker = await addPayableWorker(app);
      const shift = await work(app, worker, { ...MONDAY, hourlyYen: 1900, transportYen: 800 });
      let checkOut = new Date(shift.posting.endsAt).getTime();
      for (const [index, { addedMinutes, fails }] of [
        ...corrections,
        { addedMinutes: 1, fails: false },
      ].entries()) {
        app.setTime(`${addDays('2027-01-06', index)}T09:00+09:00`);
        checkOut += addedMinutes * 60_000;
        await ok(
          shift.act('correct', {
            ...hoursOn(MONDAY.date, '10:00', '15:00'),
            checkOut: new Date(checkOut),
          }),
        );
        await ok(settle(app, await ok(requestPayout(worker)), fails ? 'failed' : 'paid'));
      }

      const { approvedYen, withheldYen, unpaidYen } = await ok(worker.get(`/earnings/${shift.id}`));
      expect([withheldYen, unpaidYen]).toEqual([dailyTaxYen(bands, approvedYen - 800), 0]);
    }),
    { seed: 20_270_104, numRuns: 8 },
  );
});
