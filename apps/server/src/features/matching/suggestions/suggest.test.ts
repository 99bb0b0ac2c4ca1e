import { NO_FREE_TIME_SET } from '@single-shift/rules';
import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { work } from '../../../../test/support/pay.ts';

/** The tests share a server, so each has a prefecture to itself. */
async function settleIn(app: App, prefecture: string, profile = {}) {
  const worker = await app.addWorker(profile);
  await ok(worker.patch('/me/preferences', { prefecture }));
  const venueAt = async (place = {}) => (await app.addVenue({ prefecture, ...place })).id;
  const venueId = await venueAt();
  return {
    worker,
    venueAt,
    post: (title: string, more = {}) => app.addPosting({ venueId, title, ...more }),
    home: async (query = '') =>
      (await ok(worker.get(`/suggestions?${query}`))).items.map(
        ({ title, reasons }) => `${title}: ${reasons.join()}`,
      ),
  };
}

test('fit comes first, then past work and pay, and each says why', async ({ app }) => {
  const { worker, venueAt, post, home } = await settleIn(app, '02');
  const [oldHaunt, liked] = [await venueAt(), await venueAt()];
  await work(app, worker, { date: '2027-01-04', venueId: oldHaunt, category: 'cafe' });
  await ok(worker.post('/saved-searches', { venueId: liked }));
  const fridayNight = [[], [], [], [], [], [22, 23], [0, 1]];
  await ok(worker.put('/me/free-time', { weeklyHours: fridayNight, busyBlocks: [] }));
  await post('plain');
  await post('cafe', { category: 'cafe' });
  await post('liked', { venueId: liked, date: '2027-01-10' });
  await post('again', { venueId: oldHaunt });
  await post('rich', { hourlyYen: 2000, date: '2027-03-01' });
  await post('late', { date: '2027-01-15', startTime: '22:00', endTime: '02:00' });

  expect(await home()).toEqual([
    'late: fits_free_time',
    'rich: good_pay',
    'again: worked_here',
    'liked: favourite',
    'cafe: same_work',
    'plain: available',
  ]);
});

test('a position puts the nearer first, and stands in for a prefecture', async ({ app }) => {
  const { worker, venueAt, post, home } = await settleIn(app, '47');
  await post('far', { venueId: await venueAt({ lat: 26.59, lng: 127.97 }) });
  await post('near', { venueId: await venueAt({ lat: 26.21, lng: 127.68 }), date: '2027-01-10' });
  expect(await home()).toEqual(['far: available', 'near: available']);

  await ok(worker.patch('/me/preferences', { prefecture: null }));
  await app.addPosting({ featured: true });
  expect(await home('lat=26.2&lng=127.68')).toEqual(['near: nearby', 'far: available']);
  expect((await worker.get('/suggestions?lat=26.2')).body.errors).toMatchObject([{ field: 'lng' }]);
});

test('only what the worker can take is suggested, and each job once', async ({ app }) => {
  const { worker, post, home } = await settleIn(app, '03', { birthDate: '2010-05-01' });
  const busyBlocks = [{ date: '2027-01-11', startTime: '14:00', endTime: '16:00' }];
  await ok(worker.put('/me/free-time', { ...NO_FREE_TIME_SET, busyBlocks }));
  await ok(worker.apply(await post('applied')));
  await post('overlapping', { featured: true });
  await post('busy', { date: '2027-01-11' });
  await post('night', { date: '2027-01-12', startTime: '19:00', endTime: '23:00' });
  await post('draft', { date: '2027-01-12', draft: true });
  await ok((await app.addWorker()).apply(await post('full', { date: '2027-01-12', slots: 1 })));
  const declined = await ok(worker.apply(await post('declined', { date: '2027-01-13' })));
  await ok(app.staff.post(`/staff/applications/${declined.id}/decline`, { reason: '.' }));
  const compensated = await worker.book(await post('compensated', { date: '2027-01-13' }), {
    ageCertificate: true,
    guardianConsent: true,
  });
  await ok(app.staff.post(`/staff/applications/${compensated.id}/cancel`, { reason: '.' }));
  for (const date of ['2027-01-14', '2027-01-15']) await post('open', { date });

  expect(await home()).toEqual(['open: available']);
  expect((await ok((await app.addWorker(null)).get('/suggestions'))).items).toEqual([]);
});

test('a crowd of better-paid shifts hides neither a featured one nor one that fits', async ({
  app,
}) => {
  const { worker, post, home } = await settleIn(app, '04');
  const saturdayNoon = [[], [], [], [], [], [], [10, 11, 12, 13]];
  await ok(worker.put('/me/free-time', { weeklyHours: saturdayNoon, busyBlocks: [] }));
  await Promise.all(Array.from({ length: 30 }, (_, n) => post(`job ${n}`, { hourlyYen: 2000 })));
  await post('chosen', { featured: true, date: '2027-04-01' });
  await post('short', { startTime: '11:00', endTime: '14:00' });

  const shown = await home();

  expect(shown).toHaveLength(12);
  expect([shown[0], shown.at(-1)]).toEqual(['short: fits_free_time', 'chosen: featured']);
});
