import type { Day } from '@single-shift/rules';
import { type Expression, type RawBuilder, sql } from 'kysely';

/** Unlike `in`, it takes an empty list, and any number of values as one parameter. */
export const isAnyOf = (column: string, values: readonly string[]) =>
  sql<boolean>`${sql.ref(column)} = any(${values})`;

/** One JSON object. Unlike a query's columns, its keys stay as they are written. */
export function jsonOf<Shape>(fields: Record<keyof Shape, Expression<unknown>>) {
  const columns = Object.entries<Expression<unknown>>(fields).map(
    ([key, value]) => sql`${value} as ${sql.raw(`"${key}"`)}`,
  );
  return sql<Shape>`(select to_json(fields) from (select ${sql.join(columns)}) fields)`;
}

/** Columns of one table, under their own names, for `jsonOf`. */
export const columnsOf = <Name extends string>(table: string, names: readonly Name[]) =>
  Object.fromEntries(names.map((name) => [name, sql.ref(`${table}.${name}`)])) as Record<
    Name,
    RawBuilder<unknown>
  >;

/** As `Date` writes itself in JSON. */
export const isoInstant = (column: string) =>
  sql<string>`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const dayInJapan = (column: string) =>
  sql<Day>`(${sql.ref(column)} at time zone 'UTC' + interval '9 hours')::date`;
