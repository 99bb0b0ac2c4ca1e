import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';

const outcomes = ({ results }) =>
  results.map(({ application, refusal }) => application?.status ?? refusal.code);

test('other dates are the open postings of the same venue and title', async ({ app }) => {
  const posting = await app.addPosting();
  const post = (date: string, more = {}) =>
    app.addPosting({ venueId: posting.venueId, date, ...more });
  const [later, full] = [await post('2027-01-20'), await post('2027-01-08', { slots: 1 })];
  await ok((await app.addWorker()).apply(full));
  await post('2027-01-11', { title: 'Another job' });
  await post('2027-01-12', { deadline: '2027-01-06T10:00' });
  const draft = await post('2027-01-13', { draft: true });
  await ok(app.staff.post(`/staff/postings/${(await post('2027-01-14')).id}/close`));
  await app.addPosting({ date: '2027-01-15' });
  app.setTime('2027-01-06T10:00+09:00');
  const worker = await app.addWorker();

  expect(await allPages(worker, `/postings/${posting.id}/other-dates?limit=1`)).toMatchObject([
    { id: full.id, status: 'full' },
    { id: later.id, status: 'open' },
  ]);
  expect((await worker.get(`/postings/${draft.id}/other-dates`)).status).toBe(404);
});

test('each date has its own result, and the earlier ones count toward the limits', async ({
  app,
}) => {
  const student = await app.addWorker({ workStatus: 'hour_limited' });
  const eightHours = { startTime: '09:00', endTime: '18:00', breakMinutes: 60, slots: 1 };
  const postingIds = [];
  for (const day of [11, 12, 13, 14, 15])
    postingIds.push((await app.addPosting({ ...eightHours, date: `2027-01-${day}` })).id);
  await ok((await app.addWorker()).apply({ id: postingIds[1] }));

  const reply = await ok(
    student.post('/applications/several', { postingIds: [randomUUID(), ...postingIds] }),
  );

  expect(outcomes(reply).slice(0, 5)).toEqual([
    'not_found',
    'applied',
    'full',
    'applied',
    'applied',
  ]);
  expect(reply.results[5].refusal).toMatchObject({
    usedMinutes: 24 * 60,
    detail: expect.stringContaining('28'),
  });
  expect((await ok(student.get('/applications'))).items).toHaveLength(3);
});

test('sent again with its key, it gives the same applications and makes no more', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const [first, second] = [await app.addPosting(), await app.addPosting({ date: '2027-01-10' })];
  const send = (key: string) =>
    ok(
      worker.post(
        '/applications/several',
        { postingIds: [first.id, second.id, first.id] },
        { 'idempotency-key': key },
      ),
    );

  const reply = await send('one');

  expect(outcomes(reply)).toEqual(['applied', 'applied']);
  expect(await send('one')).toEqual(reply);
  expect(outcomes(await send('another'))).toEqual(['already_applied', 'already_applied']);
});
