import type { Db, Tables } from './db/tables.ts';

/** Thrown by a job that another try would not help. */
export class PermanentFailure extends Error {}

const REASON_LENGTH = 300;

export type JobFailure = Omit<Tables['failedJobs'], 'reason'> & { reason?: string };

/** Shows a job to staff. With no reason, it keeps that of the try before. */
export async function listFailure(db: Db, failure: JobFailure): Promise<void> {
  const { tries, givenUp } = failure;
  const reason = failure.reason?.slice(0, REASON_LENGTH);
  await db
    .insertInto('failedJobs')
    .values({ ...failure, reason: reason ?? 'It was interrupted' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ tries, givenUp, reason }))
    .execute();
}

export const unlistFailure = (db: Db, id: string) =>
  db.deleteFrom('failedJobs').where('id', '=', id).returningAll().executeTakeFirst();
