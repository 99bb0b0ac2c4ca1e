import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { StaffRole } from '@single-shift/rules';
import { expect, inject, test as base } from 'vitest';
import { localProviders } from '../../src/adapters/local-providers.ts';
import { simulatedPayouts } from '../../src/adapters/simulated-payouts.ts';
import { addApiToken } from '../../src/features/auth/index.ts';
import { startBackground } from '../../src/platform/background.ts';
import { restore } from '../../src/platform/backup/restore.ts';
import { contextFor } from '../../src/platform/context.ts';
import { createLog } from '../../src/platform/log.ts';
import { assembleSystem, FEATURES } from '../../src/system.ts';
import { arrangerAt } from './arrange.ts';
import { bearer, callerAt } from './caller.ts';
import { brokenIn } from './stored-data.ts';
import { connectToCopyOf, QUIET_CONFIG } from './template.ts';

/** Each test starts at this time, a Wednesday morning. Its postings are on the Saturday. */
const START = '2027-01-06T09:00+09:00';
const SATURDAY = '2027-01-09';

export async function startApp({ restoredFrom = '' } = {}) {
  let now = new Date(START);
  const clock = () => now;
  const connection = await connectToCopyOf(inject('template'));
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'single-shift-test-'));
  // The tests are the trusted proxy, so that they can call from many addresses.
  const config = { ...QUIET_CONFIG, dataDir, trustedProxies: ['loopback'] };
  const providers = localProviders(config, connection.db, clock);
  const system = await assembleSystem(connection, {
    config,
    clock,
    log: createLog('error'),
    providers,
  });
  const { services } = system;
  if (restoredFrom) await restore(services, restoredFrom);
  // Jobs run by themselves. Sweeps wait for `sweep`, so that a test can look just before one.
  await startBackground(
    services,
    FEATURES.flatMap((feature) => feature.jobs ?? []),
    [],
  );

  const http = system.createHttpServer();
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });
  const tokenFor = (role: StaffRole) =>
    addApiToken(contextFor(services, { kind: 'operator' }), { name: role, role });

  return {
    ...arrangerAt(origin, await tokenFor('admin'), SATURDAY),
    system,
    db: services.db,
    config,
    providers,
    simulatePayouts() {
      providers.payouts = simulatedPayouts(connection.db, clock);
      return providers.payouts;
    },
    staffAs: async (role: StaffRole) => callerAt(origin, bearer(await tokenFor(role))),
    now: clock,
    setTime(instant: string | Date): void {
      now = new Date(instant);
    },
    async sweep(): Promise<void> {
      for (const sweep of FEATURES.flatMap((feature) => feature.sweeps ?? [])) {
        await sweep.run(contextFor(services, { kind: 'system' }));
      }
    },
    async stop(): Promise<void> {
      await http.close();
      await system.close();
      await fs.rm(dataDir, { recursive: true });
    },
  };
}

export type App = Awaited<ReturnType<typeof startApp>>;

/** A file's tests share one real server and database, and must leave every invariant holding. */
export const test = base.extend<{ fileApp: App; app: App }>({
  fileApp: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads the fixtures needed from it
    async ({}, provide) => {
      const app = await startApp();
      await provide(app);
      await app.stop();
    },
    { scope: 'file' },
  ],
  async app({ fileApp }, provide) {
    const [providers, config] = [{ ...fileApp.providers }, { ...fileApp.config }];
    fileApp.setTime(START);
    await provide(fileApp);
    Object.assign(fileApp.providers, providers);
    Object.assign(fileApp.config, config);
    expect(await brokenIn(fileApp)).toEqual([]);
  },
});
