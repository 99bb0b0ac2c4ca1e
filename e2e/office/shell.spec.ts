import { expect, test } from '../support/test.ts';
import { open, press, signIn } from './steps.ts';

test("a page for another role offers nothing when it's opened by address", async ({
  page,
  agency,
}) => {
  await signIn(page, await agency.addStaff('payroll'));

  for (const path of ['postings/new', 'identity', 'staff', 'audit', 'settings']) {
    await page.goto(`/office/${path}`);
    await expect(page.getByRole('heading')).toHaveText('Your account may not do this.');
    await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
  }
});

test('a page first opened offline says so, and opens once the connection is back', async ({
  page,
  context,
  agency,
}) => {
  await signIn(page, await agency.addStaff('coordinator'));
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();

  await context.setOffline(true);
  await open(page, 'Mail');
  await expect(page.getByRole('heading')).toHaveText('This page could not be opened');

  await context.setOffline(false);
  await press(page, 'Try again');
  await expect(page.getByRole('heading')).toHaveText('Mail');
});

test('closing a dialog returns the focus to its button', async ({ page, agency }) => {
  await signIn(page, await agency.addStaff('coordinator'), '/venues');
  await press(page, 'Add venue');
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Add venue' })).toBeFocused();
});
