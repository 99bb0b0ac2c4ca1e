import { unwrap } from '@single-shift/api-client';
import { expect, test } from '../support/test.ts';
import { apply, card, signIn, text } from './steps.ts';
import { countTaps } from './taps.ts';

async function localWorker(agency, prefecture: string) {
  const worker = await agency.addWorker();
  await unwrap(worker.api.PATCH('/me/preferences', { body: { prefecture } }));
  const venueId = (await agency.addVenue({ prefecture })).id;
  return { worker, post: (posting: object) => agency.addPosting({ venueId, ...posting }) };
}

test('without a location, Home says why it suggests each shift, and applying takes three taps', async ({
  page,
  agency,
}) => {
  const { worker, post } = await localWorker(agency, '36');
  const weeklyHours = Array.from({ length: 7 }, () => [17, 18, 19, 20]);
  await unwrap(worker.api.PUT('/me/free-time', { body: { weeklyHours, busyBlocks: [] } }));
  await post({ title: 'Pick of the week', featured: true });
  await post({ title: 'Gala', hourlyYen: 2000 });
  await post({ title: 'After class', startTime: '17:00', endTime: '21:00' });
  await signIn(page, worker);

  await page.goto('/app/');
  const taps = await countTaps(page);
  await expect(page.getByRole('link')).toHaveText([
    /After class.*Fits your free time/,
    /Gala.*Pays well/,
    /Pick of the week.*Featured/,
  ]);
  await card(page, 'After class').click();
  await apply(page);

  await expect(text(page, 'Application sent')).toBeVisible();
  expect(await taps()).toBe(3);
});

test('a signed-in start refreshes Home in one round trip', async ({ page, context, agency }) => {
  const { worker, post } = await localWorker(agency, '37');
  await unwrap(worker.api.PATCH('/me/preferences', { body: { locationAllowed: true } }));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.67, longitude: 139.71 });
  const booked = await post({ title: 'Booked meanwhile' });
  await signIn(page, worker);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Booked meanwhile'));
  await page.goto('about:blank');
  await worker.book(booked.id);
  await worker.givePoints(70);
  await post({ title: 'Posted meanwhile', startTime: '17:00', endTime: '21:00' });

  // What is asked before any answer comes is answered. What is asked after that never is.
  const firstRound = [];
  await page.route('**', (route) =>
    route.request().headers().authorization ? void firstRound.push(route) : route.fallback(),
  );
  const located = page.waitForRequest(/suggestions\?lat=/);
  await page.goto('/app/');
  await located;
  await page.waitForTimeout(1000);
  await Promise.all(firstRound.map((route) => route.fallback()));

  await expect(page.getByRole('link')).toHaveText([
    /Next shift.*Booked meanwhile/,
    /Posted meanwhile.*Near you/,
  ]);
  await expect(page.getByRole('button', { name: /^70 points|1 unread$/ })).toHaveCount(2);
});
