import { localProviders } from '../adapters/local-providers.ts';
import type { Config } from '../platform/config.ts';
import type { Connection } from '../platform/db/connection.ts';
import { openEmbedded } from '../platform/db/embedded.ts';
import { connectToPostgres } from '../platform/db/postgres.ts';
import { createLog } from '../platform/log.ts';
import { assembleSystem, type System } from '../system.ts';

const clock = () => new Date();

/** Chooses the database, unless one is given, and the adapters. */
export async function openSystem(config: Config, given?: Connection): Promise<System> {
  const log = createLog(config.logLevel);
  const connection =
    given ??
    (config.databaseUrl
      ? await connectToPostgres(config.databaseUrl, log)
      : await openEmbedded(config.dataDir));
  const providers = localProviders(config, connection.db, clock);
  return assembleSystem(connection, { config, clock, log, providers }).catch(
    async (error: unknown) => {
      await connection.close();
      throw error;
    },
  );
}
