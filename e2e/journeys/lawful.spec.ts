import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { inDays } from '../support/agency.ts';
import { expect } from '../support/test.ts';
import { test } from '../support/two-screens.ts';

test('a 16-year-old sees only lawful shifts, brings two papers, and gets a notice', async ({
  phone,
  desk,
  agency,
}) => {
  const venueId = (await agency.addVenue({ prefecture: '31' })).id;
  const lunch = await agency.addPosting({ venueId, title: 'Lunch service' });
  await agency.addPosting({ venueId, title: 'Late banquet', startTime: '18:00', endTime: '22:01' });
  await app.signIn(
    phone,
    await agency.addWorker({ familyName: '十六', birthDate: inDays(-16.5 * 366) }),
  );
  await expect(app.text(phone, '0 min of 40 h used')).toBeVisible();

  await app.searchIn(phone, 'Tottori');
  await expect(app.card(phone, 'Lunch service')).toBeVisible();
  await expect(app.card(phone, 'Late banquet')).toBeHidden();
  await phone.getByRole('checkbox', { name: 'Only shifts I can take' }).click();
  await app.card(phone, 'Late banquet').click();
  await expect(app.text(phone, 'Under-18s cannot work between 22:00 and 05:00.')).toBeVisible();
  await app.button(phone, 'Back').click();
  await app.card(phone, 'Lunch service').click();
  await app.apply(phone);
  await expect(app.text(phone, "Guardian's written consent")).toBeVisible();

  await office.signIn(desk, await agency.addStaff('coordinator'), `/postings/${lunch.id}`);
  await office.press(desk, 'Confirm');
  await desk.getByLabel('Age certificate').check();
  await desk.getByLabel("Guardian's written consent").check();
  await office.press(desk.getByRole('dialog'), 'Confirm');
  await office.press(desk, 'Notice');
  expect(await app.printed(desk, () => desk.getByRole('menuitem').click())).toMatch(
    /労働条件通知書[^]*十六 花子[^]*¥1,400 an hour/,
  );

  await phone.goto('/app/');
  await expect(app.card(phone, 'Next shift')).toBeVisible();
  await phone.context().setOffline(true);
  await app.card(phone, 'Next shift').click();
  await app.button(phone, 'Notice of working conditions').click();
  await expect(app.text(phone, 'It is not renewed.')).toBeVisible();
  expect(
    await app.printed(phone, () => app.button(phone, 'Print or save as PDF').click()),
  ).toContain('更新はしない');
});

test('a student on a visa declares another job, and a school holiday lifts the limit', async ({
  phone,
  desk,
  agency,
}) => {
  const student = await agency.addWorker({ workStatus: 'hour_limited' });
  await student.api.PUT('/me/other-jobs', {
    body: { dates: [inDays(1), inDays(2)], minutes: 480 },
  });
  const posting = await agency.addPosting();
  await app.signIn(phone, student);

  await app.card(phone, '16 h of 28 h used').click();
  await expect(phone.getByRole('checkbox', { checked: true })).toBeInViewport({ ratio: 1 });
  await app.button(phone, /^Enter other jobs/).click();
  await app.choose(phone, '8');
  await app.button(phone, 'Save').click();
  await expect(app.text(phone, '4 h left')).not.toHaveCount(0);
  await phone.goto(`/app/postings/${posting.id}`);
  await expect(app.text(phone, '24 h of 28 h used, and this shift is 5 h.')).toBeVisible();
  await expect(app.button(phone, 'Apply for this shift')).toBeDisabled();

  await office.signIn(desk, await agency.addStaff('coordinator'), `/workers/${student.id}`);
  await office.viaDialog(desk, desk, 'Record a school holiday', {
    'First day': inDays(0),
    'Last day': inDays(20),
  });
  await phone.reload();
  await app.apply(phone);
  await expect(app.text(phone, 'Residence card that permits this work')).toBeVisible();

  await desk.reload();
  await office.press(desk, 'Confirm');
  await office.fill(desk, { 'Residence card expiry': inDays(2) });
  await desk.getByLabel('The card permits this work').check();
  await office.press(desk.getByRole('dialog'), 'Confirm');
  await expect(desk.getByText("This is past the residence card's expiry")).toBeVisible();
  await office.fill(desk, { 'Residence card expiry': inDays(300) });
  await office.press(desk.getByRole('dialog'), 'Confirm');
  await expect(office.row(desk, posting.title)).toContainText('Confirmed');
});

