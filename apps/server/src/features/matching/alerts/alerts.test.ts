import { addMs, MINUTE_MS } from '@single-shift/rules';
import { expect, vi } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';
import { ordersAt, sendFile } from '../../../../test/support/import.ts';

async function letPass(app: App, ms = 5000) {
  await app.sweep();
  app.setTime(addMs(app.now(), ms));
  await Promise.all([app.sweep(), app.sweep()]);
}

async function watcher(app: App, filters: object, profile = {}) {
  const worker = await app.addWorker(profile);
  const { id: searchId } = await ok(worker.post('/saved-searches', filters));
  const inbox = () => ok(worker.get('/notifications'));
  const alerts = async () => (await inbox()).items.filter(({ type }) => type === 'match');
  const alertedIds = async () => (await alerts()).map((alert) => alert.postingIds).toReversed();
  return { ...worker, searchId, inbox, alerts, alertedIds };
}

async function fanOfNewVenue(app: App, profile = {}) {
  const venueId = (await app.addVenue()).id;
  const post = async (more = {}) => (await app.addPosting({ venueId, ...more })).id;
  return { venueId, post, fan: await watcher(app, { venueId }, profile) };
}

test('an alert names just what its search finds', async ({ app }) => {
  const inn = await app.addVenue({ name: '𠮷野 Ｉｎｎ', prefecture: '27', area: '梅田' });
  const searches = [
    {},
    { prefecture: '27' },
    { area: '梅田' },
    { venueId: inn.id, category: 'cafe' },
    { prefecture: '13', area: '表参道', category: 'bridal' },
    { minHourlyYen: 1500 },
    { dateFrom: '2027-01-10' },
    { dateTo: '2027-01-09', noExperienceOk: true },
    { dailyPayOk: true, featured: true },
    { timeOfDay: 'night' },
    { timeOfDay: 'morning', category: 'cafe' },
    { words: 'ほてる ｻｰﾋﾞｽ' },
    { words: '𠮷', prefecture: '27' },
    { words: 'iNN' },
    { words: '%' },
    { fitsFreeTime: true },
  ];
  const watchers = await Promise.all(searches.map((filters) => watcher(app, filters)));
  const weeklyHours = [[], [], [], [], [], [], [10, 11, 12, 13, 14]];
  await ok(watchers.at(-1).put('/me/free-time', { weeklyHours, busyBlocks: [] }));
  for (const posting of [
    {},
    { title: '笑顔100%', hourlyYen: 1500, noExperienceOk: false, featured: true },
    { startTime: '24:00', endTime: '28:00', dailyPayOk: false, featured: true },
    { venueId: inn.id, category: 'cafe', startTime: '11:59', dailyWageYen: 9000 },
    { venueId: inn.id, category: 'cafe', startTime: '12:00', date: '2027-01-11' },
    { venueId: inn.id, startTime: '21:00', endTime: '01:00' },
  ])
    await app.addPosting(posting);

  await letPass(app);

  for (const [index, filters] of searches.entries()) {
    const found = await allPages(watchers[index], `/postings?${new URLSearchParams(filters)}`);
    expect([filters, await watchers[index].alertedIds()]).toEqual([
      filters,
      [found.map(({ id }) => id)],
    ]);
  }
});

test('an import of 500 postings sends one alert, though two searches match', async ({ app }) => {
  const venue = await app.addVenue({ name: '迎賓館さくら' });
  const fan = await watcher(app, { venueId: venue.id });
  await ok(fan.post('/saved-searches', { category: 'bridal' }));
  const rows = Array.from({ length: 500 }, (_, n) => ({ タイトル: `配膳${n}` }));
  await ok(sendFile(app.staff, ordersAt(venue.name, ...rows)));

  await letPass(app);
  await letPass(app, 60 * MINUTE_MS);

  expect(await fan.alerts()).toMatchObject([
    { title: '20 or more new shifts for you', body: expect.stringContaining('Sat 9 Jan') },
  ]);
});

