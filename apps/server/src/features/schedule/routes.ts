import { dayOf, freeTimeForm, HELD_TIME_KINDS } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { idParams, route } from '../../platform/http/route.ts';
import { findProfile } from '../workers/index.ts';
import { freeTimeSchema, readFreeTime, saveFreeTime } from './free-time.ts';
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

export const routes = [
  route({
    method: 'GET',
    url: '/schedule',
    summary: "The worker's hours from six days ago on, whole, to judge eligibility by",
    access: 'worker',
    reply: scheduleSchema,
    handle: (context) => readScheduleOf(context, context.actor.id),
  }),
  route({
    method: 'GET',
    url: '/me/free-time',
    summary: "The worker's weekly free hours and one-off busy blocks",
    access: 'worker',
    reply: freeTimeSchema,
    handle: ({ db, actor }) => readFreeTime(db, actor.id),
  }),
  route({
    method: 'PUT',
    url: '/me/free-time',
    summary: 'Replace the free time. Busy blocks that have ended are dropped.',
    access: 'worker',
    body: freeTimeForm,
    reply: freeTimeSchema,
    handle: async (context, { body }) =>
      readFreeTime(context.db, await saveFreeTime(context, body)),
  }),
  route({
    method: 'GET',
    url: '/staff/workers/:id/schedule',
    summary: "A worker's hours and school holidays, from six days ago on",
    access: 'staff',
    params: idParams,
    reply: scheduleSchema,
    handle: (context, { params }) => readScheduleOf(context, params.id),
  }),
];
