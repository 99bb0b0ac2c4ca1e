import type { Language, StaffRole } from '@single-shift/rules';
import type { Config } from './config.ts';
import type { Connection } from './db/connection.ts';
import type { Db } from './db/tables.ts';
import type { IdempotentRequest } from './idempotency.ts';
import type { JobQueue } from './job-queue.ts';
import type { Log } from './log.ts';
import type { Providers } from './providers.ts';
import type { Vault } from './vault.ts';

export type Clock = () => Date;

export interface Services {
  config: Config;
  db: Db;
  runPrepared: Connection['runPrepared'];
  jobs: JobQueue;
  clock: Clock;
  log: Log;
  providers: Providers;
  vault: Vault;
  scrub: Connection['scrub'];
}

export interface WorkerActor {
  kind: 'worker';
  id: string;
}

export interface StaffActor {
  kind: 'staff';
  id: string;
  role: StaffRole;
}

export type SignedIn<Who extends WorkerActor | StaffActor> = Who & { sessionId: string };

/** An `operator` is at the command line, and the `system` is a job or a sweep. */
export type Actor = WorkerActor | StaffActor | { kind: 'visitor' | 'operator' | 'system' };

/** All that a use case is given: who asks, when, and what it may use. */
export interface Context<Who extends Actor = Actor> extends Services {
  actor: Who;
  now: Date;
  language: Language;
  idempotent?: IdempotentRequest;
}

export const contextFor = <Who extends Actor>(services: Services, actor: Who): Context<Who> => ({
  ...services,
  actor,
  now: services.clock(),
  language: 'ja',
});
