import { PAST_WEDDING } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import {
  button,
  card,
  choose,
  field,
  photoCard,
  pickListing,
  signIn,
  takePhoto,
  text,
} from './steps.ts';

test('a payout whose reply was lost is not made twice, retried at once or after a restart', async ({
  page,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker();
  await worker.verify();
  await agency.approveAsPlanned(
    await daysAgo(5, async () => worker.book((await agency.addPosting(PAST_WEDDING)).id)),
  );
  await signIn(page, worker);
  await page.goto('/app/earnings');
  await button(page, 'Get paid today').click();
  await expect(button(page, 'Request ¥8,400')).toBeEnabled();
  const replies: number[] = [];
  await page.route(/\/(payouts|earnings)/, async (route) => {
    if (route.request().method() === 'POST') replies.push((await route.fetch()).status());
    await route.abort();
  });

  for (const attempts of [[201], [201, 201]]) {
    await button(page, 'Request ¥8,400').click();
    await expect.poll(() => replies).toEqual(attempts);
    await expect(text(page, /could not be reached/)).toBeVisible();
  }
  await page.unrouteAll();
  await page.reload();

  await expect(card(page, '披露宴サービススタッフ')).toContainText('Requested');
  await expect(button(page, 'Get paid today')).toBeDisabled();
  expect((await worker.api.GET('/payouts')).data?.items).toHaveLength(1);
});

test('a failed upload keeps its photo for a retry, and a file that is no image is named', async ({
  page,
  agency,
}) => {
  await signIn(page, await agency.addWorker());
  await page.goto('/app/identity');
  await choose(page, 'My Number card');
  await expect(photoCard(page, 'Back')).toHaveCount(0);
  await page.route('**/uploads/id/**', (route) => route.abort(), { times: 1 });

  await takePhoto(page, 'Front');
  await expect(text(page, 'Your photo is still here')).toBeVisible();
  await expect(photoCard(page, 'Front').locator('img')).toHaveCount(1);
  await button(page, 'Retry upload').click();
  await expect(photoCard(page, 'Front')).toContainText('Uploaded');

  await takePhoto(page, 'Selfie', import.meta.filename);
  await expect(photoCard(page, 'Selfie')).toContainText('Send a JPEG, PNG or WebP image');
  await expect(button(page, 'Submit for review')).toBeDisabled();
});

test('a rejection shows its reason, with the way to send again', async ({ page, agency }) => {
  const worker = await agency.addWorker();
  await worker.submitId();
  await agency.api.POST('/staff/identity/{id}/reject', {
    params: { path: worker },
    body: { reason: 'Too dark' },
  });
  await signIn(page, worker);
  await page.goto('/app/identity');
  await expect(text(page, 'Your last ID was not accepted: Too dark')).toBeVisible();

  for (const side of ['Front', 'Selfie']) await takePhoto(page, side);
  await button(page, 'Submit for review').click();

  await expect(text(page, 'Your ID is under review')).toBeVisible();
});

test('Japan Post goes in by symbol and number, and a change needs the password', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await signIn(page, worker);
  await page.goto('/app/bank-account');
  await pickListing(page, 'bank', 'ゆうちょ銀行', /9900/);
  await field(page, 'Symbol').fill('14030');
  await field(page, 'Number').fill('12345671');
  await expect(text(page, 'The bank will see: ｻﾄｳ ﾊﾅｺ')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'ゆうちょ 四〇八 Ordinary ••••567')).toBeVisible();

  await button(page, 'Change account').click();
  await pickListing(page, 'bank', '9998', /Use code 9998/);
  await expect(text(page, /not in our list/)).toBeVisible();
  await pickListing(page, 'branch', '123', /Use code 123/);
  await field(page, 'Account number').fill('42');
  await button(page, 'Save').click();
  await expect(text(page, 'Password is required.').first()).toBeVisible();
  await field(page, 'Password').fill(worker.password);
  await button(page, 'Save').click();

  await expect(text(page, '9998 123 Ordinary ••••042')).toBeVisible();
});
