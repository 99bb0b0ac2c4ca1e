import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';

const PROMOTION = { title: '週末は時給アップ', body: '<b>今すぐ</b>チェック' };

async function subscriber(app, preferences, profile = {}) {
  const worker = await app.addWorker(profile);
  await ok(worker.patch('/me/preferences', { pushPromo: true, ...preferences }));
  return worker;
}
const inboxOf = (worker) => ok(worker.get('/notifications'));
const pushesOf = async (worker) => (await inboxOf(worker)).toShow;

test('a promotion reaches those it is aimed at who opted in, as counted', async ({ app }) => {
  const [prefecture, cafe] = ['27', { experienceTags: ['cafe'] }];
  const workers = [
    await subscriber(app, { prefecture, pushShift: false }, cafe),
    await subscriber(app, { prefecture }),
    await subscriber(app, { prefecture }),
    await subscriber(app, { prefecture: '13' }, cafe),
    await subscriber(app, { prefecture, pushPromo: false }, cafe),
  ];
  await ok(workers[1].apply(await app.addPosting({ category: 'cafe' })));

  expect(await ok(app.staff.get('/staff/promotions/reach?prefecture=27&category=cafe'))).toEqual({
    workers: 2,
  });
  await ok(app.staff.post('/staff/promotions', { ...PROMOTION, prefecture, category: 'cafe' }));
  await app.sweep();
  await app.sweep();

  const inboxes = await Promise.all(workers.map(inboxOf));
  expect(inboxes.map(({ items }) => items.length)).toEqual([1, 1, 0, 0, 0]);
  await expect
    .poll(() => pushesOf(workers[0]))
    .toMatchObject([{ type: 'promotion', category: 'cafe', ...PROMOTION }]);
  expect((await ok(app.staff.get('/staff/promotions'))).items[0]).toMatchObject({ delivered: 2 });
});

test('nothing is delivered or shown from 21:00 until 08:00, or after opting out', async ({
  app,
}) => {
  const worker = await subscriber(app, { prefecture: '01' });
  app.setTime('2027-01-06T21:00+09:00');
  await ok(app.staff.post('/staff/promotions', { ...PROMOTION, prefecture: '01' }));
  await app.sweep();
  app.setTime('2027-01-07T07:59+09:00');
  await app.sweep();
  expect((await inboxOf(worker)).items).toEqual([]);

  app.setTime('2027-01-07T08:00+09:00');
  await app.sweep();
  await expect.poll(() => pushesOf(worker)).toHaveLength(1);
  app.setTime('2027-01-07T21:00+09:00');
  expect(await pushesOf(worker)).toEqual([]);
  app.setTime('2027-01-07T20:59+09:00');
  expect(await pushesOf(worker)).toHaveLength(1);
  await ok(worker.patch('/me/preferences', { pushPromo: false }));
  expect(await pushesOf(worker)).toEqual([]);
});

test('many batches, raced by two sweeps, reach everyone once', async ({ app }) => {
  await sql`with made as (
      insert into accounts select gen_random_uuid(), n || '@example.com', '', null, now(), now()
      from generate_series(1, 350) n returning id)
    insert into recipients (worker_id, language, prefecture, push_promo)
    select id, 'ja', '47', true from made`.execute(app.db);

  await ok(app.staff.post('/staff/promotions', { ...PROMOTION, prefecture: '47' }));
  await Promise.all([app.sweep(), app.sweep()]);

  const { rows } =
    await sql`select last_sequence, count(*) from recipients where prefecture = '47' group by 1`.execute(
      app.db,
    );
  expect(rows).toEqual([{ lastSequence: 1, count: 350 }]);
});
