import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ok } from '../../../test/support/caller.ts';
import { ownApp, temporaryFile } from '../../../test/support/own-app.ts';
import { addPayableWorker, requestPayout, submitId, work } from '../../../test/support/pay.ts';
import { storeSecrets } from '../../../test/support/secrets.ts';
import { brokenIn, filesIn } from '../../../test/support/stored-data.ts';
import { contextFor } from '../context.ts';
import { archiveOf, MANIFEST, verifiedManifest } from './archive.ts';
import { backUp } from './back-up.ts';
import { restore } from './restore.ts';

const backUpTo = (file, { system }) =>
  backUp(contextFor(system.services, { kind: 'operator' }), file);

/** Every row, constraint and trigger, read with none of the product's code. */
async function contentsOf({ db }) {
  const linesOf = async (query) =>
    (await sql.raw<{ line: string }>(query).execute(db)).rows.map(({ line }) => line);
  const tables = await linesOf(
    "select tablename as line from pg_tables where schemaname = 'public' and tablename !~ '^kysely'",
  );
  return linesOf(
    [
      ...tables.map((table) => `select '${table} ' || t::text as line from ${table} t`),
      "select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace",
      'select pg_get_triggerdef(oid) || tgenabled::text from pg_trigger where not tgisinternal',
    ].join(' union all ') + ' order by line',
  );
}

async function emptied(app) {
  await sql`truncate accounts, staff cascade`.execute(app.db);
  return app.system.services;
}

test('a restored copy has every row and file, opens its secrets and goes on working', async () => {
  const [app, file] = [await ownApp(), temporaryFile()];
  const readSecrets = await storeSecrets(app);
  const worker = await addPayableWorker(app, {}, { familyName: '𠮷田"\\N' });
  await work(app, worker, { date: '2027-01-04', duties: ['NULL', '{a,b}', "it's\\"] });
  await ok(requestPayout(worker));
  const secrets = await readSecrets(app);
  await app.system.services.jobs.stop();
  const contents = await contentsOf(app);

  expect(await backUpTo(file, app)).toMatchObject({ ok: true });
  const copy = await ownApp({ restoredFrom: file });

  expect(new Set(contents).difference(new Set(await contentsOf(copy)))).toEqual(new Set());
  expect(await readSecrets(copy)).toEqual(secrets);
  await work(copy, await copy.addWorker(), { date: '2027-01-05' });
  expect(
    await copy.db.selectFrom('attendances').select('sequence').orderBy('workDate').execute(),
  ).toEqual([{ sequence: 1 }, { sequence: 2 }]);
  expect(await brokenIn(copy)).toEqual([]);
  expect(fs.readdirSync(path.dirname(file))).toEqual([path.basename(file)]);
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);
});

test('an ID that is reviewed during a backup is saved unreviewed, with its photos', async () => {
  const [app, file] = [await ownApp(), temporaryFile()];
  const worker = await app.addWorker();
  await submitId(worker);
  const { files } = app.providers;
  let review: Promise<unknown> | undefined;
  app.providers.files = {
    ...files,
    async get(name) {
      review ??= ok(app.staff.post(`/staff/identity/${worker.id}/verify`));
      // Time for the photos' deletion, if nothing held it back.
      await sleep(1000);
      return files.get(name);
    },
  };

  expect(await backUpTo(file, app)).toMatchObject({ ok: true });
  await review;
  const copy = await ownApp({ restoredFrom: file });

  expect((await copy.staff.get(`/staff/identity/${worker.id}/photos/selfie`)).status).toBe(200);
  await expect.poll(() => filesIn(app.config)).toEqual([]);
});

test('a job that had not run yet runs in the copy', async () => {
  const [app, file] = [await ownApp(), temporaryFile()];
  await app.system.services.jobs.stop();
  const worker = await addPayableWorker(app);
  const mailOf = async ({ staff }) => (await ok(staff.get('/staff/outbox'))).items;
  expect(await mailOf(app)).toEqual([]);

  await backUpTo(file, app);
  const copy = await ownApp({ restoredFrom: file });

  await expect.poll(() => mailOf(copy)).toMatchObject([{ to: worker.email }]);
});

