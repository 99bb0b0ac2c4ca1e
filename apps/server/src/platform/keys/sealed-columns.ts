import { sql } from 'kysely';
import { batchesOf } from '../db/batches.ts';
import { type Column, storedColumns } from '../db/catalogue.ts';
import type { Db } from '../db/tables.ts';

/**
 * A sealed value stands in a column named `sealed_…`, sealed for its row's `id`. So there is no
 * list to forget, and `check`, which follows every test, fails on a value that is sealed otherwise.
 */
export const sealedColumns = async (db: Db): Promise<Column[]> =>
  (await storedColumns(db)).filter(({ name }) => name.startsWith('sealed_'));

export const sealedValues = (transaction: Db, { table, name }: Column) =>
  batchesOf(
    transaction,
    sql<{ id: string; sealed: Uint8Array }>`
      select id, ${sql.id(name)} as sealed from ${sql.id(table)} where ${sql.id(name)} is not null`,
  );
