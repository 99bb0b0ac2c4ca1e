import DataLoader from 'dataloader';
import { type Compilable, CompiledQuery, type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from './tables.ts';

// For the few reads that nearly every request makes. Building and planning one of them costs
// several times what running it does.

/** Runs a read on a plan that is made once, without regard to its values. */
export type RunPrepared = (name: string, text: string, values: unknown[]) => Promise<unknown[]>;

interface Reader {
  db: Db;
  runPrepared: RunPrepared;
}

interface SqlTypes {
  boolean: boolean;
  date: string;
  float8: number;
  integer: number;
  text: string;
  'text[]': string[];
  timestamptz: string;
  uuid: string;
  'uuid[]': string[];
}
type Signature = Record<string, keyof SqlTypes>;

export type Values<Types extends Signature> = {
  -readonly [Name in keyof Types]?: SqlTypes[Types[Name]] | undefined;
};
export type Placeholders<Types extends Signature> = {
  [Name in keyof Types]: RawBuilder<SqlTypes[Types[Name]]>;
};

const placeholdersFor = <Types extends Signature>(
  types: Types,
  toExpression: (name: string, type: string) => Expression<unknown>,
) =>
  Object.fromEntries(
    Object.entries(types).map(([name, type]) => [name, toExpression(name, type)]),
  ) as Placeholders<Types>;

/** Stands among a compiled query's parameters for a value that comes later. */
class Slot {
  readonly name: string;
  constructor(name: string) {
    this.name = name;
  }
}

const slot = (name: string, type: string) => sql`${new Slot(name)}::${sql.raw(type)}`;

let statementCount = 0;

function compileOnce<Row>(build: (db: Db) => Compilable<Row>) {
  const name = `statement ${statementCount++}`;
  let compiled: CompiledQuery<Row> | undefined;
  return (db: Db, valueOf: (name: string) => unknown) => {
    compiled ??= build(db).compile();
    const values = compiled.parameters.map((each) =>
      each instanceof Slot ? (valueOf(each.name) ?? null) : each,
    );
    return [name, compiled.sql, values] as const;
  };
}

/** A query that is built once. Its columns need one-word names, since no plugin renames them. */
export function prepare<const Types extends Signature, Row>(
  types: Types,
  build: (db: Db, placeholders: Placeholders<Types>) => Compilable<Row>,
) {
  const bind = compileOnce((db) => build(db, placeholdersFor(types, slot)));
  return {
    run: ({ db, runPrepared }: Reader, values: Values<Types>) =>
      runPrepared(...bind(db, (name) => values[name])) as Promise<Row[]>,
    /** For when the values decide which index is best. */
    async planAndRun({ db }: Reader, values: Values<Types>): Promise<Row[]> {
      const [, text, parameters] = bind(db, (name) => values[name]);
      return (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
    },
  };
}

/**
 * Finds one value by its key. Requests that ask in the same turn of the event loop share a round
 * trip, which starts after the last of them asked, so none is given a stale answer.
 */
export function prepareLookUp<const Types extends Signature, Value>(
  types: Types,
  find: (db: Db, key: Placeholders<Types>) => Expression<Value>,
  { maxBatchSize = 50 } = {},
) {
  type Key = Values<Types>;
  const bind = compileOnce((db) => {
    const columns = Object.entries(types).map(([name, type]) => sql.raw(`"${name}" ${type}`));
    const key = placeholdersFor(types, (name) => sql.raw(`asked."${name}"`));
    const query = sql<{ found: Value }>`
      select ${find(db, key)} as found
      from rows from (json_to_recordset(${slot('keys', 'text')}::json) as (${sql.join(columns)})) with ordinality asked
      order by ordinality`;
    return { compile: () => query.compile(db) };
  });

  const names = Object.keys(types);
  const loaders = new WeakMap<RunPrepared, DataLoader<Key, Value>>();
  function loaderFor({ db, runPrepared }: Reader) {
    async function findEach(keys: readonly Key[]) {
      const rows = await runPrepared(...bind(db, () => JSON.stringify(keys, names)));
      return (rows as { found: Value }[]).map((row) => row.found);
    }
    const loader = new DataLoader(findEach, {
      cache: false,
      batchScheduleFn: setImmediate,
      maxBatchSize,
    });
    loaders.set(runPrepared, loader);
    return loader;
  }
  return (reader: Reader, key: Key): Promise<Value> =>
    (loaders.get(reader.runPrepared) ?? loaderFor(reader)).load(key);
}
