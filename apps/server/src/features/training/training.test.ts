import { expect } from 'vitest';
import { type App, test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { work } from '../../../test/support/pay.ts';
import { TRAINING } from '../../../test/support/samples.ts';

/** On Saturday, 14:00–16:00. */
async function addSession(app: App, more = {}) {
  const session = await ok(
    app.staff.post('/staff/training', { ...TRAINING, startsAt: '2027-01-09T14:00', ...more }),
  );
  return {
    ...session,
    book: async (worker) => (await worker.post(`/training/${session.id}/book`)).body,
    leave: async (worker) => (await worker.post(`/training/${session.id}/cancel`)).body,
    manage: async (action: string, body: object) =>
      (await app.staff.post(`/staff/training/${session.id}/${action}`, body)).body,
  };
}

test('seats are taken, given up and taken again, never past the capacity', async ({ app }) => {
  const session = await addSession(app, { capacity: 1, prefecture: '01' });
  const [first, second] = [await app.addWorker(), await app.addWorker()];

  expect(await session.book(first)).toMatchObject({ status: 'booked', booked: 1 });
  expect([
    (await session.book(first)).code,
    (await session.book(second)).code,
    (await session.leave(second)).code,
  ]).toEqual(['already_booked', 'session_full', 'not_booked']);
  expect((await ok(second.get('/training?prefecture=01'))).items).toMatchObject([
    { id: session.id, status: null },
  ]);
  expect(await session.leave(first)).toMatchObject({ status: 'cancelled', booked: 0 });
  await session.book(second);
  await session.manage('capacity', { capacity: 2 });
  expect(await session.book(first)).toMatchObject({ status: 'booked', booked: 2 });
  expect(await session.manage('capacity', { capacity: 1 })).toMatchObject({
    errors: [{ field: 'capacity', minimum: 2 }],
  });
  expect((await ok(first.get('/training?mine=true'))).items).toMatchObject([{ id: session.id }]);
});

test('training blocks an overlapping shift, and the other way round', async ({ app }) => {
  const [session, posting] = [await addSession(app), await app.addPosting()];
  const [trainee, applicant] = [await app.addWorker(), await app.addWorker()];
  await session.book(trainee);
  await ok(applicant.apply(posting));

  expect((await trainee.apply(posting)).body.detail).toBe(
    'This overlaps a training session on Sat 9 Jan 14:00–16:00.',
  );
  expect(await session.book(applicant)).toMatchObject({ code: 'overlap', with: 'shift' });
});

test('a cancelled session frees its trainees and tells them', async ({ app }) => {
  const [session, worker] = [await addSession(app), await app.addWorker()];
  await session.book(worker);

  expect(await session.manage('cancel', { reason: '講師の急病' })).toMatchObject({
    cancelled: true,
    booked: 0,
  });

  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'training_cancelled', body: 'Sat 9 Jan 14:00\n東京研修室\n講師の急病' },
  ]);
  expect((await ok(worker.get('/schedule'))).heldTimes).toEqual([]);
  expect(await session.book(worker)).toMatchObject({ code: 'session_cancelled' });
});

test('training is suggested until there is a tag, a completed shift or attended training', async ({
  app,
}) => {
  const [session, worker] = [
    await addSession(app),
    await app.addWorker({ experienceTags: ['hotel_cleaning'] }),
  ];
  const suggested = async () => (await ok(worker.get('/training/suggested'))).categories;
  const attend = () => session.manage('attendance', { workerId: worker.id, attended: true });
  expect(await suggested()).toEqual(['bridal', 'hotel_banquet']);

  await work(app, worker, { date: '2027-01-04', category: 'hotel_banquet' });
  await session.book(worker);
  expect(await suggested()).toEqual([]);
  expect(await attend()).toMatchObject({ code: 'session_not_started' });

  app.setTime('2027-01-09T14:00+09:00');
  expect(await session.leave(worker)).toMatchObject({ code: 'session_started' });
  expect(await suggested()).toEqual(['bridal']);
  await attend();
  expect(await suggested()).toEqual([]);
  expect((await ok(app.staff.get(`/staff/training/${session.id}/trainees`))).items).toMatchObject([
    { status: 'attended', worker: { id: worker.id } },
  ]);
});
