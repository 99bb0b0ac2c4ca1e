import { expect } from 'vitest';
import { type App, test as base } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';

const TOKYO_STATION = 'lat=35.6812&lng=139.7671';
const AROUND_GINZA = 'south=35.66&west=139.75&north=35.68&east=139.78';

async function stock(app: App) {
  const omotesando = (await app.addVenue()).id;
  const ginza = (
    await app.addVenue({
      name: 'Bistro こもれび',
      area: '銀座',
      nearestStation: '有楽町駅',
      lat: 35.6717,
      lng: 139.765,
    })
  ).id;
  const umeda = (
    await app.addVenue({
      prefecture: '27',
      area: '梅田',
      nearestStation: '大阪駅',
      lat: 34.7025,
      lng: 135.4959,
    })
  ).id;
  const plain = { noExperienceOk: false, dailyPayOk: false, hourlyYen: 1300 };
  const add = (title: string, venueId: string, more: object) =>
    app.addPosting({ ...plain, title, venueId, ...more });

  await add('late', omotesando, {
    date: '2027-01-08',
    startTime: '23:59',
    endTime: '03:00',
    dailyPayOk: true,
    hourlyYen: 1399,
  });
  await add('midnight', umeda, {
    startTime: '00:00',
    endTime: '04:00',
    category: 'cafe',
    dailyPayOk: true,
    hourlyYen: 1400,
  });
  await add('day wage', ginza, { dailyWageYen: 7500, noExperienceOk: true, featured: true });
  const full = await add('full', ginza, { date: '2027-01-10', slots: 1 });
  await add('draft', ginza, { draft: true });
  await add('overdue', ginza, { deadline: '2027-01-06T10:00:00+09:00' });
  await ok(app.staff.post(`/staff/postings/${(await add('closed', ginza, {})).id}/close`));

  const worker = await app.addWorker();
  await ok(worker.apply(full));
  return worker;
}

const test = base.extend('worker', { scope: 'file' }, ({ fileApp }) => stock(fileApp));

test.for([
  ['', ['late', 'midnight', 'day wage', 'full']],
  ['dateFrom=2027-01-09&dateTo=2027-01-09', ['midnight', 'day wage']],
  ['dateTo=2027-01-08', ['late']],
  ['prefecture=27', ['midnight']],
  ['prefecture=13&area=銀座', ['day wage', 'full']],
  ['category=cafe', ['midnight']],
  ['minHourlyYen=1400', ['midnight', 'day wage']],
  ['minHourlyYen=1400&dailyPayOk=true', ['midnight']],
  ['noExperienceOk=true', ['day wage']],
  ['featured=true', ['day wage']],
  ['dailyPayOk=false&prefecture=&category=', ['late', 'midnight', 'day wage', 'full']],
  ['prefecture=47', []],
  [TOKYO_STATION, ['day wage', 'full', 'late', 'midnight']],
  ['lat=34.7&lng=135.5', ['midnight', 'late', 'day wage', 'full']],
  [`${TOKYO_STATION}&dailyPayOk=true`, ['late', 'midnight']],
  [`${TOKYO_STATION}&prefecture=13&area=表参道`, ['late']],
  [`lat=89.9999999&lng=0.${'0'.repeat(320)}1&prefecture=27`, ['midnight']],
  ['timeOfDay=morning', ['day wage', 'full']],
  ['timeOfDay=night', ['late', 'midnight']],
  ['timeOfDay=evening', []],
  ['words=ｺﾓﾚﾋﾞ', ['day wage', 'full']],
  ['words=ほてる', ['late', 'midnight']],
  ['words=有楽町　ＦＵＬＬ', ['full']],
  ['words=bistro late', []],
  ['words=町楽有', []],
  ['words=%25', []],
  ['words=f_ll', []],
  ['words=・', ['late', 'midnight', 'day wage', 'full']],
  ['order=pay', ['day wage', 'midnight', 'late', 'full']],
  ['order=pay&prefecture=13&minHourlyYen=1399', ['day wage', 'late']],
  [`${TOKYO_STATION}&order=start`, ['late', 'midnight', 'day wage', 'full']],
  [`${TOKYO_STATION}&words=白波`, ['late', 'midnight']],
  [AROUND_GINZA, ['day wage', 'full']],
  ['eligibleOnly=true', ['late', 'midnight', 'day wage']],
])('?%s finds %j, on pages of any size', async ([filter, titles], { app, worker }) => {
  app.setTime('2027-01-06T10:00+09:00');
  for (const limit of [1, 20]) {
    const found = await allPages(worker, `/postings?limit=${limit}&${String(filter)}`);
    expect(found.map((posting) => posting.title)).toEqual(titles);
  }
});

test('distances are along the surface of the earth', async ({ worker }) => {
  const { items } = await ok(worker.get(`/postings?${TOKYO_STATION}`));
  // Worked out with the haversine formula.
  expect([items.at(0).distanceMeters, items.at(-1).distanceMeters]).toEqual([1073, 403_058]);
});

test('a result is exactly the posting as it is read alone', async ({ app, worker }) => {
  app.setTime('2027-01-06T10:00+09:00');
  const { items } = await ok(worker.get('/postings'));
  expect(items).toHaveLength(4);
  for (const item of items) expect(item).toEqual(await ok(worker.get(`/postings/${item.id}`)));
});

test('days and pins count what the same search lists', async ({ app, worker }) => {
  app.setTime('2027-01-06T10:00+09:00');
  const countsOf = async (filter: string) =>
    (await ok(worker.get(`/postings/days?dateTo=2027-01-11&${filter}`))).items.map(
      (day) => day.count,
    );
  expect(await countsOf('')).toEqual([0, 0, 1, 2, 1, 0]);
  expect(await countsOf('dateFrom=2027-01-08&prefecture=13&eligibleOnly=true')).toEqual([
    1, 1, 0, 0,
  ]);
  expect(await ok(worker.get(`/postings/pins?${AROUND_GINZA}`))).toMatchObject({
    items: [{ venueName: 'Bistro こもれび', lat: 35.6717, count: 2, more: false, hourlyYen: 1500 }],
    more: false,
  });
  expect((await ok(worker.get('/postings/pins?dailyPayOk=true'))).items).toHaveLength(2);
});

test("a prefecture's areas are listed once each", async ({ worker }) => {
  expect((await ok(worker.get('/areas?prefecture=13'))).items.toSorted()).toEqual([
    '表参道',
    '銀座',
  ]);
});

test.for([
  ['dateFrom=2027-02-30', 'dateFrom'],
  ['dateFrom=2027-01-10&dateTo=2027-01-09', 'dateTo'],
  ['prefecture=48', 'prefecture'],
  ['minHourlyYen=lots', 'minHourlyYen'],
  ['dailyPayOk=maybe', 'dailyPayOk'],
  ['lat=35.6', 'lng'],
  ['order=distance&lng=139', 'lat'],
  ['south=35&west=139&north=36', 'east'],
  ['limit=101', 'limit'],
  ['cursor=forged', 'cursor'],
  [`cursor=${Buffer.from('["2027-01-09T01:00:00Z","1 or 1=1"]').toString('base64url')}`, 'cursor'],
])('?%s is refused, naming %s', async ([filter, field], { worker }) => {
  expect(await worker.get(`/postings?${filter}`)).toMatchObject({
    status: 422,
    body: { errors: [{ field }] },
  });
});
