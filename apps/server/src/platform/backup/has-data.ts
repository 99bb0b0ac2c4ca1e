import { sql } from 'kysely';
import type { Db } from '../db/tables.ts';

/** All that the migrations do not bring comes from a worker or from staff. */
export async function hasData(db: Db): Promise<boolean> {
  const { rows } =
    await sql`select id from accounts union all select id from staff limit 1`.execute(db);
  return rows.length > 0;
}
