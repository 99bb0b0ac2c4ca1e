import { TRAINING } from '../../apps/server/test/support/samples.ts';
import { inDays, PAST_WEDDING, startingIn } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { fill, open, press, REASON, row, signIn, viaDialog } from './steps.ts';

test('a late notice appears on Today within seconds, with no reload', async ({ page, agency }) => {
  const worker = await agency.addWorker({ familyName: '遅井' });
  const booking = await worker.book((await agency.addPosting(startingIn(2))).id);
  await signIn(page, await agency.addStaff('coordinator'));
  const notices = page.getByRole('region', { name: 'Late and absence notices' });
  await expect(notices.getByRole('status')).toBeHidden();

  await worker.api.POST('/applications/{id}/late', {
    params: { path: booking },
    body: { minutes: 20 },
  });

  await expect(row(notices, '遅井')).toContainText('20 min late');
  await press(row(notices, '遅井'), 'Seen');
  await expect(row(notices, '遅井')).toBeHidden();
});

test("a crew's hours are entered, approved, corrected, and a wrong no-show reversed", async ({
  page,
  agency,
  daysAgo,
}) => {
  const { id } = await daysAgo(5, async () => {
    const posting = await agency.addPosting(PAST_WEDDING);
    for (const familyName of ['定時', '延長', '不在'])
      await (await agency.addWorker({ familyName })).book(posting.id);
    return posting;
  });
  await signIn(page, await agency.addStaff('coordinator'), `/attendance/${id}`);

  await fill(row(page, '延長'), { 'Check-out': '9:00' });
  await expect(row(page, '延長')).toContainText('Check-out must be after the start.');
  await fill(row(page, '延長'), { 'Check-out': '17:30' });
  await expect(row(page, '延長')).toContainText('¥9,10030 min over');
  await viaDialog(page, row(page, '不在'), 'No-show');
  await press(page, 'Approve selected ¥17,500');
  await expect(row(page, '延長')).toContainText('¥9,100Completed');

  await viaDialog(page, row(page, '定時'), 'Correct', {
    'Check-out': '16:00',
    [REASON]: 'Left early',
  });
  await expect(row(page, '定時')).toContainText('¥7,000Completed');
  await viaDialog(page, row(page, '不在'), 'Reverse', { [REASON]: 'Wrong person' });
  await viaDialog(page, row(page, '不在'), 'Add pay', {
    'Extra pay': '1000',
    [REASON]: 'With our apology',
  });
  await expect(row(page, '不在')).toContainText('¥9,400Completed');
});

test('payroll fails a payout, and pays in cash instead', async ({ page, agency, daysAgo }) => {
  const worker = await agency.addWorker({ familyName: '現金' });
  await worker.verify();
  await agency.approveAsPlanned(
    await daysAgo(5, async () => worker.book((await agency.addPosting(PAST_WEDDING)).id)),
  );
  await worker.api.POST('/payouts', {
    params: { header: { 'idempotency-key': 'once' } },
    body: {},
  });
  await signIn(page, await agency.addStaff('payroll'), '/payouts');

  await viaDialog(page, row(page, '現金'), 'Mark failed', { [REASON]: 'Account closed' });
  await page.goto(`/office/workers/${worker.id}`);
  await viaDialog(page, page, 'Pay in cash');
  await viaDialog(page, row(page, 'Cash'), 'Mark paid');

  await page.goto('/office/payouts?show=settled');
  await expect(row(page, '現金')).toHaveText([/¥8,400Paid/, /Failed.*Account closed/]);
});

test('a session is offered, and who attended a past one is recorded', async ({
  page,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker({ familyName: '受講' });
  const past = await daysAgo(5, async () => {
    const { data } = await agency.api.POST('/staff/training', {
      body: { ...TRAINING, startsAt: `${inDays(-1)}T10:00` },
    });
    await worker.api.POST('/training/{id}/book', { params: { path: data! } });
    return data!;
  });
  await signIn(page, await agency.addStaff('coordinator'), `/training/${past.id}`);

  await row(page, '受講').getByRole('checkbox').click();
  await expect(row(page, '受講').getByRole('checkbox')).toBeChecked();

  await open(page, 'Training');
  await press(page, 'Add session');
  await page.getByLabel('Category').selectOption({ label: 'Room cleaning' });
  await page.getByLabel('Prefecture').selectOption({ label: 'Nara' });
  await fill(page, { Capacity: '6', Start: `${inDays(3)}T14:00`, Place: 'Room 201' });
  await press(page, 'Save');
  await expect(row(page, 'Room 201')).toContainText('14:00–16:00');
});
