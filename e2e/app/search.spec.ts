import { formatDay } from '@single-shift/words';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { button, card, choose, openTab, searchIn, signIn, text } from './steps.ts';

test('filters outlast a restart, drop past dates, and clear', async ({ page, agency, daysAgo }) => {
  await agency.addPosting({
    venueId: (await agency.addVenue({ prefecture: '05' })).id,
    title: 'Next week',
    date: inDays(7),
  });
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Akita');
  await page.getByRole('checkbox', { name: formatDay(inDays(1), 'en') }).click();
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

test('a long list loads as it is scrolled', async ({ page, agency }) => {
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
  await button(page, 'Map').click();
  await page.getByTitle('Far <b>inn</b>').click();
  await expect(page.getByRole('link', { name: /Sooner|Nearer/ })).toHaveText([/Sooner/]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/26\.21[78]|127\.69/);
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
