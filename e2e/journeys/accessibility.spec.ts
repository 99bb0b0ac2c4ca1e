import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { bearer, callerAt, ok, signedIn } from '../../apps/server/test/support/caller.ts';
import { startServer } from '../../apps/server/test/support/server-process.ts';
import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { expect, test as base } from '../support/test.ts';

const APPS = path.join(import.meta.dirname, '../../apps');
const SIGNED_OUT = ['/welcome', '/sign-in', '/sign-up', '/reset-password'];
const FIRST_RUN = ['/push-prompt', '/profile-setup'];

const demoAccount = (handle) => ({ email: `${handle}@example.com`, password: 'demo-password' });

/** The demo, since an empty list hides most of what could be wrong. */
const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from it
  async baseURL({}, provide) {
    await using data = await fs.mkdtempDisposable(path.join(os.tmpdir(), 'single-shift-e2e-'));
    const server = await startServer('demo', { DATA_DIR: data.path });
    await provide(server.origin);
    await server.stop();
  },
});
test.setTimeout(900_000);

/** Read from the source, so that a new screen cannot be left out. */
async function appScreens() {
  const files = await fs.readdir(path.join(APPS, 'mobile/src/app'), { recursive: true });
  return files
    .filter((file) => file.endsWith('.tsx') && !/(_layout|\+not-found)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index|\.tsx/g, '')}`);
}

async function officePages() {
  const router = await fs.readFile(path.join(APPS, 'office/src/routes/router.ts'), 'utf8');
  const patterns = [...router.matchAll(/path: '(.+?)'/g)].map(([, pattern]) => pattern);
  expect(patterns).toHaveLength(router.match(/createRoute\(/g).length);
  return patterns;
}

/** Without a real record, only the screen's "not found" would be looked at. */
const addressOf = (pattern, ids) =>
  pattern.replace(/\[\w+\]|\$\w+/g, () => {
    const id = ids[pattern.split('/')[1]];
    if (!id) throw new Error(`Name a record of the demo with which to visit ${pattern}`);
    return id;
  });

const SPINNER = '[role=progressbar]:not([aria-valuenow]), .mantine-Loader-root';

function auditor(page) {
  const faults = [];
  page.on('response', (response) => {
    if (response.status() >= 403) faults.push(`${response.status()} from ${response.url()}`);
  });
  async function audit(screen) {
    await page.waitForLoadState('networkidle');
    // The one for a list's next page stays, below the fold.
    await expect(page.locator(SPINNER).filter({ visible: true }).first()).not.toBeInViewport();
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      // Colours fade from one scheme to the other.
      await page.waitForTimeout(250);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      for (const { id, impact, nodes } of violations) {
        if (impact === 'serious' || impact === 'critical')
          faults.push(`${screen} ${colorScheme} ${id}: ${nodes[0].html}`);
      }
    }
  }
  async function visit(address) {
    await page.goto(address);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await audit(address);
    // A guard that led elsewhere has left the screen unvisited.
    expect(new URL(page.url()).pathname.replace(/\/$/, '')).toBe(address.replace(/\/$/, ''));
  }
  const dialogsSeen = new Set();
  async function openDialog(opener) {
    const label = await opener.innerText();
    if (dialogsSeen.has(label)) return;
    dialogsSeen.add(label);
    await opener.click();
    const close = page.getByRole('dialog').getByRole('button', { name: 'Close' }).first();
    await expect(close).toBeVisible();
    await audit(`dialog "${label}"`);
    await close.click();
    await expect(close).toBeHidden();
  }
  return { faults, dialogsSeen, audit, visit, openDialog };
}

const firstId = async (caller, url) => (await ok(caller.get(url))).items[0].id;

async function demoRegular(baseURL) {
  const hanako = await signedIn(baseURL, demoAccount('hanako'));
  const booking = (await ok(hanako.get('/applications?section=confirmed'))).items.at(-1);
  return { hanako, booking };
}

test('axe finds no serious fault on any screen of the app, in light and dark', async ({
  page,
  baseURL,
}) => {
  const { faults, audit, visit, openDialog } = auditor(page);
  const { hanako, booking } = await demoRegular(baseURL);
  const workerIds = {
    postings: booking.postingId,
    day: booking.id,
    messages: booking.id,
    conditions: booking.id,
    earnings: await firstId(hanako, '/applications?section=completed'),
    videos: (await ok(hanako.get('/points/today'))).videos[0].id,
  };

  await page.setViewportSize({ width: 390, height: 844 });
  for (const screen of SIGNED_OUT) await visit(`/app${screen}`);
  await page.goto('/app/sign-in');
  await app.enterCredentials(page, demoAccount('new'));
  await app.button(page, 'Sign in').click();
  await expect(app.button(page, 'Not now')).toBeVisible();
  await audit('push prompt');
  await app.button(page, 'Not now').click();
  await visit('/app/profile-setup');
  await page.evaluate(() => localStorage.clear());
  await app.signIn(page, demoAccount('hanako'));
  for (const screen of await appScreens()) {
    if ([...SIGNED_OUT, ...FIRST_RUN].includes(screen)) continue;
    await visit(`/app${addressOf(screen, workerIds)}`);
  }
  await page.goto('/app/search');
  await openDialog(app.button(page, 'Filters'));
  await page.goto(`/app/postings/${await firstId(hanako, '/postings?eligibleOnly=true')}`);
  await openDialog(app.button(page, 'Apply for this shift'));

  expect(faults).toEqual([]);
});

test('axe finds no serious fault on any page of the office or its dialogs, in light and dark', async ({
  page,
  baseURL,
}) => {
  const { faults, dialogsSeen, audit, visit, openDialog } = auditor(page);
  const { booking } = await demoRegular(baseURL);
  await page.setViewportSize({ width: 1280, height: 800 });
  await visit('/office/');
  await office.signIn(page, demoAccount('admin'));
  const [cookie] = await page.context().cookies();
  const admin = callerAt(baseURL, bearer(cookie.value));
  const officeIds = {
    postings: booking.postingId,
    attendance: (await ok(admin.get('/staff/applications?status=confirmed&ended=true'))).items[0]
      .postingId,
    identity: (await ok(admin.get('/staff/identity'))).items[0].worker.id,
    workers: booking.userId,
    training: await firstId(admin, '/staff/training'),
  };
  for (const pattern of await officePages()) {
    await visit(`/office${addressOf(pattern, officeIds)}`);
    const openers = page.locator('main button[aria-haspopup=dialog]:enabled:visible');
    for (const opener of await openers.all()) await openDialog(opener);
  }
  await office.open(page, 'My account');
  await office.viaDialog(page, page, 'Set up', { Password: demoAccount('admin').password });
  await expect(page.getByRole('button', { name: 'Finish setup' })).toBeVisible();
  await audit('authenticator setup');

  expect([...dialogsSeen]).toContain('Add venue');
  expect(faults).toEqual([]);
});
