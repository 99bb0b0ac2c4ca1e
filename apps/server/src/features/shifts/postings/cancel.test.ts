import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { addPayableWorker, hoursOn, requestPayout } from '../../../../test/support/pay.ts';

async function crewOfThree(app) {
  const posting = await app.addPosting({ hourlyYen: 2400, transportYen: 500 });
  const [first, second, waiting] = [
    await addPayableWorker(app),
    await app.addWorker(),
    await app.addWorker(),
  ];
  const ids = [
    (await first.book(posting)).id,
    (await second.book(posting)).id,
    (await ok(waiting.apply(posting))).id,
  ];
  const act = (action, body) =>
    app.staff.post(`/staff/postings/${posting.id}/${action}`, { reason: '挙式が中止', ...body });
  return { posting, first, second, waiting, ids, act };
}
const earningsOf = async (worker) => (await ok(worker.get('/earnings'))).items;

test('a cancelled posting costs what was shown, and is paid and taxed like any earning', async ({
  app,
}) => {
  const { posting, first, waiting, act } = await crewOfThree(app);
  const { items: holders } = await ok(app.staff.get(`/staff/postings/${posting.id}/holders`));
  expect(holders.map(({ costYen }) => costYen)).toEqual([0, 12_000, 12_000]);

  expect((await act('cancel', { costYen: 12_000 })).body).toMatchObject({
    code: 'cost_changed',
    costYen: 24_000,
  });
  expect(await earningsOf(first)).toEqual([]);
  expect(await ok(act('cancel', { costYen: 24_000 }))).toMatchObject({
    status: 'closed',
    filled: 0,
  });

  expect(await earningsOf(first)).toMatchObject([
    { compensationYen: 12_000, baseYen: 0, transportYen: 0, payStatus: 'ready' },
  ]);
  expect((await ok(first.get('/notifications'))).items[0].body).toContain('Compensation ¥12,000');
  expect((await ok(waiting.get('/applications'))).items).toMatchObject([
    { status: 'declined', compensationYen: null },
  ]);
  expect(await ok(requestPayout(first))).toMatchObject({ amountYen: 12_000, taxYen: 72 });
});

test('a disaster owes nothing, and a whole crew cannot be called absent', async ({ app }) => {
  const { first, ids, act } = await crewOfThree(app);
  for (const action of ['cancel', 'cut']) {
    const { body } = await act(action, { cause: 'worker_absence', slots: 1, applicationIds: ids });
    expect(body.errors).toMatchObject([{ field: 'cause' }]);
  }
  await ok(act('cancel', { cause: 'disaster', costYen: 0 }));
  expect(await earningsOf(first)).toEqual([]);
});

test.for([
  ['10:00', 0],
  ['10:01', 1],
])(
  'calling off by phone at %s the day before owes nothing, and counts as %i absences',
  async ([time, absenceCount], { app }) => {
    const worker = await app.addWorker();
    const { id } = await worker.book(await app.addPosting());
    app.setTime(`2027-01-08T${time}+09:00`);

    await ok(
      app.staff.post(`/staff/applications/${id}/cancel`, {
        cause: 'worker_absence',
        reason: '電話',
      }),
    );

    expect(await earningsOf(worker)).toEqual([]);
    expect(await ok(worker.get('/me/reliability'))).toMatchObject({ absenceCount });
  },
);

test('a cut lets go of those named, and is all or nothing', async ({ app }) => {
  const { first, second, ids, act } = await crewOfThree(app);

  expect((await act('cut', { slots: 1, applicationIds: [ids[1]] })).body.code).toBe(
    'slots_below_filled',
  );
  expect(
    await ok(act('cut', { slots: 1, applicationIds: ids.slice(1), costYen: 12_000 })),
  ).toMatchObject({ slots: 1, status: 'full' });

  expect([(await earningsOf(first)).length, (await earningsOf(second)).length]).toEqual([0, 1]);
});

test('the percentage is never under 60, and a booking keeps the one that it was promised', async ({
  app,
}) => {
  const agency = await ok(app.visitor.get('/agency'));
  const setPercent = (compensationPercent) =>
    app.staff.put('/staff/agency', { ...agency, compensationPercent });
  const book = async () => (await app.addWorker()).book(await app.addPosting());
  const cancel = ({ id }) =>
    ok(app.staff.post(`/staff/applications/${id}/cancel`, { reason: '人数減' }));
  const before = await book();

  expect((await setPercent(59)).status).toBe(422);
  await ok(setPercent(60));
  const after = await book();
  await ok(setPercent(100));

  expect([await cancel(before), await cancel(after)]).toMatchObject([
    { compensationYen: 7000 },
    { compensationYen: 4200 },
  ]);
});

test('someone sent home early is paid to the planned end, on a line of its own', async ({
  app,
}) => {
  const { id } = await (await app.addWorker()).book(await app.addPosting());
  app.setTime('2027-01-09T13:00+09:00');
  const record = (action, more) =>
    ok(
      app.staff.post(`/staff/applications/${id}/${action}`, {
        ...hoursOn('2027-01-09', '10:00', '12:00'),
        ...more,
      }),
    );

  expect(await record('approve', { sentHomeEarly: true })).toMatchObject({
    baseYen: 2800,
    compensationYen: 4200,
    approvedYen: 7000,
  });
  expect(await record('correct', { sentHomeEarly: false, reason: '本人の早退' })).toMatchObject({
    compensationYen: 0,
    approvedYen: 2800,
  });
});

test('work that has begun is approved and paid before the rest can be cancelled', async ({
  app,
}) => {
  const { first, second, ids, act } = await crewOfThree(app);
  const onBooking = (action, body) =>
    app.staff.post(`/staff/applications/${ids[0]}/${action}`, body);
  const disaster = { cause: 'disaster', reason: '地震' };
  app.setTime('2027-01-09T12:00+09:00');
  await ok(onBooking('clock', { direction: 'in', at: '2027-01-09T09:50' }));

  for (const { body } of [await act('cancel', disaster), await onBooking('cancel', disaster)])
    expect(body).toMatchObject({ code: 'work_has_begun', workerName: '佐藤 花子' });

  await ok(onBooking('approve', hoursOn('2027-01-09', '10:00', '12:00')));
  await ok(act('cancel', disaster));
  expect([await earningsOf(first), await earningsOf(second)]).toMatchObject([
    [{ approvedYen: 5300 }],
    [],
  ]);
});
