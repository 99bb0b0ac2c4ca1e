import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

test('an unanswered application is declined as expired after 72 hours', async ({ app }) => {
  const [worker, posting] = [await app.addWorker(), await app.addPosting({ date: '2027-01-20' })];
  const { id } = await ok(worker.apply(posting));
  const afterSweepAt = async (time: string) => {
    app.setTime(time);
    await app.sweep();
    return ok(worker.get(`/applications/${id}`));
  };

  expect(await afterSweepAt('2027-01-09T08:59:59+09:00')).toMatchObject({ status: 'applied' });
  expect(await afterSweepAt('2027-01-09T09:00:00+09:00')).toMatchObject({
    status: 'declined',
    endCause: 'expired',
    posting: { filled: 0 },
  });
  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { title: 'Your application expired' },
  ]);
  expect((await worker.apply(posting)).status).toBe(201);
});

test('an overdue application cannot be confirmed, even before the sweep', async ({ app }) => {
  const { id } = await ok((await app.addWorker()).apply(await app.addPosting()));
  app.setTime('2027-01-09T07:00+09:00');
  expect((await app.staff.post(`/staff/applications/${id}/confirm`)).body.code).toBe(
    'application_expired',
  );
});

test('a confirmed booking never expires', async ({ app }) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  app.setTime('2027-01-20T00:00+09:00');
  await app.sweep();
  expect(await ok(worker.get(`/applications/${id}`))).toMatchObject({ status: 'confirmed' });
});

test("the time to answer is the agency's setting", async ({ app }) => {
  const settings = await ok(app.visitor.get('/agency'));
  await ok(app.staff.put('/staff/agency', { ...settings, applicationExpiryHours: 6 }));

  const { expiresAt } = await ok((await app.addWorker()).apply(await app.addPosting()));

  expect(new Date(expiresAt)).toEqual(new Date('2027-01-06T15:00+09:00'));
  await ok(app.staff.put('/staff/agency', settings));
});
