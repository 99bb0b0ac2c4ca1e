import { sql } from 'kysely';
import { type Context, contextFor, type Services } from '../context.ts';
import type { Column } from '../db/catalogue.ts';
import type { Db } from '../db/tables.ts';
import {
  bytesIfStored,
  deleteFileJob,
  describeLostFiles,
  isRecorded,
  putUnrecorded,
  recordedFiles,
} from '../files.ts';
import { newId } from '../ids.ts';
import { OperatorError } from '../operator-error.ts';
import { newToken } from '../secrets.ts';
import { createVault, type Vault } from '../vault.ts';
import { type Tx, write } from '../write.ts';
import { keyFileIn, setKeyBeside } from './key-file.ts';
import { followKey } from './open-vault.ts';
import { sealedColumns, sealedValues } from './sealed-columns.ts';

/** For each sealed file, the name of its copy under the new key. */
type Copies = Map<string, string>;

class FilesArrived extends Error {}

const uncopiedFiles = async (db: Db, copies: Copies) =>
  (await recordedFiles(db).where('sealed', '=', true).execute()).filter(
    ({ name }) => !copies.has(name),
  );

async function copyFiles(context: Context, next: Vault, copies: Copies): Promise<void> {
  for (const { name } of await uncopiedFiles(context.db, copies)) {
    const bytes = await bytesIfStored(context, name);
    if (bytes) {
      const copy = newId();
      const resealed = next.seal(context.vault.open(bytes, name), copy);
      await putUnrecorded(context, { name: copy, sealed: true }, resealed);
      copies.set(name, copy);
    } else if (await isRecorded(context.db, name)) {
      throw new OperatorError(`The key was not rotated. ${describeLostFiles([name])}`);
    }
  }
}

async function switchToCopies(tx: Tx, copies: Copies): Promise<void> {
  const [originals, names] = [[...copies.keys()], [...copies.values()]];
  await sql`delete from stored_files where name = any(${names})`.execute(tx.db);
  const { rows } = await sql<{ name: string }>`
    update stored_files set name = copy from unnest(${originals}::uuid[], ${names}::uuid[]) pairs (original, copy)
    where name = original returning name`.execute(tx.db);

  // A copy is not needed if its original was discarded meanwhile.
  const used = new Set(rows.map(({ name }) => name));
  for (const [original, copy] of copies)
    await tx.enqueue(deleteFileJob, used.has(copy) ? original : copy);
}

async function reseal(db: Db, sealedColumn: Column, old: Vault, next: Vault): Promise<void> {
  const [table, column] = [sql.id(sealedColumn.table), sql.id(sealedColumn.name)];
  for await (const rows of sealedValues(db, sealedColumn)) {
    const values = rows.map(({ id, sealed }) =>
      next.seal(old.open(sealed, id), id).toString('hex'),
    );
    await sql`
      update ${table} set ${column} = decode(resealed.hex, 'hex')
      from unnest(${rows.map(({ id }) => id)}::uuid[], ${values}::text[]) resealed (id, hex)
      where ${table}.id = resealed.id`.execute(db);
  }
}

/** One write, so that a crash leaves all the data under the old key or all of it under the new. */
const switchKey = (context: Context, secret: string, copies: Copies) =>
  write(context, 'key.rotate', async (tx) => {
    const { vault, config } = context;
    const next = createVault(secret);
    const columns = await sealedColumns(tx.db);
    // data_key is among them. So a write that seals is over by now, or will find the key changed.
    const tables = columns.map(({ table }) => sql.id(table));
    await sql`lock table ${sql.join(tables)} in share row exclusive mode`.execute(tx.db);
    await vault.bind(tx.db);
    if ((await uncopiedFiles(tx.db, copies)).length > 0) throw new FilesArrived();

    await switchToCopies(tx, copies);
    for (const column of columns) await reseal(tx.db, column, vault, next);
    const record = vault.handOverTo(next);
    await tx.db.updateTable('dataKey').set(record).execute();
    if (!config.dataKey) await setKeyBeside(keyFileIn(config.dataDir), secret);
    return record.id;
  });

/** Encrypts everything again under a new key, and says what the operator has left to do. */
export async function rotateKey(services: Services, newKey?: string): Promise<string> {
  const context = contextFor(services, { kind: 'operator' });
  const { dataKey, dataDir } = services.config;
  if (dataKey && !newKey) {
    throw new OperatorError('The key is given as DATA_KEY, so give the next one as NEW_DATA_KEY.');
  }
  const secret = newKey ?? newToken();
  const next = createVault(secret);
  if (next.fingerprint === context.vault.fingerprint) {
    throw new OperatorError('NEW_DATA_KEY is the key that is already in use.');
  }

  const copies: Copies = new Map();
  for (;;) {
    await copyFiles(context, next, copies);
    try {
      await switchKey(context, secret, copies);
      break;
    } catch (error) {
      if (!(error instanceof FilesArrived)) throw error;
    }
  }

  // A server that ran this command carries on, though its environment has the old key.
  if (dataKey) services.config.dataKey = secret;
  await followKey(services);
  await services.scrub((await sealedColumns(services.db)).map(({ table }) => table));
  if (dataKey) return 'The key is rotated. Now restart every server with the new key as DATA_KEY.';
  return `The key is rotated. Keep a copy of ${keyFileIn(dataDir)}, and give one to any server with another DATA_DIR.`;
}
