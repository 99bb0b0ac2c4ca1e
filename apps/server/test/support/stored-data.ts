import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';

export const filesIn = ({ dataDir }) => fs.readdirSync(path.join(dataDir, 'files')).toSorted();

export const brokenIn = async ({ system }) =>
  (await system.check())
    .filter(({ brokenBy }) => brokenBy.length > 0)
    .map(({ statement }) => statement);

export async function tablesHolding(db, text) {
  const { rows } = await sql`select schemaname || '.' || tablename as name from pg_tables
    where schemaname in ('public', 'pgboss') order by 1`.execute(db);
  const holding = [];
  for (const { name } of rows) {
    const found =
      await sql`select from ${sql.table(name)} as r where strpos(r::text, ${text}) > 0`.execute(db);
    if (found.rows.length > 0) holding.push(name);
  }
  return holding;
}
