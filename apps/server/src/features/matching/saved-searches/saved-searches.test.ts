import { randomUUID } from 'node:crypto';
import { MAX_SAVED_SEARCHES } from '@single-shift/rules';
import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { PASSWORD } from '../../../../test/support/samples.ts';

test('searches are saved once, listed, exported, and deleted only by their owner', async ({
  app,
}) => {
  const [worker, venue] = [await app.addWorker(), await app.addVenue()];
  const save = (filters: object) => ok(worker.post('/saved-searches', filters));
  const search = await save({ minHourlyYen: '1,400', dailyPayOk: false, words: ' ', order: 'pay' });
  const favourite = await save({ venueId: venue.id.toUpperCase() });

  expect(await save({ minHourlyYen: 1400 })).toEqual(search);
  expect((await ok(worker.get('/saved-searches'))).items).toEqual([
    { id: favourite.id, filters: { venueId: venue.id }, venueName: venue.name },
    { id: search.id, filters: { minHourlyYen: 1400 }, venueName: null },
  ]);
  expect((await (await app.addWorker()).delete(`/saved-searches/${search.id}`)).status).toBe(404);
  await ok(worker.delete(`/saved-searches/${search.id}`));
  expect((await ok(worker.get('/me/data'))).savedSearches).toEqual([favourite]);
  await ok(worker.delete('/me', { password: PASSWORD }));
  expect(await app.db.selectFrom('savedSearches').selectAll().execute()).toEqual([]);
});

test.for([
  [{ lat: 35.6, lng: 139.7 }, 'lat', 'never_stored'],
  [{ south: 35, west: 139, north: 36, east: 140 }, 'south', 'never_stored'],
  [{ venueId: randomUUID() }, 'venueId', 'unknown'],
  [{ dateFrom: '2027-01-09', dateTo: '2027-01-08' }, 'dateTo', 'before_range_start'],
] as const)('%j is refused', async ([filters, field, code], { app }) => {
  const { body } = await (await app.addWorker()).post('/saved-searches', filters);
  expect(body.errors[0]).toMatchObject({ field, code });
});

test('the limit holds when searches are saved all at once', async ({ app }) => {
  const worker = await app.addWorker();
  const replies = await Promise.all(
    Array.from({ length: MAX_SAVED_SEARCHES + 1 }, (_, n) =>
      worker.post('/saved-searches', { minHourlyYen: 1000 + n }),
    ),
  );
  expect(replies.filter(({ status }) => status !== 201)).toMatchObject([
    { body: { code: 'too_many_saved', maximum: MAX_SAVED_SEARCHES } },
  ]);
});
