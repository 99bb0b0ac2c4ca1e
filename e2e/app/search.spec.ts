import { isPublicHoliday, NO_FREE_TIME_SET } from '@single-shift/rules';
import { formatDay } from '@single-shift/words';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { button, card, choose, field, openTab, searchIn, signIn, text } from './steps.ts';

const dayCell = (page, offset) =>
  page.getByRole('checkbox', { name: formatDay(inDays(offset), 'en') });

async function filterBy(page, choice) {
  await button(page, 'Filters').click();
  await choose(page, choice);
  await button(page, 'Show shifts').click();
}

test('filters outlast a restart, drop past dates, and clear', async ({ page, agency, daysAgo }) => {
  await agency.addPosting({
    venueId: (await agency.addVenue({ prefecture: '05' })).id,
    title: 'Next week',
    date: inDays(7),
  });
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Akita');
  await dayCell(page, 1).click();
  await page.getByRole('checkbox', { name: 'No experience OK' }).click();
  await page.reload();
  await expect(text(page, 'No shifts match')).toBeVisible();

  await daysAgo(-2, async () => {
    await page.reload();
    await expect(card(page, 'Next week')).toBeVisible();
  });

  await expect(page.getByRole('checkbox', { name: 'No experience OK' })).toBeChecked();
  await button(page, 'Filters').click();
  await choose(page, 'Cafe');
  await button(page, 'Show shifts').click();
  await button(page, 'Clear filters').click();
  await expect(card(page, 'Next week')).toBeVisible();
});

test('a prefecture with no shifts offers the whole country', async ({ page, agency }) => {
  await agency.addPosting();
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Miyazaki');
  await button(page, 'Search all Japan').click();

  await expect(page.getByRole('link').first()).toBeVisible();
});

test('a long list loads as it is scrolled, and keeps its place', async ({ page, agency }) => {
  const venueId = (await agency.addVenue({ prefecture: '06' })).id;
  for (let day = 1; day <= 25; day++)
    await agency.addPosting({ venueId, title: `Day ${day} of many`, date: inDays(day) });
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Yamagata');
  await card(page, 'Day 1 of many').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'Day 25 of many')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await card(page, 'Day 25 of many').click();
  await expect(button(page, 'Directions')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Day 25 of many')).toBeInViewport();
  expect(await page.getByRole('link').count()).toBeLessThan(25);
});

test('with the location allowed, the nearest comes first, and the position is not saved', async ({
  page,
  context,
  agency,
}) => {
  const far = await agency.addVenue({
    prefecture: '47',
    name: 'Far <b>inn</b>',
    lat: 26.6,
    lng: 127.9,
  });
  const near = await agency.addVenue({ prefecture: '47', lat: 26.21, lng: 127.68 });
  await agency.addPosting({ venueId: far.id, title: 'Sooner', date: inDays(2) });
  await agency.addPosting({ venueId: near.id, title: 'Nearer' });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 26.2177, longitude: 127.6899 });
  await signIn(page, await agency.addWorker());
  await button(page, 'Use my location').click();

  await searchIn(page, 'Okinawa');

  await expect(page.getByRole('link')).toHaveText([/Nearer.*1\.3 km/, /Sooner/]);
  await filterBy(page, 'Soonest');
  await expect(page.getByRole('link')).toHaveText([/Sooner/, /Nearer/]);
  await button(page, 'Map').click();
  await page.getByTitle('Far <b>inn</b>').click();
  await expect(page.getByRole('link', { name: /Sooner|Nearer/ })).toHaveText([/Sooner/]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /26\.21[78]|127\.69|distanceMeters/,
  );
});

test('with the location refused, Home asks for a prefecture instead', async ({ page, agency }) => {
  await agency.addPosting({
    venueId: (await agency.addVenue({ prefecture: '09' })).id,
    title: 'In Tochigi',
    featured: true,
  });
  await signIn(page, await agency.addWorker());

  await button(page, 'Not now').click();
  await button(page, 'Choose a prefecture').click();
  await choose(page, 'Tochigi');

  await expect(page.getByRole('link')).toHaveText([/In Tochigi/]);
  await openTab(page, 'Search');
  await expect(button(page, 'Tochigi')).toBeVisible();
});

