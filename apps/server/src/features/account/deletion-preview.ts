import { sumOf } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../platform/db/tables.ts';
import { unpaidEntries } from '../pay/index.ts';
import { balanceOf } from '../points/index.ts';

export const deletionPreviewSchema = z
  .object({
    ties: z
      .object({
        confirmedShifts: z.int(),
        unpaidYen: z.int(),
        pendingPayouts: z.int(),
        pendingExchanges: z.int(),
      })
      .describe('Any of these above 0 blocks the deletion.'),
    points: z.int(),
    giftCodes: z.int(),
    openApplications: z.int(),
    paidShifts: z.int().describe('Shifts with a payslip, which the worker should save first.'),
  })
  .meta({ id: 'DeletionPreview' });

/** What stands in the way of deleting an account, and what would be lost with it. */
export async function previewDeletion(db: Db, workerId: string) {
  const own = (table: 'applications' | 'exchanges' | 'payouts', where: Expression<unknown>) =>
    sql<number>`(select count(*) from ${sql.table(table)} where worker_id = ${workerId} and ${where})`;
  const { confirmedShifts, pendingPayouts, pendingExchanges, ...losses } = await db
    .selectNoFrom([
      own('applications', sql`status = 'confirmed'`).as('confirmedShifts'),
      own('payouts', sql`(settled_at is null or disputed)`).as('pendingPayouts'),
      own('exchanges', sql`status = 'pending'`).as('pendingExchanges'),
      own('exchanges', sql`status = 'fulfilled'`).as('giftCodes'),
      own('applications', sql`status = 'applied'`).as('openApplications'),
      sql<number>`(select count(distinct application_id) from earning_entries where worker_id = ${workerId})`.as(
        'paidShifts',
      ),
    ])
    .executeTakeFirstOrThrow();
  const unpaidYen = Math.max(
    0,
    sumOf(await unpaidEntries(db, workerId), (entry) => entry.amountYen),
  );
  return {
    ties: { confirmedShifts, unpaidYen, pendingPayouts, pendingExchanges },
    points: await balanceOf(db, workerId),
    ...losses,
  };
}
