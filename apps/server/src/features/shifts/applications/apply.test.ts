import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

test('applying takes a slot, and the last one shows the posting as full to others', async ({
  app,
}) => {
  const posting = await app.addPosting({ slots: 1 });
  const [hanako, ken] = [await app.addWorker(), await app.addWorker()];

  expect(await hanako.apply(posting)).toMatchObject({
    status: 201,
    body: { status: 'applied', userId: hanako.id, postingId: posting.id, dayContact: null },
  });

  expect(await ok(ken.get(`/postings/${posting.id}`))).toMatchObject({ status: 'full', filled: 1 });
  expect(await ken.apply(posting)).toMatchObject({
    status: 409,
    body: { code: 'full', detail: 'This shift is full.' },
  });
});

test('shifts that only touch do not overlap', async ({ app }) => {
  const worker = await app.addWorker();
  await worker.book(await app.addPosting({ startTime: '10:00', endTime: '15:00' }));

  const { status } = await worker.apply(
    await app.addPosting({ startTime: '15:00', endTime: '18:00' }),
  );

  expect(status).toBe(201);
});

describe('is refused, with nothing written,', () => {
  test('when it overlaps a shift that runs past midnight', async ({ app }) => {
    const worker = await app.addWorker();
    await ok(worker.apply(await app.addPosting({ startTime: '22:00', endTime: '26:00' })));
    const early = await app.addPosting({
      date: '2027-01-10',
      startTime: '01:59',
      endTime: '05:00',
    });

    expect((await worker.apply(early)).body).toMatchObject({
      code: 'overlap',
      detail: 'This overlaps a shift on Sat 9 Jan 22:00–02:00 (+1).',
    });
    expect(await ok(worker.get(`/postings/${early.id}`))).toMatchObject({ filled: 0 });
  });

  test('from the deadline on', async ({ app }) => {
    const posting = await app.addPosting({ deadline: '2027-01-08T18:00:00+09:00' });
    const [prompt, late] = [await app.addWorker(), await app.addWorker()];

    app.setTime('2027-01-08T17:59:59+09:00');
    expect((await prompt.apply(posting)).status).toBe(201);
    app.setTime('2027-01-08T18:00:00+09:00');
    expect((await late.apply(posting)).body.code).toBe('deadline_passed');
  });

  test('a second time, also when the first filled the posting', async ({ app }) => {
    const [worker, posting] = [await app.addWorker(), await app.addPosting({ slots: 1 })];
    await ok(worker.apply(posting));
    expect((await worker.apply(posting)).body.code).toBe('already_applied');
  });

  test('for a closed posting, and a draft is not found', async ({ app }) => {
    const [worker, closed] = [await app.addWorker(), await app.addPosting()];
    await ok(app.staff.post(`/staff/postings/${closed.id}/close`));

    expect((await worker.apply(closed)).body.code).toBe('closed');
    expect((await worker.apply(await app.addPosting({ draft: true }))).status).toBe(404);
  });

  test('without a profile', async ({ app }) => {
    const worker = await app.addWorker(null);
    expect((await worker.apply(await app.addPosting())).body.code).toBe('profile_required');
  });

  test('for a minor at night', async ({ app }) => {
    const worker = await app.addWorker({ birthDate: '2010-06-01' });
    const late = await app.addPosting({ startTime: '18:00', endTime: '22:01' });
    expect((await worker.apply(late)).body.code).toBe('minor_night_work');
  });

  test("past a visa's hours, counting shifts on both sides", async ({ app }) => {
    const worker = await app.addWorker({ workStatus: 'hour_limited' });
    const eightHours = { startTime: '09:00', endTime: '18:00', breakMinutes: 60 };
    for (const date of ['2027-01-07', '2027-01-08', '2027-01-13']) {
      await ok(worker.apply(await app.addPosting({ date, ...eightHours })));
    }

    expect((await worker.apply(await app.addPosting())).body).toMatchObject({
      code: 'visa_hours',
      detail: "Over the visa's limit for any 7 days: 24 h of 28 h used, and this shift is 5 h.",
    });
  });
});
