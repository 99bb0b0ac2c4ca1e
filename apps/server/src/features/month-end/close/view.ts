import {
  addMonths,
  BANK_FILE_STATUSES,
  CLOSE_STATUSES,
  type Day,
  dayOf,
  LEFT_OVER_REASONS,
  transferDayFor,
} from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { newestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { readAgency } from '../../agency/index.ts';
import { isInNoPayout } from '../../pay/index.ts';
import { profileSchema, withWorkers } from '../../workers/index.ts';
import { blocksOf, blocksSchema } from './blocks.ts';

export const monthSchema = z
  .object({
    status: z.enum(['open', ...CLOSE_STATUSES]),
    workersDone: z.int(),
    workersInAll: z.int(),
    transferOn: z.string().describe('The day on which a run that started now would pay.'),
    blocks: blocksSchema,
    files: z.array(
      z
        .object({
          id: z.string(),
          status: z.enum(BANK_FILE_STATUSES),
          transferOn: z.string(),
          createdAt: z.date(),
          transfers: z.int(),
          unsettled: z.int(),
          netYen: z.int(),
        })
        .meta({ id: 'BankFile' }),
    ),
  })
  .meta({ id: 'MonthEnd' });

export const leftOverSchema = z
  .object({ worker: profileSchema, reason: z.enum(LEFT_OVER_REASONS), amountYen: z.int() })
  .meta({ id: 'LeftOver' });

export async function readMonth({ db, now }: Context, month: Day) {
  const [close, blocks, { paydayOfMonth }, files] = await Promise.all([
    db.selectFrom('monthCloses').selectAll().where('month', '=', month).executeTakeFirst(),
    blocksOf(db, month, now),
    readAgency(db),
    db
      .selectFrom('bankFiles')
      .innerJoin('monthCloses', 'monthCloses.id', 'closeId')
      .leftJoin('payouts', 'bankFileId', 'bankFiles.id')
      .selectAll('bankFiles')
      .select([
        sql<number>`count(payouts.id)`.as('transfers'),
        sql<number>`count(*) filter (where payouts.status = 'processing')`.as('unsettled'),
        sql<number>`coalesce(sum(net_yen) filter (where payouts.status <> 'failed'), 0)`.as(
          'netYen',
        ),
      ])
      .where('month', '=', month)
      .groupBy('bankFiles.id')
      .orderBy('bankFiles.id', 'desc')
      .execute(),
  ]);
  const transferOn = transferDayFor(month, dayOf(now), paydayOfMonth);
  return {
    status: 'open' as const,
    workersDone: 0,
    workersInAll: 0,
    ...close,
    transferOn,
    blocks,
    files,
  };
}

/** Those whom the last run could not pay, and who have not been paid in another way since. */
export async function listLeftOvers(db: Db, month: Day, request: PageRequest) {
  const stillOwed = db
    .selectFrom('earningEntries')
    .select('id')
    .where('earningEntries.workerId', '=', sql.ref<string>('leftOvers.workerId'))
    .where('workDate', '<', addMonths(month, 1))
    .where(isInNoPayout);
  const leftOvers = db
    .selectFrom('leftOvers')
    .selectAll()
    .select('workerId as id')
    .where('closeId', '=', db.selectFrom('monthCloses').select('id').where('month', '=', month))
    .where((row) => row.exists(stillOwed));
  const page = await readPage(leftOvers, newestFirst('workerId'), request);
  return withWorkers(db, page);
}
