import fs from 'node:fs';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { ownApp } from '../support/own-app.ts';
import { putPhoto, submitId } from '../support/pay.ts';
import { exchange, givePoints, sendVideo } from '../support/points.ts';
import { PHOTO_FILE } from '../support/samples.ts';
import { brokenIn, filesIn } from '../support/stored-data.ts';

async function sweepAt(app, time) {
  app.setTime(`${time}+09:00`);
  await app.sweep();
}

test("idempotency keys go after 30 days and a worker's session after 90, but never an API token", async () => {
  const app = await ownApp();
  const worker = await app.addWorker();
  await givePoints(app.staff, worker, 500);
  await ok(exchange(worker));
  async function countsAt(time) {
    await sweepAt(app, time);
    const count = async (table) => (await app.db.selectFrom(table).selectAll().execute()).length;
    return { keys: await count('idempotencyKeys'), sessions: await count('sessions') };
  }

  expect(await countsAt('2027-02-05T08:59')).toEqual({ keys: 1, sessions: 2 });
  expect(await countsAt('2027-02-05T09:01')).toEqual({ keys: 0, sessions: 2 });
  expect(await countsAt('2027-04-06T09:00')).toEqual({ keys: 0, sessions: 1 });
  expect((await app.staff.get('/staff/exchanges')).status).toBe(200);
});

test('photos that were never submitted go after a week, and those awaiting review stay', async () => {
  const app = await ownApp();
  await submitId(await app.addWorker());
  const submitted = filesIn(app.config);
  const worker = await app.addWorker();
  const { urls } = await ok(worker.post('/identity/uploads', { docType: 'passport' }));
  await ok(putPhoto(worker, urls.front, fs.readFileSync(PHOTO_FILE)));

  await sweepAt(app, '2027-01-13T08:59');
  expect(await ok(worker.get('/identity'))).toMatchObject({ uploaded: ['front'] });
  await sweepAt(app, '2027-01-13T09:00');

  expect(await ok(worker.get('/identity'))).toMatchObject({ uploaded: [] });
  await expect.poll(() => filesIn(app.config)).toEqual(submitted);
  expect(await submitId(worker)).toMatchObject({ status: 'pending' });
  expect(await brokenIn(app)).toEqual([]);
});

test("a file whose upload broke off goes after a day, and another database's file never", async () => {
  const app = await ownApp();
  const { files } = app.providers;
  await ok(sendVideo(app.staff));
  await files.put(crypto.randomUUID(), Buffer.from('not ours'));
  const wanted = filesIn(app.config);
  const hangUp = () => Promise.reject(new Error('The store hung up, as this test intends'));
  app.providers.files = {
    ...files,
    put: (...file) => files.put(...file).then(hangUp),
    delete: hangUp,
  };
  await sendVideo(app.staff);
  app.providers.files = files;
  expect(filesIn(app.config)).toHaveLength(3);

  await sweepAt(app, '2027-01-07T09:01');

  await expect.poll(() => filesIn(app.config)).toEqual(wanted);
});
