import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { BANK_ACCOUNT } from '../support/samples.ts';

test('the key made at first start is private, and is never replaced once it has been used', async () => {
  await using installation = await install('postgres');
  const worker = await (await installation.arranger(await installation.start())).addWorker();
  await ok(worker.put('/me/bank-account', BANK_ACCOUNT));
  const keyFile = path.join(installation.dataDir, 'data.key');
  const key = (await fs.readFile(keyFile, 'utf8')).trim();
  const refusal = { code: 1, stderr: expect.stringContaining('encrypted with another key') };
  expect((await fs.stat(keyFile)).mode & 0o777).toBe(0o600);

  await fs.rm(keyFile);

  expect(await installation.run('serve')).toMatchObject(refusal);
  expect(await installation.run('serve', { more: { DATA_KEY: 'x'.repeat(32) } })).toMatchObject(
    refusal,
  );
  expect(await installation.run('check', { more: { DATA_KEY: key } })).toMatchObject({ code: 0 });
  await expect(fs.stat(keyFile)).rejects.toThrow('ENOENT');
});
