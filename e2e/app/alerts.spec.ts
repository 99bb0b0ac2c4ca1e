import { unwrap } from '@single-shift/api-client';
import { instantAt } from '@single-shift/rules';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { button, card, checkbox, openTab, returnToApp, searchIn, signIn, text } from './steps.ts';
import { collectNotifications, countTaps, shownTitles } from './taps.ts';

// Alerts keep to quiet hours, whenever the tests run.
test.beforeEach(({ installation }) =>
  installation.setClockOffset(instantAt(inDays(0), '12:00').getTime() - Date.now()),
);
test.afterEach(({ installation }) => installation.setClockOffset(0));
test.slow();

async function tapAlert(page, title: string) {
  await expect(async () => {
    await returnToApp(page);
    expect(await shownTitles(page)).toEqual([title]);
  }).toPass();
  await page.evaluate(() => shown[0].dispatchEvent(new Event('click')));
}

test('a favourite venue alerts, and the alert and one more tap apply', async ({ page, agency }) => {
  const { id, venueId } = await agency.addPosting();
  const worker = await agency.addWorker();
  await collectNotifications(page);
  await signIn(page, worker);
  await page.goto(`/app/postings/${id}`);
  await unwrap(agency.api.POST('/staff/postings/{id}/close', { params: { path: { id } } }));
  await checkbox(page, 'Favourite venue').click();
  await expect(checkbox(page, 'Favourite venue')).toBeEnabled();
  await expect(checkbox(page, 'Favourite venue')).toBeChecked();
  await button(page, 'Back').click();

  const posting = await agency.addPosting({ venueId, title: 'Just in' });
  const taps = await countTaps(page);
  await tapAlert(page, 'A new shift for you');
  await expect(page.getByRole('dialog')).toContainText('Just in');
  await button(page, 'Apply').click();

  await expect(text(page, 'Application sent')).toBeVisible();
  expect(await taps()).toBe(2);
  expect((await unwrap(worker.api.GET('/applications'))).items).toMatchObject([
    { postingId: posting.id },
  ]);
});

test('a saved search bundles its matches, opens again in Search, and can be deleted', async ({
  page,
  agency,
}) => {
  const venue = await agency.addVenue({ prefecture: '38' });
  const worker = await agency.addWorker();
  const liked = await agency.addVenue({ name: 'Dogo inn' });
  await unwrap(worker.api.POST('/saved-searches', { body: { venueId: liked.id } }));
  await collectNotifications(page);
  await signIn(page, worker);
  await searchIn(page, 'Ehime');
  await checkbox(page, 'Daily pay OK').click();
  await button(page, 'Alert me to new matches').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Alerts are on for this search')).toBeVisible();
  await checkbox(page, 'Daily pay OK').click();

  for (const title of ['First', 'Monthly', 'Second'])
    await agency.addPosting({ venueId: venue.id, title, dailyPayOk: title !== 'Monthly' });
  await tapAlert(page, '2 new shifts for you');
  await expect(page.getByRole('link')).toHaveText([/First/, /Second/]);

  await button(page, 'Back').click();
  await openTab(page, 'Me');
  await button(page, 'Searches and favourites').click();
  await button(page, 'Ehime · Daily pay OK').click();
  await expect(checkbox(page, 'Daily pay OK')).toBeChecked();
  await expect(card(page, 'Second')).toBeVisible();
  await button(page, 'Alerts are on for this search').click();
  await button(page, 'Remove Ehime · Daily pay OK').click();
  await button(page, 'Remove Dogo inn').click();

  await expect(text(page, /^Tap the heart|^Choose your filters/)).toHaveCount(2);
  expect((await unwrap(worker.api.GET('/saved-searches'))).items).toEqual([]);
});
