import type { Page } from '@playwright/test';
import { PHOTO_FILE } from '../../apps/server/test/support/samples.ts';
import { expect } from '../support/test.ts';

// Screens stay mounted behind one another, so steps look only at what is visible.

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

export const card = (page: Page, title: string) => page.getByRole('link', { name: title });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** What a phone does when the worker comes back to the app. */
export const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export async function enterCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
}

export async function signIn(page: Page, worker: { email: string; password: string }) {
  await page.goto('/app/');
  await button(page, 'Sign in').click();
  await enterCredentials(page, worker);
  await button(page, 'Sign in').click();
  await button(page, 'Not now').click();
  await expect(text(page, /Hello, |Your profile/)).toBeVisible();
}

export async function fillProfile(
  page: Page,
  { familyName = '佐藤', birthDate = '19950520' } = {},
) {
  await field(page, 'Family name').fill(familyName);
  await field(page, 'Given name').fill('花子');
  await field(page, 'Name in kana').fill('さとう　はなこ');
  await field(page, 'Birth date').fill(birthDate);
  await field(page, 'Phone number').fill('０９０-0000-1234');
  await choose(page, 'Not a student');
  await choose(page, 'Citizen or permanent resident');
  await button(page, 'Save').click();
}

/** Tests share a server, so each that searches has a prefecture to itself. */
export async function searchIn(page: Page, prefecture: string) {
  await openTab(page, 'Search');
  await button(page, 'All Japan').click();
  await choose(page, prefecture);
}

export async function apply(page: Page) {
  await button(page, 'Apply for this shift').click();
  await button(page, 'Apply').click();
}

export const photoCard = (page: Page, side: string) =>
  page.getByRole('group', { name: side, exact: true });

export async function takePhoto(page: Page, side: string, file: string = PHOTO_FILE) {
  const camera = page.waitForEvent('filechooser');
  await photoCard(page, side)
    .getByRole('button', { name: /Take photo|Retake/ })
    .click();
  await (await camera).setFiles(file);
}

export async function pickListing(
  page: Page,
  what: 'bank' | 'branch',
  search: string,
  name: RegExp,
) {
  await button(page, `Choose a ${what}`).click();
  await page.getByLabel('Name or code').fill(search);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function openSettings(page: Page) {
  await openTab(page, 'Me');
  await button(page, /^Settings/).click();
}

/** The text of the page that `action` sends to the printer. */
export async function printed(page: Page, action: () => Promise<void>): Promise<string> {
  await page.evaluate(() => {
    new MutationObserver(([change]) => {
      const source = change.addedNodes[0]?.srcdoc;
      if (!source) return;
      window.printedSource = source;
      window.printedText = new DOMParser().parseFromString(source, 'text/html').body.textContent;
    }).observe(document.body, { childList: true });
  });
  await action();
  return (await page.waitForFunction(() => window.printedText)).jsonValue();
}
