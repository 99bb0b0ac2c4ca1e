import { addDays, type Day } from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';

/** A shift bears on its week, and that week on the months that it touches. */
export const OVERTIME_REACH_DAYS = 6 + 30;

/** In the order of approval. */
export const attendancesAround = (db: Db, workerIds: string[], day: Day, reachDays: number) =>
  db
    .selectFrom('attendances')
    .selectAll()
    .where(isAnyOf('workerId', workerIds))
    .where((attendance) =>
      attendance.between('workDate', addDays(day, -reachDays), addDays(day, reachDays)),
    )
    .orderBy('sequence');
