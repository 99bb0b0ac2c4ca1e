import { z } from 'zod';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { route } from '../../../platform/http/route.ts';
import { requestPayout } from './request.ts';
import { listOwnPayouts, payoutSchema, readPayout } from './view.ts';

export const workerPayoutRoutes = [
  route({
    method: 'POST',
    url: '/payouts',
    summary: 'Ask for everything that can be paid today',
    access: 'worker',
    needsKey: true,
    body: z.object({
      netYen: z
        .int()
        .optional()
        .describe('What the worker was shown. Any other amount is refused.'),
    }),
    reply: payoutSchema,
    status: 201,
    handle: async (context, { body }) =>
      readPayout(context.db, await requestPayout(context, body.netYen)),
  }),
  route({
    method: 'GET',
    url: '/payouts',
    summary: "The worker's payouts, newest first",
    access: 'worker',
    query: pageQuery,
    reply: pageSchema(payoutSchema),
    handle: (context, { query }) => listOwnPayouts(context, query),
  }),
];
