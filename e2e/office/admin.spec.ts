import { uniqueEmail } from '../../apps/server/test/support/samples.ts';
import { expect, test } from '../support/test.ts';
import { fill, open, press, REASON, row, signIn, viaDialog } from './steps.ts';

test('an admin adds staff and changes the settings, and the audit log says so', async ({
  page,
  agency,
}) => {
  await signIn(page, await agency.addStaff('admin'), '/staff');
  await viaDialog(page, page, 'Add staff', {
    Name: 'New Starter',
    Email: uniqueEmail(),
    Password: 'long enough',
  });
  await viaDialog(page, row(page, 'New Starter'), 'Disable');
  await expect(row(page, 'New Starter')).toContainText('Disabled');

  await open(page, 'Settings');
  await fill(page, { Name: 'Hitohi Agency', 'Contact instructions': 'Call us.' });
  await press(page, 'Save');
  await expect(page.getByText('Saved')).toBeVisible();
  await open(page, 'Audit log');

  await expect(page.getByRole('row')).toContainText([
    /小林 恵Changed the settings/,
    /Disabled staff/,
    /Added staff/,
  ]);
  expect((await agency.api.GET('/agency')).data).toMatchObject({
    name: 'Hitohi Agency',
    contactInstructions: 'Call us.',
  });
});

test('a worker is found, given points and a reset code, and their mail can be read', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker({ familyName: '探索', kana: 'タンサク ハナコ' });
  await worker.book((await agency.addPosting()).id);
  await signIn(page, await agency.addStaff('admin'), '/workers');
  await page.getByRole('searchbox').fill('たんさく');
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.getByRole('link', { name: '探索 花子' }).click();

  await viaDialog(page, page, 'Adjust points', { Points: '120', [REASON]: 'Thanks' });
  await viaDialog(page, page, 'Issue a reset code');
  await viaDialog(page, page, 'End their sessions');
  expect((await worker.api.GET('/me')).response.status).toBe(401);

  await expect(page.getByRole('heading', { name: 'Points: 120' })).toBeVisible();
  await expect(page.getByText(/Reset code \d{8}/)).toBeVisible();
  await open(page, 'Mail');
  await expect(row(page, worker.email)).toContainText('シフトが確定しました');
});

test('payroll is offered only what it may do, and signs out', async ({ page, agency }) => {
  const { id } = await agency.addPosting();
  await (await agency.addWorker()).apply(id);
  await signIn(page, await agency.addStaff('payroll'), `/postings/${id}`);

  await expect(row(page, '佐藤')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
  await expect(page.getByRole('navigation')).not.toContainText(/ID review|Staff|Settings/);
  await press(page, '日本語');
  await press(page, 'ログアウト');
  await expect(page.getByRole('button', { name: 'ログイン' })).toBeVisible();
});
