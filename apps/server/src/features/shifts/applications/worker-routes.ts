import { fields } from '@single-shift/rules';
import { z } from 'zod';
import { pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { apply } from './apply.ts';
import { cancelAsWorker } from './cancel.ts';
import { applicationSchema } from './view.ts';
import { withdraw } from './withdraw.ts';
import { listOwnApplications, ownApplicationQuery, readOwnApplication } from './worker-view.ts';

const ownApplication = { access: 'worker', params: idParams, reply: applicationSchema } as const;

export const workerApplicationRoutes = [
  route({
    method: 'POST',
    url: '/applications',
    summary: 'Apply for a shift, taking one of its slots',
    access: 'worker',
    body: z.object({ postingId: fields.id }),
    reply: applicationSchema,
    status: 201,
    handle: async (context, { body }) =>
      readOwnApplication(context, await apply(context, body.postingId)),
  }),
  route({
    method: 'GET',
    url: '/applications',
    summary: "The worker's applications: the newest, or a section of My shifts in its order",
    access: 'worker',
    query: ownApplicationQuery,
    reply: pageSchema(applicationSchema),
    handle: (context, { query }) => listOwnApplications(context, query),
  }),
  route({
    ...ownApplication,
    method: 'GET',
    url: '/applications/:id',
    summary: 'One application',
    handle: (context, { params }) => readOwnApplication(context, params.id),
  }),
  route({
    ...ownApplication,
    method: 'POST',
    url: '/applications/:id/withdraw',
    summary: 'Withdraw an unanswered application',
    handle: async (context, { params }) =>
      readOwnApplication(context, await withdraw(context, params.id)),
  }),
  route({
    ...ownApplication,
    method: 'POST',
    url: '/applications/:id/cancel',
    summary:
      'Cancel a confirmed shift, up to 24 hours before its start, or at any time over a change',
    handle: async (context, { params }) =>
      readOwnApplication(context, await cancelAsWorker(context, params.id)),
  }),
];
