import type { Insertable } from 'kysely';
import { inTurns } from '../in-turns.ts';
import type { Db, Tables } from './tables.ts';

/** Takes any number of rows, where one statement takes at most 65,535 values. */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for await (const some of inTurns(rows)) await db.insertInto(table).values(some).execute();
}
