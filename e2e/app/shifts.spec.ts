import { TRAINING } from '../../apps/server/test/support/samples.ts';
import { inDays, startingIn } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { apply, button, card, choose, field, openTab, returnToApp, signIn, text } from './steps.ts';
import { collectNotifications, shownTitles } from './taps.ts';

test("the server's “full” is shown when someone else was quicker", async ({ page, agency }) => {
  const { id } = await agency.addPosting({ slots: 1 });
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${id}`);
  await button(page, 'Apply for this shift').click();

  await (await agency.addWorker()).apply(id);
  await button(page, 'Apply').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('This shift is full.');
});

test('an application is withdrawn and a booking cancelled, each with its own label', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.apply((await agency.addPosting({ title: 'Hoped for' })).id);
  await worker.book((await agency.addPosting({ title: 'Booked', date: inDays(4) })).id);
  await signIn(page, worker);
  await openTab(page, 'My shifts');

  await button(page, 'Cancel shift').click();
  await button(page, 'Yes, cancel').click();
  await openTab(page, 'Applied');
  await button(page, 'Withdraw').click();
  await button(page, 'Yes, withdraw').click();
  await openTab(page, 'Cancelled');

  await expect(page.getByRole('link')).toHaveText([/^WithdrawnHoped for/, /^CancelledBooked/]);
});

test('a change arrives as one local notification, and shows old beside new', async ({
  page,
  agency,
}) => {
  await collectNotifications(page);
  const [worker, posting] = [await agency.addWorker(), await agency.addPosting()];
  await worker.book(posting.id);
  await signIn(page, worker);

  await agency.api.PUT('/staff/postings/{id}', {
    params: { path: posting },
    body: { ...posting, endTime: '16:00' },
  });

  await expect(async () => {
    await returnToApp(page);
    expect(await shownTitles(page)).toEqual(['Your shift is confirmed', 'Your shift has changed']);
  }).toPass();
  await button(page, 'Notifications, 2 unread').click();
  await card(page, 'Your shift has changed').click();
  await expect(text(page, /^Changed$/)).toBeVisible();
  await expect(text(page, 'End time: 15:00 → 16:00')).toBeVisible();
  expect((await worker.api.GET('/notifications')).data).toMatchObject({
    unreadCount: 0,
    toShow: [],
  });
});

test('after a restart offline, the day card keeps its ticks and offers a call', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.book((await agency.addPosting(startingIn(3))).id);
  await signIn(page, worker);
  await card(page, 'Next shift').click();
  await page.getByRole('checkbox', { name: '黒の靴下' }).click();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain('木村');

  // A phone has the app's own files with it, so only the API is cut off.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();

  await expect(page.getByRole('checkbox', { name: '黒の靴下' })).toBeChecked();
  await button(page, 'Running late').click();
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Call the venue' }),
  ).toBeVisible();
  await expect(button(page, 'Send to the agency')).toBeDisabled();
});

test('lateness and an absence reach the office, and the shift stays confirmed', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.book((await agency.addPosting(startingIn(3))).id);
  await signIn(page, worker);
  await card(page, 'Next shift').click();

  await button(page, 'Running late').click();
  await choose(page, '15 min');
  await button(page, 'Send to the agency').click();
  await expect(text(page, /you will be 15 min late/)).toBeVisible();
  await button(page, 'Report an absence').click();
  await button(page, 'Tell the agency').click();

  await expect(text(page, /you cannot come/)).toBeVisible();
  expect((await worker.api.GET('/applications')).data?.items).toMatchObject([
    { status: 'confirmed', dayNotice: { kind: 'absence' } },
  ]);
});

test('a first-timer is offered training on applying, and books and cancels it', async ({
  page,
  agency,
}) => {
  await agency.api.POST('/staff/training', {
    body: { ...TRAINING, prefecture: '10', startsAt: `${inDays(2)}T10:00` },
  });
  const { id } = await agency.addPosting({
    startTime: '18:00',
    endTime: '23:00',
    transportYen: 500,
  });
  const worker = await agency.addWorker();
  await worker.api.PATCH('/me/preferences', { body: { prefecture: '10' } });
  await signIn(page, worker);
  await page.goto(`/app/postings/${id}`);
  await expect(page.locator('body')).toContainText('Night premium+¥350Transport+¥500');

  await apply(page);
  await button(page, 'See training').click();
  await button(page, 'Book a seat').click();
  await expect(text(page, '1 of 2 seats left')).toBeVisible();
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel').click();

  await expect(text(page, '2 of 2 seats left')).toBeVisible();
});

test('applying inside 24 hours says first that it cannot be cancelled', async ({
  page,
  agency,
}) => {
  const { id } = await agency.addPosting(startingIn(20));
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${id}`);
  await button(page, 'Apply for this shift').click();
  await expect(text(page, 'you cannot cancel in the app')).toBeVisible();
});

test('a long thread opens at its newest message, which is the lowest', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  const { id } = await worker.book((await agency.addPosting()).id);
  for (let turn = 1; turn <= 12; turn++) {
    await agency.api.POST('/staff/applications/{id}/messages', {
      params: { path: { id } },
      body: { body: `Note ${turn}.` },
    });
  }
  await signIn(page, worker);
  await page.goto(`/app/messages/${id}`);

  await expect(text(page, 'Note 12.')).toBeInViewport();
  const topOf = async (words) => (await text(page, words).boundingBox()).y;
  expect(await topOf('Note 12.')).toBeGreaterThan(await topOf('Note 11.'));
});

test('after a lost reply a message goes once, and can still be reworded', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  const { id } = await worker.book((await agency.addPosting()).id);
  await signIn(page, worker);
  await page.goto(`/app/messages/${id}`);
  const replies = [];
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    replies.push((await route.fetch()).status());
    return route.abort();
  });

  for (const [sent, words] of ['Which door?', 'Which door?', 'Which floor?'].entries()) {
    await field(page, 'Message').fill(words);
    await button(page, 'Send').click();
    await expect.poll(() => replies).toHaveLength(sent + 1);
  }

  const { data } = await worker.api.GET('/applications/{id}/messages', {
    params: { path: { id } },
  });
  expect(data.items.map(({ body }) => body)).toEqual(['Which floor?', 'Which door?']);
});
