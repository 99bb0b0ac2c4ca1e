import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import {
  addPayableWorker,
  approveAsPlanned,
  requestPayout,
  work,
} from '../../../test/support/pay.ts';
import { POSTING } from '../../../test/support/samples.ts';

const raise = (app, prefecture, effectiveFrom) =>
  ok(app.staff.put('/staff/rates/minimum-wages', { prefecture, effectiveFrom, hourlyYen: 1500 }));
const overtaken = async (app) => (await ok(app.staff.get('/staff/postings?overtaken=true'))).items;

test('a new minimum wage holds from its day: it flags, refuses, and is what is paid', async ({
  app,
}) => {
  const venueId = (await app.addVenue({ prefecture: '02' })).id;
  const post = (date, pay = {}) =>
    app.staff.post('/staff/postings', { ...POSTING, venueId, date, ...pay });
  await ok(post('2027-01-09'));
  const [worked, mended] = [await ok(post('2027-01-10')), await ok(post('2027-01-11'))];
  const booking = await (await app.addWorker()).book(worked);

  await raise(app, '02', '2027-01-10');

  expect(await overtaken(app)).toMatchObject([
    { id: worked.id, overtakenByYen: 1500 },
    { id: mended.id },
  ]);
  expect((await post('2027-01-09')).status).toBe(201);
  expect((await post('2027-01-10', { dailyWageYen: 7499 })).body.errors).toMatchObject([
    { field: 'dailyWageYen', minimum: 1500 },
  ]);
  expect((await post('2027-01-10', { dailyWageYen: 7500 })).status).toBe(201);
  await ok(app.editPosting(mended.id, { hourlyYen: 1500 }));
  expect(await overtaken(app)).toHaveLength(1);

  app.setTime('2027-01-10T16:00+09:00');
  expect((await approveAsPlanned(app, booking)).approvedYen).toBe(7500);
});

test('one entered late tops up what was approved, once', async ({ app }) => {
  const venueId = (await app.addVenue({ prefecture: '03' })).id;
  const worker = await app.addWorker();
  for (const date of ['2027-01-03', '2027-01-04']) await work(app, worker, { venueId, date });

  await raise(app, '03', '2027-01-04');
  await raise(app, '03', '2027-01-04');

  expect((await ok(worker.get('/earnings'))).items).toMatchObject([
    {
      approvedYen: 7500,
      shift: { hourlyYen: 1500 },
      entries: [{ amountYen: 7000 }, { amountYen: 500 }],
    },
    { approvedYen: 7000 },
  ]);
});

test('removing a mistaken one takes its flags away', async ({ app }) => {
  const { id } = await app.addPosting({ venueId: (await app.addVenue({ prefecture: '04' })).id });
  await raise(app, '04', '2027-01-07');
  await ok(app.staff.delete('/staff/rates/minimum-wages/04/2027-01-07'));
  expect((await ok(app.staff.get(`/staff/postings/${id}`))).overtakenByYen).toBeNull();
});

test('a pasted tax table is used from its day, and one in force stays', async ({ app }) => {
  const save = (effectiveFrom, bands) =>
    app.staff.put('/staff/rates/tax-tables', { effectiveFrom, bands });
  const worker = await addPayableWorker(app);
  await work(app, worker, { date: '2027-01-04' });

  expect((await save('2027-02-01', '0,0\n5000,100\n4000,200')).body.errors).toMatchObject([
    { code: 'not_a_tax_band', line: 3 },
  ]);
  expect((await save('2027-01-01', '0,0')).body.code).toBe('table_in_force');
  await ok(save('2027-02-01', '０\t0\r\n\r\n5,000円\t100\t10.21%\r\n'));

  expect((await ok(worker.get('/earnings/summary'))).today.taxYen).toBe(0);
  app.setTime('2027-02-01T09:00+09:00');
  expect((await ok(requestPayout(worker))).taxYen).toBe(304);
});
