import { addDays, DAY_MS, dayOf } from '@single-shift/rules';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { atOnce, type Caller, ok } from '../support/caller.ts';
import { addPayableWorker, approveAsPlanned, hoursOn, requestPayout } from '../support/pay.ts';
import { query } from '../support/postgres.ts';
import { TRAINING } from '../support/samples.ts';
import { type Cluster, startCluster, tally } from './cluster.ts';

const TWO_DAYS_AGO = addDays(dayOf(new Date()), -2);
const PAST_THE_PROVIDERS_WAIT_MS = 16_000;

const start = () => startCluster({ settings: { PAYOUT_PROVIDER: 'simulated' } });

const setClocks = ({ servers }: Cluster, ms: number) =>
  Promise.all(servers.map((server) => server.setClockOffset(ms)));

/** A verified worker with ¥7,000 approved. */
async function addEarner(cluster: Cluster) {
  const worker = await addPayableWorker(cluster);
  await setClocks(cluster, -5 * DAY_MS);
  const booking = await worker.book(await cluster.addPosting({ date: TWO_DAYS_AGO }));
  await setClocks(cluster, 0);
  await approveAsPlanned(cluster, booking);
  return { ...worker, booking };
}

const payoutsOf = async (worker: Caller) => (await ok(worker.get('/payouts'))).items;

const moneyMovedFor = (cluster: Cluster, worker: { id: string }) =>
  query(
    cluster.databaseUrl,
    `select transfer.net_yen from simulated_transfers transfer join payouts on id = payout_id
     where outcome = 'paid' and worker_id = '${worker.id}'`,
  );

let cluster: Cluster;
beforeAll(async () => {
  cluster = await start();
});
afterAll(() => cluster[Symbol.asyncDispose]());

test('20 payout requests at once move the money once', async () => {
  const worker = await addEarner(cluster);

  const replies = await atOnce(20, (turn) => requestPayout(cluster.via(turn, worker)));

  expect(tally(replies)).toEqual({ ok: 1, already_requested_today: 19 });
  await setClocks(cluster, PAST_THE_PROVIDERS_WAIT_MS);
  await expect.poll(() => payoutsOf(worker)).toMatchObject([{ status: 'paid' }]);
  expect(await moneyMovedFor(cluster, worker)).toEqual([{ net_yen: 7000 }]);
  const receipts = (await ok(worker.get('/notifications'))).items.filter(
    ({ type }) => type === 'payout_status',
  );
  expect(receipts).toHaveLength(1);
});

test('a correction racing a request is paid whole or left whole for later', async () => {
  for (let round = 0; round < 6; round++) {
    const worker = await addEarner(cluster);
    const correction = {
      ...hoursOn(TWO_DAYS_AGO, '10:00', round % 2 ? '16:00' : '14:00'),
      reason: '訂正',
    };

    const [payout, { approvedYen }] = await Promise.all([
      ok(requestPayout(cluster.via(0, worker))),
      ok(
        cluster
          .via(1, cluster.staff)
          .post(`/staff/applications/${worker.booking.id}/correct`, correction),
      ),
    ]);

    expect([7000, approvedYen]).toContain(payout.amountYen);
    expect(await ok(worker.get(`/earnings/${worker.booking.id}`))).toMatchObject({
      unpaidYen: approvedYen - payout.amountYen,
    });
  }
});

test('30 workers racing for 5 training seats get 5', async () => {
  const startsAt = new Date(Date.now() + DAY_MS).toISOString();
  const { id } = await ok(
    cluster.staff.post('/staff/training', { ...TRAINING, startsAt, capacity: 5 }),
  );
  const workers = await cluster.addWorkers(30);

  const replies = await Promise.all(
    workers.map((worker, turn) => cluster.via(turn, worker).post(`/training/${id}/book`)),
  );

  expect(tally(replies)).toEqual({ ok: 5, session_full: 25 });
});

test('afterwards, every invariant holds', async () => {
  expect(await cluster.run('check')).toMatchObject({ code: 0 });
});

test(
  'with the servers killed between the request and the result, a retry finds it paid once',
  { timeout: 120_000 },
  async () => {
    await using doomed = await start();
    const worker = await addEarner(doomed);
    const payout = await ok(requestPayout(worker, {}, 'kept by the app'));
    await setClocks(doomed, PAST_THE_PROVIDERS_WAIT_MS);
    await expect.poll(() => moneyMovedFor(doomed, worker)).toHaveLength(1);

    await Promise.all(doomed.servers.map((server) => server.stop('SIGKILL')));
    expect(await query(doomed.databaseUrl, 'select status from payouts')).toEqual([
      { status: 'processing' },
    ]);
    const restarted = await doomed.start();
    await restarted.setClockOffset(2 * PAST_THE_PROVIDERS_WAIT_MS);

    const returning = worker.at(restarted.origin);
    expect(await ok(requestPayout(returning, {}, 'kept by the app'))).toMatchObject({
      id: payout.id,
    });
    await expect
      .poll(() => payoutsOf(returning))
      .toMatchObject([{ id: payout.id, status: 'paid' }]);
    expect(await moneyMovedFor(doomed, worker)).toEqual([{ net_yen: 7000 }]);
    expect(await doomed.run('check')).toMatchObject({ code: 0 });
  },
);
