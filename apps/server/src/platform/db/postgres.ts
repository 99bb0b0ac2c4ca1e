import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../config.ts';
import type { Log } from '../log.ts';
import { type Connection, createDb, PARSERS } from './connection.ts';

export async function connectToPostgres(connectionString: string, log: Log): Promise<Connection> {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);

  // Compiling a plan to machine code takes longer than any of our queries run.
  const pool = new pg.Pool({ connectionString, types, options: '-c jit=off' });
  pool.on('error', (error) => log.warn({ err: error }, 'idle database connection lost'));
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot use DATABASE_URL: ${error.message || error.code}`);
  });

  const db = createDb(new PostgresDialect({ pool }));
  return {
    db,
    jobOptions: { connectionString, max: 3 },
    upkeep: [],
    scrub: async () => undefined,
    close: () => db.destroy(),
  };
}