test('time of day and free time narrow the list, and pay orders it', async ({ page, agency }) => {
  const venueId = (await agency.addVenue({ prefecture: '31' })).id;
  await agency.addPosting({ venueId, title: 'Breakfast', startTime: '06:00', endTime: '10:00' });
  await agency.addPosting({
    venueId,
    title: 'Dinner',
    startTime: '17:00',
    endTime: '21:00',
    hourlyYen: 1900,
  });
  const worker = await agency.addWorker();
  const busyBlocks = [{ date: inDays(3), startTime: '20:00', endTime: '22:00' }];
  await worker.api.PUT('/me/free-time', { body: { ...NO_FREE_TIME_SET, busyBlocks } });
  await signIn(page, worker);
  await searchIn(page, 'Tottori');
  const cards = page.getByRole('link');
  await expect(cards).toHaveText([/Breakfast/, /Dinner/]);

  await filterBy(page, 'Best hourly pay');
  await expect(cards).toHaveText([/Dinner/, /Breakfast/]);

  await filterBy(page, 'Evening 17–21');
  await expect(cards).toHaveText([/Dinner/]);
  await button(page, 'Evening 17–21').click();

  await button(page, 'Filters').click();
  await expect(page.getByRole('radio', { name: 'Nearest' })).toBeHidden();
  await page.getByRole('checkbox', { name: 'Fits my free time' }).click();
  await button(page, 'Set my free time').click();
  await expect(page).toHaveURL(/free-time/);
  await page.goBack();
  await expect(cards).toHaveText([/Breakfast/]);
});

test('words are searched for only once their Japanese is composed', async ({
  page,
  context,
  agency,
}) => {
  for (const [title, nearestStation] of [
    ['By the lake', 'シンジコ駅'],
    ['In town', '松江駅'],
  ]) {
    const venue = await agency.addVenue({ prefecture: '32', nearestStation });
    await agency.addPosting({ venueId: venue.id, title });
  }
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Shimane');
  await button(page, 'Search by words').click();
  await field(page, 'Words').fill('あ'.repeat(51));
  await button(page, 'Show shifts').click();
  await expect(page.getByRole('alert')).toContainText('50');
  await field(page, 'Words').clear();

  const ime = await context.newCDPSession(page);
  await ime.send('Input.imeSetComposition', {
    text: 'しんじk',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: 'しんじこ' });
  await expect(field(page, 'Words')).toHaveValue('しんじこ');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('link')).toHaveText([/By the lake/]);
  await button(page, 'しんじこ').click();
  await expect(page.getByRole('link')).toHaveCount(2);
});

test('the date strip counts under the filters, and marks a holiday', async ({
  page,
  agency,
  daysAgo,
}) => {
  const venueId = (await agency.addVenue({ prefecture: '36' })).id;
  for (const [days, dailyPayOk] of [
    [2, true],
    [2, false],
    [30, true],
  ])
    await agency.addPosting({ venueId, date: inDays(days), dailyPayOk });
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Tokushima');
  await dayCell(page, 1).click();
  await expect(dayCell(page, 1)).toHaveAccessibleName(/ 0 shifts/);
  await expect(dayCell(page, 2)).toHaveAccessibleName(/ 2 shifts/);

  await page.getByRole('checkbox', { name: 'Daily pay OK' }).click();
  await expect(dayCell(page, 2)).toHaveAccessibleName(/ 1 shift$/);
  await dayCell(page, 30).scrollIntoViewIfNeeded();
  await expect(dayCell(page, 30)).toHaveAccessibleName(/ 1 shift$/);

  let holiday = 1;
  while (!isPublicHoliday(inDays(holiday))) holiday++;
  await daysAgo(1 - holiday, async () => {
    await page.reload();
    await expect(dayCell(page, holiday)).toHaveAccessibleName(/public holiday/);
    await expect(dayCell(page, holiday)).toContainText('Hol');
  });
});

test('the map clusters venues, and searches the area that it is moved to', async ({
  page,
  agency,
}) => {
  for (const [name, prefecture, lat, lng] of [
    ['Tower hall', '41', 33.25, 130.3],
    ['Tower cafe', '41', 33.25, 130.3],
    ['Next street', '41', 33.252, 130.303],
    ['Hot spring', '41', 33.19, 130.02],
    ['Over the border', '42', 32.75, 129.87],
  ]) {
    const venue = await agency.addVenue({ name, prefecture, lat, lng });
    await agency.addPosting({ venueId: venue.id });
  }
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Saga');
  await button(page, 'Map').click();
  const cards = page.getByRole('link');
  await expect(page.getByTitle('Hot spring')).toHaveText('¥1,400');
  await expect(button(page, 'Search this area')).toBeHidden();

  await page.getByTitle('3 venues').click();
  await page.getByTitle('Next street').click();
  await expect(cards).toHaveText([/Next street/]);
  await page.getByTitle('2 venues').click();
  await expect(cards).toHaveText([/Tower/, /Tower/]);

  await button(page, 'List').click();
  await button(page, 'Map').click();
  for (let level = 0; level < 3; level++) await button(page, 'Zoom out').click();
  await button(page, 'Search this area').click();
  await expect(page.getByTitle('5 venues')).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();
  await button(page, 'List').click();
  await expect(card(page, 'Over the border')).toBeAttached();

  await button(page, 'Map area').click();
  await choose(page, 'Saga');
  await expect(cards).toHaveCount(4);
});
