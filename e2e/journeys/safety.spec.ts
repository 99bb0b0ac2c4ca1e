import { BANK_ACCOUNT } from '../../apps/server/test/support/samples.ts';
import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { expect } from '../support/test.ts';
import { test } from '../support/two-screens.ts';

test('an injected script does not run, and fails the test that meets it', async ({ page }) => {
  await page.goto('/office/');

  await page.evaluate(() =>
    document.body.append(Object.assign(document.createElement('script'), { text: 'ran = true' })),
  );

  await expect
    .poll(() => test.info().errors[0]?.message)
    .toContain('script-src-elem stopped inline');
  expect(await page.evaluate(() => window.ran)).toBeUndefined();
  test.fail();
});

test('markup that people type stays text on the phone, in the office and in print', async ({
  phone,
  desk,
  agency,
}) => {
  const markup = (name) => `"><s>${name}</s>`;
  const venue = await agency.addVenue({ name: markup('venue'), employerName: markup('employer') });
  const posting = await agency.addPosting({
    venueId: venue.id,
    title: markup('title'),
    duties: [markup('duty')],
  });
  const worker = await agency.addWorker({ familyName: markup('name') });
  const params = { path: { id: (await worker.book(posting.id)).id } };
  await worker.api.POST('/applications/{id}/messages', {
    params,
    body: { body: markup('question') },
  });
  await agency.api.POST('/staff/applications/{id}/messages', {
    params,
    body: { body: markup('answer') },
  });
  async function expectAsText(page, address, name) {
    await page.goto(address);
    await expect(app.text(page, markup(name)).first()).toBeVisible();
    await expect(page.locator('s')).toHaveCount(0);
  }

  await app.signIn(phone, worker);
  await expectAsText(phone, `/app/postings/${posting.id}`, 'duty');
  await expectAsText(phone, `/app/messages/${params.path.id}`, 'answer');
  await expectAsText(phone, '/app/notifications', 'title');
  await expectAsText(phone, `/app/conditions/${params.path.id}`, 'employer');
  const notice = await app.printed(phone, () => app.button(phone, 'Print or save as PDF').click());
  for (const name of ['name', 'employer', 'duty']) expect(notice).toContain(markup(name));

  await office.signIn(desk, await agency.addStaff('coordinator'));
  await expectAsText(desk, '/office/', 'question');
  await expectAsText(desk, '/office/mail', 'title');
  await expectAsText(desk, `/office/postings/${posting.id}`, 'name');
  await expectAsText(desk, `/office/attendance/${posting.id}`, 'name');
  const roster = await app.printed(desk, () => office.press(desk, 'Print code and roster'));
  expect(roster).toContain(markup('name'));
});

test('the app saves no secret but its token, and that apart from the cache', async ({
  phone,
  agency,
}) => {
  const worker = await agency.addWorker();
  await worker.verify();
  await worker.book((await agency.addPosting({ title: 'Kept for offline' })).id);
  await worker.givePoints(500);
  const { data: exchange } = await worker.api.POST('/exchanges', {
    params: { header: { 'idempotency-key': 'once' } },
    body: { points: 500 },
  });
  await agency.api.POST('/staff/exchanges/{id}/fulfil', {
    params: { path: { id: exchange.id } },
    body: { code: 'MARKEDGIFT42' },
  });
  await phone.context().grantPermissions(['geolocation']);
  await phone.context().setGeolocation({ latitude: 35.1231, longitude: 139.6541 });

  await app.signIn(phone, worker);
  const located = phone.waitForResponse(/lat=35\.123/);
  await app.button(phone, 'Use my location').click();
  const { authorization } = (await located).request().headers();
  await app.openTab(phone, 'Points');
  await expect(app.text(phone, 'MARKEDGIFT42')).toBeVisible();
  await app.openTab(phone, 'Me');
  await app.button(phone, 'Bank account').click();
  await expect(app.text(phone, '••••321')).toBeVisible();

  const shownAt = Date.now();
  await app.returnToApp(phone);
  await expect
    .poll(() => phone.evaluate(() => JSON.parse(localStorage.cache).timestamp))
    .toBeGreaterThan(shownAt);
  const saved = JSON.stringify(await phone.context().storageState({ indexedDB: true }));
  expect(saved).toContain('Kept for offline');
  for (const secret of [worker.password, BANK_ACCOUNT.number, 'MARKEDGIFT42', '35.123', '139.654'])
    expect(saved.replaceAll(/T[\d:.]+Z/g, '')).not.toContain(secret);
  const holders = await phone.evaluate(
    (token) => Object.keys(localStorage).filter((key) => localStorage[key].includes(token)),
    authorization.replace('Bearer ', ''),
  );
  expect(holders).toEqual(['session']);
});