test('a changed shift is phoned round until it is answered, and can be accepted or left', async ({
  phone,
  desk,
  agency,
}) => {
  const posting = await agency.addPosting({ title: 'Moving feast' });
  const worker = await agency.addWorker({ familyName: '変更' });
  await worker.book(posting.id);
  async function move(values) {
    await desk.goto(`/office/postings/${posting.id}/edit`);
    await office.fill(desk, values);
    await expect(desk.getByText('No under-18s can apply.')).toBeVisible();
    await office.press(desk, 'Save');
    await expect(office.row(desk, '変更')).toContainText('Change not yet accepted');
  }
  await office.signIn(desk, await agency.addStaff('coordinator'));
  await move({ 'Start time': '18:00', 'End time': '23:00' });
  await office.open(desk, 'Today');
  const toPhone = office.row(desk.getByRole('region', { name: 'To phone' }), '変更');
  await expect(toPhone).toContainText('Has not seen the change');

  await app.signIn(phone, worker);
  await app.card(phone, 'Next shift').click();
  await expect(app.text(phone, 'Start time: 10:00 → 18:00')).toBeVisible();
  await app.button(phone, 'Accept the change').click();
  await expect(app.button(phone, 'Cancel shift')).toBeVisible();
  await desk.reload();
  await expect(desk.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(toPhone).toBeHidden();

  await move({ 'Start time': '21:00' });
  await app.returnToApp(phone);
  await app.button(phone, 'Leave this shift').click();
  await app.button(phone, 'Yes, leave').click();
  await expect(app.text(phone, 'Cancelled')).toBeVisible();
  await phone.goto('/app/shifts?section=cancelled');
  await expect(app.text(phone, 'Compensation ¥7,350')).toBeVisible();
});

test('a wedding is cut and then cancelled at the cost shown, and the crew is paid', async ({
  phone,
  desk,
  agency,
}) => {
  const posting = await agency.addPosting({ title: 'Called off' });
  const crew = [await agency.addWorker(), await agency.addWorker(), await agency.addWorker()];
  for (const worker of crew) await worker.book(posting.id);
  await crew[0].verify();
  await office.signIn(desk, await agency.addStaff('coordinator'), `/postings/${posting.id}`);
  const dialog = desk.getByRole('dialog');

  await office.press(desk, 'Cut head count');
  await office.fill(dialog, { 'Number of slots': '2', [office.REASON]: 'Fewer guests' });
  await expect(dialog).toContainText('This costs ¥7,000 in compensation, to 1 confirmed.');
  await office.press(dialog, 'Cut head count');
  await expect(dialog).toBeHidden();
  await office.press(desk, 'Cancel posting');
  await office.fill(dialog, { [office.REASON]: 'The couple called it off' });
  await expect(dialog).toContainText('This costs ¥14,000');
  await office.press(dialog, 'Cancel posting');
  await expect(office.row(desk, 'Compensation ¥7,000')).toHaveCount(3);

  await app.signIn(phone, crew[0]);
  await phone.goto('/app/shifts?section=cancelled');
  await app.card(phone, 'Called off').click();
  await expect(app.text(phone, /^Compensation$/)).not.toHaveCount(0);
  await phone.goto('/app/earnings');
  await app.button(phone, 'Get paid today').click();
  await app.button(phone, 'Request ¥7,000').click();
  await expect
    .poll(async () => (await crew[0].api.GET('/payouts')).data.items)
    .toMatchObject([{ netYen: 7000 }]);
});

test('an admin enters next year’s tables, and the overtaken posting is flagged', async ({
  desk,
  agency,
}) => {
  await agency.addPosting({
    venueId: (await agency.addVenue({ prefecture: '36' })).id,
    title: 'Overtaken tea',
  });
  await office.signIn(desk, await agency.addStaff('admin'), '/compliance');

  await office.press(desk, 'Add a minimum wage');
  await desk.getByLabel('Prefecture').selectOption({ label: 'Tokushima' });
  await office.fill(desk, { 'In force from': inDays(2), 'Hourly pay': '1,450' });
  await office.press(desk, 'Save');
  await expect(desk.getByRole('dialog')).toBeHidden();
  await office.viaDialog(desk, desk, 'Add a tax table', { 'In force from': '2099-01-01' });

  await expect(desk.getByText('Payments from 1 Jan 2099')).toBeVisible();
  await desk.getByRole('link', { name: 'Overtaken tea' }).click();
  await expect(desk.getByRole('alert')).toContainText('risen to ¥1,450');
});
