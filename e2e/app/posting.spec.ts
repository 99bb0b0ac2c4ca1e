import { formatShiftTime } from '@single-shift/words';
import { PASSWORD, uniqueEmail } from '../../apps/server/test/support/samples.ts';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { button, card, checkbox, enterCredentials, fillProfile, signIn, text } from './steps.ts';

const heading = (page, name: string) => page.getByRole('heading', { name, exact: true });

test('several dates are applied for at once, each with its own result', async ({
  page,
  agency,
}) => {
  const job = { title: 'Three-day fair', venueId: (await agency.addVenue()).id, slots: 1 };
  const dates = [];
  for (const day of [3, 4, 5, 6])
    dates.push(await agency.addPosting({ ...job, date: inDays(day) }));
  const [first, , taken, full] = dates;
  const rival = await agency.addWorker();
  await rival.apply(full.id);
  const row = (posting) => checkbox(page, new RegExp(`^${formatShiftTime(posting, 'en')}`));
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${first.id}`);

  await expect(row(full)).toBeDisabled();
  await expect(row(full)).toContainText('This shift is full.');
  for (const posting of dates.slice(1, 3)) await row(posting).click();
  await button(page, 'Apply for this date and 2 more').click();
  await expect(text(page, '¥21,000')).toBeVisible();
  await rival.apply(taken.id);
  await button(page, 'Apply').click();

  await expect(page.getByRole('dialog')).toContainText(
    /Applied for 2 of 3 dates.*Applied.*Applied.*Not applied.*This shift is full\./,
  );
  await button(page, 'Go to My shifts').click();
  await expect(card(page, job.title)).toHaveCount(2);
});

test('a shared link takes someone new through sign-up, and then to its posting', async ({
  page,
  context,
  agency,
}) => {
  const { id, title } = await agency.addPosting({ title: 'Come with me' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, await agency.addWorker());
  await page.goto(`/app/postings/${id}`);
  await button(page, 'Share this shift').click();
  await button(page, 'Copy the link').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.evaluate(() => localStorage.clear());
  await page.goto(link);
  await expect(text(page, 'The shift that was shared with you')).toBeVisible();
  await button(page, 'Get started').click();
  await enterCredentials(page, { email: uniqueEmail(), password: PASSWORD });
  await button(page, 'Agree and sign up').click();
  await button(page, 'Not now').click();
  await page.reload();
  await fillProfile(page);

  await expect(heading(page, title)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, /^Hello, /)).toBeVisible();
  await page.reload();
  await expect(text(page, /^Hello, /)).toBeVisible();
});

test('a shared link takes a member through sign-in to its posting', async ({ page, agency }) => {
  const { id, title } = await agency.addPosting({ title: 'Saw this for you' });
  const worker = await agency.addWorker();
  await signIn(page, worker);
  await page.evaluate(() => localStorage.removeItem('session'));

  await page.goto(`/app/postings/${id}`);
  await button(page, 'Sign in').click();
  await enterCredentials(page, worker);
  await button(page, 'Sign in').click();

  await expect(heading(page, title)).toBeVisible();
  await expect(button(page, 'Apply for this shift')).toBeEnabled();
});