test('a draft alerts when published, and a closed posting when opened again', async ({ app }) => {
  const { fan, post } = await fanOfNewVenue(app);
  const id = await post({ draft: true });
  const after = async (action?: Promise<unknown>) => {
    await action;
    await letPass(app, 30 * MINUTE_MS);
    return fan.alertedIds();
  };
  const staff = (action: string) => ok(app.staff.post(`/staff/postings/${id}/${action}`));

  expect(await after()).toEqual([]);
  expect(await after(staff('publish'))).toEqual([[id]]);
  expect(await after(ok(app.editPosting(id, { slots: 9 })))).toEqual([[id]]);
  await staff('close');
  expect(await after(staff('publish'))).toEqual([[id], [id]]);
});

test('a posting that opens again alerts nobody who may not apply again', async ({ app }) => {
  const { fan: declined, post, venueId } = await fanOfNewVenue(app);
  const [compensated, withdrawn] = [
    await watcher(app, { venueId }),
    await watcher(app, { venueId }),
  ];
  const posting = { id: await post() };
  const end = ({ id }, action: string) =>
    ok(app.staff.post(`/staff/applications/${id}/${action}`, { reason: '人数の変更' }));
  await end(await ok(declined.apply(posting)), 'decline');
  await end(await compensated.book(posting), 'cancel');
  await ok(withdrawn.post(`/applications/${(await ok(withdrawn.apply(posting))).id}/withdraw`));

  for (const step of ['close', 'publish'])
    await ok(app.staff.post(`/staff/postings/${posting.id}/${step}`));
  await letPass(app);

  const alerted = [declined, compensated, withdrawn].map((fan) => fan.alertedIds());
  expect(await Promise.all(alerted)).toEqual([[], [], [[posting.id]]]);
});

test('a run of postings is one alert, and the next waits half an hour', async ({ app }) => {
  const { fan, post } = await fanOfNewVenue(app);
  const ids = [];
  for (const pauseMs of [4000, 4000, 5000, 10 * MINUTE_MS, 19 * MINUTE_MS]) {
    ids.push(await post());
    await letPass(app, pauseMs);
  }
  expect(await fan.alertedIds()).toEqual([ids.slice(0, 3)]);

  await letPass(app, MINUTE_MS);
  expect(await fan.alertedIds()).toEqual([ids.slice(0, 3), ids.slice(3)]);
});

test('the night sends nothing, and the morning only what is still to be had', async ({ app }) => {
  const { fan, post, venueId } = await fanOfNewVenue(app, { birthDate: '2010-05-01' });
  const quitter = await watcher(app, { venueId });
  app.setTime('2027-01-06T21:00+09:00');
  const [kept, closed, filled] = [await post(), await post(), await post({ slots: 1 })];
  await post({ adultsOnly: true });
  await letPass(app);
  await ok(app.staff.post(`/staff/postings/${closed}/close`));
  await ok((await app.addWorker()).apply({ id: filled }));
  await ok(quitter.delete(`/saved-searches/${quitter.searchId}`));
  app.setTime('2027-01-07T07:58+09:00');
  const early = await post();
  await letPass(app, MINUTE_MS);
  expect(await fan.alertedIds()).toEqual([]);

  await letPass(app, MINUTE_MS);
  expect([await fan.alertedIds(), await quitter.alertedIds()]).toEqual([[[kept, early]], []]);
});

test('the shift toggle silences the push, and one not yet shown waits out the night', async ({
  app,
}) => {
  const { fan, post, venueId } = await fanOfNewVenue(app);
  const silent = await watcher(app, { venueId });
  await ok(silent.patch('/me/preferences', { pushShift: false }));
  await post();
  await letPass(app);

  await vi.waitFor(async () => expect((await fan.inbox()).toShow).toHaveLength(1), 20_000);
  expect(await silent.inbox()).toMatchObject({ items: [{ type: 'match' }], toShow: [] });
  app.setTime('2027-01-06T21:00+09:00');
  expect((await fan.inbox()).toShow).toEqual([]);
});
