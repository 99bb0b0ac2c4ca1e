import { type Day, sumOf } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Tx } from '../../../platform/write.ts';
import { taxStillDue, unitOf } from '../tax/lines.ts';

const plusTax = (yen: number) => ({ taxYen: sql<number>`tax_yen + ${yen}` });

/**
 * Brings payouts that have waited to the tax table of the day on which they are paid. Call it just
 * before they are sent or filed, with their workers locked: after that their amounts are final.
 */
export async function retax({ db }: Tx, payoutIds: string[], paidOn: Day): Promise<void> {
  const lines = await db
    .selectFrom('payoutTaxes')
    .innerJoin('payouts', 'payouts.id', 'payoutId')
    .select(['payoutId', 'workerId', 'employerId', 'workDate'])
    .where(isAnyOf('payoutId', payoutIds))
    .orderBy('payoutId')
    .execute();
  const dueOn = await taxStillDue(db, lines, paidOn);
  // Where two payouts share a day's work, the later takes all of its difference.
  const changes = [...new Map(lines.map((line) => [unitOf(line), line])).values()]
    .map((line) => ({ ...line, yen: dueOn(line, 0) ?? 0 }))
    .filter(({ yen }) => yen !== 0);

  for (const [payoutId, own] of Map.groupBy(changes, (change) => change.payoutId)) {
    const totalYen = sumOf(own, ({ yen }) => yen);
    const staysPositive = await db
      .updateTable('payouts')
      .set(plusTax(totalYen))
      .where('id', '=', payoutId)
      .where('netYen', '>', totalYen)
      .returning('id')
      .executeTakeFirst();
    if (!staysPositive) continue;
    for (const { employerId, workDate, yen } of own) {
      await db
        .updateTable('payoutTaxes')
        .set(plusTax(yen))
        .where((line) => line.and({ payoutId, employerId, workDate }))
        .execute();
    }
  }
}
