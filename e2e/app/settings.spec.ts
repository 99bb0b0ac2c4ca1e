import fs from 'node:fs/promises';
import { PAST_WEDDING } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { button, field, openSettings, printed, signIn, text } from './steps.ts';

test('the toggles reach the server, and location off takes the position out of searches', async ({
  page,
  context,
  agency,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.66, longitude: 139.7 });
  const worker = await agency.addWorker();
  const search = (withPosition) =>
    page.waitForRequest(
      (request) =>
        request.url().includes('/suggestions') && request.url().includes('lat=') === withPosition,
    );
  const toggle = (name) => page.getByRole('switch', { name }).click();
  await signIn(page, worker);
  await openSettings(page);

  await toggle('Promotions');
  await toggle('Shift updates');
  await Promise.all([search(true), toggle('Use my location')]);
  await Promise.all([search(false), toggle('Use my location')]);

  await expect
    .poll(async () => (await worker.api.GET('/me')).data)
    .toMatchObject({ pushPromo: true, pushShift: false, locationAllowed: false });
});

test('the password is changed, and the own data downloaded', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await signIn(page, worker);
  await openSettings(page);

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(worker.password);
  await field(page, 'New password').fill('another secret');
  await button(page, 'Save').click();
  await button(page, 'Done').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);

  expect(JSON.parse(await fs.readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: worker.email },
    notifications: [{ type: 'password_changed' }],
  });
});

test('deletion shows what is lost, offers the payslips, and ends at Welcome', async ({
  page,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker();
  const booking = await daysAgo(5, async () =>
    worker.book((await agency.addPosting(PAST_WEDDING)).id),
  );
  await agency.approveAsPlanned(booking);
  const { data: cash } = await agency.api.POST('/staff/workers/{id}/cash-payments', {
    params: { path: { id: worker.id }, header: { 'idempotency-key': worker.id } },
  });
  await agency.api.POST('/staff/payouts/{id}/paid', { params: { path: { id: cash.id } } });
  await worker.givePoints(120);
  await signIn(page, worker);
  await openSettings(page);
  await button(page, 'Delete account').click();

  await expect(text(page, '120 points')).toBeVisible();
  expect(await printed(page, () => button(page, 'Print or save my payslips').click())).toContain(
    '¥8,400',
  );
  await field(page, 'Password').fill(worker.password);
  await button(page, 'Delete my account for good').click();

  await expect(button(page, 'Get started')).toBeVisible();
  expect((await worker.api.GET('/me')).response.status).toBe(401);
});
