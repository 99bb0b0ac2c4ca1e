import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, vi } from 'vitest';
import { type App, test } from '../support/app.ts';
import { ok } from '../support/caller.ts';
import { putPhoto } from '../support/pay.ts';
import { sendVideo } from '../support/points.ts';
import { PHOTO_FILE } from '../support/samples.ts';

/** The next file gets its first bytes onto the disk, and then the error of a full one. */
function fillTheDisk() {
  const { writeFile } = fs;
  return vi.spyOn(fs, 'writeFile').mockImplementationOnce(async (file, bytes) => {
    await writeFile(file, bytes.subarray(0, 100));
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  });
}

async function preparePhoto(app: App) {
  const worker = await app.addWorker();
  const { urls } = await ok(worker.post('/identity/uploads', { docType: 'passport' }));
  return {
    upload: async () => putPhoto(worker, urls.front, await fs.readFile(PHOTO_FILE)),
    recorded: () => ok(worker.get('/identity')),
  };
}

const prepareVideo = async ({ staff }: App) => ({
  upload: () => sendVideo(staff),
  recorded: () => ok(staff.get('/staff/videos')),
});

test.for([
  ['photo', preparePhoto],
  ['video', prepareVideo],
] as const)(
  'a full disk refuses a %s in plain words, and keeps no part of it',
  async ([, prepare], { app }) => {
    const { upload, recorded } = await prepare(app);
    const files = () => Array.fromAsync(fs.glob(path.join(app.config.dataDir, 'files/*')));
    const before = [await files(), await recorded()];
    using writeFile = fillTheDisk();

    expect((await upload()).body).toMatchObject({
      status: 507,
      code: 'storage_full',
      detail:
        "The server's storage is full, so this was not saved. Tell the agency, or try again later.",
    });
    expect(writeFile).toHaveBeenCalledOnce();
    expect([await files(), await recorded()]).toEqual(before);

    await ok(upload());
    expect(await files()).toHaveLength(before[0].length + 1);
    expect(await recorded()).not.toEqual(before[1]);
  },
);
