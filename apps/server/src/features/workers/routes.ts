import { suspensionForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageSchema } from '../../platform/db/page.ts';
import { idParams, route } from '../../platform/http/route.ts';
import { directoryQuery, listWorkers, readWorker } from './directory.ts';
import { profileSchema } from './profile.ts';
import { liftSuspension, suspendApplying } from './suspension.ts';

const workerSchema = profileSchema
  .extend({ email: z.string(), createdAt: z.date() })
  .meta({ id: 'Worker' });

export const routes = [
  route({
    method: 'GET',
    url: '/staff/workers',
    summary: 'Workers with a profile: the newest, or those that match `q`',
    access: 'staff',
    query: directoryQuery,
    reply: pageSchema(workerSchema),
    handle: ({ db }, { query }) => listWorkers(db, query),
  }),
  route({
    method: 'GET',
    url: '/staff/workers/:id',
    summary: 'One worker',
    access: 'staff',
    params: idParams,
    reply: workerSchema,
    handle: ({ db }, { params }) => readWorker(db, params.id),
  }),
  route({
    method: 'PUT',
    url: '/staff/workers/:id/suspension',
    summary: 'Stop a worker from applying until a day, for a reason that they see',
    access: 'coordinator',
    params: idParams,
    body: suspensionForm,
    reply: workerSchema,
    handle: async (context, { params, body }) =>
      readWorker(context.db, await suspendApplying(context, params.id, body)),
  }),
  route({
    method: 'DELETE',
    url: '/staff/workers/:id/suspension',
    summary: 'End a suspension early',
    access: 'coordinator',
    params: idParams,
    reply: workerSchema,
    handle: async (context, { params }) =>
      readWorker(context.db, await liftSuspension(context, params.id)),
  }),
];
