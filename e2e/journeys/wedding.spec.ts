import { randomUUID } from 'node:crypto';
import { unwrap } from '@single-shift/api-client';
import { addDays, instantAt, monthStartOf, sumOf } from '@single-shift/rules';
import { csv, HEADER } from '../../apps/server/test/support/import.ts';
import { ORIGINATOR, readZengin } from '../../apps/server/test/support/month-end.ts';
import { BANK_ACCOUNT } from '../../apps/server/test/support/samples.ts';
import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { inDays } from '../support/agency.ts';
import { test } from '../support/fake-camera.ts';
import { expect } from '../support/test.ts';

const LAST_OF_MONTH = addDays(monthStartOf(inDays(0)), -1);

/** Five hours each, which is too little to be taxed. */
const ROLES = [
  { title: '披露宴サービス', hourlyYen: 1400, slots: 28 },
  { title: 'バーカウンター', hourlyYen: 1600, slots: 8 },
  { title: 'クローク', hourlyYen: 1500, slots: 4 },
];
/** From 21:00 to 22:30 at ¥1,400, with a quarter more for the half hour after 22:00. */
const OVERRUN_YEN = 2100 + 175;
const ALL_PAY_YEN = sumOf(ROLES, (role) => 5 * role.hourlyYen * role.slots) + OVERRUN_YEN;
const EARLY_YEN = 2 * 7000 + OVERRUN_YEN;

function columnTotal(sheet: Buffer, header: string): number {
  const [headers, ...rows] = sheet
    .toString()
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  return sumOf(rows, (cells) => Number(cells[headers.indexOf(header)]));
}

test('a wedding of 40 goes from a spreadsheet to the bank file in at most 25 office actions', async ({
  desk,
  phone,
  agency,
  installation,
  showToCamera,
}) => {
  test.setTimeout(400_000);
  async function itIs(time: string) {
    const now = instantAt(LAST_OF_MONTH, time);
    await installation.setClockOffset(now.getTime() - Date.now());
    for (const screen of [desk, phone]) await screen.clock.setSystemTime(now);
  }

  await itIs('11:00');
  const venue = await agency.addVenue();
  await unwrap(agency.api.PUT('/staff/originator', { body: ORIGINATOR }));
  const workers = await Promise.all(
    Array.from({ length: 40 }, async (_, number) => {
      const worker = await agency.addWorker({ givenName: `花子${number + 10}`, gender: 'female' });
      if (number < 2) await worker.verify();
      else
        await unwrap(
          worker.api.PUT('/me/bank-account', { body: { ...BANK_ACCOUNT, number: String(number) } }),
        );
      return worker;
    }),
  );
  await itIs('14:00');
  await office.signIn(desk, await agency.addStaff('admin'));
  const counter = await office.countActions(desk);

  const crew = await test.step('import the orders, and 40 apply', async () => {
    const orders = ROLES.map(({ title, hourlyYen, slots }) => [
      title,
      venue.name,
      'ブライダル',
      LAST_OF_MONTH,
      '16時',
      '21時',
      0,
      `${hourlyYen}円`,
      slots,
      '山田家 披露宴',
      '○',
    ]);
    await office.open(desk, 'Postings');
    await office.follow(desk, 'Import');
    await office.pickFile(
      desk,
      csv([['発注書'], [...HEADER, 'イベント名', '日払いOK'], ...orders]),
    );
    await office.press(desk, 'Publish 3');
    await expect(desk.getByRole('link', { name: '山田家 披露宴 0/40' })).toBeVisible();

    const { items } = await unwrap(agency.api.GET('/staff/postings'));
    const slots = items.flatMap((posting, role) =>
      Array.from({ length: posting.slots }, () => ({ posting, role })),
    );
    return Promise.all(
      slots.map(async ({ posting, role }, number) => ({
        ...workers[number],
        role,
        booking: await workers[number].apply(posting.id),
      })),
    );
  });
  const [scanner, ...others] = crew;

  await test.step('confirm them', async () => {
    await office.follow(desk, /^山田家 披露宴/);
    await desk.getByLabel('Select all 40 waiting').check();
    await office.press(desk, 'Confirm 40');
    await expect(desk.getByText('Done for 40.')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('print the codes, and everyone clocks in and out', async () => {
    await itIs('15:45');
    await office.follow(desk, 'Roster');
    const codes = (
      await app.printed(desk, () => office.press(desk, 'Print code and roster'))
    ).match(/\b\d{6}\b/g);
    const sheets = await desk.evaluate(() => window.printedSource);
    await showToCamera(sheets.match(/<svg.*?<\/svg>/gs)[scanner.role]);
    const typeCodes = (direction) =>
      Promise.all(
        others.map(({ api, role, booking }) =>
          unwrap(
            api.POST('/applications/{id}/clock', {
              params: { path: booking },
              body: { direction, code: codes[role] },
            }),
          ),
        ),
      );

    await typeCodes('in');
    await app.signIn(phone, scanner);
    await app.card(phone, 'Next shift').click();
    await app.button(phone, 'Clock in').click();
    await expect(app.text(phone, /Clocked in at/)).toBeVisible();

    // A minute that has begun is paid whole.
    await itIs('20:59');
    await typeCodes('out');
    await itIs('22:29');
    await app.button(phone, 'Clock out').click();
    await expect(app.text(phone, 'Clocked out at 22:29')).toBeVisible();
  });

  await test.step('approve the hours', async () => {
    // The page reads its clock every 15 seconds, so it may not know yet that the evening has come.
    await expect(office.row(desk, '花子10')).toContainText(/¥9,275.*1 h 30 min over/, {
      timeout: 30_000,
    });
    await office.press(desk, `Approve selected ¥${ALL_PAY_YEN.toLocaleString('en-US')}`);
    await expect(office.row(desk, 'Completed')).toHaveCount(40, { timeout: 60_000 });
  });

  await test.step('pay two that night', async () => {
    for (const { api } of crew.slice(0, 2)) {
      await unwrap(
        api.POST('/payouts', { params: { header: { 'idempotency-key': randomUUID() } }, body: {} }),
      );
    }
    await office.open(desk, 'Payouts');
    for (const name of ['花子10', '花子11']) {
      await office.press(office.row(desk, name), 'Start transfer');
      await office.viaDialog(desk, office.row(desk, name), 'Open transfer');
    }
  });

  await itIs('24:30');
  await office.open(desk, 'Month end');
  await office.viaDialog(desk, desk, 'Close the month');
  const { transfers, totalYen } = readZengin(await office.download(desk, 'Download'));
  const ledgerYen = columnTotal(await office.download(desk, 'Wage ledger'), 'Take-home');

  expect(new Set(transfers.map(({ number }) => number)).size).toBe(38);
  expect(ledgerYen).toBe(ALL_PAY_YEN);
  expect(totalYen).toBe(ledgerYen - EARLY_YEN);
  expect(counter.actions).toBeGreaterThan(15);
  expect(counter.actions).toBeLessThanOrEqual(25);
  test.info().annotations.push({ type: 'office actions', description: String(counter.actions) });
});
