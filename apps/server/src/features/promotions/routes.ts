import { audienceForm, promotionForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../platform/db/page.ts';
import { route } from '../../platform/http/route.ts';
import { countReach } from './audience.ts';
import { sendPromotion } from './send.ts';
import { listPromotions, promotionSchema, readPromotion } from './view.ts';

export const routes = [
  route({
    method: 'GET',
    url: '/staff/promotions',
    summary: 'Promotions, newest first',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(promotionSchema),
    handle: ({ db }, { query }) => listPromotions(db, query),
  }),
  route({
    method: 'GET',
    url: '/staff/promotions/reach',
    summary: 'How many workers a promotion would reach',
    access: 'staff',
    query: audienceForm,
    reply: z.object({ workers: z.int() }),
    handle: ({ db }, { query }) => countReach(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/promotions',
    summary: 'Send a promotion to those who opted in. From 21:00 it waits until 08:00.',
    access: 'coordinator',
    body: promotionForm,
    reply: promotionSchema,
    status: 201,
    handle: async (context, { body }) =>
      readPromotion(context.db, await sendPromotion(context, body)),
  }),
];
