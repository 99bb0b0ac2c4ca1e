import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { addPayableWorker, hoursOn, requestPayout, work } from '../../../../test/support/pay.ts';

const CLAIM = { ...hoursOn('2027-01-04', '10:00', '16:00'), reason: '片付けで1時間延びました' };

async function disputed(app) {
  const worker = await addPayableWorker(app);
  const shift = await work(app, worker, { date: '2027-01-04' });
  const dispute = () => worker.post(`/applications/${shift.id}/dispute`, CLAIM);
  const { id } = (await ok(dispute())).dispute;
  const answer = (action, body) => app.staff.post(`/staff/disputes/${id}/${action}`, body);
  return { worker, shift, dispute, answer, earning: () => ok(worker.get(`/earnings/${shift.id}`)) };
}

test('the undisputed pay is payable meanwhile, and upholding posts the difference once', async ({
  app,
}) => {
  const { worker, dispute, answer, earning } = await disputed(app);

  expect((await dispute()).body.code).toBe('already_disputed');
  expect((await ok(requestPayout(worker))).amountYen).toBe(7000);
  expect((await ok(app.staff.get('/staff/disputes'))).items).toMatchObject([
    { reason: CLAIM.reason, recorded: { breakMinutes: 0 } },
  ]);
  await ok(answer('uphold'));

  expect((await answer('refuse', { reason: '二重' })).body.code).toBe('edited_elsewhere');
  expect(await earning()).toMatchObject({
    approvedYen: 8400,
    unpaidYen: 1400,
    dispute: { status: 'upheld' },
  });
});

test('a refusal needs a reason, which the worker gets', async ({ app }) => {
  const { worker, answer, earning } = await disputed(app);

  expect((await answer('refuse', {})).status).toBe(422);
  await ok(answer('refuse', { reason: '15時の退館記録があります' }));

  expect(await earning()).toMatchObject({
    approvedYen: 7000,
    dispute: { answer: '15時の退館記録があります' },
  });
  expect((await ok(worker.get('/notifications'))).items[0].type).toBe('dispute_refused');
});

test('of two coordinators who edit the same hours or venue, the second is told', async ({
  app,
}) => {
  const shift = await work(app, await app.addWorker(), { date: '2027-01-04' });
  const correct = (to) =>
    shift.act('correct', { ...hoursOn('2027-01-04', '10:00', to), entryCount: 1 });
  const venue = await app.addVenue();
  const rename = (name) => app.staff.put(`/staff/venues/${venue.id}`, { ...venue, name });

  const replies = [
    await correct('15:30'),
    await correct('15:45'),
    await rename('甲'),
    await rename('乙'),
  ];

  expect(replies.map(({ body }) => body.code)).toEqual([
    undefined,
    'edited_elsewhere',
    undefined,
    'edited_elsewhere',
  ]);
});
