import { z } from 'zod';
import { pageSchema } from '../../platform/db/page.ts';
import { idParams, route } from '../../platform/http/route.ts';
import { directoryQuery, listWorkers, readWorker } from './directory.ts';
import { profileSchema } from './profile.ts';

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
];
