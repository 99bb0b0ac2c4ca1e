import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, DAY_MS, dayOf } from '@single-shift/rules';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { UNFINISHED_JOBS } from '../support/jobs.ts';
import { approveAsPlanned, requestPayout, submitId } from '../support/pay.ts';
import { query } from '../support/postgres.ts';
import { newPushToken } from '../support/push-service.ts';
import { BANK_ACCOUNT } from '../support/samples.ts';
import { type Machines, retrying, startMachines } from './machines.ts';

const KILLS = 10;
const WORKERS_PER_KILL = 12;
const SCARCE_SLOTS = 5;
const REQUESTS_PER_WORKER = 16;
/** A killed server's jobs are taken up after two and a half minutes. */
const RECOVERY = { timeout: 300_000, interval: 1000 };

const inDays = (days: number) => addDays(dayOf(new Date()), days);

/** Workers with a phone, and a shift of ¥7,000 that is over but not yet approved. */
async function addCrew({ direct }: Machines) {
  const slots = WORKERS_PER_KILL;
  const past = await direct.addPosting({ date: inDays(-2), slots });
  const workers = [];
  for (let count = 0; count < slots; count++) {
    const worker = await direct.addWorker();
    const pushToken = newPushToken();
    await ok(worker.put('/me/device-token', { token: pushToken }));
    workers.push({ ...worker, pushToken, worked: await worker.book(past) });
  }
  const roomy = await direct.addPosting({ date: inDays(3), slots });
  const scarce = await direct.addPosting({ date: inDays(4), slots: SCARCE_SLOTS });
  return { workers, roomy, scarce };
}

/** What one worker and the office do meanwhile. Gives what they were told. */
async function live(phone, staff, { id, worked }, { roomy, scarce }) {
  async function getPaid() {
    await approveAsPlanned({ staff }, worked);
    await submitId(phone);
    await ok(phone.put('/me/bank-account', BANK_ACCOUNT));
    await ok(staff.get(`/staff/identity/${id}/photos/front`));
    await ok(staff.post(`/staff/identity/${id}/verify`));
    return ok(requestPayout(phone));
  }
  async function findWork() {
    await ok(phone.get('/postings?lat=35.68&lng=139.76'));
    const booking = await ok(phone.post('/applications', { postingId: roomy.id }));
    await ok(staff.post(`/staff/applications/${booking.id}/confirm`, {}));
    const { body } = await phone.post('/applications', { postingId: scarce.id });
    return [worked.id, booking.id, ...(body.code === 'full' ? [] : [body.id])];
  }
  async function spendPoints() {
    await ok(staff.post(`/staff/workers/${id}/points`, { delta: 1020, reason: 'お礼' }));
    return ok(phone.post('/exchanges', { points: 500 }));
  }
  const [payout, applicationIds, exchange] = await Promise.all([
    getPaid(),
    findWork(),
    spendPoints(),
  ]);
  return { payout, applicationIds, exchange };
}

async function expectKeptOnce(
  { smtp, expo }: Machines,
  { worker, payout, applicationIds, exchange },
) {
  const items = async (url: string) => (await ok(worker.get(url))).items;
  const idsOf = (list) => list.map(({ id }) => id).toSorted();

  expect(idsOf(await items('/applications'))).toEqual(applicationIds.toSorted());
  expect(await items('/payouts')).toMatchObject([{ id: payout.id, status: 'paid', netYen: 7000 }]);
  expect(await items('/exchanges')).toMatchObject([{ id: exchange.id }]);
  expect(await ok(worker.get('/points'))).toMatchObject({ balance: 520 });

  const inbox = await items('/notifications');
  expect(inbox.map(({ type, status }) => status ?? type).toSorted()).toEqual([
    'completed',
    'confirmed',
    'confirmed',
    'paid',
    'verified',
  ]);
  const pushed = expo.takenFor(worker.pushToken).map(({ data }) => data.id);
  expect(new Set(pushed)).toEqual(new Set(idsOf(inbox)));
  const mailed = smtp.mailsTo(worker.email).map(({ messageId }) => messageId.slice(1, 37));
  expect(new Set(mailed)).toEqual(
    new Set(idsOf(inbox.filter(({ status }) => status !== 'completed'))),
  );
}

test('a server is killed under mixed load, and nothing is lost or doubled', async () => {
  await using machines = await startMachines();
  const { servers, nginx, databaseUrl, direct, smtp, expo } = machines;
  const crews = [];
  await Promise.all(servers.map((server) => server.setClockOffset(-5 * DAY_MS)));
  for (let kill = 0; kill < KILLS; kill++) crews.push(await addCrew(machines));
  await Promise.all(servers.map((server) => server.setClockOffset(0)));

  const told = [];
  const lostReplies = [];
  for (const [kill, crew] of crews.entries()) {
    const victim = kill % 2;
    // Each kill comes at a later point of the load.
    let repliesToGo = Math.ceil(
      ((kill + 0.5) / (KILLS + 1)) * WORKERS_PER_KILL * REQUESTS_PER_WORKER,
    );
    let killed: Promise<unknown> | undefined;
    const viaNginx = (caller) =>
      retrying(caller.at(nginx.origin), (method, isLost) => {
        if (isLost) lostReplies.push(method);
        if (--repliesToGo === 0) killed = servers[victim].stop('SIGKILL');
      });

    await Promise.all(
      crew.workers.map(async (worker, turn) => {
        await sleep(turn * 30);
        told.push({
          worker,
          ...(await live(viaNginx(worker), viaNginx(direct.staff), worker, crew)),
        });
      }),
    );
    expect(await killed).toBeNull();
    await machines.restart(victim);
  }

  const moved = `select count(*)::int, sum(net_yen)::int from simulated_transfers where outcome = 'paid'`;
  const unpaid = `select id from payouts where status <> 'paid'`;
  await expect.poll(() => query(databaseUrl, unpaid), RECOVERY).toEqual([]);
  await expect.poll(() => query(databaseUrl, UNFINISHED_JOBS), RECOVERY).toEqual([]);

  expect(lostReplies).toContain('POST');
  for (const each of told) await expectKeptOnce(machines, each);
  expect(await query(databaseUrl, moved)).toEqual([
    { count: told.length, sum: 7000 * told.length },
  ]);
  expect(told.filter(({ applicationIds }) => applicationIds.length === 3)).toHaveLength(
    KILLS * SCARCE_SLOTS,
  );
  expect((await ok(direct.staff.get('/staff/failed-jobs'))).items).toEqual([]);
  // The photo of an upload that was cut off waits for the sweep, which must know of it.
  const toSweep = await query(databaseUrl, 'select name from stored_files where file_id is null');
  expect(toSweep.map(({ name }) => name)).toEqual(
    expect.arrayContaining(await machines.bucket.names()),
  );
  expect(await machines.run('check')).toMatchObject({ code: 0 });

  const repeats = (ids: string[]) =>
    `${new Set(ids).size}, ${ids.length - new Set(ids).size} repeated`;
  console.table({
    kills: KILLS,
    requests: told.length * REQUESTS_PER_WORKER,
    'requests repeated': lostReplies.length,
    mails: repeats(smtp.mails.map(({ messageId }) => messageId)),
    pushes: repeats(expo.taken.map(({ data }) => data.id)),
  });
});
