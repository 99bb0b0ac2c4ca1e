import fs from 'node:fs';
import path from 'node:path';
import { addMs } from '@single-shift/rules';
import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { balanceOf, exchange, givePoints, sendVideo } from '../../../../test/support/points.ts';
import { PHOTO_FILE, VIDEO_FILE } from '../../../../test/support/samples.ts';
import { filesIn } from '../../../../test/support/stored-data.ts';

const FILE = fs.readFileSync(VIDEO_FILE);

async function watch(app, worker, video, ms = 4000) {
  await ok(worker.post(`/videos/${video.id}/start`));
  app.setTime(addMs(app.now(), ms));
  return worker.post(`/videos/${video.id}/complete`);
}

test('a video pays once a day, and only after its length has passed', async ({ app }) => {
  const [worker, video] = [await app.addWorker(), await ok(sendVideo(app.staff))];
  const complete = () => worker.post(`/videos/${video.id}/complete`);
  expect(video.durationSec).toBe(4);

  expect((await complete()).body.code).toBe('video_not_watched');
  expect((await watch(app, worker, video, 3999)).body.code).toBe('video_not_watched');
  expect((await watch(app, worker, video)).body.balance).toBe(10);
  expect((await complete()).body.balance).toBe(10);

  app.setTime('2027-01-06T23:59:50+09:00');
  expect((await watch(app, worker, video)).body.balance).toBe(10);
  app.setTime('2027-01-07T00:00+09:00');
  expect((await complete()).body.code).toBe('video_not_watched');
  expect((await watch(app, worker, video)).body).toMatchObject({ balance: 20, earnedToday: 10 });
});

test('a reward is trimmed to the cap, toward which adjustments do not count', async ({ app }) => {
  const worker = await app.addWorker();
  await givePoints(app.staff, worker, 100);
  const earned = [];
  for (const points of [30, 30, 30]) {
    const video = await ok(sendVideo(app.staff, points));
    earned.push((await ok(watch(app, worker, video))).videos[0]);
  }

  expect(earned.map(({ earnedPoints }) => earnedPoints)).toEqual([30, 20, 0]);
  expect(earned[2].watchedToday).toBe(true);
  expect(await balanceOf(worker)).toBe(150);
});

test.for([
  [undefined, 200, FILE],
  ['bytes=0-1', 206, FILE.subarray(0, 2)],
  ['bytes=100-', 206, FILE.subarray(100)],
  ['bytes=-10', 206, FILE.subarray(-10)],
  ['pages', 200, FILE],
])('the file is served for the range %s', async ([range, status, bytes], { app }) => {
  const { url } = await ok(sendVideo(app.staff));
  const reply = await app.visitor.get(url, range ? { range } : {});

  expect([reply.status, reply.headers.get('content-type')]).toEqual([status, 'video/mp4']);
  expect(reply.body).toEqual(bytes);
});

test('a range past the end is refused with the size', async ({ app }) => {
  const { url } = await ok(sendVideo(app.staff));
  const { status, headers } = await app.visitor.get(url, { range: `bytes=${FILE.length}-` });
  expect([status, headers.get('content-range')]).toEqual([416, `bytes */${FILE.length}`]);
});

test.for([
  ['an empty file', Buffer.alloc(0), 'not_a_video'],
  ['a photo', fs.readFileSync(PHOTO_FILE), 'not_a_video'],
  ['half a video', FILE.subarray(0, FILE.length * 0.7), 'not_a_video'],
  ['HEVC', fs.readFileSync(path.join(VIDEO_FILE, '../hevc.mov')), 'not_h264'],
])('%s is refused with its cause', async ([, file, code], { app }) => {
  expect((await sendVideo(app.staff, 10, file)).body.errors).toMatchObject([{ code }]);
});

test('a retried upload leaves one file, and retiring deletes it', async ({ app }) => {
  const files = () => filesIn(app.config);
  const send = () => ok(sendVideo(app.staff, 10, FILE, { 'idempotency-key': 'one upload' }));
  const [worker, video] = [await app.addWorker(), await send()];
  const stored = files();

  expect((await send()).id).toBe(video.id);
  expect(files()).toEqual(stored);

  await ok(app.staff.post(`/staff/videos/${video.id}/retire`));
  expect((await worker.post(`/videos/${video.id}/start`)).status).toBe(404);
  expect((await app.visitor.get(video.url)).status).toBe(404);
  await expect.poll(files).not.toContain(video.id);
});

test('switched off, points are neither earned nor spent, and the balance stays', async ({
  app,
}) => {
  const [worker, video] = [await app.addWorker(), await ok(sendVideo(app.staff))];
  const { pointsEnabled: _on, ...agency } = await ok(app.visitor.get('/agency'));
  await givePoints(app.staff, worker, 500);
  await ok(app.staff.put('/staff/agency', { ...agency, pointsEnabled: false }));
  await ok(app.staff.put('/staff/agency', agency));

  expect((await worker.post(`/videos/${video.id}/start`)).body.code).toBe('points_off');
  expect((await exchange(worker)).body.code).toBe('points_off');
  expect(await ok(worker.get('/points/today'))).toMatchObject({ balance: 500, videos: [] });
  await ok(app.staff.put('/staff/agency', { ...agency, pointsEnabled: true }));
});
