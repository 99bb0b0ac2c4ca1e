import {
  CompiledQuery,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import { findCaller } from '../../src/features/auth/index.ts';
import { createDb } from '../../src/platform/db/connection.ts';
import { createHttpServer } from '../../src/platform/http/server.ts';
import { checkInvariants } from '../../src/platform/invariants.ts';
import { createLog } from '../../src/platform/log.ts';
import { FEATURES } from '../../src/system.ts';
import type { App } from '../support/app.ts';

/** Tries are counted, and old rows cleared, whether or not a request is then refused. */
const KEPT_ON_REFUSAL = /attempt/;

const TABLES = `select format('%I.%I', schemaname, tablename) as name from pg_tables
  where schemaname = 'public' or (schemaname, tablename) = ('pgboss', 'job')`;

/** A database inside an open transaction, whose own transactions are savepoints. */
function nestedIn(run) {
  const connection = { executeQuery: ({ sql, parameters }) => run(sql, parameters) };
  const nothing = async () => undefined;
  return createDb({
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createDriver: () => ({
      init: nothing,
      destroy: nothing,
      releaseConnection: nothing,
      acquireConnection: async () => connection,
      beginTransaction: () => run('savepoint write'),
      commitTransaction: () => run('release write'),
      rollbackTransaction: () => run('rollback to write'),
    }),
  });
}

/** The real routes on the app's data, where each request is looked at and then undone. */
export async function openSandbox({ system: { services } }: App, features = FEATURES) {
  const plain = services.db.withoutPlugins();
  let outer = plain;
  const run = (text, values = []) => outer.executeQuery(CompiledQuery.raw(text, values));
  const rows = async (text, values?) => (await run(text, values)).rows;
  const db = nestedIn(run);

  const newFiles = new Set();
  const files = {
    ...services.providers.files,
    put: async (id) => void newFiles.add(id),
    delete: async (id) => void newFiles.delete(id),
  };
  const http = createHttpServer(
    {
      ...services,
      db,
      runPrepared: (_name, text, values) => rows(text, values),
      jobs: { ...services.jobs, wake: () => undefined },
      providers: { ...services.providers, files },
      log: createLog('silent'),
    },
    features,
    findCaller,
  );
  let lastError;
  http.addHook('onError', async (_request, _reply, error) => void (lastError = error));
  await http.ready();

  // A row's `xmin` changes whenever it is written.
  const versions = (await rows(TABLES))
    .filter(({ name }) => !KEPT_ON_REFUSAL.test(name))
    .map(
      ({ name }) =>
        `select concat_ws(' ', '${name}', count(*), sum(xmin::text::bigint)) as state from ${name}`,
    )
    .join(' union all ');
  const states = async () => new Set((await rows(versions)).map(({ state }) => state));
  const untouched = await states();
  const invariants = features.flatMap((feature) => feature.invariants ?? []);

  async function faultIn({ statusCode }, runsCheck) {
    if (statusCode >= 500) return `gives ${statusCode}: ${lastError?.message}`;
    const isRefused = statusCode >= 400;
    if (isRefused && newFiles.size > 0) return 'is refused, yet leaves a file';
    if (!isRefused && !runsCheck) return undefined;
    const [{ wrote }] = await rows('select pg_current_xact_id_if_assigned() is not null as wrote');
    if (!wrote) return undefined;

    if (isRefused) {
      const [changed] = (await states()).difference(untouched);
      return changed && `is refused, yet changes ${changed.split(' ')[0]}`;
    }
    const broken = (await checkInvariants(db, invariants)).find(
      ({ brokenBy }) => brokenBy.length > 0,
    );
    return broken && `breaks "${broken.statement}"`;
  }

  return {
    document: http.swagger(),
    async send(request, { runsCheck = false } = {}) {
      const transaction = await plain.startTransaction().execute();
      outer = transaction;
      newFiles.clear();
      try {
        const reply = await http.inject(request);
        const isJson = reply.headers['content-type']?.includes('json');
        const fault = await faultIn(reply, runsCheck);
        return { status: reply.statusCode, body: isJson ? reply.json() : {}, fault };
      } finally {
        await transaction.rollback().execute();
      }
    },
    [Symbol.asyncDispose]: () => http.close(),
  };
}
