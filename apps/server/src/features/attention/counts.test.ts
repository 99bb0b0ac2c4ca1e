import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';

test('staff see what waits for them, the most pressing first', async ({ app }) => {
  const worker = await app.addWorker();
  const worked = await worker.book(await app.addPosting({ date: '2027-01-06' }));
  await worker.book(await app.addPosting({ date: '2027-01-08' }));
  const later = await ok(worker.apply(await app.addPosting({ date: '2027-01-20' })));
  const sooner = await ok(worker.apply(await app.addPosting({ date: '2027-01-07' })));
  await app.addPosting({ draft: true });
  app.setTime('2027-01-06T15:00+09:00');
  const listed = async (filter: string) =>
    (await ok(app.staff.get(`/staff/applications?${filter}`))).items;

  expect(await ok(app.staff.get('/staff/attention'))).toEqual({
    waiting: 2,
    toApprove: 1,
    drafts: 1,
    dayNotices: 0,
    identityChecks: 0,
    payouts: 0,
    exchanges: 0,
    failedJobs: 0,
    messages: 0,
    disputes: 0,
    reports: 0,
    toPhone: 0,
    overtaken: 0,
  });
  expect(await listed('status=applied')).toMatchObject([{ id: sooner.id }, { id: later.id }]);
  expect(await listed('status=confirmed&ended=true')).toMatchObject([{ id: worked.id }]);
  expect(await listed(`postingId=${later.postingId}`)).toMatchObject([{ id: later.id }]);
  expect(await listed(`workerId=${worker.id}`)).toHaveLength(4);
});
