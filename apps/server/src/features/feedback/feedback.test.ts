import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { work } from '../../../test/support/pay.ts';
import { PASSWORD } from '../../../test/support/samples.ts';

test('answers show only in fives, from five people, and cannot be changed', async ({ app }) => {
  const venueId = (await app.addVenue()).id;
  const reader = await app.addWorker();
  const ratings = [];
  for (const asPosted of [true, false, true, true, true, false]) {
    const worker = await app.addWorker();
    const { id } = await work(app, worker, { venueId, date: '2027-01-04' });
    await ok(worker.post(`/applications/${id}/feedback`, { asPosted }));
    await ok(worker.post(`/applications/${id}/feedback`, { asPosted: !asPosted }));
    ratings.push((await ok(reader.get(`/venues/${venueId}/rating`))).rating);
  }

  const fourOfFive = { answers: 5, asPosted: 4 };
  expect(ratings).toEqual([null, null, null, null, fourOfFive, fourOfFive]);
});

test('a shift that is still to come cannot be rated', async ({ app }) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  expect((await worker.post(`/applications/${id}/feedback`, { asPosted: false })).status).toBe(409);
});

test('a report is sealed, read only by an admin, audited, and erased with the account', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const { id } = await ok(worker.apply(await app.addPosting()));
  await ok(
    worker.post(`/applications/${id}/reports`, { kind: 'harassment', body: 'a private matter' }),
  );
  const reports = async () => (await ok(app.staff.get('/staff/reports'))).items;
  const [report] = await reports();

  expect((await ok((await app.staffAs('coordinator')).get('/staff/attention'))).reports).toBe(0);
  const stored = await app.db
    .selectFrom('privateReports')
    .select('sealedBody')
    .executeTakeFirstOrThrow();
  expect(Buffer.from(stored.sealedBody).includes('private')).toBe(false);
  expect(await ok(app.staff.get(`/staff/reports/${report.id}`))).toEqual({
    body: 'a private matter',
  });
  expect((await ok(app.staff.get(`/staff/audit?subjectId=${report.id}`))).items).toMatchObject([
    { action: 'report.read' },
  ]);

  await ok(worker.delete('/me', { password: PASSWORD }));
  expect(await reports()).toEqual([]);
});
