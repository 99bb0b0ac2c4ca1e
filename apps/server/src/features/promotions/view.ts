import { CATEGORIES } from '@single-shift/rules';
import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';

export const promotionSchema = z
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

export const listPromotions = (db: Db, request: PageRequest) =>
  readPage(selectPromotions(db), newestFirst('id'), request);

export const readPromotion = (db: Db, id: string) =>
  selectPromotions(db).where('id', '=', id).executeTakeFirstOrThrow();
