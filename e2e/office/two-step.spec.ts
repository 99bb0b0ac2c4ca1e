import fs from 'node:fs/promises';
import { appCode } from '../../apps/server/test/support/app-code.ts';
import { expect, test } from '../support/test.ts';
import { fill, finishSetup, open, press, row, signIn, viaDialog } from './steps.ts';

test('staff set up an authenticator, sign in by it, and move to a new phone', async ({
  page,
  agency,
}) => {
  const { email, password } = await agency.addStaff('payroll');
  const enterPassword = async () => {
    await fill(page, { Email: email, Password: password });
    await press(page, 'Sign in');
  };
  await page.goto('/office/');
  await enterPassword();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Save as a file' }).click();
  const [savedCode] = (await fs.readFile(await (await download).path(), 'utf8')).split('\n');
  const { secret } = await finishSetup(page);
  await press(page, 'Sign out');

  await enterPassword();
  await expect(page.getByLabel('Code')).toBeFocused();
  await fill(page, { Code: '12345' });
  await press(page, 'Sign in');
  await expect(page.getByText('Code is wrong or has expired.')).toBeVisible();
  await fill(page, { Code: appCode(secret, new Date(Date.now() + 30_000)) });
  await press(page, 'Sign in');

  await open(page, 'My account');
  await viaDialog(page, page, 'Change password', {
    Password: password,
    'New password': 'known to me alone',
  });
  await viaDialog(page, page, 'Set up again', { Password: 'known to me alone', Code: savedCode });
  expect((await finishSetup(page)).secret).not.toBe(secret);
  await expect(page.getByText('Recovery codes left: 10.')).toBeVisible();
});

test('an admin resets the authenticator of someone who lost their phone', async ({
  page,
  agency,
}) => {
  const colleague = await agency.addStaff('coordinator');
  await signIn(page, colleague);
  await page.context().clearCookies();
  await signIn(page, await agency.addStaff('admin'), '/staff');

  await viaDialog(page, row(page, colleague.email), 'Reset two-step');

  await expect(row(page, colleague.email)).toContainText('Not set up');
});
