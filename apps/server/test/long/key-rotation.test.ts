import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { ok } from '../support/caller.ts';
import { install } from '../support/installation.ts';
import { giveCode, storeSecrets } from '../support/secrets.ts';

const CRASHING = `--import=${new URL('../support/crash-at-key-file.ts', import.meta.url).href}`;

const keyOf = ({ dataDir }) => fs.readFileSync(path.join(dataDir, 'data.key'), 'utf8');

test.for([
  ['embedded', 'before'],
  ['embedded', 'after'],
  ['postgres', 'before'],
  ['postgres', 'after'],
] as const)(
  'on %s, a rotation killed just %s its commit loses nothing',
  async ([database, moment]) => {
    await using installation = await install(database);
    const server = await installation.start();
    const readSecrets = await storeSecrets(await installation.arranger(server));
    const [secrets, oldKey] = [await readSecrets(server), keyOf(installation)];
    await server.stop();

    const more = { NODE_OPTIONS: CRASHING, CRASH: moment };
    expect(await installation.run('key rotate', { more })).toMatchObject({ code: null });

    const restarted = await installation.start();
    expect(await readSecrets(restarted)).toEqual(secrets);
    expect(keyOf(installation) === oldKey).toBe(moment === 'before');

    // This time the server is running, and takes up the new key by itself.
    expect(await installation.run('key rotate')).toMatchObject({ code: 0 });
    expect(keyOf(installation)).not.toBe(oldKey);
    await expect.poll(() => readSecrets(restarted), { interval: 1000 }).toEqual(secrets);
    expect(await installation.run('check')).toMatchObject({ code: 0 });
  },
);

test('a server left with the old DATA_KEY stores nothing under it, and cannot start again', async () => {
  const [oldKey, newKey] = ['1'.repeat(32), '2'.repeat(32)];
  await using installation = await install('postgres', { DATA_KEY: oldKey, LOG_LEVEL: 'silent' });
  const app = await installation.arranger(await installation.start());
  const worker = await app.addWorker();
  await ok(giveCode(app, worker));

  expect(await installation.run('key rotate', { more: { NEW_DATA_KEY: newKey } })).toMatchObject({
    code: 0,
  });

  expect((await giveCode(app, worker, 'NEXT-1234-5678')).status).toBeGreaterThanOrEqual(500);
  expect((await worker.get('/postings')).status).toBe(200);
  expect((await installation.run('serve')).stderr).toContain('encrypted with another key');
  expect(await installation.run('check', { more: { DATA_KEY: newKey } })).toMatchObject({
    code: 0,
  });
  expect(fs.readdirSync(installation.dataDir).join()).not.toContain('data.key');
});
