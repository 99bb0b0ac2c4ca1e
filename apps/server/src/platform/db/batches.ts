import { type RawBuilder, sql } from 'kysely';
import type { Db } from './tables.ts';

const ROWS = 2000;

/** Reads a query of any size in constant memory. One at a time, inside a transaction. */
export async function* batchesOf<Row>(
  transaction: Db,
  query: RawBuilder<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare batches no scroll cursor for ${query}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS)} from batches`.execute(transaction);
    if (rows.length > 0) yield rows;
    if (rows.length < ROWS) break;
  }
  await sql`close batches`.execute(transaction);
}
