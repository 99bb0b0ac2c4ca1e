import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { inDays, PAST_WEDDING, startingIn } from '../support/agency.ts';
import { expect } from '../support/test.ts';
import { test } from '../support/two-screens.ts';

test('many are confirmed at once with a result for each, and the crew and office talk', async ({
  phone,
  desk,
  agency,
}) => {
  const posting = await agency.addPosting({ title: 'Talkative banquet' });
  const worker = await agency.addWorker({ familyName: '会話' });
  const minor = await agency.addWorker({ familyName: '未成', birthDate: inDays(-16.5 * 366) });
  for (const each of [worker, minor, await agency.addWorker()]) await each.apply(posting.id);
  await office.signIn(desk, await agency.addStaff('coordinator'), `/postings/${posting.id}`);

  await desk.getByLabel('Select all 3 waiting').check();
  await office.press(desk, 'Confirm 3');
  await expect(desk.getByRole('alert')).toContainText(
    /Done for 2, and not for 1:.*未成 花子: The agency must first see/,
  );
  await office.viaDialog(desk, desk, 'Announce', { Message: 'Use the B2 door.' });

  await app.signIn(phone, worker);
  await app.card(phone, 'Next shift').click();
  await app.button(phone, /^Messages/).click();
  await expect(app.text(phone, 'Use the B2 door.')).toBeVisible();
  await app.field(phone, 'Message').fill('Is there a lift?');
  await app.button(phone, 'Send').click();
  await expect(app.field(phone, 'Message')).toBeEmpty();

  await office.open(desk, 'Today');
  await office.viaDialog(desk, office.row(desk, 'Is there a lift?'), 'Messages', {
    Message: 'Yes, on the left.',
  });
  await expect(office.row(desk, 'Is there a lift?')).toBeHidden();
  await expect(app.text(phone, 'Yes, on the left.')).toBeVisible();
});

test('a replacement is booked mid-shift from a phone, and clocks in with the typed code', async ({
  phone,
  desk,
  agency,
  daysAgo,
}) => {
  const posting = await daysAgo(2, () =>
    agency.addPosting({ title: 'Short-handed', ...startingIn(-1) }),
  );
  const worker = await agency.addWorker({ familyName: '代打' });
  await desk.setViewportSize({ width: 390, height: 844 });
  await office.signIn(desk, await agency.addStaff('coordinator'), `/attendance/${posting.id}`);

  await office.press(desk, 'Book a replacement');
  await desk.getByRole('combobox', { name: 'Worker' }).fill('代打');
  await desk.getByRole('option', { name: '代打' }).click();
  await desk.getByLabel('The worker has agreed to these terms').check();
  await office.press(desk.getByRole('dialog'), 'Book a replacement');
  await expect(office.row(desk, '代打')).toContainText('Not in');
  const sheet = await app.printed(desk, () => office.press(desk, 'Print code and roster'));
  expect(sheet).toContain('代打 花子');

  await app.signIn(phone, worker);
  await app.card(phone, 'Next shift').click();
  await app.button(phone, 'Clock in').click();
  await app.field(phone, '6-digit code').fill(/\b\d{6}\b/.exec(sheet)[0]);
  await phone.getByRole('dialog').getByRole('button', { name: 'Clock in' }).click();
  await expect(app.text(phone, /Clocked in at/)).toBeVisible();
  await expect(office.row(desk, '代打')).not.toContainText('Not in');
});

test('after a shift: a dispute, an answer, a private report, a regular and a suspension', async ({
  phone,
  desk,
  agency,
  daysAgo,
}) => {
  const worker = await agency.addWorker({ familyName: '異議' });
  const booking = await daysAgo(5, async () =>
    worker.book((await agency.addPosting(PAST_WEDDING)).id),
  );
  await office.signIn(desk, await agency.addStaff('admin'), `/attendance/${booking.postingId}`);
  await office.viaDialog(desk, desk, 'Set times', { 'Check-out': '1630' });
  await office.press(desk, 'Approve selected ¥7,700');
  await office.press(desk, 'Mark regular');

  await app.signIn(phone, worker);
  await phone.goto(`/app/earnings/${booking.id}`);
  await app.button(phone, 'These hours are wrong').click();
  await app.field(phone, 'Check-out').fill('1700');
  await app.field(phone, 'Reason').fill('I stayed to the end');
  await app.button(phone, 'Ask the agency to check').click();
  await app.button(phone, 'No').click();
  await expect(app.text(phone, 'Thank you for your answer.')).toBeVisible();
  await app.button(phone, 'Report harassment or an injury').click();
  await app.choose(phone, 'Injury');
  await app.field(phone, 'What happened').fill('A cut from a glass');
  await app.button(phone, 'Send in private').click();
  await expect(app.text(phone, 'Your report has been received.')).toBeVisible();

  await office.open(desk, 'Attendance');
  await office.viaDialog(desk, office.row(desk, 'I stayed to the end'), 'Uphold');
  await office.open(desk, 'Private reports');
  await office.press(office.row(desk, '異議'), 'Read');
  await expect(desk.getByRole('dialog')).toContainText('A cut from a glass');
  await office.press(desk, 'Mark as dealt with');
  await desk.goto(`/office/workers/${worker.id}`);
  await expect(desk.getByRole('button', { name: 'Unmark regular' })).toBeVisible();
  await office.viaDialog(desk, desk, 'Suspend applying', {
    'Last day': inDays(7),
    [office.REASON]: 'Until it heals',
  });

  await phone.reload();
  await expect(app.text(phone, 'Corrected as you asked')).toBeVisible();
  await phone.goto('/app/me');
  await expect(app.text(phone, '1 worked')).toBeVisible();
  await expect(app.text(phone, /suspended until.*Until it heals/)).toBeVisible();
});
