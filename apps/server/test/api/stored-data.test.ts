import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok, signedIn } from '../support/caller.ts';
import { readZengin } from '../support/month-end.ts';
import { ownApp } from '../support/own-app.ts';
import { requestPayout } from '../support/pay.ts';
import { PASSWORD, VIDEO_FILE } from '../support/samples.ts';
import { GIFT_CODE, giveCode } from '../support/secrets.ts';
import { brokenIn } from '../support/stored-data.ts';

// Invented data, stored through the API of earlier versions. Add files; never make one again.
async function openDataAt(migration: string) {
  const restoredFrom = path.join(
    import.meta.dirname,
    `../stored-data/at-migration-${migration}.tar.gz`,
  );
  const app = await ownApp({ restoredFrom });
  const hanako = await signedIn(app.origin, { email: 'hanako@example.com', password: PASSWORD });
  return { ...app, hanako };
}

const itemsOf = async (caller, url) => (await ok(caller.get(url))).items;

async function expectBookingsPayAndId(app, payoutYen) {
  const { hanako, staff } = app;
  expect(await brokenIn(app)).toEqual([]);

  const [booking] = await itemsOf(hanako, '/applications?section=confirmed');
  expect(booking.posting).toMatchObject({ date: '2027-01-09', meetingPoint: '1階 ロビー' });
  expect(await itemsOf(hanako, '/earnings')).toMatchObject([
    { approvedYen: 12_000, payStatus: 'ready' },
    { approvedYen: 7000 },
    { approvedYen: 7350, payStatus: 'paid' },
  ]);
  const [{ worker }] = await itemsOf(staff, '/staff/identity');
  expect(worker.familyName).toBe('𠮷田');
  const photo = await ok(staff.get(`/staff/identity/${worker.id}/photos/front`));
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg' });

  const payout = await ok(requestPayout(hanako));
  expect(payout).toMatchObject({ amountYen: payoutYen, taxYen: 72 });
  expect((await staff.post(`/staff/payouts/${payout.id}/start`)).status).toBe(200);
  expect((await staff.get(`/staff/payouts/${payout.id}/account`)).text).toContain('7654321');
  await ok(staff.post(`/staff/identity/${worker.id}/verify`));
  await ok(hanako.post(`/applications/${booking.id}/cancel`));
  expect(await brokenIn(app)).toEqual([]);
}

test('data stored at migration 015 opens whole, and can be worked on', async () => {
  await expectBookingsPayAndId(await openDataAt('015'), 19_000);
});

test('so does data stored at migration 060', async () => {
  const app = await openDataAt('060');
  const { hanako, staff } = app;
  await expectBookingsPayAndId(app, 12_000);

  const { files } = await ok(staff.get('/staff/months/2026-12'));
  expect(
    readZengin(await ok(staff.get(`/staff/bank-files/${files[0].id}/file`))).transfers,
  ).toMatchObject([{ number: '7654321', yen: 7000 }]);
  expect(await itemsOf(hanako, '/exchanges')).toMatchObject([{ code: GIFT_CODE }]);
  expect((await giveCode(app, await app.addWorker())).body.code).toBe('code_already_given');
  const [[report], [video]] = [
    await itemsOf(staff, '/staff/reports'),
    await itemsOf(staff, '/staff/videos'),
  ];
  expect(await ok(staff.get(`/staff/reports/${report.id}`))).toEqual({ body: '指を切りました' });
  expect(await ok(hanako.get(`/videos/${video.id}/file.mp4`))).toEqual(fs.readFileSync(VIDEO_FILE));
});
