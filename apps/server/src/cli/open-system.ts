import { localProviders } from '../adapters/local-providers.ts';
import type { Config } from '../platform/config.ts';
import type { Connection } from '../platform/db/connection.ts';
import { openEmbedded } from '../platform/db/embedded.ts';
import { connectToPostgres } from '../platform/db/postgres.ts';
import { createLog } from '../platform/log.ts';
import { assembleSystem, type System } from '../system.ts';
import { realDelivery } from './real-delivery.ts';

const clock = () => new Date();

/** Chooses the database, unless one is given, and the adapters. */
export async function openSystem(config: Config, given?: Connection): Promise<System> {
  const log = createLog(config.logLevel);
  // The SDK takes time and memory to load, which an installation without a bucket is spared.
  const bucket =
    config.s3 && (await (await import('../adapters/s3-files.ts')).connectToS3(config.s3));
  const connection =
    given ??
    (config.databaseUrl
      ? await connectToPostgres(config.databaseUrl, log)
      : await openEmbedded(config.dataDir));
  const providers = localProviders(config, connection.db, clock);
  if (bucket) providers.files = bucket;
  Object.assign(providers, await realDelivery(config, connection.db));
  return assembleSystem(connection, { config, clock, log, providers }).catch(
    async (error: unknown) => {
      await connection.close();
      throw error;
    },
  );
}
