import type { Page } from '@playwright/test';
import { startReleaseProxy } from '../support/release-proxy.ts';
import { confine } from '../support/confine.ts';
import { expect, test } from '../support/test.ts';
import { button, card, field, openTab, returnToApp, signIn, text } from './steps.ts';

const waitForServiceWorker = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(opened.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('Chromium finds the app fit to install', async ({ playwright, launchOptions, baseURL }) => {
  // An ordinary test's context is incognito, where nothing can be installed.
  await using profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  await confine(profile);
  const page = await profile.newPage();
  const devTools = await profile.newCDPSession(page);
  const obstacles = async () =>
    (await devTools.send('Page.getInstallabilityErrors')).installabilityErrors;

  await page.goto(`${baseURL}/office/`);
  expect(await obstacles(), 'a page with no manifest').not.toEqual([]);

  await page.goto(`${baseURL}/app/sign-in`);
  expect(await obstacles()).toEqual([]);
  const { data } = await devTools.send('Page.getAppManifest');
  const themeColor = page.locator('meta[name=theme-color]');
  await expect(themeColor).toHaveAttribute('content', JSON.parse(data!).theme_color);
});

test('offline, the app opens after a reload and at any address', async ({
  page,
  context,
  agency,
}) => {
  const venue = await agency.addVenue({ prefecture: '39' });
  const posting = await agency.addPosting({ venueId: venue.id, title: 'Kept for the basement' });
  const worker = await agency.addWorker();
  await worker.api.PATCH('/me/preferences', { body: { prefecture: '39' } });
  await signIn(page, worker);
  await waitForServiceWorker(page);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('cache'))).toContain(posting.id);

  await context.setOffline(true);
  await page.reload();
  await expect(text(page, /Hello, /)).toBeVisible();

  await openTab(page, 'Search');
  await page.reload();
  await expect(card(page, posting.title)).toBeVisible();

  await page.goto(`/app/postings/${posting.id}`);
  await expect(text(page, 'Connect to continue')).toBeVisible();

  // The router writes Home's address itself, and without its last slash it would be out of scope.
  await page.goto('/app/search');
  await openTab(page, 'Home');
  await expect(page).toHaveURL('/app/');
});

test('the service worker keeps the app’s files, and never a reply of the API', async ({
  page,
  agency,
}) => {
  await page.goto('/app/');
  await waitForServiceWorker(page);
  const beforeUse = await cachedPaths(page);
  const answeredByWorker: string[] = [];
  page.on('response', (response) => {
    if (response.fromServiceWorker()) answeredByWorker.push(new URL(response.url()).pathname);
  });

  await signIn(page, await agency.addWorker());
  expect(await cachedPaths(page)).toEqual(beforeUse);
  await page.goto('/applications');

  expect(answeredByWorker).toContain('/app/');
  expect([...beforeUse, ...answeredByWorker].filter((path) => !path.startsWith('/app/'))).toEqual(
    [],
  );
});

test('a new release replaces the old one when the app is opened', async ({ page, baseURL }) => {
  using proxy = await startReleaseProxy(baseURL!);
  await page.goto(`${proxy.origin}/app/`);
  await waitForServiceWorker(page);

  proxy.release('Next');
  await page.goto(`${proxy.origin}/app/`, { waitUntil: 'commit' });

  await expect(page).toHaveTitle('Next');
});

test('a new release waits for the next start once the app is in use', async ({ page, baseURL }) => {
  using proxy = await startReleaseProxy(baseURL!);
  await page.goto(`${proxy.origin}/app/`);
  await waitForServiceWorker(page);
  await page.reload();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill('half-typed@');
  const oldWorker = await page.evaluateHandle(() => navigator.serviceWorker.controller);

  proxy.release('Next');
  await returnToApp(page);
  await page.waitForFunction((old) => navigator.serviceWorker.controller !== old, oldWorker);
  await waitForServiceWorker(page);

  await expect(field(page, 'Email')).toHaveValue('half-typed@');
  await page.reload();
  await expect(page).toHaveTitle('Next');
});
