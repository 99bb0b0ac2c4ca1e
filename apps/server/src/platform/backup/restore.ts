import { isDeepStrictEqual } from 'node:util';
import { dayOf, timeOf } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Config } from '../config.ts';
import type { Services } from '../context.ts';
import { type Column, storedColumns } from '../db/catalogue.ts';
import { migrate, refuseIfNewer, unmigrate } from '../db/migrate.ts';
import type { Db } from '../db/tables.ts';
import { keepOtherKey, keyFileIn, readKey, setKeyBeside } from '../keys/key-file.ts';
import { followKey } from '../keys/open-vault.ts';
import { OperatorError } from '../operator-error.ts';
import { fingerprintOfKey } from '../vault.ts';
import { entriesOf, type Manifest, verifiedManifest } from './archive.ts';
import { hasData } from './has-data.ts';
import { insertRows, setSequences, suspendRules } from './load-rows.ts';

const jobsSchema = z.array(z.object({ name: z.string(), subjectId: z.string() }));

async function refuseIfInUse(db: Db): Promise<void> {
  if (!(await hasData(db))) return;
  throw new OperatorError(
    'This installation already has data, and nothing was changed. ' +
      'Restore into an empty DATA_DIR, or with a DATABASE_URL of an empty database.',
  );
}

async function findKey({ dataKey }: Config, file: string, fingerprint: string): Promise<string> {
  const key = dataKey ?? (await readKey(`${file}.key`));
  if (key && fingerprintOfKey(key) === fingerprint) return key;
  throw new OperatorError(
    key === undefined
      ? `The backup's key is missing. Put it at ${file}.key, or give it as DATA_KEY.`
      : `The backup is encrypted with another key than ${dataKey ? 'DATA_KEY' : `${file}.key`}.`,
  );
}

async function bringKey({ dataDir }: Config, key: string): Promise<void> {
  const file = keyFileIn(dataDir);
  if ((await readKey(file)) === key) return;
  await keepOtherKey(file, key);
  await setKeyBeside(file, key);
}

/** Makes the tables as they were when the backup was made, empty, and gives their columns. */
async function remakeTables(db: Db, { migrations }: Manifest): Promise<Map<string, Column[]>> {
  await unmigrate(db);
  const strangers = new Set((await storedColumns(db)).map(({ table }) => table));
  await migrate(db, migrations);
  const ours = (await storedColumns(db)).filter(({ table }) => !strangers.has(table));
  const tables = Map.groupBy(ours, ({ table }) => table);
  await sql`truncate ${sql.join([...tables.keys()].map((table) => sql.id(table)))}`.execute(db);
  return tables;
}

/** Gives the tables that it left out: someone else's, which shared the database. */
async function load({ jobs, providers }: Services, db: Db, file: string, manifest: Manifest) {
  const tables = await remakeTables(db, manifest);
  for (const [table, columns] of tables) {
    if (
      !isDeepStrictEqual(
        manifest.columns[table],
        columns.map(({ name }) => name),
      )
    ) {
      throw new OperatorError(`The backup's table ${table} is not as Single Shift made it.`);
    }
  }
  const resumeRules = await suspendRules(db, [...tables.keys()]);
  for await (const entry of entriesOf(file)) {
    const [kind, name = ''] = entry.name.split('/');
    const columns = tables.get(name);
    if (kind === 'rows' && columns) await insertRows(db, name, columns, entry.bytes.toString());
    if (kind === 'files') await providers.files.put(z.uuid().parse(name), entry.bytes);
    if (kind === 'jobs') {
      for (const job of jobsSchema.parse(JSON.parse(entry.bytes.toString())))
        await jobs.add(db, job);
    }
  }
  await setSequences(db, manifest.sequences);
  await sql`analyze ${sql.join([...tables.keys()].map((table) => sql.id(table)))}`.execute(db);
  await resumeRules();
  await migrate(db);
  return Object.keys(manifest.columns).filter((table) => !tables.has(table));
}

/** Fills an empty installation in one transaction, so an interrupted restore can be run again. */
export async function restore(services: Services, file: string): Promise<string> {
  const { db, config } = services;
  await refuseIfInUse(db);
  const manifest = await verifiedManifest(file);
  await refuseIfNewer('The backup', manifest.migrations);
  const key = manifest.keyFingerprint && (await findKey(config, file, manifest.keyFingerprint));

  const leftOut = await db.transaction().execute(async (transaction) => {
    await sql`lock table accounts, staff`.execute(transaction);
    await refuseIfInUse(transaction);
    if (key && !config.dataKey) await bringKey(config, key);
    return load(services, transaction, file, manifest);
  });
  await followKey(services);

  const restored = `Restored the backup of ${dayOf(manifest.madeAt)} ${timeOf(manifest.madeAt)}, Japan time.`;
  if (leftOut.length === 0) return restored;
  return `${restored}\nThese tables are not Single Shift's, and were left out: ${leftOut.join(', ')}.`;
}
