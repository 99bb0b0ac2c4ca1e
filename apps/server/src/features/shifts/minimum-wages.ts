import { instantAt, type MinimumWage } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { notFound } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';

/** The minimum wage in force in a prefecture on a day, or 0 before the table begins. */
export const minimumWageOn = (prefecture: Expression<string>, day: Expression<string>) =>
  sql<number>`coalesce((
    select minimum.hourly_yen from minimum_wages minimum
    where minimum.prefecture = ${prefecture} and effective_from <= ${day}
    order by effective_from desc limit 1), 0)`;

/** For the day and place of an application's shift. */
export const minimumWageOf = (applicationId: Expression<string>) =>
  sql<number>`(
    select ${minimumWageOn(sql.ref('shift.prefecture'), sql.ref('shift.date'))}
    from applications booking join postings shift on shift.id = booking.posting_id
    where booking.id = ${applicationId})`;

async function flagOvertaken(
  { db, now }: Tx,
  { prefecture, effectiveFrom }: Omit<MinimumWage, 'hourlyYen'>,
): Promise<void> {
  const minimum = minimumWageOn(sql.ref('postings.prefecture'), sql.ref('postings.date'));
  const overtakenByYen = sql<number | null>`nullif(greatest(${minimum}, hourly_yen), hourly_yen)`;
  await db
    .updateTable('postings')
    .set({ overtakenByYen })
    .where('prefecture', '=', prefecture)
    .where('startsAt', '>', now)
    .where('startsAt', '>=', instantAt(effectiveFrom))
    .where('overtakenByYen', 'is distinct from', overtakenByYen)
    .execute();
}

export async function storeMinimumWage(tx: Tx, wage: MinimumWage): Promise<void> {
  await tx.db
    .insertInto('minimumWages')
    .values(wage)
    .onConflict((conflict) => conflict.columns(['prefecture', 'effectiveFrom']).doUpdateSet(wage))
    .execute();
  await flagOvertaken(tx, wage);
}

export async function dropMinimumWage(
  tx: Tx,
  which: Omit<MinimumWage, 'hourlyYen'>,
): Promise<void> {
  await tx.db
    .deleteFrom('minimumWages')
    .where((wage) => wage.and(which))
    .returning('prefecture')
    .executeTakeFirstOrThrow(notFound);
  await flagOvertaken(tx, which);
}
