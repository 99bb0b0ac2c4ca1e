import fs from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { addPayableWorker, putPhoto, submitId } from '../../../../test/support/pay.ts';
import { PHOTO_FILE, PROFILE } from '../../../../test/support/samples.ts';

const PNG = await fs.readFile(PHOTO_FILE);

async function uploading(app: App, docType = 'passport') {
  const worker = await app.addWorker();
  const { urls } = await ok(worker.post('/identity/uploads', { docType }));
  return { worker, urls };
}

async function filesOf(app: App, workerId: string) {
  const photos = await app.db
    .selectFrom('idPhotos')
    .select('fileId')
    .where('workerId', '=', workerId)
    .execute();
  return photos.map(({ fileId }) => path.join(app.config.dataDir, 'files', fileId));
}

const stillOnDisk = async (files: string[]) =>
  (await Promise.allSettled(files.map((file) => fs.stat(file)))).filter(
    ({ status }) => status === 'fulfilled',
  );

/** A small file whose header claims this size. */
function claimingSize(width: number, height: number): Buffer {
  const png = Buffer.from(PNG);
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo is stored upright, without its metadata, encrypted, and each view is audited', async ({
  app,
}) => {
  const { worker, urls } = await uploading(app);
  const sideways = await sharp(PNG)
    .withExif({ IFD0: { Artist: 'where I live' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  for (const url of [urls.front, urls.selfie]) await ok(putPhoto(worker, url, sideways));
  const view = () => app.staff.get(`/staff/identity/${worker.id}/photos/front`);
  expect((await view()).status).toBe(404);
  await ok(worker.post('/identity', { docType: 'passport' }));

  const { headers, body } = await view();

  expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
    'image/jpeg',
    'no-store',
  ]);
  const { width, height, exif } = await sharp(body).metadata();
  expect([width, height, exif]).toEqual([540, 856, undefined]);
  for (const file of await filesOf(app, worker.id))
    expect((await fs.readFile(file)).includes(body.subarray(200, 232))).toBe(false);
  expect((await ok(app.staff.get(`/staff/audit?subjectId=${worker.id}`))).items).toMatchObject([
    { action: 'identity.view_photo' },
  ]);
});

test('a rejection gives its reason, deletes the photos and allows a resubmit', async ({ app }) => {
  const worker = await app.addWorker();
  await submitId(worker, 'driver_license');
  const files = await filesOf(app, worker.id);
  const queue = async () =>
    (await ok(app.staff.get('/staff/identity'))).items.map((item) => item.worker.id);
  expect(await stillOnDisk(files)).toHaveLength(3);
  expect(await queue()).toContain(worker.id);

  await ok(app.staff.post(`/staff/identity/${worker.id}/reject`, { reason: '文字が読めません' }));

  expect(await ok(worker.get('/identity'))).toMatchObject({
    status: 'rejected',
    reason: '文字が読めません',
    uploaded: [],
  });
  expect((await ok(worker.get('/notifications'))).items[0]).toMatchObject({
    type: 'identity_status',
    body: '文字が読めません',
  });
  expect(await queue()).not.toContain(worker.id);
  await expect.poll(() => stillOnDisk(files)).toEqual([]);
  expect((await app.staff.post(`/staff/identity/${worker.id}/verify`)).body.code).toBe(
    'identity_not_pending',
  );

  expect(await submitId(worker)).toMatchObject({ status: 'pending', reason: null });
  await ok(app.staff.post(`/staff/identity/${worker.id}/verify`));
  expect(await ok(worker.get('/me'))).toMatchObject({ idStatus: 'verified' });
});

test('a photo can be retaken until it is submitted, and not after', async ({ app }) => {
  const { worker, urls } = await uploading(app);
  await ok(putPhoto(worker, urls.front, PNG));
  const first = await filesOf(app, worker.id);
  await ok(putPhoto(worker, urls.front, PNG));
  await expect.poll(() => stillOnDisk(first)).toEqual([]);

  expect((await worker.post('/identity', { docType: 'passport' })).body).toMatchObject({
    code: 'photos_missing',
    sides: ['selfie'],
  });
  await submitId(worker);
  expect((await putPhoto(worker, urls.front, PNG)).body.code).toBe('identity_under_review');
});

test('the back of a My Number card is never taken, nor kept from another type', async ({ app }) => {
  const { worker, urls } = await uploading(app, 'residence_card');
  await ok(putPhoto(worker, urls.back, PNG));

  const again = await ok(worker.post('/identity/uploads', { docType: 'my_number_card' }));

  expect(Object.keys(again.urls)).toEqual(['front', 'selfie']);
  expect((await putPhoto(worker, urls.back, PNG)).body.code).toBe('side_not_collected');
  expect((await ok(worker.get('/identity'))).uploaded).toEqual([]);
});

test.for([
  ['a PDF', Buffer.from('%PDF-1.7 hello'), 'not_an_image'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not_an_image',
  ],
  ['an empty file', Buffer.alloc(0), 'not_an_image'],
  ['half an image', PNG.subarray(0, PNG.length / 2), 'not_an_image'],
  ['over 100 megapixels', claimingSize(10_001, 10_000), 'too_many_pixels'],
] as const)('%s is refused', async ([, bytes, code], { app }) => {
  const { worker, urls } = await uploading(app);
  expect((await putPhoto(worker, urls.front, bytes)).body.errors).toMatchObject([
    { field: 'photo', code },
  ]);
  expect(await filesOf(app, worker.id)).toEqual([]);
});

test('15 MB is the limit', async ({ app }) => {
  const { worker, urls } = await uploading(app);
  const padded = (bytes: number) => Buffer.concat([PNG], bytes);

  expect((await putPhoto(worker, urls.front, padded(15 * 2 ** 20))).status).toBe(200);
  expect((await putPhoto(worker, urls.front, padded(15 * 2 ** 20 + 1))).body).toMatchObject({
    status: 413,
    detail: 'What was sent is over the limit of 15 MB.',
  });
});

test('a checked name changes only with a new check', async ({ app }) => {
  const worker = await addPayableWorker(app);
  const save = async (changes: object) =>
    (await worker.put('/me/profile', { ...PROFILE, ...changes })).body;

  expect(await save({ phone: '08000001111' })).toMatchObject({ idStatus: 'verified' });
  expect(await save({ familyName: '鈴木' })).toMatchObject({ code: 'identity_check_needed' });
  expect(await save({ familyName: '鈴木', checkAgain: true })).toMatchObject({ idStatus: 'none' });
  await submitId(worker);
  expect(await save({ checkAgain: true })).toMatchObject({ code: 'identity_under_review' });
});
