import { addMonths, dayOf, monthStartOf, nextPayday, sumOf } from '@single-shift/rules';
import { describeRefusal } from '@single-shift/words';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { readAgency } from '../../agency/index.ts';
import { bankAccountSchema } from '../../identity/index.ts';
import { findProfile } from '../../workers/index.ts';
import { amountsSchema } from '../payouts/quote.ts';
import { quoteSameDay } from '../payouts/same-day-quote.ts';

const MONTHS_SHOWN = 6;

export const summarySchema = z
  .object({
    today: amountsSchema
      .extend({
        expectedOn: z.string(),
        account: bankAccountSchema.nullable(),
        taxToBeEntered: z.boolean().describe('Payroll will add tax that `taxYen` lacks.'),
        refusal: z.object({ code: z.string(), detail: z.string() }).nullable(),
      })
      .describe('What asking for same-day pay now would give.'),
    unpaidYen: z.int().describe('All that is owed and in no payout, before tax.'),
    nextPayday: z.string().describe("For the oldest unpaid shift, or else for today's work."),
    months: z
      .array(z.object({ month: z.string(), yen: z.int() }))
      .describe('Approved pay by month of work, oldest first.'),
  })
  .meta({ id: 'EarningsSummary' });

async function monthlyTotals(db: Db, workerId: string, today: string) {
  const starts = Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    addMonths(monthStartOf(today), index + 1 - MONTHS_SHOWN),
  );
  const totals = await db
    .selectFrom('earningEntries')
    .select([
      sql<string>`to_char(work_date, 'YYYY-MM')`.as('month'),
      sql<number>`sum(amount_yen)`.as('yen'),
    ])
    .where('workerId', '=', workerId)
    .where('workDate', '>=', addMonths(monthStartOf(today), 1 - MONTHS_SHOWN))
    .groupBy('month')
    .execute();
  return starts
    .map((start) => start.slice(0, 7))
    .map((month) => ({ month, yen: totals.find((total) => total.month === month)?.yen ?? 0 }));
}

export async function readSummary(context: Context, workerId: string) {
  const { db, now, language } = context;
  const today = dayOf(now);
  const [profile, agency, months] = await Promise.all([
    findProfile(db, workerId),
    readAgency(db),
    monthlyTotals(db, workerId, today),
  ]);
  const { refusal, taxLines, unpaid, ...quote } = await quoteSameDay(context, db, {
    id: workerId,
    idStatus: 'none',
    ...profile,
  });
  const [oldestDay = today] = unpaid.map((entry) => entry.workDate).toSorted();

  return {
    today: {
      ...quote,
      taxToBeEntered: taxLines.some((line) => line.taxYen === null),
      refusal: refusal && { code: refusal.code, detail: describeRefusal(refusal, language) },
    },
    unpaidYen: sumOf(unpaid, (entry) => entry.amountYen),
    nextPayday: nextPayday(oldestDay, today, agency.paydayOfMonth),
    months,
  };
}
