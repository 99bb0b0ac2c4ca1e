import { replacementForm } from '@single-shift/rules';
import { z } from 'zod';
import { idParams, route } from '../../../platform/http/route.ts';
import { readStaffApplication, staffApplicationSchema } from '../applications/staff-view.ts';
import { applicationSchema } from '../applications/view.ts';
import { readOwnApplication } from '../applications/worker-view.ts';
import { reconfirm } from './reconfirmation.ts';
import { setRegular } from './regulars.ts';
import { readReliability, reliabilitySchema, setExcused } from './reliability.ts';
import { bookReplacement } from './replacement.ts';

const byStaff = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: staffApplicationSchema,
} as const;

export const crewRoutes = [
  route({
    method: 'POST',
    url: '/applications/:id/reconfirm',
    summary: 'Say that the worker is still coming',
    access: 'worker',
    params: idParams,
    reply: applicationSchema,
    handle: async (context, { params }) =>
      readOwnApplication(context, await reconfirm(context, params.id)),
  }),
  route({
    method: 'GET',
    url: '/me/reliability',
    summary: 'The facts that the office sees beside an application',
    access: 'worker',
    reply: reliabilitySchema,
    handle: ({ db, actor }) => readReliability(db, actor.id),
  }),
  route({
    ...byStaff,
    url: '/staff/applications/:id/reconfirm',
    summary: 'Record that the worker said by phone that they are coming',
    handle: async (context, { params }) =>
      readStaffApplication(context.db, await reconfirm(context, params.id)),
  }),
  route({
    ...byStaff,
    url: '/staff/applications/:id/excuse',
    summary: "Leave an absence out of the worker's record, or put it back",
    body: z.object({ excused: z.boolean() }),
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await setExcused(context, params.id, body.excused)),
  }),
  route({
    ...byStaff,
    url: '/staff/applications/:id/regular',
    summary: "Mark the worker as a regular of this shift's venue, or not",
    body: z.object({ isRegular: z.boolean() }),
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await setRegular(context, params.id, body.isRegular)),
  }),
  route({
    ...byStaff,
    url: '/staff/postings/:id/replacement',
    summary: 'Book a consenting worker, also past the deadline or the start',
    body: replacementForm,
    status: 201,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await bookReplacement(context, params.id, body)),
  }),
];
