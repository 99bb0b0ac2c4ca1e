import type { Day } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Tx } from '../../../platform/write.ts';
import { holds } from './holds.ts';

// What a bank file does to payouts. The workers must be locked.

/** Puts into a file the payday transfers that were waiting, and that nothing holds any more. */
export async function fileWaiting(
  { db }: Tx,
  workerIds: string[],
  file: { id: string; transferOn: Day },
) {
  await db
    .updateTable('payouts')
    .set({ status: 'processing', bankFileId: file.id, expectedOn: file.transferOn })
    .where(isAnyOf('workerId', workerIds))
    .where(waitsForFile)
    .where(sql`cardinality(${holds})`, '=', 0)
    .execute();
}

export const waitsForFile = sql<boolean>`kind = 'payday' and status = 'requested'`;

export async function takeOutOfFile({ db }: Tx, bankFileId: string): Promise<void> {
  await db
    .updateTable('payouts')
    .set({ status: 'requested', bankFileId: null })
    .where((payout) => payout.and({ bankFileId, status: 'processing' }))
    .execute();
}
