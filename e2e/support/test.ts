import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as base } from '@playwright/test';
import { DAY_MS } from '@single-shift/rules';
import {
  runCommand,
  type ServerProcess,
  startServer,
} from '../../apps/server/test/support/server-process.ts';
import { type Agency, agencyAt } from './agency.ts';
import { confine } from './confine.ts';

export { expect } from '@playwright/test';

interface Installation extends ServerProcess {
  adminToken: string;
}

interface Fixtures {
  agency: Agency;
  /** Runs `arrange` with the server's clock set back, to make shifts that are now over. */
  daysAgo: <Result>(days: number, arrange: () => Promise<Result>) => Promise<Result>;
}

/**
 * Each Playwright worker has a real server of its own, on the embedded database. Its tests run
 * one at a time and share that data, so a test finds its own by a title, name or area.
 */
export const test = base.extend<Fixtures, { installation: Installation }>({
  installation: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads the fixtures needed from it
    async ({}, provide) => {
      const settings = { DATA_DIR: await fs.mkdtemp(path.join(os.tmpdir(), 'single-shift-e2e-')) };
      const server = await startServer('serve', settings);
      const { stdout } = await runCommand(
        ['token', 'add', '--name', 'Tests', '--role', 'admin'],
        settings,
      );
      await provide({ ...server, adminToken: stdout.trim() });
      await server.stop();
      await fs.rm(settings.DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ installation }, provide) => provide(installation.origin),
  context: async ({ context }, provide) => {
    await confine(context);
    await provide(context);
  },
  agency: ({ installation }, provide) =>
    provide(agencyAt(installation.origin, installation.adminToken)),
  daysAgo: ({ installation }, provide) =>
    provide(async (days, arrange) => {
      await installation.setClockOffset(-days * DAY_MS);
      return arrange().finally(() => installation.setClockOffset(0));
    }),
});
