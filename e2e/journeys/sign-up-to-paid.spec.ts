import { PASSWORD, uniqueEmail } from '../../apps/server/test/support/samples.ts';
import * as app from '../app/steps.ts';
import * as desk from '../office/steps.ts';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';

test('from a new posting and a sign-up to money in the bank, through both interfaces', async ({
  page: office,
  context,
  agency,
  daysAgo,
}) => {
  test.slow();
  const admin = await agency.addStaff('admin');
  const phone = await context.newPage();
  await phone.setViewportSize({ width: 390, height: 844 });

  await daysAgo(4, async () => {
    await test.step('the office publishes a posting', async () => {
      await desk.signIn(office, admin);
      await desk.addVenue(office, 'Journey Hall', 'Tottori');
      await desk.writePosting(office, 'Journey Hall', {
        Title: 'Garden wedding',
        Date: inDays(-1),
      });
      await desk.press(office, 'Publish');
      await expect(office.getByText('Nobody has applied yet.')).toBeVisible();
    });

    await test.step('a worker signs up, finds it and applies', async () => {
      await phone.goto('/');
      await app.button(phone, 'Get started').click();
      await app.enterCredentials(phone, { email: uniqueEmail(), password: PASSWORD });
      await app.button(phone, 'Agree and sign up').click();
      await app.button(phone, 'Not now').click();
      await app.fillProfile(phone, { familyName: '旅路' });
      await app.searchIn(phone, 'Tottori');
      await app.card(phone, 'Garden wedding').click();
      await app.apply(phone);
      await app.button(phone, 'Go to My shifts').click();
    });

    await test.step('the office confirms, and the worker sees the booking', async () => {
      await office.reload();
      await desk.press(desk.row(office, '旅路'), 'Confirm');
      await expect(desk.row(office, '旅路')).toContainText('Confirmed');
      await app.returnToApp(phone);
      await app.openTab(phone, 'Home');
      await expect(app.card(phone, 'Next shift')).toContainText('Garden wedding');
    });
  });

  await test.step('after the shift, the office approves the hours', async () => {
    await desk.signIn(office, admin, '/attendance');
    await office.getByRole('link', { name: 'Garden wedding' }).click();
    await desk.press(office, 'Approve selected ¥8,400');
    await expect(desk.row(office, '旅路')).toContainText('Completed');
  });

  await test.step('the worker sends an ID and a bank account', async () => {
    await phone.reload();
    await app.card(phone, 'Available today').click();
    await app.button(phone, 'Get paid today').click();
    await app.choose(phone, "Driver's licence");
    for (const side of ['Front', 'Back', 'Selfie']) await app.takePhoto(phone, side);
    await app.button(phone, /^Bank account/).click();
    await app.pickListing(phone, 'bank', 'みずほ', /0001/);
    await app.pickListing(phone, 'branch', 'しぶや', /210/);
    await app.field(phone, 'Account number').fill('7654321');
    await app.button(phone, 'Save').click();
    await app.button(phone, 'Done').click();
    await app.button(phone, 'Submit for review').click();
    await expect(app.text(phone, 'Your ID is under review')).toBeVisible();
  });

  await test.step('the office verifies it, and the worker asks to be paid', async () => {
    await desk.open(office, 'ID review');
    await desk.row(office, '旅路').getByRole('link', { name: 'Review' }).click();
    await expect(office.getByRole('img', { name: 'Back' })).toHaveJSProperty('naturalWidth', 856);
    await desk.viaDialog(office, office, 'Verify');
    await app.returnToApp(phone);
    await app.button(phone, 'See your earnings').click();
    await app.button(phone, 'Get paid today').click();
    await app.button(phone, 'Request ¥8,400').click();
    await app.button(phone, 'Done').click();
  });

  await test.step('the office sends the transfer, and the worker sees it paid', async () => {
    await desk.open(office, 'Payouts');
    await desk.press(desk.row(office, '旅路'), 'Start transfer');
    await expect(app.card(phone, 'Garden wedding')).toContainText('Processing');
    await desk.press(desk.row(office, '旅路'), 'Open transfer');
    await expect(office.getByRole('dialog')).toContainText('7654321');
    await desk.press(office.getByRole('dialog'), 'Mark paid');
    await expect(app.card(phone, 'Garden wedding')).toContainText('Paid');
  });
});
