import { freeTimeForm } from '@single-shift/rules';
import { idParams, route } from '../../platform/http/route.ts';
import { freeTimeSchema, readFreeTime, saveFreeTime } from './free-time.ts';
import { readScheduleOf, scheduleSchema } from './view.ts';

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
