import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import {
  addPayableWorker,
  approveAsPlanned,
  requestPayout,
  settle,
} from '../../../test/support/pay.ts';

test("a week's figures come from its shifts", async ({ app }) => {
  const [full, half] = [await app.addPosting({ slots: 1 }), await app.addPosting({ slots: 3 })];
  await ok(app.staff.post(`/staff/postings/${(await app.addPosting()).id}/close`));
  const worker = await addPayableWorker(app);
  app.setTime('2027-01-06T12:00+09:00');
  const [worked, missed] = [await worker.book(full), await (await app.addWorker()).book(half)];
  app.setTime('2027-01-09T16:30+09:00');
  await approveAsPlanned(app, worked);
  await ok(app.staff.post(`/staff/applications/${missed.id}/no-show`));
  await ok(settle(app, await ok(requestPayout(worker)), 'paid'));

  expect((await ok(app.staff.get('/staff/dashboard'))).weeks.slice(-2)).toEqual([
    { firstDay: '2026-12-27', fillPercent: null, hoursToFill: null, noShows: 0, hoursToPay: null },
    { firstDay: '2027-01-03', fillPercent: 50, hoursToFill: 3, noShows: 1, hoursToPay: 1.5 },
  ]);
});
