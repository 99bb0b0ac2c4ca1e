import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { submitId } from '../support/pay.ts';
import { sendVideo } from '../support/points.ts';
import { createBucket } from '../support/s3.ts';
import { VIDEO_FILE } from '../support/samples.ts';

test('ID photos go to the bucket and not to the disk, and leave it after review', async () => {
  const bucket = await createBucket();
  await using installation = await install('postgres', bucket.settings);
  const app = await installation.arranger(await installation.start());
  const worker = await app.addWorker();

  await submitId(worker);

  expect(await bucket.names()).toHaveLength(2);
  expect(fs.existsSync(path.join(installation.dataDir, 'files'))).toBe(false);
  const photo = await ok(app.staff.get(`/staff/identity/${worker.id}/photos/front`));
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg' });

  await ok(app.staff.post(`/staff/identity/${worker.id}/verify`));
  await expect.poll(bucket.names).toEqual([]);
});

test('a video plays from the bucket, whole or in parts', async () => {
  await using installation = await install('postgres', (await createBucket()).settings);
  const { staff, visitor } = await installation.arranger(await installation.start());
  const bytes = fs.readFileSync(VIDEO_FILE);
  const url = `/videos/${(await ok(sendVideo(staff))).id}/file.mp4`;

  expect(await ok(visitor.get(url))).toEqual(bytes);
  expect(await visitor.get(url, { range: 'bytes=10-99' })).toMatchObject({
    status: 206,
    body: bytes.subarray(10, 100),
  });
});

test.for([
  [{ S3_BUCKET: 'no-such-bucket' }, 'Cannot use S3_BUCKET no-such-bucket: NoSuchBucket'],
  [{ S3_SECRET_ACCESS_KEY: 'mistyped' }, 'SignatureDoesNotMatch'],
  [{ S3_ACCESS_KEY_ID: '' }, 'Bad setting S3_ACCESS_KEY_ID'],
  [{ S3_BUCKET: '' }, 'Bad setting S3_BUCKET'],
] as const)('%o stops the start', async ([more, message]) => {
  await using installation = await install('postgres', (await createBucket()).settings);

  expect(await installation.run('serve', { more })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
