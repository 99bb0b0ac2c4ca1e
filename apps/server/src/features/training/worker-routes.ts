import { CATEGORIES } from '@single-shift/rules';
import { z } from 'zod';
import { pageSchema } from '../../platform/db/page.ts';
import { idParams, route } from '../../platform/http/route.ts';
import { bookTraining, cancelTraining } from './book.ts';
import { suggestedCategories } from './suggestions.ts';
import { listOwnSessions, ownSessionQuery, ownSessionSchema, readOwnSession } from './view.ts';

const seatAction = {
  method: 'POST',
  access: 'worker',
  params: idParams,
  reply: ownSessionSchema,
} as const;

export const workerRoutes = [
  route({
    method: 'GET',
    url: '/training',
    summary: 'Training sessions to come, soonest first',
    access: 'worker',
    query: ownSessionQuery,
    reply: pageSchema(ownSessionSchema),
    handle: (context, { query }) => listOwnSessions(context, query),
  }),
  route({
    method: 'GET',
    url: '/training/suggested',
    summary: 'The categories in which to suggest training when this worker applies',
    access: 'worker',
    reply: z.object({ categories: z.array(z.enum(CATEGORIES)) }),
    handle: async (context) => ({ categories: await suggestedCategories(context) }),
  }),
  route({
    ...seatAction,
    url: '/training/:id/book',
    summary: 'Book a seat',
    handle: async (context, { params }) =>
      readOwnSession(context, await bookTraining(context, params.id)),
  }),
  route({
    ...seatAction,
    url: '/training/:id/cancel',
    summary: 'Give up a seat',
    handle: async (context, { params }) =>
      readOwnSession(context, await cancelTraining(context, params.id)),
  }),
];
