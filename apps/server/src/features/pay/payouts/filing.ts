import type { Day } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Tx } from '../../../platform/write.ts';
import { isUnheld } from './holds.ts';
import { retax } from './retax.ts';

// What a bank file does to payouts.

export const waitsForFile = sql<boolean>`kind = 'payday' and status = 'requested'`;

/** Files the payday transfers of these locked workers that wait, and that nothing holds any more. */
export async function fileWaiting(
  tx: Tx,
  workerIds: string[],
  file: { id: string; transferOn: Day },
) {
  const waiting = await tx.db
    .selectFrom('payouts')
    .select('id')
    .where(isAnyOf('workerId', workerIds))
    .where(waitsForFile)
    .where(isUnheld)
    .execute();
  if (waiting.length === 0) return;
  const ids = waiting.map(({ id }) => id);
  await retax(tx, ids, file.transferOn);
  await tx.db
    .updateTable('payouts')
    .set({ status: 'processing', bankFileId: file.id, expectedOn: file.transferOn })
    .where(isAnyOf('id', ids))
    .execute();
}

export async function takeOutOfFile({ db }: Tx, bankFileId: string): Promise<void> {
  await db
    .updateTable('payouts')
    .set({ status: 'requested', bankFileId: null })
    .where((payout) => payout.and({ bankFileId, status: 'processing' }))
    .execute();
}
