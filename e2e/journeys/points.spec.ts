import { instantAt } from '@single-shift/rules';
import { VIDEO_FILE } from '../../apps/server/test/support/samples.ts';
import * as app from '../app/steps.ts';
import * as office from '../office/steps.ts';
import { inDays } from '../support/agency.ts';
import { expect } from '../support/test.ts';
import { test } from '../support/two-screens.ts';

test('a video and a quiz from the office earn a gift code on the phone', async ({
  phone,
  desk,
  agency,
}) => {
  const worker = await agency.addWorker({ familyName: '点数' });
  await worker.givePoints(450);
  await office.signIn(desk, await agency.addStaff('coordinator'), '/points');
  await office.press(desk, 'Upload video');
  await office.fill(desk, { Title: 'Carrying a tray', Points: '45' });
  await desk.getByLabel('The video file').setInputFiles(VIDEO_FILE);
  await office.press(desk.getByRole('dialog'), 'Upload video');
  await expect(office.row(desk, 'Carrying a tray')).toContainText('4 s');
  await office.press(desk, 'Schedule quiz');
  await office.fill(desk, {
    Question: 'Which side?',
    Choices: 'Left\nRight',
    Explanation: 'Glasses stand there.',
  });
  await desk.getByLabel('Right answer').selectOption({ label: 'Right' });
  await office.press(desk, 'Save');
  await expect(office.row(desk, 'Which side?')).toBeVisible();

  await app.signIn(phone, worker);
  await app.openTab(phone, 'Points');
  await app.button(phone, /Carrying a tray/).click();
  await app.button(phone, 'Play').click();
  await expect(app.text(phone, 'You earned 45 points.')).toBeVisible();
  await app.button(phone, 'Done').click();
  await app.button(phone, /Today's quiz/).click();
  await expect(app.text(phone, 'The daily cap of 50 trims this to 5 points.')).toBeVisible();
  await app.choose(phone, 'Right');
  await app.button(phone, 'Answer').click();
  await expect(app.text(phone, 'Glasses stand there.')).toBeVisible();
  await app.button(phone, 'Done').click();
  await app.button(phone, 'Exchange').click();
  await app.button(phone, 'Exchange 500 pt').click();
  await expect(app.text(phone, 'Pending')).toBeVisible();

  await desk.reload();
  await office.viaDialog(desk, office.row(desk, '点数'), 'Give code', { 'Gift code': 'AB12-CD34' });
  await office.viaDialog(desk, office.row(desk, 'Carrying a tray'), 'Retire');
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.returnToApp(phone);
  await app.button(phone, 'Copy code').click();

  await expect(app.button(phone, 'Copied')).toBeVisible();
  expect(await phone.evaluate(() => navigator.clipboard.readText())).toBe('AB12-CD34');
  await expect(app.button(phone, /Carrying a tray/)).toBeHidden();
});

test('a promotion shows its reach, and opens the search that it was aimed by', async ({
  phone,
  desk,
  agency,
  installation,
}) => {
  await installation.setClockOffset(instantAt(inDays(0), '12:00').getTime() - Date.now());
  try {
    const worker = await agency.addWorker();
    await worker.api.PATCH('/me/preferences', { body: { pushPromo: true, prefecture: '39' } });
    await office.signIn(desk, await agency.addStaff('coordinator'), '/promotions');
    await office.press(desk, 'Write a promotion');
    await office.fill(desk, { Title: 'Weekend in Kochi', Text: 'Three weddings need you.' });
    await desk.getByLabel('Prefecture').selectOption({ label: 'Kochi' });
    await expect(desk.getByText('Reaches 1 who opted in.')).toBeVisible();
    await office.press(desk, 'Send');
    await expect(office.row(desk, 'Weekend in Kochi')).toContainText('Sent');

    await app.signIn(phone, worker);
    await app.button(phone, 'Notifications, 1 unread').click();
    await app.card(phone, 'Weekend in Kochi').click();
    await expect(app.button(phone, 'Kochi')).toBeVisible();
  } finally {
    await installation.setClockOffset(0);
  }
});
