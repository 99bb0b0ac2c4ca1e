import { account } from './features/account/index.ts';
import { agency } from './features/agency/index.ts';
import { attention } from './features/attention/index.ts';
import { auth, findCaller } from './features/auth/index.ts';
import { calendar } from './features/calendar/index.ts';
import { feedback } from './features/feedback/index.ts';
import { identity } from './features/identity/index.ts';
import { matching } from './features/matching/index.ts';
import { monitoring } from './features/monitoring/index.ts';
import { monthEnd } from './features/month-end/index.ts';
import { notifications } from './features/notifications/index.ts';
import { pay } from './features/pay/index.ts';
import { points } from './features/points/index.ts';
import { promotions } from './features/promotions/index.ts';
import { rates } from './features/rates/index.ts';
import { retention } from './features/retention/index.ts';
import { schedule } from './features/schedule/index.ts';
import { shifts } from './features/shifts/index.ts';
import { training } from './features/training/index.ts';
import { workers } from './features/workers/index.ts';
import { startBackground } from './platform/background.ts';
import type { Services } from './platform/context.ts';
import type { Connection } from './platform/db/connection.ts';
import { migrate } from './platform/db/migrate.ts';
import { createHttpServer } from './platform/http/server.ts';
import { platform } from './platform/index.ts';
import { checkInvariants } from './platform/invariants.ts';
import { openJobQueue } from './platform/job-queue.ts';
import { checkSealed } from './platform/keys/check-sealed.ts';
import { followKey, openVault } from './platform/keys/open-vault.ts';

export const FEATURES = [
  platform,
  agency,
  notifications,
  auth,
  workers,
  schedule,
  shifts,
  training,
  identity,
  pay,
  monthEnd,
  rates,
  feedback,
  calendar,
  matching,
  points,
  promotions,
  account,
  retention,
  attention,
  monitoring,
];

export type System = Awaited<ReturnType<typeof assembleSystem>>;

/** Puts the features on a database, migrating it first. Nothing runs until it is asked to. */
export async function assembleSystem(
  connection: Connection,
  given: Omit<Services, 'db' | 'runPrepared' | 'jobs' | 'vault' | 'scrub'>,
) {
  const { db, runPrepared, scrub } = connection;
  await migrate(db);
  const vault = await openVault(db, given.config);
  const services: Services = {
    ...given,
    db,
    runPrepared,
    vault,
    scrub,
    jobs: await openJobQueue(connection.jobOptions, { ...given, db }),
  };
  let stopSweeps: (() => Promise<void>) | undefined;

  return {
    services,
    createHttpServer: () => createHttpServer(services, FEATURES, findCaller),
    check: async () => [
      ...(await checkInvariants(
        db,
        FEATURES.flatMap((feature) => feature.invariants ?? []),
      )),
      ...(await checkSealed(services)),
    ],
    async startBackground() {
      const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
      const sweeps = FEATURES.flatMap((feature) => feature.sweeps ?? []);
      stopSweeps = await startBackground(services, jobs, [
        ...sweeps,
        ...connection.upkeep,
        { name: 'follow the key', everySeconds: 2, run: () => followKey(services) },
      ]);
    },
    async close() {
      await stopSweeps?.();
      await services.jobs.stop();
      await connection.close();
    },
  };
}
