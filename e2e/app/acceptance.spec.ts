import { inDays, PAST_WEDDING, startingIn } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import {
  apply,
  button,
  card,
  choose,
  field,
  fillProfile,
  openSettings,
  openTab,
  searchIn,
  signIn,
  text,
} from './steps.ts';

test('check 1, empty start: Home shows no upcoming shift and 0 points', async ({
  page,
  agency,
}) => {
  await signIn(page, await agency.addWorker(null));
  await fillProfile(page);

  await expect(text(page, 'No upcoming shift')).toBeVisible();
  await expect(button(page, '0 points')).toBeVisible();
});

test('check 2, under-age profile: saving at 14 is blocked with an age message', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker(null);
  await signIn(page, worker);
  await fillProfile(page, { birthDate: inDays(-14.5 * 366) });

  await expect(text(page, 'you must be 15 or older').first()).toBeVisible();
  await expect(field(page, 'Family name')).toHaveValue('佐藤');
  expect((await worker.api.GET('/me')).data?.hasProfile).toBe(false);
});

test('check 3, filtered search: only daily pay at ¥1,400 or more is listed', async ({
  page,
  agency,
}) => {
  const venueId = (await agency.addVenue({ prefecture: '03' })).id;
  await agency.addPosting({ venueId, title: 'Just enough', hourlyYen: 1400 });
  await agency.addPosting({ venueId, title: 'A yen short', hourlyYen: 1399 });
  await agency.addPosting({ venueId, title: 'Payday only', hourlyYen: 1800, dailyPayOk: false });
  await signIn(page, await agency.addWorker());
  await searchIn(page, 'Iwate');
  await expect(page.getByRole('link')).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Daily pay OK' }).click();
  await button(page, 'Filters').click();
  await choose(page, '¥1,400+');
  await button(page, 'Show shifts').click();

  await expect(page.getByRole('link')).toHaveText([/Just enough/]);
});

test('check 4, apply: the item is under Applied, and others see the posting as full', async ({
  page,
  agency,
}) => {
  const { id } = await agency.addPosting({ title: 'The last slot', slots: 1 });
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${id}`);

  await apply(page);
  await button(page, 'Go to My shifts').click();

  await expect(page.getByRole('tab', { name: 'Applied', selected: true })).toBeVisible();
  await expect(card(page, 'The last slot')).toContainText('Applied');

  await page.evaluate(() => localStorage.clear());
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${id}`);
  await expect(text(page, 'This shift is full.')).toBeVisible();
  await expect(button(page, 'Apply for this shift')).toBeDisabled();
});

test('check 5, overlap: Apply is disabled with a note', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await worker.book((await agency.addPosting({ startTime: '10:00', endTime: '15:00' })).id);
  const { id } = await agency.addPosting({ startTime: '14:00', endTime: '18:00' });
  await signIn(page, worker);

  await page.goto(`/app/postings/${id}`);

  await expect(text(page, /This overlaps a shift on .* 10:00–15:00/)).toBeVisible();
  await expect(button(page, 'Apply for this shift')).toBeDisabled();
});

test('check 6, late cancel: at 20 hours there are contact instructions and no cancel', async ({
  page,
  agency,
}) => {
  const { data: settings } = await agency.api.GET('/agency');
  await agency.api.PUT('/staff/agency', {
    body: { ...settings!, phone: '0300000000', contactInstructions: 'Phone us by 22:00.' },
  });
  const worker = await agency.addWorker();
  await worker.book((await agency.addPosting(startingIn(20))).id);
  await signIn(page, worker);

  await openTab(page, 'My shifts');

  await expect(text(page, 'Phone us by 22:00.')).toBeVisible();
  await expect(button(page, 'Call the agency 03-0000-0000')).toBeVisible();
  await expect(button(page, 'Cancel shift')).toHaveCount(0);
});

test('check 7, payout gate: an unverified worker is led to identity verification', async ({
  page,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker();
  await agency.approveAsPlanned(
    await daysAgo(5, async () => worker.book((await agency.addPosting(PAST_WEDDING)).id)),
  );
  await signIn(page, worker);
  await card(page, 'Available today').click();

  await button(page, 'Get paid today').click();

  await expect(page.getByRole('heading', { name: 'Identity verification' })).toBeVisible();
});

test('check 8, payout: ¥8,400 is requested, and the shift shows as requested', async ({
  page,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker();
  await worker.verify();
  await agency.approveAsPlanned(
    await daysAgo(5, async () => worker.book((await agency.addPosting(PAST_WEDDING)).id)),
  );
  await signIn(page, worker);
  await card(page, 'Available today').click();

  await button(page, 'Get paid today').click();
  await button(page, 'Request ¥8,400').click();
  await button(page, 'Done').click();

  await expect(card(page, '披露宴サービススタッフ')).toContainText('Requested');
  expect((await worker.api.GET('/payouts')).data?.items).toMatchObject([
    { status: 'requested', amountYen: 8400 },
  ]);
});

test('check 11, offline: the cached list has a banner, and applying is disabled', async ({
  page,
  context,
  agency,
}) => {
  await agency.addPosting({
    venueId: (await agency.addVenue({ prefecture: '11' })).id,
    title: 'Seen offline',
  });
  const worker = await agency.addWorker();
  await worker.api.PATCH('/me/preferences', { body: { prefecture: '11' } });
  await signIn(page, worker);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cache')))
    .toContain('Seen offline');

  await context.setOffline(true);
  await openTab(page, 'Search');

  await expect(
    text(page, /You are offline. Showing what was saved 1 min ago/).last(),
  ).toBeVisible();
  await card(page, 'Seen offline').click();
  await expect(text(page, 'Connect to continue')).toBeVisible();
  await expect(button(page, 'Apply for this shift')).toBeDisabled();
});

test('check 9, early video exit: stopping halfway credits nothing', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await agency.addVideo('Half watched');
  await signIn(page, worker);
  await openTab(page, 'Points');
  await button(page, /Half watched/).click();

  await button(page, 'Play').click();
  await page.waitForFunction(() => document.querySelector('video').currentTime > 2, null, {
    polling: 50,
  });
  await button(page, 'Back').click();
  // Long enough for a player that was left running to reach its end.
  await page.waitForTimeout(3000);

  await expect(text(page, 'No points yet')).toBeVisible();
  expect((await worker.api.GET('/points')).data?.balance).toBe(0);
});

test('check 10, points exchange: 520 becomes 20, and the exchange is pending', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.givePoints(520);
  await signIn(page, worker);
  await openTab(page, 'Points');

  await button(page, 'Exchange').click();
  await button(page, 'Exchange 500 pt').click();

  await expect(text(page, 'Pending')).toBeVisible();
  await expect(text(page, /^20 pt$/)).toBeVisible();
  await expect(button(page, 'Exchange')).toBeDisabled();
  expect((await worker.api.GET('/exchanges')).data?.items).toMatchObject([{ status: 'pending' }]);
});

test('check 12, deletion block: a confirmed shift blocks it, with the reason', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.book((await agency.addPosting()).id);
  await signIn(page, worker);
  await openSettings(page);

  await button(page, 'Delete account').click();

  await expect(text(page, 'You have 1 confirmed shift to work or cancel first.')).toBeVisible();
  await expect(button(page, 'Delete my account for good')).toBeDisabled();
});
