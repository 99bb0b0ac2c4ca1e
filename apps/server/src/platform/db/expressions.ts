import { sql } from 'kysely';

/** Unlike `in`, it takes an empty list, and any number of values as one parameter. */
export const isAnyOf = (column: string, values: readonly string[]) =>
  sql<boolean>`${sql.ref(column)} = any(${values})`;
