import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { temporaryFile } from '../support/own-app.ts';
import { submitId } from '../support/pay.ts';
import { createBucket } from '../support/s3.ts';
import { storeSecrets } from '../support/secrets.ts';

const LANES = 3;
const MOST_TURNS = 500;

const installWith = async (database, store) =>
  install(database, store === 'bucket' ? (await createBucket()).settings : {});

test.for([
  ['embedded', 'disk', 'postgres', 'bucket'],
  ['postgres', 'bucket', 'embedded', 'disk'],
] as const)(
  'a backup of %s and %s under writes restores whole into a running server on %s and %s',
  async ([sourceDatabase, sourceStore, targetDatabase, targetStore]) => {
    await using source = await installWith(sourceDatabase, sourceStore);
    await using target = await installWith(targetDatabase, targetStore);
    const [server, file] = [await source.start(), temporaryFile()];
    const app = await source.arranger(server);
    const readSecrets = await storeSecrets(app);

    const bookings = [];
    const backedUp = new AbortController();
    async function keepWriting() {
      const worker = await app.addWorker();
      for (let turn = 0; turn < MOST_TURNS && !backedUp.signal.aborted; turn++) {
        await submitId(worker);
        const booking = await worker.book(await app.addPosting());
        await ok(app.staff.post(`/staff/identity/${worker.id}/reject`, { reason: '不鮮明' }));
        await ok(worker.post(`/applications/${booking.id}/cancel`));
        bookings.push({ worker, id: booking.id });
      }
    }
    const writing = Promise.all(Array.from({ length: LANES }, keepWriting));
    await expect.poll(() => bookings.length).toBeGreaterThanOrEqual(LANES);
    const acknowledged = [...bookings];

    const backup = await source.run(`backup ${file}`);
    backedUp.abort();
    await writing;
    expect(backup).toMatchObject({ code: 0 });
    expect(bookings.length).toBeGreaterThan(acknowledged.length);

    const copy = await target.start();
    expect(await target.run(`restore ${file}`)).toMatchObject({ code: 0 });
    expect(await target.run('check')).toMatchObject({ code: 0 });
    await expect
      .poll(() => readSecrets(copy), { interval: 1000 })
      .toEqual(await readSecrets(server));
    for (const { worker, id } of acknowledged) {
      expect(await ok(worker.at(copy.origin).get(`/applications/${id}`))).toMatchObject({
        status: 'cancelled',
      });
    }
  },
);
