import { sql } from 'kysely';
import type { Column } from '../db/catalogue.ts';
import type { Db } from '../db/tables.ts';

/**
 * Lets tables be filled in any order, by a database user who owns them and is no superuser. The
 * function that it returns puts the foreign keys back, which checks every row against them.
 */
export async function suspendRules(db: Db, tables: string[]): Promise<() => Promise<void>> {
  const { rows: rules } = await sql<{ off: string; on: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as off,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as on
    from pg_constraint where contype = 'f' and conrelid::regclass::text = any(${tables})
    union all
    select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
      format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
    from pg_trigger where not tgisinternal and tgrelid::regclass::text = any(${tables})`.execute(
    db,
  );

  async function turn(state: 'off' | 'on'): Promise<void> {
    for (const rule of rules) await sql.raw(rule[state]).execute(db);
  }
  await turn('off');
  return () => turn('on');
}

/** `json` is a list of rows, each with its values in the order of `columns`. */
export async function insertRows(db: Db, table: string, columns: Column[], json: string) {
  const values = columns.map(
    ({ type }, index) => sql`(saved ->> ${sql.lit(index)})::${sql.raw(type)}`,
  );
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map(({ name }) => sql.id(name)))}) overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${json}::text::jsonb) saved`.execute(db);
}

export async function setSequences(db: Db, values: Record<string, string>): Promise<void> {
  await sql`
    select setval(to_regclass(quote_ident(key)), value::bigint)
    from jsonb_each_text(${JSON.stringify(values)}::text::jsonb)`.execute(db);
}
