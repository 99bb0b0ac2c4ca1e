import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

async function onShift(app) {
  app.setTime('2027-01-06T09:00+09:00');
  const worker = await app.addWorker();
  const { id, postingId } = await worker.book(await app.addPosting());
  const { code } = await ok(app.staff.post(`/staff/postings/${postingId}/clock-code`));
  async function clock(direction, time, typed = code) {
    app.setTime(`2027-01-09T${time}+09:00`);
    return (await worker.post(`/applications/${id}/clock`, { direction, code: typed })).body;
  }
  return { worker, id, postingId, code, clock };
}
const at = (time) => new Date(`2027-01-09T${time}+09:00`).toISOString();

test('the code works only around the shift, and a second scan changes nothing', async ({ app }) => {
  const { clock, code, postingId } = await onShift(app);

  expect((await ok(app.staff.post(`/staff/postings/${postingId}/clock-code`))).code).toBe(code);
  expect((await clock('in', '08:59')).code).toBe('not_clocking_time');
  expect((await clock('in', '09:00', `${code.slice(0, 3)} ${code.slice(3)}`)).clockedInAt).toBe(
    at('09:00'),
  );
  expect(await clock('out', '09:01')).toMatchObject({ clockedOutAt: null });
  expect((await clock('in', '10:30')).clockedInAt).toBe(at('09:00'));
  expect((await clock('out', '19:00')).code).toBe('not_clocking_time');
  await clock('out', '15:05');
  expect(await clock('out', '16:00')).toMatchObject({
    status: 'confirmed',
    clockedOutAt: at('15:05'),
  });
});

test('guessing is stopped after ten tries, even with the right code', async ({ app }) => {
  const { clock } = await onShift(app);
  for (let guess = 0; guess < 10; guess++) {
    expect((await clock('in', '09:30', 'wrong')).errors).toMatchObject([
      { code: 'wrong_clock_code' },
    ]);
  }
  expect((await clock('in', '09:44')).code).toBe('too_many_attempts');
  expect((await clock('in', '09:45')).clockedInAt).toBe(at('09:45'));
});

test('staff clock by hand, never ahead of time or out before in', async ({ app }) => {
  const { id } = await onShift(app);
  const byHand = async (direction, time) =>
    (await app.staff.post(`/staff/applications/${id}/clock`, { direction, at: time && at(time) }))
      .body;
  app.setTime(at('12:00'));

  expect((await byHand('in', '10:10')).clockedInAt).toBe(at('10:10'));
  expect((await byHand('out', '12:01')).errors).toMatchObject([{ code: 'in_future' }]);
  expect((await byHand('out', '10:00')).errors).toMatchObject([{ code: 'not_after_start' }]);
  expect((await byHand('out')).clockedOutAt).toBe(at('12:00'));
});

test('when switched on, only hours that match the plan approve themselves, to the minute', async ({
  app,
}) => {
  await ok(
    app.staff.put('/staff/agency', {
      ...(await ok(app.visitor.get('/agency'))),
      autoApprove: true,
    }),
  );
  const days = [
    ['10:01', '15:00'],
    ['09:50', '14:59'],
    ['09:50', '15:16'],
    ['09:50', '15:15'],
  ];
  const reads = [];
  for (const [from, to] of days) {
    const { clock, worker, id } = await onShift(app);
    await clock('in', from);
    await clock('out', to);
    reads.push(async () => (await ok(worker.get(`/applications/${id}`))).approvedYen);
  }

  await expect
    .poll(() => Promise.all(reads.map((read) => read())))
    .toEqual([null, null, null, 7350]);
});
