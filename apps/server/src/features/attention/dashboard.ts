import { addDays, type Day, dayOf, instantAt, weekStartOf } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';

const WEEKS_SHOWN = 8;

export const dashboardSchema = z
  .object({
    weeks: z.array(
      z.object({
        firstDay: z.string().describe('A Sunday.'),
        fillPercent: z
          .number()
          .nullable()
          .describe('Of the slots on published shifts that have begun.'),
        hoursToFill: z
          .number()
          .nullable()
          .describe('The median from publication to the last slot, on full postings.'),
        noShows: z.int(),
        hoursToPay: z.number().nullable().describe('The median from check-out to a paid payout.'),
      }),
    ),
  })
  .meta({ id: 'Dashboard' });

const medianHours = (interval: Expression<unknown>) =>
  sql<
    number | null
  >`round((percentile_cont(0.5) within group (order by extract(epoch from ${interval})) / 3600)::numeric, 1)::float8`;

function selectWeek({ db, now }: Context, firstDay: Day) {
  const [from, end] = [instantAt(firstDay), instantAt(addDays(firstDay, 7))];
  // A posting that was called off is no failure to fill it.
  const isWanted = sql`(publication = 'open' or publication = 'closed' and filled > 0)`;
  const isInWeek = sql`postings.starts_at >= ${from} and postings.starts_at < ${end < now ? end : now} and ${isWanted}`;
  return db.selectNoFrom([
    sql<Day>`${firstDay}::text`.as('firstDay'),
    sql<
      number | null
    >`(select round(100.0 * sum(filled) / sum(slots), 1)::float8 from postings where ${isInWeek})`.as(
      'fillPercent',
    ),
    sql<number | null>`(
        select ${medianHours(sql`(select max(created_at) from applications where posting_id = postings.id) - opened_at`)}
        from postings where ${isInWeek} and filled = slots)`.as('hoursToFill'),
    sql<number>`(
        select count(*) from applications
        where status = 'no_show' and starts_at >= ${from} and starts_at < ${end})`.as('noShows'),
    sql<number | null>`(
        select ${medianHours(sql`(
          select min(settled_at) from payout_taxes join payouts on payouts.id = payout_id
          where application_id = attendances.application_id and status = 'paid') - check_out`)}
        from attendances where work_date >= ${firstDay} and work_date < ${addDays(firstDay, 7)})`.as(
      'hoursToPay',
    ),
  ]);
}

/** By the week in which the shifts fell, the oldest first. */
export async function readDashboard(context: Context) {
  const thisWeek = weekStartOf(dayOf(context.now));
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, back) =>
    selectWeek(context, addDays(thisWeek, -7 * back)),
  );
  return {
    weeks: await weeks
      .reduce((all, week) => all.unionAll(week))
      .orderBy('firstDay')
      .execute(),
  };
}
