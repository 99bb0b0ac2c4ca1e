import fs from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { appCode } from '../../apps/server/test/support/app-code.ts';
import { expect } from '../support/test.ts';

type Scope = Page | Locator;

export const press = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).click();

export const row = (scope: Scope, words: string) =>
  scope.getByRole('row').filter({ hasText: words });

export const open = (page: Page, entry: string) =>
  page.getByRole('navigation').getByRole('link', { name: entry }).click();

export async function fill(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

export const REASON = 'Reason (shown to the worker)';

/** Opens a dialog from `scope`, fills it in and sends it. */
export async function viaDialog(
  page: Page,
  scope: Scope,
  opener: string,
  values: Record<string, string> = {},
) {
  await press(scope, opener);
  const dialog = page.getByRole('dialog');
  await fill(dialog, values);
  await dialog.locator('[type=submit]').click();
  await expect(dialog).toBeHidden();
}

/** A test may have moved the server's clock. */
const serverTime = async (page: Page) =>
  new Date((await page.request.get('/health')).headers().date);

export async function finishSetup(page: Page) {
  const secret = (await page.getByText(/^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  const recoveryCodes = (await page.getByText(/^(\w{4}-){6}/).innerText()).split('\n');
  await fill(page, { Code: appCode(secret, await serverTime(page)) });
  await press(page, 'Finish setup');
  await expect(page.getByRole('button', { name: 'Finish setup' })).toBeHidden();
  return { secret, recoveryCodes };
}

type Account = { email: string; password: string };

/** An app's code works once in its 30 seconds, so later sign-ins take a recovery code. */
const recoveryCodesOf = new Map<string, string[]>();

/** Goes through the sign-in form, and whichever second step it asks for. */
export async function passSignIn(page: Page, { email, password }: Account) {
  await fill(page, { Email: email, Password: password });
  await press(page, 'Sign in');
  const code = page.getByLabel('Code', { exact: true });
  const office = page.locator('nav:not([inert] *)');
  await expect(code.or(office)).toBeAttached();

  if (await page.getByRole('button', { name: 'Finish setup' }).isVisible()) {
    recoveryCodesOf.set(email, (await finishSetup(page)).recoveryCodes);
  } else if (await code.isVisible()) {
    await code.fill(recoveryCodesOf.get(email)!.pop()!);
    await press(page, 'Sign in');
  }
  await expect(office).toBeAttached();
}

export async function signIn(page: Page, account: Account, path = '/') {
  await page.goto(`/office${path}`);
  await passSignIn(page, account);
}

export async function addVenue(page: Page, name: string, prefecture: string) {
  await open(page, 'Venues');
  await press(page, 'Add venue');
  await fill(page, {
    Name: name,
    Employer: '株式会社白波ホテルズ',
    Area: '駅前',
    Address: '本町1-1',
    'Paste a position': 'https://www.google.com/maps/@35.6664,139.7112,17z',
  });
  await page.getByLabel('Prefecture').selectOption({ label: prefecture });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function writePosting(page: Page, venue: string, values: Record<string, string>) {
  await open(page, 'Postings');
  await page.getByRole('link', { name: 'New posting' }).click();
  await page.getByRole('combobox', { name: 'Venue' }).fill(venue);
  await page.getByRole('option', { name: venue }).click();
  await page.getByLabel('Category').selectOption({ label: 'Wedding' });
  await fill(page, {
    'Number of slots': '２',
    'Start time': '10:00',
    'End time': '1700',
    Break: '60',
    'Hourly pay': '¥1,400',
    ...values,
  });
}

export const follow = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('link', { name, exact: true }).click();

export const pickFile = (page: Page, text: string) =>
  page
    .locator('[type=file]')
    .setInputFiles({ name: 'orders.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });

/** Counts, in the page itself, every click, every field filled and every file picked from now on. */
export async function countActions(page: Page) {
  const counter = { actions: 0 };
  await page.exposeFunction('countAction', () => counter.actions++);
  await page.evaluate(() => {
    addEventListener('pointerdown', () => window.countAction(), true);
    addEventListener(
      'input',
      ({ target }) => target.type === 'checkbox' || window.countAction(),
      true,
    );
  });
  return counter;
}

export async function download(page: Page, name: string): Promise<Buffer> {
  const saved = page.waitForEvent('download');
  await follow(page, name);
  return fs.readFile(await (await saved).path());
}
