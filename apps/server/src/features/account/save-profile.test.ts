import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { PROFILE } from '../../../test/support/samples.ts';

test('a profile as people type it is stored clean, and its names exactly', async ({ app }) => {
  const worker = await app.addWorker(null);
  expect(await ok(worker.get('/me'))).toMatchObject({
    hasProfile: false,
    idStatus: 'none',
    pushPromo: false,
  });

  // U+FA19 is a name kanji that NFC would replace with U+795E.
  const familyName = '\ufa19田';
  await ok(
    worker.put('/me/profile', {
      ...PROFILE,
      familyName,
      kana: 'かんだ　ﾊﾅｺ',
      phone: '+81 ９０−0000−1234',
      birthDate: '1995/5/20',
    }),
  );

  expect(await ok(worker.get('/me'))).toMatchObject({
    hasProfile: true,
    familyName,
    kana: 'カンダ ハナコ',
    phone: '09000001234',
    birthDate: '1995-05-20',
  });
});

test('a profile can be saved from the 15th birthday, by the day in Japan', async ({ app }) => {
  const worker = await app.addWorker(null);
  const save = () => worker.put('/me/profile', { ...PROFILE, birthDate: '2012-01-07' });

  app.setTime('2027-01-06T23:59:59+09:00');
  expect((await save()).body.errors).toMatchObject([
    { field: 'birthDate', code: 'under_age', minimum: 15 },
  ]);
  app.setTime('2027-01-07T00:00:00+09:00');
  expect((await save()).status).toBe(200);
});

test('an edit may not leave an unlawful booking standing', async ({ app }) => {
  const worker = await app.addWorker();
  await worker.book(await app.addPosting({ startTime: '18:00', endTime: '23:00' }));

  const { body } = await worker.put('/me/profile', { ...PROFILE, birthDate: '2010-06-01' });

  expect(body).toMatchObject({
    code: 'profile_breaks_booking',
    reason: { code: 'minor_night_work' },
  });
  expect(await ok(worker.get('/me'))).toMatchObject({ birthDate: PROFILE.birthDate });
});

test('a preference changes alone', async ({ app }) => {
  const worker = await app.addWorker();
  await ok(worker.patch('/me/preferences', { prefecture: '27' }));
  await ok(worker.patch('/me/preferences', { pushPromo: true }));
  expect(await ok(worker.patch('/me/preferences', {}))).toMatchObject({
    prefecture: '27',
    pushPromo: true,
    pushShift: true,
  });
});
