import { formatDay, formatFullDay } from '@single-shift/words';
import { addDays, addMonths, monthStartOf } from '@single-shift/rules';
import { ordersAt } from '../../apps/server/test/support/import.ts';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { download, follow, pickFile, press, row, signIn, viaDialog } from './steps.ts';

/** Later than any other test's postings. */
const DAY = addMonths(monthStartOf(inDays(0)), 3);

test('an order sheet is mapped, mended and imported, and a second import adds nothing', async ({
  page,
  agency,
}) => {
  const { name } = await agency.addVenue({ name: '取込ホテル' });
  const orders = (勤務日) =>
    ordersAt(
      name,
      { 勤務日: DAY, タイトル: '取込 配膳' },
      { 勤務日, タイトル: '取込 洗い場' },
    ).replace('タイトル', '案件');
  await signIn(page, await agency.addStaff('coordinator'), '/postings/import');
  expect((await download(page, 'Download the template')).toString()).toContain(
    'title,venue,category',
  );

  await pickFile(page, orders('4/1'));
  await expect(row(page, 'There is no column for “Title”')).toBeVisible();
  await page.getByLabel('案件').selectOption('Title');
  await expect(row(page, 'Row 3')).toContainText(/勤務日.*4\/1.*Date has no year/);
  await expect(page.getByRole('button', { name: 'Publish 1' })).toBeDisabled();

  await pickFile(page, orders(DAY));
  await press(page, 'Publish 2');
  await expect(page.getByRole('region', { name: formatDay(DAY, 'en') })).toContainText(
    /0\/3取込 洗い場/,
  );

  await follow(page, 'Import');
  await pickFile(page, orders(DAY));
  await expect(page.getByText('Every posting in this file is already there.')).toBeVisible();
});

test('a template adds a role to an event, which is then copied to two dates', async ({
  page,
  agency,
}) => {
  const venue = await agency.addVenue({ name: '雛形ホテル' });
  const cloakroom = await agency.addPosting({
    venueId: venue.id,
    title: '雛形 クローク',
    slots: 2,
  });
  const service = await agency.addPosting({
    venueId: venue.id,
    date: addDays(DAY, 7),
    eventName: '祝賀会',
  });
  await signIn(page, await agency.addStaff('coordinator'), `/postings/${cloakroom.id}`);
  await viaDialog(page, page, 'Save as template', { Name: 'いつものクローク' });

  await page.goto(`/office/postings/${service.id}`);
  await follow(page, '祝賀会');
  await follow(page, 'Add a role');
  await press(page, 'Start from a template');
  await press(row(page, 'いつものクローク'), 'Use');
  await press(page, 'Publish');
  await follow(page, '祝賀会');
  await expect(row(page, '雛形 クローク')).toContainText('0 / 2');

  await press(page, 'Copy to other dates');
  for (const days of [14, 21]) await press(page, formatFullDay(addDays(DAY, days), 'en'));
  await press(page, 'Copy');
  await expect(page.getByText('Postings made: 4.')).toBeVisible();
  await page.goto(`/office/postings/week?date=${addDays(DAY, 14)}`);
  await follow(page, 'Next week');
  await expect(page.getByRole('region', { name: formatDay(addDays(DAY, 21), 'en') })).toContainText(
    '祝賀会 0/5',
  );
});

test('the audit log links to a posting that was made, and not to a copy of several', async ({
  page,
  agency,
}) => {
  const posting = await agency.addPosting();
  await agency.api.POST('/staff/postings/{id}/copies', {
    params: { path: posting },
    body: { dates: [DAY] },
  });
  await signIn(page, await agency.addStaff('admin'), '/audit');

  await expect(row(page, 'Made a posting').first().getByRole('link')).toHaveText(posting.id);
  await expect(row(page, 'Copied postings').first()).toBeVisible();
  await expect(row(page, 'Copied postings').getByRole('link')).toHaveCount(0);
});
