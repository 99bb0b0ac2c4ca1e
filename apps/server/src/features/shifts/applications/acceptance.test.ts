import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

async function changedBooking(app, changes = { startTime: '12:00' }) {
  const worker = await app.addWorker();
  const { id, postingId } = await worker.book(await app.addPosting());
  await ok(app.editPosting(postingId, changes));
  return {
    worker,
    id,
    postingId,
    read: () => ok(worker.get(`/applications/${id}`)),
    act: (action, body = {}) => worker.post(`/applications/${id}/${action}`, body),
    isToPhone: async () =>
      (await ok(app.staff.get('/staff/applications?toPhone=true'))).items.some(
        (each) => each.id === id,
      ),
  };
}

test('each change is a new version of the notice, and only time or place needs an answer', async ({
  app,
}) => {
  const { read, postingId } = await changedBooking(app, { hourlyYen: 1500 });
  expect(await read()).toMatchObject({ changed: true, awaitsAcceptance: false });

  await ok(app.editPosting(postingId, { endTime: '16:00' }));
  expect(await read()).toMatchObject({
    awaitsAcceptance: true,
    changes: [{ field: 'endTime', from: '15:00', to: '16:00' }],
    conditions: [
      { version: 1, workerName: '佐藤 花子', issuedOn: '2027-01-06', terms: { hourlyYen: 1400 } },
      { version: 2, terms: { hourlyYen: 1500 } },
      { version: 3, terms: { endTime: '16:00' } },
    ],
  });

  await ok(app.editPosting(postingId, { endTime: '15:00' }));
  expect((await read()).awaitsAcceptance).toBe(false);
});

test('accepting takes the version that was shown, and then the usual rules hold', async ({
  app,
}) => {
  const { act, postingId, isToPhone } = await changedBooking(app);
  await ok(app.editPosting(postingId, { startTime: '13:00' }));

  expect((await act('accept', { version: 2 })).body.code).toBe('changed_again');
  expect(await ok(act('accept', { version: 3 }))).toMatchObject({
    awaitsAcceptance: false,
    changed: true,
  });
  expect(await isToPhone()).toBe(false);
  app.setTime('2027-01-09T09:00+09:00');
  expect((await act('cancel')).body.code).toBe('too_late_to_cancel');
});

test('leaving inside 24 hours is owed the pay that was agreed, not the shorter shift', async ({
  app,
}) => {
  const { act } = await changedBooking(app);
  app.setTime('2027-01-09T11:00+09:00');
  expect(await ok(act('cancel'))).toMatchObject({
    status: 'cancelled',
    endCause: 'employer',
    compensationYen: 7000,
  });
});

test('someone who was compensated cannot also be paid for working the shift', async ({ app }) => {
  const { worker, act, postingId } = await changedBooking(app);
  await ok(act('cancel'));

  const replies = [
    await worker.apply({ id: postingId }),
    await app.staff.post(`/staff/postings/${postingId}/replacement`, {
      workerId: worker.id,
      consented: true,
    }),
  ];

  expect(replies.map(({ body }) => body.code)).toEqual([
    'already_compensated',
    'already_compensated',
  ]);
});

test('turning a change down by phone cannot be recorded as an absence', async ({ app }) => {
  const { id } = await changedBooking(app);
  const { body } = await app.staff.post(`/staff/applications/${id}/cancel`, {
    cause: 'worker_absence',
    reason: '新しい時間は都合がつかない',
  });
  expect(body.code).toBe('change_not_accepted');
});

test('no answer by the start is a cancellation, never a no-show', async ({ app }) => {
  const { id, read } = await changedBooking(app);
  app.setTime('2027-01-09T11:59+09:00');
  await app.sweep();
  expect((await read()).status).toBe('confirmed');

  app.setTime('2027-01-09T12:00+09:00');
  expect((await app.staff.post(`/staff/applications/${id}/no-show`)).body.code).toBe(
    'change_not_accepted',
  );
  await Promise.all([app.sweep(), app.sweep()]);
  expect(await read()).toMatchObject({ status: 'cancelled', compensationYen: 7000 });
});

test('the list to phone empties as people look, read their inbox or are told', async ({ app }) => {
  const change = { meetingPoint: '2階' };
  const bookings = [
    await changedBooking(app, change),
    await changedBooking(app, change),
    await changedBooking(app, change),
  ];
  const [looks, reads, isTold] = bookings;
  const listed = () => Promise.all(bookings.map((booking) => booking.isToPhone()));
  expect(await listed()).toEqual([true, true, true]);

  await ok(looks.act('seen', { sequence: 2 }));
  await ok(reads.worker.post('/notifications/read', { upToSequence: 2 }));
  await ok(app.staff.post(`/staff/applications/${isTold.id}/told`, { sequence: 2 }));
  expect(await listed()).toEqual([false, false, false]);

  await ok(app.staff.post(`/staff/applications/${looks.id}/cancel`, { reason: '中止' }));
  await ok(looks.act('seen', { sequence: 2 }));
  expect(await listed()).toEqual([true, false, false]);
});
