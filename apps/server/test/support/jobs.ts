import { sql } from 'kysely';
import { expect } from 'vitest';
import type { App } from './app.ts';
import { ok } from './caller.ts';

export const UNFINISHED_JOBS = `select data from pgboss.job where state < 'completed'`;

/** Waits until no job is left to run, and spares those that failed their wait for another try. */
export const finishJobs = (app: App) =>
  expect
    .poll(async () => {
      await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(app.db);
      app.system.services.jobs.wake();
      return (await sql.raw(UNFINISHED_JOBS).execute(app.db)).rows;
    })
    .toEqual([]);

export const failedJobsOf = async (app: App, worker: { id: string }) =>
  (await ok(app.staff.get('/staff/failed-jobs'))).items.filter(
    (job) => job.worker?.id === worker.id,
  );
