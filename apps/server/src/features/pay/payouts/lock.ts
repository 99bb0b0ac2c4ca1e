import type { PayoutStatus } from '@single-shift/rules';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';
import { holds } from './holds.ts';

export const readPayoutRow = (db: Db, id: string) =>
  db
    .selectFrom('payouts')
    .selectAll()
    .select(holds.as('holds'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export type PayoutRow = Awaited<ReturnType<typeof readPayoutRow>>;

/** Locks the payout's worker and reads it afresh. */
export async function lockPayout(tx: Tx, id: string): Promise<PayoutRow> {
  await lockWorker(tx, (await readPayoutRow(tx.db, id)).workerId);
  return readPayoutRow(tx.db, id);
}

export const UNSETTLED: readonly PayoutStatus[] = ['requested', 'processing'];

export function checkStatus(
  { status: currentStatus }: PayoutRow,
  allowed: readonly PayoutStatus[],
): void {
  if (!allowed.includes(currentStatus))
    throw refused({ code: 'wrong_payout_status', currentStatus });
}

export function checkNotHeld({ holds: [hold] }: PayoutRow): void {
  if (hold) throw refused({ code: 'payout_held', hold });
}
