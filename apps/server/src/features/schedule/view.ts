import { dayOf, HELD_TIME_KINDS } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { findProfile } from '../workers/index.ts';
import { scheduleFrom } from './read.ts';
import { schoolHolidaySchema } from './school-holidays.ts';

const workOnDay = z.object({ date: z.string(), paidMinutes: z.int() });

const heldTimeSchema = workOnDay
  .extend({
    kind: z.enum(HELD_TIME_KINDS),
    subjectId: z.string().describe('The posting or training session that holds it.'),
    startsAt: z.date(),
    endsAt: z.date(),
  })
  .meta({ id: 'HeldTime' });

export const scheduleSchema = z
  .object({
    heldTimes: z.array(heldTimeSchema),
    otherJobs: z.array(workOnDay),
    schoolHolidays: z.array(schoolHolidaySchema),
  })
  .meta({ id: 'WorkerSchedule' });

export async function readScheduleOf({ db, now }: Context, workerId: string) {
  const worker = await findProfile(db, workerId);
  return worker
    ? scheduleFrom(db, worker, dayOf(now))
    : { heldTimes: [], otherJobs: [], schoolHolidays: [] };
}
