import { sql } from 'kysely';
import type { Db } from './tables.ts';

export interface Column {
  table: string;
  name: string;
  type: string;
}

/** Every column that holds data. Read from the database, so that none is forgotten. */
export async function storedColumns(db: Db): Promise<Column[]> {
  const { rows } = await sql<Column>`
    select relname as table, attname as name, format_type(atttypid, atttypmod) as type
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = to_regnamespace(quote_ident(current_schema())) and relkind = 'r'
      and not starts_with(relname, 'kysely_') and attnum > 0 and not attisdropped and attgenerated = ''
    order by relname, attnum`.execute(db);
  return rows;
}
