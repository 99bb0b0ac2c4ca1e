import { POINT_SOURCES } from '@single-shift/rules';
import { z } from 'zod';
import { newestFirst, type PageRequest, pageSchema, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { balanceOf } from './ledger.ts';

export const pointEntrySchema = z
  .object({
    id: z.string(),
    delta: z.int(),
    source: z.enum(POINT_SOURCES),
    refId: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'PointEntry' });

export const pointsSchema = pageSchema(pointEntrySchema)
  .extend({ balance: z.int() })
  .meta({ id: 'Points' });

export async function readPoints(db: Db, workerId: string, request: PageRequest) {
  const entries = db.selectFrom('pointEntries').selectAll().where('workerId', '=', workerId);
  const [history, balance] = await Promise.all([
    readPage(entries, newestFirst('id'), request),
    balanceOf(db, workerId),
  ]);
  return { balance, ...history };
}
