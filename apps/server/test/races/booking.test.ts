import path from 'node:path';
import { addDays, dayOf } from '@single-shift/rules';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { allPages, ok } from '../support/caller.ts';
import { ON_VISA } from '../support/lawful.ts';
import { query } from '../support/postgres.ts';
import { type Cluster, startCluster, tally } from './cluster.ts';

const ROUNDS = 10;

async function rushForTenSlots(cluster: Cluster) {
  const [workers, { id: postingId }] = [
    await cluster.addWorkers(200),
    await cluster.addPosting({ slots: 10 }),
  ];
  const replies = await Promise.all(
    workers.map((worker, turn) => cluster.via(turn, worker).post('/applications', { postingId })),
  );
  const stored = await allPages(cluster.staff, `/staff/applications?postingId=${postingId}`);
  return { outcomes: tally(replies), stored: stored.length };
}

test(
  'the control, with no guard on the slots, oversells, and `check` says so',
  { timeout: 120_000 },
  async () => {
    await using cluster = await startCluster({
      preloads: [path.join(import.meta.dirname, 'without-slot-guard.ts')],
    });
    await query(
      cluster.databaseUrl,
      'alter table postings drop constraint postings_never_overfill',
    );

    expect((await rushForTenSlots(cluster)).stored).toBeGreaterThan(10);
    expect(await cluster.run('check')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('BROKEN'),
    });
  },
);

describe('across two processes', () => {
  let cluster: Cluster;
  beforeAll(async () => {
    cluster = await startCluster();
  });
  afterAll(() => cluster[Symbol.asyncDispose]());

  test('200 workers racing for 10 slots give exactly 10 applications', async () => {
    expect(await rushForTenSlots(cluster)).toEqual({ outcomes: { ok: 10, full: 190 }, stored: 10 });
  });

  test('a worker racing for two overlapping shifts gets one', async () => {
    const postings = [
      await cluster.addPosting({ slots: ROUNDS }),
      await cluster.addPosting({ slots: ROUNDS, startTime: '14:00', endTime: '18:00' }),
    ];
    for (const worker of await cluster.addWorkers(ROUNDS)) {
      const replies = await Promise.all(
        postings.map(({ id }, turn) =>
          cluster.via(turn, worker).post('/applications', { postingId: id }),
        ),
      );
      expect(tally(replies)).toEqual({ ok: 1, overlap: 1 });
    }
  });

  test('of a confirmation and a withdrawal, one wins', async () => {
    const posting = await cluster.addPosting({ slots: ROUNDS });
    for (const worker of await cluster.addWorkers(ROUNDS)) {
      const { id } = await ok(worker.apply(posting));
      const replies = await Promise.all([
        cluster.via(0, cluster.staff).post(`/staff/applications/${id}/confirm`),
        cluster.via(1, worker).post(`/applications/${id}/withdraw`),
      ]);
      expect(tally(replies)).toEqual({ ok: 1, wrong_status: 1 });
    }
  });

  test('whoever applies during an edit holds the edited time', async () => {
    const posting = await cluster.addPosting({ slots: 30 });
    const workers = await cluster.addWorkers(30);
    const applications = workers.map((worker, turn) =>
      cluster.via(turn, worker).post('/applications', { postingId: posting.id }),
    );
    await Promise.race(applications);

    const edit = await cluster.staff.put(`/staff/postings/${posting.id}`, {
      ...posting,
      endTime: '16:00',
    });

    expect(tally([edit, ...(await Promise.all(applications))])).toEqual({ ok: 31 });
    for (const worker of workers)
      expect((await ok(worker.get('/schedule'))).heldTimes).toMatchObject([{ paidMinutes: 360 }]);
  });

  test('a reader of the inbox never sees a later notification before an earlier one', async () => {
    const worker = await cluster.addWorker();
    const applications = [];
    for (let hour = 10; hour < 22; hour++) {
      applications.push(
        await ok(
          worker.apply(
            await cluster.addPosting({ startTime: `${hour}:00`, endTime: `${hour}:30` }),
          ),
        ),
      );
    }
    const confirming = Promise.all(
      applications.map(({ id }, turn) =>
        ok(cluster.via(turn, cluster.staff).post(`/staff/applications/${id}/confirm`)),
      ),
    );

    let sequences = [];
    while (sequences.length < applications.length) {
      sequences = (await ok(worker.get('/notifications'))).items
        .map(({ sequence }) => sequence)
        .toReversed();
      expect(sequences).toEqual(sequences.map((_, index) => index + 1));
    }
    await confirming;
  });

  test('afterwards, every invariant holds', async () => {
    expect(await cluster.run('check')).toMatchObject({ code: 0 });
  });
});

test('applications that race cannot together pass the 28 hours', async () => {
  await using cluster = await startCluster();
  const worker = await cluster.addWorker(ON_VISA);
  const postings = await Promise.all(
    [3, 4, 5, 6, 7, 8].map((days) =>
      cluster.addPosting({
        date: addDays(dayOf(new Date()), days),
        endTime: '18:45',
        breakMinutes: 45,
      }),
    ),
  );

  const replies = await Promise.all(
    postings.map(({ id }, turn) =>
      cluster.via(turn, worker).post('/applications', { postingId: id }),
    ),
  );

  expect(tally(replies)).toEqual({ ok: 3, visa_hours: 3 });
});
