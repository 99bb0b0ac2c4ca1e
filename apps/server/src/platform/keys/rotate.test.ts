import fs from 'node:fs';
import path from 'node:path';
import { addMs, MINUTE_MS } from '@single-shift/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { appCode } from '../../../test/support/app-code.ts';
import { ok } from '../../../test/support/caller.ts';
import { ownApp } from '../../../test/support/own-app.ts';
import { submitId } from '../../../test/support/pay.ts';
import { PASSWORD, uniqueEmail } from '../../../test/support/samples.ts';
import { giveCode, storeSecrets } from '../../../test/support/secrets.ts';
import { setUpAuthenticator } from '../../../test/support/staff.ts';
import { brokenIn, filesIn } from '../../../test/support/stored-data.ts';
import { storedColumns } from '../db/catalogue.ts';
import { rotateKey } from './rotate.ts';
import { sealedColumns, sealedValues } from './sealed-columns.ts';

const [SECOND_KEY, THIRD_KEY] = ['2'.repeat(32), '3'.repeat(32)];

const ciphertextsOf = ({ db, config }) =>
  db.transaction().execute(async (transaction) => {
    const all = filesIn(config).map((id) => ({
      id,
      sealed: fs.readFileSync(path.join(config.dataDir, 'files', id)),
    }));
    for (const column of await storedColumns(transaction)) {
      if (column.type === 'bytea')
        all.push(...(await Array.fromAsync(sealedValues(transaction, column))).flat());
    }
    return all;
  });

test('after two rotations all reads as before, the old key opens nothing, and no code is given twice', async () => {
  const app = await ownApp();
  const { services } = app.system;
  const readSecrets = await storeSecrets(app);
  const leaver = await app.addWorker();
  await ok(giveCode(app, leaver, 'GONE-1234-5678'));
  await ok(leaver.delete('/me', { password: PASSWORD }));
  const [secrets, oldVault] = [await readSecrets(app), services.vault];

  await rotateKey(services, SECOND_KEY);
  await rotateKey(services, THIRD_KEY);

  expect(await readSecrets(app)).toEqual(secrets);
  expect(await brokenIn(app)).toEqual([]);
  await expect.poll(() => filesIn(app.config)).toHaveLength(3);
  const ciphertexts = await ciphertextsOf(app);
  expect(ciphertexts).toHaveLength(7);
  for (const { id, sealed } of ciphertexts)
    expect(() => oldVault.open(sealed, id)).toThrow('does not open');
  expect((await giveCode(app, await app.addWorker(), 'GONE-1234-5678')).body.code).toBe(
    'code_already_given',
  );
});

test("an authenticator app's codes and a recovery code still sign in after a rotation", async () => {
  const app = await ownApp();
  const credentials = { email: uniqueEmail(), password: PASSWORD };
  await ok(app.staff.post('/staff/accounts', { name: '小林', role: 'payroll', ...credentials }));
  const { secret, recoveryCodes } = await setUpAuthenticator(app.visitor, credentials, app.now());

  await rotateKey(app.system.services, SECOND_KEY);

  app.setTime(addMs(app.now(), MINUTE_MS));
  for (const code of [appCode(secret, app.now()), recoveryCodes[0]]) {
    const { status } = await app.visitor.post('/staff/auth/signin', { ...credentials, code });
    expect(status).toBe(200);
  }
});

test('photos that arrive or are reviewed during a rotation are neither lost nor left behind', async () => {
  const app = await ownApp();
  const [reviewed, late] = [await app.addWorker(), await app.addWorker()];
  await submitId(reviewed);
  const { files } = app.providers;
  app.providers.files = {
    ...files,
    async put(name, bytes) {
      app.providers.files = files;
      await submitId(late);
      await ok(app.staff.post(`/staff/identity/${reviewed.id}/verify`));
      await files.put(name, bytes);
    },
  };

  await rotateKey(app.system.services, SECOND_KEY);

  expect((await app.staff.get(`/staff/identity/${late.id}/photos/selfie`)).status).toBe(200);
  await expect.poll(() => filesIn(app.config)).toHaveLength(2);
  expect(await brokenIn(app)).toEqual([]);
});

test('it refuses without a new key, or where it cannot see the files', async () => {
  const app = await ownApp();
  const { services } = app.system;
  await submitId(await app.addWorker());
  const folder = path.join(app.config.dataDir, 'files');

  await expect(rotateKey(services)).rejects.toThrow('give the next one as NEW_DATA_KEY');
  await expect(rotateKey(services, app.config.dataKey)).rejects.toThrow('already in use');
  fs.renameSync(folder, `${folder}.elsewhere`);
  await expect(rotateKey(services, SECOND_KEY)).rejects.toThrow('The key was not rotated');

  fs.renameSync(`${folder}.elsewhere`, folder);
  expect(await brokenIn(app)).toEqual([]);
});

test('no sealed column can be missed: each binary one is named so, and check opens it', async () => {
  const app = await ownApp();
  const columns = await storedColumns(app.db);
  const sealed = await sealedColumns(app.db);
  expect(columns.filter(({ type }) => type.startsWith('bytea'))).toEqual(sealed);
  for (const { table } of sealed)
    expect(columns).toContainEqual({ table, name: 'id', type: 'uuid' });

  await sql`create table notes (id uuid, sealed_text bytea)`.execute(app.db);
  const forAnother = app.system.services.vault.seal(Buffer.from('x'), 'not its row');
  await sql`insert into notes values (gen_random_uuid(), ${forAnother})`.execute(app.db);

  expect(await brokenIn(app)).toEqual(['Every encrypted value opens with the key']);
});
