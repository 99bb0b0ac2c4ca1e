import { BREACHES, breachesOf, recordedMinutes, type RecordedTimes } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import type { Tx } from '../../../platform/write.ts';
import { recountShift, scheduleAround } from '../../schedule/index.ts';
import {
  type LockedApplication,
  staffApplicationSchema,
  withStaffApplications,
} from '../../shifts/index.ts';

/** Counts the hours really worked toward the worker's limits, and gives those that they broke. */
export async function countHours(
  tx: Tx,
  { worker, posting }: LockedApplication,
  times: RecordedTimes,
) {
  await recountShift(tx, worker.id, posting.id, recordedMinutes(times));
  return breachesOf(worker, posting, times, await scheduleAround(tx.db, worker, posting.date));
}

export const breachSchema = z
  .object({ application: staffApplicationSchema, breaches: z.array(z.enum(BREACHES)) })
  .meta({ id: 'BreachRecord' });

export async function listBreaches(db: Db, request: PageRequest) {
  const flagged = db
    .selectFrom('attendances')
    .select(['applicationId', 'applicationId as id', 'breaches'])
    .where(sql<boolean>`breaches <> '{}'`);
  return withStaffApplications(db, await readPage(flagged, newestFirst('applicationId'), request));
}
