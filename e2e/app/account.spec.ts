import { expect, test } from '../support/test.ts';
import {
  button,
  enterCredentials,
  field,
  openSettings,
  openTab,
  returnToApp,
  signIn,
  text,
} from './steps.ts';

test('an unreachable server says so, and keeps what was typed', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await page.goto('/app/sign-in');
  await enterCredentials(page, worker);
  await page.route('**/auth/signin', (route) => route.abort(), { times: 1 });

  await button(page, 'Sign in').click();
  await expect(text(page, 'Sign-in unavailable, retry')).toBeVisible();
  await button(page, 'Sign in').click();

  await expect(button(page, 'Allow notifications')).toBeVisible();
});

test('a code from the agency resets the password', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  const { data } = await agency.api.POST('/staff/auth/reset-codes', {
    body: { workerId: worker.id },
  });
  await page.goto('/app/sign-in');
  await button(page, 'Forgot your password?').click();
  await expect(text(page, /for a reset code by phone/)).toBeVisible();

  await field(page, 'Email').fill(worker.email);
  await field(page, 'Reset code').fill(data!.code);
  await field(page, 'New password').fill('a new password');
  await button(page, 'Reset and sign in').click();

  await expect(button(page, 'Allow notifications')).toBeVisible();
});

test('the saved cache has no personal details, and sign-out clears it', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.verify();
  await worker.book((await agency.addPosting({ title: 'Mine alone' })).id);
  await signIn(page, worker);
  await openTab(page, 'Me');
  await button(page, 'Bank account').click();
  await expect(text(page, '••••321')).toBeVisible();
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain('Mine alone');
  expect(await saved()).not.toMatch(/1995-05-20|09000001234|example\.com|ハナコ|lastDigits/);

  await button(page, 'Done').click();
  await button(page, /^Settings/).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(button(page, 'Get started')).toBeVisible();
  await expect.poll(saved).not.toMatch(/Mine alone|花子/);
});

test('a session ended elsewhere leads back to Welcome', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await signIn(page, worker);
  await worker.api.POST('/auth/signout-everywhere');
  await returnToApp(page);
  await expect(button(page, 'Get started')).toBeVisible();
});

test('the language switches at once, and an edit is not dropped without a question', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await signIn(page, worker);
  await openSettings(page);
  await page.getByRole('radio', { name: '日本語' }).click();
  await button(page, '戻る').click();
  await page.getByRole('button', { name: /^プロフィール/ }).click();
  await field(page, '名').fill('華子');

  await button(page, '戻る').click();
  await button(page, '入力を続ける').click();
  await button(page, '保存する').click();
  await expect(text(page, '保存しました。')).toBeVisible();
  await field(page, '名').fill('捨てる');
  await button(page, '戻る').click();
  await button(page, '破棄する').click();

  await expect(text(page, /佐藤 華子/)).toBeVisible();
  expect((await worker.api.GET('/me')).data).toMatchObject({ language: 'ja', givenName: '華子' });
});
