import { addMonths, addMs, type Day, DAY_MS, instantAt } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables.ts';
import { readOriginator } from '../bank-file/originator.ts';

const POSTINGS_LISTED = 20;

export const blocksSchema = z.object({
  isNotOver: z.boolean(),
  lacksOriginator: z.boolean().describe("The agency's own account has not been entered."),
  unapproved: z
    .array(
      z.object({ postingId: z.string(), title: z.string(), date: z.string(), bookings: z.int() }),
    )
    .describe(`The first ${POSTINGS_LISTED} postings with hours still to approve.`),
});

export async function blocksOf(
  db: Db,
  month: Day,
  now: Date,
): Promise<z.output<typeof blocksSchema>> {
  const end = instantAt(addMonths(month, 1));
  const unapproved = await db
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'postingId')
    .select(['postings.id as postingId', 'title', 'date', sql<number>`count(*)`.as('bookings')])
    .where('status', '=', sql.lit('confirmed'))
    .where('applications.startsAt', '>=', instantAt(month))
    .where('applications.startsAt', '<', end < now ? end : now)
    .where('applications.endsAt', '<=', addMs(end < now ? end : now, DAY_MS))
    .groupBy('postings.id')
    .orderBy('date')
    .limit(POSTINGS_LISTED)
    .execute();
  return { isNotOver: now < end, lacksOriginator: !(await readOriginator(db)), unapproved };
}
