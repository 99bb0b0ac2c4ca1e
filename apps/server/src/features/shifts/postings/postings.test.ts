import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';
import { POSTING } from '../../../../test/support/samples.ts';

test('a posting is published at once, with its venue and its estimated pay', async ({ app }) => {
  const { id } = await app.addPosting({ startTime: '10:00', endTime: '12:10', hourlyYen: 1650 });

  expect(await ok((await app.addWorker()).get(`/postings/${id}`))).toMatchObject({
    status: 'open',
    venueName: 'ホテル白波',
    date: '2027-01-09',
    estimatedYen: 3575,
    deadline: '2027-01-09T01:00:00.000Z',
  });
});

test('a daily wage sets the estimate and the hourly figure', async ({ app }) => {
  const posting = await app.addPosting({
    endTime: '17:00',
    breakMinutes: 60,
    dailyWageYen: 10_000,
  });
  expect(posting).toMatchObject({ estimatedYen: 10_000, hourlyYen: 1666 });
});

test.for([
  [{ hourlyYen: 1279 }, { field: 'hourlyYen', code: 'below_minimum_wage', minimum: 1280 }],
  [{ dailyWageYen: 6399 }, { field: 'dailyWageYen', code: 'below_minimum_wage', minimum: 1280 }],
  [{ endTime: '16:01' }, { field: 'breakMinutes', code: 'break_too_short', minimum: 45 }],
  [{ date: '2027-01-05' }, { field: 'date', code: 'in_past' }],
  [
    { date: '2027-01-06', startTime: '09:00' },
    { field: 'startTime', code: 'in_past' },
  ],
  [{ deadline: '2027-01-06T09:00:00+09:00' }, { field: 'deadline', code: 'in_past' }],
  [{ venueId: randomUUID() }, { field: 'venueId', code: 'unknown' }],
])('%o is refused by name', async ([fields, error], { app }) => {
  const venue = await app.addVenue();
  const reply = await app.staff.post('/staff/postings', {
    ...POSTING,
    venueId: venue.id,
    date: '2027-01-09',
    ...fields,
  });

  expect(reply).toMatchObject({ status: 422, body: { errors: [error] } });
  expect((await ok(app.staff.get(`/staff/postings?venueId=${venue.id}`))).items).toEqual([]);
});

test.for([{ hourlyYen: 1280 }, { dailyWageYen: 6400 }, { endTime: '16:00' }])(
  '%o is just enough',
  async (fields, { app }) => {
    expect(await app.addPosting(fields)).toMatchObject({ status: 'open', ...fields });
  },
);

test('the minimum wage is the one in force on the day of the shift', async ({ app }) => {
  app.setTime('2026-09-01T09:00+09:00');
  const posting = await app.addPosting({ date: '2026-09-30', hourlyYen: 1226 });
  expect((await app.editPosting(posting.id, { date: '2026-10-01' })).body.errors).toMatchObject([
    { minimum: 1280 },
  ]);
});

test('a draft is hidden until published, and can be closed and reopened', async ({ app }) => {
  const [worker, { id }] = [await app.addWorker(), await app.addPosting({ draft: true })];
  const act = async (action: string) =>
    (await app.staff.post(`/staff/postings/${id}/${action}`)).body;

  expect((await worker.get(`/postings/${id}`)).status).toBe(404);
  expect(await act('close')).toMatchObject({ code: 'not_published' });
  expect(await act('publish')).toMatchObject({ status: 'open' });
  expect(await act('close')).toMatchObject({ status: 'closed' });
  expect(await act('publish')).toMatchObject({ status: 'open' });
});

test('a draft whose day has passed is not published, but can be moved or deleted', async ({
  app,
}) => {
  const { id } = await app.addPosting({ draft: true });
  app.setTime('2027-01-10T09:00+09:00');

  expect((await app.staff.post(`/staff/postings/${id}/publish`)).body.errors).toMatchObject([
    { field: 'date' },
  ]);
  await ok(app.editPosting(id, { date: '2027-01-11' }));
  await ok(app.staff.delete(`/staff/postings/${id}`));
  expect((await app.staff.get(`/staff/postings/${id}`)).status).toBe(404);
});

test('a published posting cannot be deleted, nor edited once it has begun', async ({ app }) => {
  const { id } = await app.addPosting();
  expect((await app.staff.delete(`/staff/postings/${id}`)).body.code).toBe('already_published');
  app.setTime('2027-01-09T10:00+09:00');
  expect((await app.editPosting(id, { date: '2027-01-10' })).body.code).toBe(
    'shift_already_started',
  );
});

test('slots cannot be cut below those filled', async ({ app }) => {
  const posting = await app.addPosting();
  await ok((await app.addWorker()).apply(posting));
  await (await app.addWorker()).book(posting);

  expect((await app.editPosting(posting.id, { slots: 1 })).body).toMatchObject({
    code: 'slots_below_filled',
    filled: 2,
  });
  expect(await ok(app.editPosting(posting.id, { slots: 2 }))).toMatchObject({
    status: 'full',
    waitingCount: 1,
  });
});

test("the second of two coordinators' edits is told, not lost", async ({ app }) => {
  const { id, version } = await app.addPosting();
  await ok(app.editPosting(id, { version, title: 'First' }));
  expect((await app.editPosting(id, { version, title: 'Second' })).body.code).toBe(
    'edited_elsewhere',
  );
});

test('staff list postings by start, filtered and paged', async ({ app }) => {
  const venueId = (await app.addVenue()).id;
  await app.addPosting({ venueId, title: 'draft', date: '2027-01-11', draft: true });
  await app.addPosting({ venueId, title: 'open', date: '2027-01-10' });
  await (await app.addWorker()).book(await app.addPosting({ venueId, title: 'full', slots: 1 }));
  const titles = async (filter: string) =>
    (await allPages(app.staff, `/staff/postings?venueId=${venueId}&limit=1&${filter}`)).map(
      (posting) => posting.title,
    );

  expect(await titles('')).toEqual(['full', 'open', 'draft']);
  expect(await titles('latestFirst=true&dateTo=2027-01-10')).toEqual(['open', 'full']);
  expect(await titles('publication=open&hasFreeSlots=true')).toEqual(['open']);
  expect(await titles('dateFrom=2027-01-11')).toEqual(['draft']);
});
