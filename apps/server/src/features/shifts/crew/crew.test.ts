import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { MINOR, MINOR_DOCUMENTS } from '../../../../test/support/lawful.ts';
import { addPayableWorker, work } from '../../../../test/support/pay.ts';

const act = (app, { id }, action, body = {}) =>
  app.staff.post(`/staff/applications/${id}/${action}`, body);

test('a posting confirms everyone eligible by itself, but never someone whose papers are unseen', async ({
  app,
}) => {
  const posting = await app.addPosting({ autoConfirm: 'all' });
  const [adult, minor] = [await app.addWorker(), await app.addWorker(MINOR)];

  expect(await ok(adult.apply(posting))).toMatchObject({
    status: 'confirmed',
    conditions: [{ version: 1 }],
  });
  expect((await ok(adult.get('/notifications'))).items).toMatchObject([{ status: 'confirmed' }]);
  expect((await ok(minor.apply(posting))).status).toBe('applied');
});

test("or only the venue's regulars, whose past work staff see", async ({ app }) => {
  const [regular, stranger] = [await app.addWorker(), await app.addWorker()];
  const past = await work(app, regular, { date: '2027-01-04' });
  await ok(act(app, past, 'regular', { isRegular: true }));
  const here = await app.addPosting({ venueId: past.posting.venueId, autoConfirm: 'regulars' });
  const elsewhere = await app.addPosting({ date: '2027-01-10', autoConfirm: 'regulars' });

  const replies = [
    await ok(regular.apply(here)),
    await ok(stranger.apply(here)),
    await ok(regular.apply(elsewhere)),
  ];

  expect(replies.map(({ status }) => status)).toEqual(['confirmed', 'applied', 'applied']);
  expect((await ok(app.staff.get(`/staff/applications?postingId=${here.id}`))).items).toMatchObject(
    [
      { worker: { isRegular: false, venueCount: 0 } },
      { worker: { isRegular: true, venueCount: 1, completedCount: 1, isTrained: false } },
    ],
  );
});

test('a replacement is booked after the start, with consent and under the same checks', async ({
  app,
}) => {
  const posting = await app.addPosting({ slots: 1, startTime: '18:00', endTime: '23:00' });
  const absent = await (await app.addWorker()).book(posting);
  const [adult, minor] = [await app.addWorker(), await app.addWorker(MINOR)];
  const replace = ({ id }, more = {}) =>
    app.staff.post(`/staff/postings/${posting.id}/replacement`, {
      workerId: id,
      consented: true,
      extraSlot: true,
      ...more,
    });
  app.setTime('2027-01-09T18:30+09:00');
  await ok(act(app, absent, 'no-show'));

  expect((await replace(adult, { consented: false })).body.errors).toMatchObject([
    { field: 'consented' },
  ]);
  expect((await replace(minor, MINOR_DOCUMENTS)).body.code).toBe('minor_night_work');
  expect((await replace(adult, { extraSlot: false })).body.code).toBe('full');
  expect(await ok(replace(adult))).toMatchObject({
    status: 'confirmed',
    posting: { slots: 2, filled: 2 },
  });
  expect((await replace(adult)).body.code).toBe('already_applied');
  app.setTime('2027-01-09T23:00+09:00');
  expect((await replace(await app.addWorker())).body.code).toBe('shift_over');
});

test('the crew is asked once on the day before, and those who do not answer are listed', async ({
  app,
}) => {
  const posting = await app.addPosting({ date: '2027-02-06' });
  const [answers, silent] = [await app.addWorker(), await app.addWorker()];
  const [answered, unanswered] = [await answers.book(posting), await silent.book(posting)];
  const listed = async () =>
    (await ok(app.staff.get(`/staff/applications?unanswered=true&postingId=${posting.id}`))).items;

  app.setTime('2027-02-05T09:59+09:00');
  await app.sweep();
  expect(await listed()).toEqual([]);
  app.setTime('2027-02-05T10:00+09:00');
  await Promise.all([app.sweep(), app.sweep()]);
  await ok(answers.post(`/applications/${answered.id}/reconfirm`));

  expect(await listed()).toMatchObject([{ id: unanswered.id }]);
  expect((await ok(silent.get('/notifications'))).items).toMatchObject([
    { type: 'reconfirm' },
    { status: 'confirmed' },
  ]);
});

test('worker and office see one record, in which an excused absence does not count', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const [missed, calledOff] = [
    await worker.book(await app.addPosting()),
    await worker.book(await app.addPosting({ date: '2027-01-10' })),
  ];
  app.setTime('2027-01-09T16:00+09:00');
  expect((await act(app, missed, 'excuse', { excused: true })).status).toBe(409);
  await ok(act(app, missed, 'no-show'));
  await ok(act(app, calledOff, 'cancel', { cause: 'worker_absence', reason: '発熱' }));
  expect(await ok(worker.get('/me/reliability'))).toEqual({
    completedCount: 0,
    noShowCount: 1,
    absenceCount: 1,
  });

  const excused = await ok(act(app, calledOff, 'excuse', { excused: true }));

  expect(excused.worker).toMatchObject({ noShowCount: 1, absenceCount: 0 });
  expect(excused.worker).toMatchObject(await ok(worker.get('/me/reliability')));
});

test('a suspension needs a reason and an end, stops only applying, and ends by itself', async ({
  app,
}) => {
  const worker = await addPayableWorker(app);
  await work(app, worker, { date: '2027-01-04' });
  const posting = await app.addPosting();
  const suspend = (body) => app.staff.put(`/staff/workers/${worker.id}/suspension`, body);

  expect((await suspend({})).body.errors).toHaveLength(2);
  await ok(suspend({ lastDay: '2027-01-07', reason: '無断欠勤が続いたため' }));

  expect((await worker.post('/payouts', {}, { 'idempotency-key': 'pay' })).status).toBe(201);
  app.setTime('2027-01-07T23:59+09:00');
  expect((await worker.apply(posting)).body).toMatchObject({
    code: 'suspended',
    until: '2027-01-07',
    reason: '無断欠勤が続いたため',
  });
  app.setTime('2027-01-08T00:00+09:00');
  expect((await worker.apply(posting)).status).toBe(201);
});
