import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { MINOR_DOCUMENTS } from '../../../../test/support/lawful.ts';

test('an edit after confirmation tells the worker, and shows old beside new', async ({ app }) => {
  const [worker, posting] = [await app.addWorker(), await app.addPosting()];
  const { id } = await worker.book(posting);

  await ok(app.editPosting(posting.id, { endTime: '16:00', hourlyYen: 1450 }));
  await ok(app.editPosting(posting.id, { hourlyYen: 1500 }));

  expect(await ok(worker.get(`/applications/${id}`))).toMatchObject({
    changed: true,
    changes: [
      { field: 'endTime', from: '15:00', to: '16:00' },
      { field: 'hourlyYen', from: 1400, to: 1500 },
    ],
  });
  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'posting_changed', applicationId: id },
    { type: 'posting_changed' },
    { status: 'confirmed' },
  ]);
  expect((await ok(worker.get('/schedule'))).heldTimes).toMatchObject([{ paidMinutes: 360 }]);
});

test('an edit that changes no term troubles nobody', async ({ app }) => {
  const [worker, posting] = [await app.addWorker(), await app.addPosting()];
  const { id } = await worker.book(posting);

  await ok(app.editPosting(posting.id, { slots: 10, featured: true }));

  expect(await ok(worker.get(`/applications/${id}`))).toMatchObject({ changed: false });
  expect((await ok(worker.get('/notifications'))).items).toHaveLength(1);
});

test('an applicant is told too, and is then confirmed on the new terms', async ({ app }) => {
  const [worker, posting] = [await app.addWorker(), await app.addPosting()];
  const { id } = await ok(worker.apply(posting));

  await ok(app.editPosting(posting.id, { date: '2027-01-06', startTime: '11:00' }));

  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'posting_changed' },
  ]);
  expect(await ok(app.staff.post(`/staff/applications/${id}/confirm`))).toMatchObject({
    changed: false,
  });
});

test('an edit that would make a booking overlap is refused, naming who', async ({ app }) => {
  const [free, busy] = [
    await app.addWorker(),
    await app.addWorker({ familyName: '髙橋', givenName: '健' }),
  ];
  const posting = await app.addPosting();
  await free.book(posting);
  await busy.book(posting);
  await busy.book(await app.addPosting({ startTime: '15:00', endTime: '18:00' }));

  expect((await app.editPosting(posting.id, { endTime: '15:30' })).body).toMatchObject({
    code: 'edit_breaks_booking',
    workerName: '髙橋 健',
    reason: { code: 'overlap' },
  });
  expect(await ok(free.get(`/postings/${posting.id}`))).toMatchObject({ endTime: '15:00' });
  expect((await ok(free.get('/notifications'))).items).toHaveLength(1);
});

test("an edit may not make a minor's booking unlawful", async ({ app }) => {
  const posting = await app.addPosting();
  await (await app.addWorker({ birthDate: '2010-06-01' })).book(posting, MINOR_DOCUMENTS);
  expect((await app.editPosting(posting.id, { adultsOnly: true })).body.reason).toEqual({
    code: 'adults_only',
  });
});

test.for([
  { hourlyYen: 1399 },
  { transportYen: 499 },
  { dailyWageYen: 6900 },
  { dailyPayOk: false },
])('pay never falls below what was booked: %o', async (change, { app }) => {
  const posting = await app.addPosting({ transportYen: 500 });
  await (await app.addWorker()).book(posting);
  expect((await app.editPosting(posting.id, change)).body.code).toBe('pay_below_booked');
});

test("a venue's new address reaches its booked workers", async ({ app }) => {
  const [worker, venue] = [await app.addWorker(), await app.addVenue()];
  const { id } = await worker.book(await app.addPosting({ venueId: venue.id }));

  await ok(
    app.staff.put(`/staff/venues/${venue.id}`, { ...venue, address: '東京都港区北青山3-20-2' }),
  );

  expect((await ok(worker.get(`/applications/${id}`))).changes).toEqual([
    { field: 'address', from: venue.address, to: '東京都港区北青山3-20-2' },
  ]);
});
