import { addMs, DAY_MS } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { Context, Services } from './context.ts';
import { isAnyOf } from './db/expressions.ts';
import type { Db } from './db/tables.ts';
import type { Job } from './feature.ts';
import { newId, NO_ID } from './ids.ts';
import { notFound } from './problem.ts';
import { MissingFile } from './providers.ts';
import { type Tx, write } from './write.ts';

const DELETION_LOCK = sql`hashtextextended('deleting files', 0)`;

export const deleteFileJob: Job = {
  name: 'delete file',
  async run({ db, providers }, name) {
    const { isAllowed } = await db
      .selectNoFrom(
        sql<boolean>`pg_try_advisory_xact_lock_shared(${DELETION_LOCK})`.as('isAllowed'),
      )
      .executeTakeFirstOrThrow();
    if (!isAllowed) throw new Error('It waits for a backup to finish');
    await providers.files.delete(name);
  },
};

/** Whatever file the data names once `use` has begun stays in the store until it ends. */
export const withFilesKept = <Result>(db: Db, use: (connection: Db) => Promise<Result>) =>
  db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(${DELETION_LOCK})`.execute(connection);
    try {
      return await use(connection);
    } finally {
      await sql`select pg_advisory_unlock(${DELETION_LOCK})`.execute(connection);
    }
  });

export const recordedFiles = (db: Db) =>
  db
    .selectFrom('storedFiles')
    .selectAll()
    .where('fileId', 'is not', null)
    .$narrowType<{ fileId: string }>();

export const isRecorded = async (db: Db, name: string): Promise<boolean> =>
  Boolean(await recordedFiles(db).where('name', '=', name).executeTakeFirst());

export const describeLostFiles = (names: string[]): string =>
  `The store lacks ${names.length} of the files, such as ${names[0]}. ` +
  "Are DATA_DIR and the S3_ settings the server's own?";

/** Its row comes first, so that no crash leaves a file that the database has not heard of. */
export async function putUnrecorded(
  { db, now, providers }: Context,
  file: { name: string; sealed: boolean },
  bytes: Uint8Array,
): Promise<void> {
  await db
    .insertInto('storedFiles')
    .values({ ...file, createdAt: now })
    .execute();
  await providers.files.put(file.name, bytes);
}

async function removeIfUnrecorded({ db, providers }: Context, name: string): Promise<void> {
  // A write whose connection broke may have committed all the same, so the database is asked.
  const unrecorded = await db
    .selectFrom('storedFiles')
    .select('name')
    .where('name', '=', name)
    .where('fileId', 'is', null)
    .forUpdate()
    .executeTakeFirst();
  if (!unrecorded) return;
  await providers.files.delete(name);
  await db.deleteFrom('storedFiles').where('name', '=', name).execute();
}

/** Stores a new file, then records it in a write. If that is refused or replayed, the file goes. */
export async function storeFile(
  context: Context,
  action: string,
  { bytes, sealed }: { bytes: Uint8Array; sealed: boolean },
  record: (tx: Tx, fileId: string) => Promise<void>,
): Promise<string> {
  const { vault, log } = context;
  const name = newId();
  try {
    await putUnrecorded(context, { name, sealed }, sealed ? vault.seal(bytes, name) : bytes);
    return await write(context, action, async (tx) => {
      if (sealed) await vault.bind(tx.db);
      await record(tx, name);
      await tx.db
        .updateTable('storedFiles')
        .set({ fileId: name })
        .where('name', '=', name)
        .returning('name')
        .executeTakeFirstOrThrow();
      return name;
    });
  } finally {
    await removeIfUnrecorded(context, name).catch((error: unknown) =>
      log.warn({ err: error }, 'a file is left for the sweep'),
    );
  }
}

/** A sealed file keeps its id, but gets a new name in the store when the key is rotated. */
export async function readSealedFile({ db, vault, providers }: Context, fileId: string) {
  const { name } = await recordedFiles(db)
    .where('fileId', '=', fileId)
    .executeTakeFirstOrThrow(notFound);
  return vault.open(await providers.files.get(name), name);
}

export const bytesIfStored = ({ providers }: Services, name: string) =>
  providers.files.get(name).catch((error: unknown) => {
    if (error instanceof MissingFile) return undefined;
    throw error;
  });

/** Out of reach at commit, and out of the store once their jobs have run. */
async function discard(tx: Tx, which: Expression<boolean>): Promise<void> {
  const files = await tx.db.deleteFrom('storedFiles').where(which).returning('name').execute();
  for (const { name } of files) await tx.enqueue(deleteFileJob, name);
}

export const discardFiles = (tx: Tx, fileIds: string[]) => discard(tx, isAnyOf('fileId', fileIds));

/**
 * It goes by the database and never lists the store: a server started on the wrong database would
 * find nothing that refers to any file, and delete them all.
 */
export const discardUnrecordedFiles = (context: Context) =>
  write(context, 'file.discard', async (tx) => {
    await discard(tx, sql`file_id is null and created_at < ${addMs(tx.now, -DAY_MS)}`);
    return NO_ID;
  });
