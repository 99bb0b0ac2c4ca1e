import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';

const idsOf = (postings: { id: string }[]) => postings.map((posting) => posting.id);

test('suitable shifts are found behind many that do not fit', async ({ app }) => {
  const { id: venueId } = await app.addVenue();
  for (let count = 0; count < 60; count++) await app.addPosting({ venueId });
  const evening = await app.addPosting({ venueId, startTime: '17:00', endTime: '21:00' });
  const worker = await app.addWorker();
  const busyBlocks = [{ date: evening.date, startTime: '09:00', endTime: '17:00' }];
  await ok(worker.put('/me/free-time', { weeklyHours: [[], [], [], [], [], [], []], busyBlocks }));

  const page = await ok(worker.get(`/postings?venueId=${venueId}&fitsFreeTime=true&limit=2`));
  expect(page).toMatchObject({ items: [{ id: evening.id }], nextCursor: null });
  const days = await ok(worker.get(`/postings/days?venueId=${venueId}&dateFrom=${evening.date}`));
  expect(days.items.at(0)).toEqual({ date: evening.date, count: 50, more: true });
});

test('a shift that only touches a held one is offered, and one that overlaps it is not', async ({
  app,
}) => {
  const { id: venueId } = await app.addVenue();
  const worker = await app.addWorker();
  await worker.book(
    await app.addPosting({ date: '2027-01-08', startTime: '22:00', endTime: '02:00' }),
  );
  await app.addPosting({ venueId, startTime: '01:59', endTime: '05:00' });
  const touching = await app.addPosting({ venueId, startTime: '02:00', endTime: '05:00' });
  const found = await allPages(worker, `/postings?venueId=${venueId}&eligibleOnly=true`);
  expect(idsOf(found)).toEqual([touching.id]);
});

test('postings that tie on pay or distance come by their start, once each', async ({ app }) => {
  const tower = { area: '札幌', prefecture: '01', lat: 43.06, lng: 141.35 };
  const venues = [await app.addVenue(tower), await app.addVenue(tower)];
  const postings = [];
  for (const hour of [10, 11, 12, 13]) {
    postings.push(await app.addPosting({ venueId: venues[hour % 2].id, startTime: `${hour}:00` }));
  }
  const worker = await app.addWorker();
  for (const order of ['order=pay', 'lat=43&lng=141']) {
    const found = await allPages(worker, `/postings?prefecture=01&limit=1&${order}`);
    expect(idsOf(found)).toEqual(idsOf(postings));
  }
});

test("words follow a posting's new title and its venue's new name", async ({ app }) => {
  const venue = await app.addVenue({ name: '旧館' });
  const posting = await app.addPosting({ venueId: venue.id });
  await ok(app.editPosting(posting.id, { title: 'クローク 係' }));
  await ok(app.staff.put(`/staff/venues/${venue.id}`, { ...venue, name: '新館' }));
  const worker = await app.addWorker();
  expect(idsOf(await allPages(worker, '/postings?words=新館 くろーく係'))).toEqual([posting.id]);
  expect(await allPages(worker, '/postings?words=旧館')).toEqual([]);
});
