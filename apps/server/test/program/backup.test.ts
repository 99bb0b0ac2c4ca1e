import fs from 'node:fs';
import { expect, test } from 'vitest';
import { install } from '../support/installation.ts';
import { temporaryFile } from '../support/own-app.ts';
import { query } from '../support/postgres.ts';
import { storeSecrets } from '../support/secrets.ts';

const refusal = (message) => ({ code: 1, stderr: expect.stringContaining(message) });

/** A hosted database gives no superuser. */
async function asPlainOwner(databaseUrl) {
  const name = new URL(databaseUrl).pathname.slice(1);
  await query(
    databaseUrl,
    `create user ${name} password 'plain'; alter database ${name} owner to ${name}`,
  );
  return Object.assign(new URL(databaseUrl), { username: name, password: 'plain' }).href;
}

test('a backup of a running embedded installation moves it to PostgreSQL, with its key', async () => {
  await using source = await install('embedded');
  await using target = await install('postgres');
  const [server, file] = [await source.start(), temporaryFile()];
  const readSecrets = await storeSecrets(await source.arranger(server));
  const more = { DATABASE_URL: await asPlainOwner(target.databaseUrl) };
  const restore = () => target.run(`restore ${file}`, { more });

  expect(await source.run(`backup ${file}`)).toMatchObject({ code: 0, stderr: '' });
  expect(fs.statSync(`${file}.key`).mode & 0o777).toBe(0o600);

  fs.renameSync(`${file}.key`, `${file}.apart`);
  expect(await restore()).toMatchObject(refusal("The backup's key is missing"));
  fs.renameSync(`${file}.apart`, `${file}.key`);
  expect(await restore()).toMatchObject({ code: 0, stderr: '' });

  expect(await target.run('check')).toMatchObject({ code: 0 });
  expect(await readSecrets(await target.start())).toEqual(await readSecrets(server));
  expect(await source.run(`restore ${file}`)).toMatchObject(refusal('already has data'));
}, 180_000);
