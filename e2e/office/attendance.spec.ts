import { instantAt } from '@single-shift/rules';
import { PAST_WEDDING } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { press, row, signIn } from './steps.ts';

test('Select all reaches a crew that is longer than a page', async ({ page, agency, daysAgo }) => {
  const slots = 101;
  const { id } = await daysAgo(5, async () => {
    const posting = await agency.addPosting({ ...PAST_WEDDING, slots, autoConfirm: 'all' });
    for (let booked = 0; booked < slots; booked++)
      await (await agency.addWorker()).apply(posting.id);
    return posting;
  });
  await signIn(page, await agency.addStaff('coordinator'), `/attendance/${id}`);

  await press(page, 'Select all');

  await expect(page.getByRole('heading', { name: '101 selected' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve selected ¥848,400' })).toBeEnabled();
});

test('a dialog says why it was refused, also when the cause is none of its fields', async ({
  page,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker({ familyName: '連勤' });
  const { date } = PAST_WEDDING;
  const [lunch, dinner] = await daysAgo(5, async () => [
    await worker.book((await agency.addPosting({ date, startTime: '10:00', endTime: '14:00' })).id),
    await worker.book((await agency.addPosting({ date, startTime: '14:00', endTime: '17:00' })).id),
  ]);
  await agency.approveAsPlanned(lunch);
  const [checkIn, checkOut] = ['10:00', '14:30'].map((time) => instantAt(date, time).toISOString());
  await worker.api.POST('/applications/{id}/dispute', {
    params: { path: lunch },
    body: { checkIn, checkOut, breakMinutes: 0, reason: '片付けが延びた' },
  });
  await agency.approveAsPlanned(dinner);
  await signIn(page, await agency.addStaff('coordinator'), '/attendance');

  await press(row(page, '片付けが延びた'), 'Uphold');
  await press(page.getByRole('dialog'), 'Uphold');

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Check-out overlaps hours already approved',
  );
});
