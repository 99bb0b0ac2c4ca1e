import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

const DURING_THE_SHIFT = '2027-01-09T11:00+09:00';

/** One worker, who has applied for the only slot of Saturday's 10:00–15:00. */
async function applied(app: App) {
  const [worker, posting] = [await app.addWorker(), await app.addPosting({ slots: 1 })];
  const { id } = await ok(worker.apply(posting));
  return {
    worker,
    posting,
    asWorker: (action: string) => worker.post(`/applications/${id}/${action}`),
    asStaff: (action: string, body = {}) =>
      app.staff.post(`/staff/applications/${id}/${action}`, body),
    section: async (name: string) => (await ok(worker.get(`/applications?section=${name}`))).items,
  };
}

test("confirming books the shift, tells the worker and reveals the day's contact", async ({
  app,
}) => {
  const { worker, posting, asStaff, section } = await applied(app);

  const { body } = await asStaff('confirm');

  expect(body).toMatchObject({
    status: 'confirmed',
    worker: { kana: 'サトウ ハナコ', completedCount: 0 },
  });
  expect(await section('applied')).toEqual([]);
  expect(await section('confirmed')).toMatchObject([
    { id: body.id, changed: false, dayContact: posting.dayContact },
  ]);
  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'application_status', applicationId: body.id, status: 'confirmed' },
  ]);
  expect((await worker.get(`/postings/${posting.id}`)).text).not.toContain(posting.dayContact);
});

test('withdrawing frees the slot, and the worker may apply again', async ({ app }) => {
  const { worker, posting, asWorker } = await applied(app);

  expect((await asWorker('withdraw')).body).toMatchObject({
    status: 'withdrawn',
    posting: { status: 'open', filled: 0 },
  });
  expect((await worker.apply(posting)).status).toBe(201);
});

test('declining frees the slot, gives the reason, and stands', async ({ app }) => {
  const { worker, posting, asStaff, section } = await applied(app);

  await ok(asStaff('decline', { reason: '経験者を優先しました' }));

  expect(await section('cancelled')).toMatchObject([
    {
      status: 'declined',
      endCause: 'agency',
      endReason: '経験者を優先しました',
      posting: { filled: 0 },
    },
  ]);
  expect((await worker.apply(posting)).body.code).toBe('already_declined');
});

test('a worker may cancel at exactly 24 hours before, and not a second later', async ({ app }) => {
  const { asWorker, asStaff } = await applied(app);
  await ok(asStaff('confirm'));

  app.setTime('2027-01-08T10:00:01+09:00');
  expect(await asWorker('cancel')).toMatchObject({
    status: 409,
    body: { code: 'too_late_to_cancel' },
  });
  app.setTime('2027-01-08T10:00:00+09:00');
  expect((await asWorker('cancel')).body).toMatchObject({
    status: 'cancelled',
    endCause: 'worker',
    dayContact: null,
    posting: { filled: 0 },
  });
});

test('the agency cancels with a reason, which the worker is told', async ({ app }) => {
  const { worker, asStaff } = await applied(app);
  await ok(asStaff('confirm'));

  expect((await asStaff('cancel')).body.errors).toMatchObject([
    { field: 'reason', code: 'required' },
  ]);
  expect((await asStaff('cancel', { reason: '式が延期' })).body).toMatchObject({
    status: 'cancelled',
    endCause: 'employer',
  });
  expect((await ok(worker.get('/notifications'))).items[0].body).toContain('式が延期');
});

test("a no-show waits for the start, keeps the slot and frees the worker's time", async ({
  app,
}) => {
  const { worker, asStaff } = await applied(app);
  await ok(asStaff('confirm'));

  expect((await asStaff('no-show')).body.code).toBe('shift_not_started');
  app.setTime(DURING_THE_SHIFT);
  expect((await asStaff('no-show')).body).toMatchObject({
    status: 'no_show',
    posting: { filled: 1 },
    worker: { noShowCount: 1 },
  });
  expect((await ok(worker.get('/schedule'))).heldTimes).toEqual([]);
});

test('no move skips a step or goes back', async ({ app }) => {
  const { asWorker, asStaff } = await applied(app);
  const wrongFrom = (currentStatus: string) => ({
    status: 409,
    body: { code: 'wrong_status', currentStatus },
  });

  expect(await asWorker('cancel')).toMatchObject(wrongFrom('applied'));
  expect(await asStaff('no-show')).toMatchObject(wrongFrom('applied'));
  await ok(asStaff('confirm'));
  expect(await asStaff('confirm')).toMatchObject(wrongFrom('confirmed'));
  expect(await asStaff('decline')).toMatchObject(wrongFrom('confirmed'));
  expect(await asWorker('withdraw')).toMatchObject(wrongFrom('confirmed'));
  await ok(asWorker('cancel'));
  expect(await asStaff('confirm')).toMatchObject(wrongFrom('cancelled'));
});
