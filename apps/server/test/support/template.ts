import fs from 'node:fs';
import { readConfig } from '../../src/platform/config.ts';
import type { Connection } from '../../src/platform/db/connection.ts';
import { connectionTo, createPglite } from '../../src/platform/db/embedded.ts';
import { connectToPostgres } from '../../src/platform/db/postgres.ts';
import { createLog } from '../../src/platform/log.ts';
import { createDatabase } from './postgres.ts';

/** A migrated, empty database that each test file copies. */
export type Template = { snapshotFile: string } | { url: string };

declare module 'vitest' {
  interface ProvidedContext {
    template: Template;
  }
}

export const QUIET_CONFIG = readConfig({
  LOG_LEVEL: 'error',
  DATA_KEY: 'a key for tests, long enough to be taken',
});

export async function connectToCopyOf(template: Template): Promise<Connection> {
  if ('url' in template) {
    return connectToPostgres(await createDatabase(template.url), createLog('error'));
  }
  return connectionTo(
    await createPglite({ loadDataDir: await fs.openAsBlob(template.snapshotFile) }),
  );
}
