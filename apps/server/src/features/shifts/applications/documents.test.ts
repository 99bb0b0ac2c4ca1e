import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { cardUntil, MINOR, MINOR_DOCUMENTS, ON_VISA } from '../../../../test/support/lawful.ts';
import { PROFILE } from '../../../../test/support/samples.ts';

const confirm = (app, { id }, seen = {}) =>
  app.staff.post(`/staff/applications/${id}/confirm`, seen);
const applyOn = async (app, worker, date, more = {}) =>
  ok(worker.apply(await app.addPosting({ date, ...more })));

test('a minor applies freely, and is confirmed once both papers are recorded', async ({ app }) => {
  const worker = await app.addWorker(MINOR);
  const [first, second] = [
    await applyOn(app, worker, '2027-01-16'),
    await applyOn(app, worker, '2027-01-17'),
  ];
  expect(first).toMatchObject({
    documentsNeeded: ['age_certificate', 'guardian_consent'],
    expiresAt: new Date('2027-01-16T07:00+09:00').toISOString(),
  });

  app.setTime('2027-01-11T09:00+09:00');
  await app.sweep();
  expect((await confirm(app, first)).body.code).toBe('documents_required');
  expect((await confirm(app, first, { ageCertificate: true })).body.errors).toMatchObject([
    { field: 'guardianConsent' },
  ]);
  await ok(confirm(app, first, MINOR_DOCUMENTS));

  expect(await ok(worker.get(`/applications/${second.id}`))).toMatchObject({
    documentsNeeded: [],
    expiresAt: new Date('2027-01-14T09:00+09:00').toISOString(),
  });
  expect((await confirm(app, second)).status).toBe(200);
});

test('no shift is confirmed, or moved, past the residence card', async ({ app }) => {
  const worker = await app.addWorker({ workStatus: 'other_visa' });
  const toMidnight = await applyOn(app, worker, '2027-01-20', {
    startTime: '20:00',
    endTime: '24:00',
  });
  const later = await applyOn(app, worker, '2027-01-21');

  expect((await confirm(app, toMidnight, cardUntil('2027-01-19'))).body.code).toBe('card_expires');
  await ok(confirm(app, toMidnight, cardUntil('2027-01-20')));
  expect((await confirm(app, later)).body).toMatchObject({
    code: 'card_expires',
    expiresOn: '2027-01-20',
  });
  expect((await app.editPosting(toMidnight.postingId, { endTime: '00:01' })).body).toMatchObject({
    code: 'edit_breaks_booking',
    reason: { code: 'card_expires' },
  });
  const record = (day) => app.staff.post(`/staff/workers/${worker.id}/documents`, cardUntil(day));
  expect((await record('2027-01-19')).body.code).toBe('profile_breaks_booking');
  await ok(record('2028-01-20'));
  expect((await confirm(app, later)).status).toBe(200);
});

test('a card is reminded of once, 30 days before it expires', async ({ app }) => {
  const worker = await app.addWorker(ON_VISA);
  await ok(app.staff.post(`/staff/workers/${worker.id}/documents`, cardUntil('2027-02-06')));
  const inbox = async () => (await ok(worker.get('/notifications'))).items;

  await app.sweep();
  expect(await inbox()).toEqual([]);
  app.setTime('2027-01-07T09:00+09:00');
  await Promise.all([app.sweep(), app.sweep()]);
  expect(await inbox()).toMatchObject([
    { type: 'card_expiring', body: expect.stringContaining('6 Feb 2027') },
  ]);
});

test('a checked minor cannot become an adult without a new check', async ({ app }) => {
  const worker = await app.addWorker(MINOR);
  await worker.book(await app.addPosting(), MINOR_DOCUMENTS);

  expect((await worker.put('/me/profile', PROFILE)).body.code).toBe('identity_check_needed');
  await ok(worker.put('/me/profile', { ...PROFILE, checkAgain: true }));
  const night = await applyOn(app, worker, '2027-01-10', { startTime: '18:00', endTime: '23:00' });

  expect((await confirm(app, night)).body).toMatchObject({
    code: 'documents_required',
    documents: ['changed_details'],
  });
  expect((await confirm(app, night, { changedDetails: true })).status).toBe(200);
});
