import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { addDays, dayOf } from '@single-shift/rules';
import { arrangerAt } from './arrange.ts';
import { createDatabase } from './postgres.ts';
import { runCommand, type ServerProcess, startServer } from './server-process.ts';

export type Installation = Awaited<ReturnType<typeof install>>;

/** An empty place for the real program to run, as an operator would have it. */
export async function install(database: 'embedded' | 'postgres', ownSettings = {}) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'single-shift-test-'));
  // Longer than a socket's path may be.
  const dataDir = path.join(folder, 'a-deep-folder-'.repeat(8));
  const databaseUrl = database === 'postgres' ? await createDatabase() : '';
  const settings = {
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: 'error',
    ...ownSettings,
  };
  const servers: ServerProcess[] = [];

  const run = (command: string, { input = '', more = {} } = {}) =>
    runCommand(command.split(' '), { ...settings, ...more }, input);

  return {
    dataDir,
    databaseUrl,
    run,
    async start(command: 'serve' | 'demo' = 'serve', preloads: string[] = []) {
      const server = await startServer(command, settings, preloads);
      servers.push(server);
      return server;
    },
    async arranger(server: ServerProcess) {
      const { stdout } = await run('token add --name Tests --role admin');
      return arrangerAt(server.origin, stdout.trim(), addDays(dayOf(new Date()), 3));
    },
    async [Symbol.asyncDispose]() {
      await Promise.all(servers.map((server) => server.stop()));
      await fs.rm(folder, { recursive: true });
    },
  };
}
