import fs from 'node:fs/promises';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { batchesOf } from '../db/batches.ts';
import { storedColumns } from '../db/catalogue.ts';
import { appliedMigrations } from '../db/migrate.ts';
import type { Db } from '../db/tables.ts';
import { writeDurably } from '../durable-file.ts';
import { bytesIfStored, describeLostFiles, recordedFiles, withFilesKept } from '../files.ts';
import { keepOtherKey, keyFileIn, readKey, writeKey } from '../keys/key-file.ts';
import { OperatorError } from '../operator-error.ts';
import { fingerprintOfKey, readKeyRecord, wrongKey } from '../vault.ts';
import { archiveOf, entriesOf, type Entry, type Manifest, MANIFEST } from './archive.ts';
import { hasData } from './has-data.ts';

/** The queue's own tables change with its library, so only what each job is for is saved. */
const UNFINISHED_JOBS = sql`
  select data ->> 'name' as name, data ->> 'subjectId' as subject_id
  from pgboss.job where state < 'completed' order by created_on`;

const jsonEntry = (name: string, json: string): Entry => ({ name, bytes: Buffer.from(json) });

async function manifestOf(snapshot: Db, now: Date): Promise<Manifest> {
  const columns: Manifest['columns'] = {};
  for (const { table, name } of await storedColumns(snapshot)) (columns[table] ??= []).push(name);
  const { rows: sequences } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(snapshot);
  return {
    madeAt: now.toISOString(),
    migrations: await appliedMigrations(snapshot),
    keyFingerprint: (await readKeyRecord(snapshot))?.fingerprint ?? null,
    columns,
    sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])),
  };
}

async function* databaseEntries(snapshot: Db, { columns }: Manifest): AsyncGenerator<Entry> {
  let count = 0;
  for (const [table, names] of Object.entries(columns)) {
    const values = sql.join(names.map((name) => sql`${sql.id(name)}::text`));
    const rows = sql<{
      json: string;
    }>`select to_json(array[${values}])::text as json from ${sql.id(table)}`;
    for await (const batch of batchesOf(snapshot.withoutPlugins(), rows)) {
      yield jsonEntry(
        `rows/${table}/${++count}.json`,
        `[${batch.map(({ json }) => json).join(',\n')}]`,
      );
    }
  }
  for await (const jobs of batchesOf(snapshot, UNFINISHED_JOBS)) {
    yield jsonEntry(`jobs/${++count}.json`, JSON.stringify(jobs));
  }
}

/** An earlier backup may be replaced, but a slip of the keyboard must destroy nothing. */
async function refuseHarmfulReplacement(db: Db, file: string): Promise<void> {
  const existing = await fs.stat(file).catch(() => undefined);
  if (!existing || (existing.isFile() && existing.size === 0)) return;
  await using entries = entriesOf(file);
  const isBackup = existing.isFile() && (await entries.next().catch(() => false));
  if (!isBackup) throw new OperatorError(`${file} exists and is not a backup. Name another file.`);
  if (await hasData(db)) return;
  throw new OperatorError(
    `There is no data here, so ${file} was not replaced. Check DATA_DIR and DATABASE_URL.`,
  );
}

/** The key, if it is ours to hand out. One given as DATA_KEY is never written anywhere. */
async function generatedKey({ config }: Context, { keyFingerprint }: Manifest) {
  if (config.dataKey) return undefined;
  const key = await readKey(keyFileIn(config.dataDir));
  if (!key || (keyFingerprint && fingerprintOfKey(key) !== keyFingerprint)) throw wrongKey();
  return key;
}

async function writeBackup(context: Context, snapshot: Db, file: string) {
  const manifest = await manifestOf(snapshot, context.now);
  const key = await generatedKey(context, manifest);
  const lostFiles: string[] = [];

  async function* entries(): AsyncGenerator<Entry> {
    yield jsonEntry(MANIFEST, JSON.stringify(manifest));
    for (const { name } of await recordedFiles(snapshot).execute()) {
      const bytes = await bytesIfStored(context, name);
      if (bytes) yield { name: `files/${name}`, bytes: Buffer.from(bytes) };
      else lostFiles.push(name);
    }
    yield* databaseEntries(snapshot, manifest);
  }

  await writeDurably(file, archiveOf(entries()), async (draft) => {
    if (key) {
      await keepOtherKey(`${file}.key`, key);
      await writeKey(`${file}.key`, key);
    }
    await fs.rename(draft, file);
  });
  return { hasKeyFile: Boolean(key), lostFiles };
}

/** Writes the installation as it is at one moment, while the server goes on writing. */
export async function backUp(context: Context, file: string) {
  await refuseHarmfulReplacement(context.db, file);
  const { hasKeyFile, lostFiles } = await withFilesKept(context.db, (connection) =>
    connection
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((snapshot) => writeBackup(context, snapshot, file)),
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? new OperatorError(`Cannot back up to ${file}: ${error.code} on ${error.syscall}`)
      : error;
  });

  const lines = [
    `Backed up to ${file}.`,
    hasKeyFile
      ? `Its key is in ${file}.key. Keep the two apart.`
      : 'Restoring it will need DATA_KEY.',
  ];
  if (lostFiles.length > 0) lines.push(`It is INCOMPLETE. ${describeLostFiles(lostFiles)}`);
  return { ok: lostFiles.length === 0, output: lines.join('\n') };
}
