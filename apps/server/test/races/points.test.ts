import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { atOnce, ok } from '../support/caller.ts';
import { balanceOf, exchange, givePoints, sendVideo } from '../support/points.ts';
import { PASSWORD } from '../support/samples.ts';
import { startCluster, tally } from './cluster.ts';

let cluster;
beforeAll(async () => {
  cluster = await startCluster();
});
afterEach(async () => {
  const { code, stderr } = await cluster.run('check');
  if (code !== 0) throw new Error(stderr);
});
afterAll(() => cluster[Symbol.asyncDispose]());

async function addSaver() {
  const worker = await cluster.addWorker();
  await givePoints(cluster.staff, worker, 520);
  return worker;
}

test('exchanges racing on 520 points leave 20', async () => {
  const worker = await addSaver();
  const replies = await atOnce(10, (turn) => exchange(cluster.via(turn, worker)));

  expect(tally(replies)).toEqual({ ok: 1, not_enough_points: 9 });
  expect(await balanceOf(worker)).toBe(20);
});

test('a failed exchange is refunded once', async () => {
  const worker = await addSaver();
  const { id } = await ok(exchange(worker));
  const replies = await atOnce(10, (turn) =>
    cluster.via(turn, cluster.staff).post(`/staff/exchanges/${id}/fail`, { reason: '在庫切れ' }),
  );

  expect(tally(replies)).toEqual({ ok: 1, exchange_settled: 9 });
  expect(await balanceOf(worker)).toBe(520);
});

test('one code entered for six people at once goes to one', async () => {
  const pending = await atOnce(6, async () => ok(exchange(await addSaver())));
  const replies = await atOnce(6, (turn) =>
    cluster
      .via(turn, cluster.staff)
      .post(`/staff/exchanges/${pending[turn].id}/fulfil`, { code: 'SAME' }),
  );
  expect(tally(replies)).toEqual({ ok: 1, code_already_given: 5 });
});

test('racing rewards never pass 50 in a day', async () => {
  const worker = await cluster.addWorker();
  const videos = await atOnce(8, () => ok(sendVideo(cluster.staff, 15)));
  for (const { id } of videos) await ok(worker.post(`/videos/${id}/start`));
  await Promise.all(cluster.servers.map((server) => server.setClockOffset(4000)));

  await atOnce(24, (turn) =>
    ok(cluster.via(turn, worker).post(`/videos/${videos[turn % 8].id}/complete`)),
  );

  expect(await balanceOf(worker)).toBe(50);
});

test('of a deletion and a confirmation, exactly one goes through', async () => {
  const posting = await cluster.addPosting({ slots: 20 });
  const outcomes = [];
  // Checking the password takes a while, so the confirmation is sent at steps across that time.
  for (const [turn, worker] of (await cluster.addWorkers(20)).entries()) {
    const { id } = await ok(worker.apply(posting));
    const replies = await Promise.all([
      cluster.via(0, worker).delete('/me', { password: PASSWORD }),
      sleep(turn * turn).then(() =>
        cluster.via(1, cluster.staff).post(`/staff/applications/${id}/confirm`),
      ),
    ]);
    outcomes.push(replies.map(({ body }) => body.code ?? 'ok').join());
  }

  expect(new Set(outcomes)).toEqual(new Set(['deletion_blocked,ok', 'ok,wrong_status']));
});
