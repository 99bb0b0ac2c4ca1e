import { CamelCasePlugin, type Dialect, Kysely } from 'kysely';
import type { ConstructorOptions } from 'pg-boss';
import type { Sweep } from '../feature.ts';
import type { RunPrepared } from './prepared.ts';
import type { Db, Tables } from './tables.ts';

/** All that differs between the two databases. Past this point there is one code path. */
export interface Connection {
  db: Db;
  runPrepared: RunPrepared;
  jobOptions: ConstructorOptions;
  upkeep: Sweep[];
  /** Overwrites what deleted rows have left in the files of these tables, where the files are ours. */
  scrub: (tables: string[]) => Promise<void>;
  close(): Promise<void>;
}

const BIGINT = 20;
const DATE = 1082;

/** The two drivers disagree on these types. Counts and sums stay far below 2^53. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [BIGINT]: Number,
  [DATE]: (day) => day,
};

export const createDb = (dialect: Dialect): Db =>
  new Kysely<Tables>({
    dialect,
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
