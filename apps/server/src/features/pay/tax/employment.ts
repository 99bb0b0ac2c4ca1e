import { dailyTableEnd } from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import type { Tx } from '../../../platform/write.ts';

export const workDaysFor = (db: Db, workerIds: string[], employerIds: string[]) =>
  db
    .selectFrom('attendances')
    .select(['workerId', 'employerId', 'workDate'])
    .where(isAnyOf('workerId', workerIds))
    .where(isAnyOf('employerId', employerIds))
    .orderBy('workDate')
    .execute();

/** Keeps the worker's latest run of work for an employer in step with their recorded hours. */
export async function trackEmployment(
  { db }: Tx,
  { workerId, employerId }: { workerId: string; employerId: string },
) {
  await db
    .deleteFrom('employmentRuns')
    .where((run) => run.and({ workerId, employerId }))
    .execute();

  const days = (await workDaysFor(db, [workerId], [employerId])).map((work) => work.workDate);
  const lastWorkedOn = days.at(-1);
  if (!lastWorkedOn) return;
  await db
    .insertInto('employmentRuns')
    .values({
      workerId,
      employerId,
      lastWorkedOn,
      dailyTableEndsOn: dailyTableEnd(days, lastWorkedOn),
    })
    .execute();
}
