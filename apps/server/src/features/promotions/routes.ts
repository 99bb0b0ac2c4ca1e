import { audienceForm, CATEGORIES, promotionForm } from '@single-shift/rules';
import { z } from 'zod';
import { newestFirst, pageQuery, pageSchema, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { route } from '../../platform/http/route.ts';
import { countReach } from './audience.ts';
import { sendPromotion } from './send.ts';

const promotionSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    prefecture: z.string().nullable(),
    category: z.enum(CATEGORIES).nullable(),
    createdAt: z.date(),
    delivered: z.int().describe('How many inboxes it has reached so far.'),
    finishedAt: z.date().nullable(),
  })
  .meta({ id: 'Promotion' });

const selectPromotions = (db: Db) => db.selectFrom('promotions').selectAll();

export const routes = [
  route({
    method: 'GET',
    url: '/staff/promotions',
    summary: 'Promotions, newest first',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(promotionSchema),
    handle: ({ db }, { query }) => readPage(selectPromotions(db), newestFirst('id'), query),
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
      selectPromotions(context.db)
        .where('id', '=', await sendPromotion(context, body))
        .executeTakeFirstOrThrow(),
  }),
];
