import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import {
  fill,
  open,
  passSignIn,
  press,
  REASON,
  row,
  signIn,
  viaDialog,
  writePosting,
} from './steps.ts';

test('a draft is refused by field, saved, published and closed', async ({ page, agency }) => {
  await agency.addVenue({ name: 'Draft Hall' });
  await signIn(page, await agency.addStaff('coordinator'));
  await writePosting(page, 'Draft Hall', {
    Title: '<b>Bold</b> plans',
    Date: inDays(5),
    Break: '0',
    'Hourly pay': '1000',
  });

  await press(page, 'Save as draft');
  await expect(page.getByLabel('Break')).toHaveAccessibleDescription(/at least 45 minutes/);
  await fill(page, { Break: '60' });
  await press(page, 'Save as draft');
  await expect(page.getByLabel('Hourly pay')).toHaveAccessibleDescription(
    /under the minimum wage of ¥/,
  );
  await fill(page, { 'Hourly pay': '1400円' });
  await expect(page.getByText('Estimated pay ¥8,400 each, for 6 h')).toBeVisible();
  await press(page, 'Save as draft');

  await expect(page.getByRole('heading', { name: '<b>Bold</b> plans' })).toBeVisible();
  await press(page, 'Publish');
  await viaDialog(page, page, 'Close posting');
  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
});

test("an edit that meets another coordinator's keeps both", async ({ page, agency }) => {
  const posting = await agency.addPosting();
  await signIn(page, await agency.addStaff('coordinator'), `/postings/${posting.id}/edit`);
  await fill(page, { 'Meeting point': 'My door' });
  await agency.api.PUT('/staff/postings/{id}', {
    params: { path: posting },
    body: { ...posting, title: 'Their title' },
  });

  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Someone else changed this first');
  await press(page, 'Load the latest, keeping my changes');
  await press(page, 'Save');

  await expect(page.getByRole('region', { name: 'Details' })).toContainText('My door');
  await expect(page.getByRole('heading', { name: 'Their title' })).toBeVisible();
});

test('leaving asks first, and an expired session loses nothing typed', async ({
  page,
  context,
  agency,
}) => {
  const [staff, { id }] = [await agency.addStaff('coordinator'), await agency.addPosting()];
  await signIn(page, staff, `/postings/${id}/edit`);
  await fill(page, { Title: 'Half typed' });
  page.once('dialog', (question) => void question.dismiss());
  await open(page, 'Venues');

  await context.clearCookies();
  await passSignIn(page, staff);

  await expect(page.getByLabel('Title')).toHaveValue('Half typed');
});

test('on a phone, applicants are declined and a booking is cancelled', async ({ page, agency }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  const { id } = await agency.addPosting();
  await (await agency.addWorker({ familyName: '若葉', birthDate: inDays(-16.5 * 366) })).apply(id);
  await (await agency.addWorker({ familyName: '古参' })).book(id);
  await signIn(page, await agency.addStaff('coordinator'), `/postings/${id}`);
  await expect(row(page, '若葉')).toContainText('Age 16');

  await viaDialog(page, row(page, '若葉'), 'Decline');
  await viaDialog(page, row(page, '古参'), 'Cancel booking', { [REASON]: 'Wedding postponed' });

  await expect(row(page, '若葉')).toContainText('Declined');
  await expect(row(page, '古参')).toContainText("The employer's reasons · Wedding postponed");
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
});

test('a venue is placed by clicking the map', async ({ page, agency }) => {
  const venue = await agency.addVenue({ name: 'Moved Hall' });
  await signIn(page, await agency.addStaff('coordinator'), '/venues?q=moved');
  await press(row(page, 'Moved Hall'), 'Edit');

  await page.locator('.leaflet-container').click({ position: { x: 600, y: 60 } });
  await press(page, 'Save');

  await expect(page.getByRole('dialog')).toBeHidden();
  const { data } = await agency.api.GET('/staff/venues/{id}', { params: { path: venue } });
  expect([data!.lat > venue.lat, data!.lng > venue.lng]).toEqual([true, true]);
});
