import {
  addDays,
  type Day,
  hasHourLimits,
  LIMIT_REACH_DAYS,
  type WorkerFacts,
} from '@single-shift/rules';
import type { Db } from '../../platform/db/tables.ts';
import { selectHeldTimes } from './held-times.ts';
import { schoolHolidaysFrom } from './school-holidays.ts';

type Scheduled = WorkerFacts & { id: string };

async function readSchedule(db: Db, worker: Scheduled, day: Day, lastDay: Day) {
  const days = [addDays(day, -LIMIT_REACH_DAYS), lastDay] as const;
  const heldTimes = await selectHeldTimes(db, worker.id, ...days).execute();
  if (!hasHourLimits(worker, day)) return { heldTimes, otherJobs: [], schoolHolidays: [] };
  const otherJobs = await db
    .selectFrom('otherJobs')
    .select(['date', 'paidMinutes'])
    .where('workerId', '=', worker.id)
    .where((job) => job.between('date', ...days))
    .orderBy('date')
    .execute();
  return { heldTimes, otherJobs, schoolHolidays: await schoolHolidaysFrom(db, worker.id, days[0]) };
}

/** All that bears on a shift on that day. */
export const scheduleAround = (db: Db, worker: Scheduled, day: Day) =>
  readSchedule(db, worker, day, addDays(day, LIMIT_REACH_DAYS));

/** All that bears on any shift from that day on. */
export const scheduleFrom = (db: Db, worker: Scheduled, day: Day) =>
  readSchedule(db, worker, day, 'infinity');
