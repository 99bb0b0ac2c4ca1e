import { z } from 'zod';
import { idParams, route } from '../../../platform/http/route.ts';
import { acceptChange } from './acceptance.ts';
import { readStaffApplication, staffApplicationSchema } from './staff-view.ts';
import { markSeenUpTo } from './unseen.ts';
import { applicationSchema } from './view.ts';
import { readOwnApplication } from './worker-view.ts';

const versionBody = z.object({ version: z.int32().describe('Of the notice that was shown.') });
const sequenceBody = z.object({
  sequence: z.int32().describe('The `unseenSequence` that was shown.'),
});

const byWorker = {
  method: 'POST',
  access: 'worker',
  params: idParams,
  reply: applicationSchema,
} as const;
const byStaff = { ...byWorker, access: 'coordinator', reply: staffApplicationSchema } as const;

export const changeRoutes = [
  route({
    ...byWorker,
    url: '/applications/:id/accept',
    summary: 'Accept a new date, time or venue',
    body: versionBody,
    handle: async (context, { params, body }) =>
      readOwnApplication(context, await acceptChange(context, params.id, body.version)),
  }),
  route({
    ...byWorker,
    url: '/applications/:id/seen',
    summary: 'Tell the office that a change or cancellation has been shown',
    body: sequenceBody,
    handle: async (context, { params, body }) =>
      readOwnApplication(context, await markSeenUpTo(context, params.id, body.sequence)),
  }),
  route({
    ...byStaff,
    url: '/staff/applications/:id/accept',
    summary: 'Record that the worker accepted a change by phone',
    body: versionBody,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await acceptChange(context, params.id, body.version)),
  }),
  route({
    ...byStaff,
    url: '/staff/applications/:id/told',
    summary: 'Record that the worker was told of a change or cancellation by phone',
    body: sequenceBody,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await markSeenUpTo(context, params.id, body.sequence)),
  }),
];