test('restore names what is wrong, changes nothing, and spares tables that are not ours', async () => {
  const [app, file, other] = [await ownApp(), temporaryFile(), temporaryFile()];
  await storeSecrets(app);
  await sql`create table reports_by_hand as select 'kept' as note`.execute(app.db);
  await backUpTo(file, app);
  await expect(restore(app.system.services, file)).rejects.toThrow('already has data');

  await app.system.services.jobs.stop();
  const services = await emptied(app);
  const bytes = fs.readFileSync(file);
  const flipped = (at) => bytes.with(at, bytes.at(at) ^ 1);
  const manifest = await verifiedManifest(file);
  const archived = (name, content) =>
    archiveOf([{ name, bytes: Buffer.from(JSON.stringify(content)) }]);
  const contents = await contentsOf(app);

  await expect(restore(services, other)).rejects.toThrow(`Cannot read ${other}: ENOENT`);
  for (const [content, message] of [
    [bytes.subarray(0, bytes.length / 2), 'is cut short'],
    [bytes.subarray(0, -1), 'is cut short'],
    ['', 'is cut short'],
    [flipped(Math.round(bytes.length / 2)), 'is damaged'],
    [flipped(-6), 'is damaged'],
    ['title,venue\n', 'is not a Single Shift backup'],
    [gzipSync('create table t ();'), 'is not a Single Shift backup'],
    [archived('package.json', {}), 'is not a Single Shift backup'],
    [archived(MANIFEST, { ...manifest, migrations: ['999-later'] }), 'from a newer version'],
    [archived(MANIFEST, { ...manifest, keyFingerprint: 'ab' }), 'another key than DATA_KEY'],
    [archived(MANIFEST, { ...manifest, columns: {} }), 'is not as Single Shift made it'],
  ]) {
    await fs.promises.writeFile(other, content);
    await expect(restore(services, other)).rejects.toThrow(message);
  }
  expect(await contentsOf(app)).toEqual(contents);

  await sql`truncate pgboss.job`.execute(app.db);
  await backUpTo(other + 2, app);
  expect(await restore(services, other + 2)).toContain('were left out: reports_by_hand');
  expect(await contentsOf(app)).toContain('reports_by_hand (kept)');
});

test('backup replaces only a backup, only with a whole one, and owns up to lost files', async () => {
  const [app, file, notes] = [await ownApp(), temporaryFile(), temporaryFile()];
  await submitId(await app.addWorker());
  await backUpTo(file, app);
  const first = fs.readFileSync(file);
  const { files } = app.providers;

  fs.writeFileSync(notes, 'notes');
  await expect(backUpTo(notes, app)).rejects.toThrow('exists and is not a backup');
  await expect(backUpTo(path.dirname(file), app)).rejects.toThrow('exists and is not a backup');
  await expect(backUpTo(`${file}.d/in-no-folder`, app)).rejects.toThrow('Cannot back up to');
  app.providers.files = { ...files, get: () => Promise.reject(new Error('The store is down')) };
  await expect(backUpTo(file, app)).rejects.toThrow('The store is down');
  expect(fs.readdirSync(path.dirname(file))).toHaveLength(1);
  expect(fs.readFileSync(file).equals(first)).toBe(true);

  app.providers.files = files;
  const [lost] = filesIn(app.config);
  await files.delete(lost);
  expect(await backUpTo(file, app)).toEqual({ ok: false, output: expect.stringContaining(lost) });
  expect(await brokenIn(app)).toEqual([expect.stringContaining('Every file is in the store')]);

  await emptied(app);
  await expect(backUpTo(file, app)).rejects.toThrow('There is no data here');
});
