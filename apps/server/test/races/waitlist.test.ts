import { addDays, dayOf } from '@single-shift/rules';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { ON_VISA } from '../support/lawful.ts';
import { startCluster, tally } from './cluster.ts';

test('racing cancellations, offers and applications overfill nothing and pass over nobody', async () => {
  await using cluster = await startCluster();
  const posting = await cluster.addPosting({ slots: 6 });
  const [holders, waiters, passersBy] = [
    await cluster.addWorkers(6),
    await cluster.addWorkers(9),
    await cluster.addWorkers(20),
  ];
  const bookings = await Promise.all(holders.map((holder) => holder.book(posting)));
  for (const waiter of waiters) await ok(waiter.post(`/postings/${posting.id}/waitlist`));
  await ok(waiters[1].apply(await cluster.addPosting()));
  const apply = (worker, turn) =>
    cluster.via(turn, worker).post('/applications', { postingId: posting.id });

  const [rush] = await Promise.all([
    Promise.all([...passersBy, ...passersBy, ...waiters.slice(7)].map(apply)),
    ...holders.map((holder, turn) =>
      ok(cluster.via(turn, holder).post(`/applications/${bookings[turn].id}/cancel`)),
    ),
  ]);

  expect(tally(rush)).toEqual({ full: 42 });
  const places = async () =>
    (await ok(cluster.staff.get(`/staff/postings/${posting.id}/waitlist`))).items.map(
      ({ place }) => place,
    );
  await expect.poll(places).toEqual([0, 1, 0, 0, 0, 0, 0, 2, 3]);
  expect(await cluster.run('check')).toMatchObject({ code: 0 });
  expect(tally(await Promise.all([...waiters, ...passersBy].map(apply)))).toEqual({
    ok: 6,
    full: 23,
  });
});

test('offers from several postings at once cannot together pass the 28 hours', async () => {
  await using cluster = await startCluster();
  const student = await cluster.addWorker(ON_VISA);
  const bookings = [];
  for (const days of [3, 4, 5, 6, 7]) {
    const posting = await cluster.addPosting({
      slots: 1,
      date: addDays(dayOf(new Date()), days),
      endTime: '18:45',
      breakMinutes: 45,
    });
    bookings.push(await (await cluster.addWorker()).book(posting));
    await ok(student.post(`/postings/${posting.id}/waitlist`));
  }

  await Promise.all(
    bookings.map(({ id }, turn) =>
      ok(
        cluster
          .via(turn, cluster.staff)
          .post(`/staff/applications/${id}/cancel`, { reason: '欠勤', cause: 'worker_absence' }),
      ),
    ),
  );

  const standing = async () =>
    (await ok(student.get('/waitlist'))).items
      .map(({ place, posting }) => `${place} ${posting.status}`)
      .sort();
  await expect.poll(standing).toEqual(['0 full', '0 full', '0 full', '1 open', '1 open']);
  expect(await cluster.run('check')).toMatchObject({ code: 0 });
});
