import { install } from '../../apps/server/test/support/installation.ts';
import { startMailServer } from '../../apps/server/test/support/mail-server.ts';
import { expect, test as base } from '../support/test.ts';
import { open, press, row, signIn, viaDialog } from './steps.ts';

const test = base.extend({
  smtp: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from it
    async ({}, provide) => {
      await using smtp = await startMailServer();
      await provide(smtp);
    },
    { scope: 'worker' },
  ],
  installation: [
    async ({ smtp }, provide) => {
      await using installation = await install('embedded', smtp.settings);
      const server = await installation.start();
      const { stdout } = await installation.run('token add --name Tests --role admin');
      await provide({ ...server, adminToken: stdout.trim() });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

test('an admin sees the mail that was refused, dismisses one and retries the rest', async ({
  page,
  agency,
  smtp,
}) => {
  for (const familyName of ['青木', '井上', '上田']) {
    const worker = await agency.addWorker({ familyName });
    smtp.refusals.set(worker.email, [550]);
    await worker.book((await agency.addPosting()).id);
  }
  await expect.poll(async () => (await agency.api.GET('/staff/attention')).data.failedJobs).toBe(3);
  await signIn(page, await agency.addStaff('admin'), '/mail');
  await expect(page.getByText('Mail is sent through your mail server')).toBeVisible();

  await open(page, 'Failed jobs 3');
  await expect(row(page, '青木')).toContainText(/Sending a mail.*Given up.*550/);
  await viaDialog(page, row(page, '青木'), 'Dismiss');
  await expect(row(page, '青木')).toBeHidden();
  await press(page, 'Retry all shown');

  await expect(page.getByText('Nothing has failed.')).toBeVisible();
  await expect.poll(() => smtp.mails).toHaveLength(2);
});
