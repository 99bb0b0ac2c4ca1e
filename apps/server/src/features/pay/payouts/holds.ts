import type { PayoutHold } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/tables.ts';

/** For a query over `payouts`: what staff must see to before each can go on. */
export const holds = sql<PayoutHold[]>`array_remove(array[
  case when payouts.status = 'requested' and exists (
    select from bank_accounts where id = payouts.bank_account_id and needs_approval
  ) then 'account' end,
  case when payouts.status = 'requested' and exists (
    select from payout_taxes where payout_id = payouts.id and tax_yen is null
  ) then 'tax' end,
  case when payouts.disputed or payouts.status = 'requested' and exists (
    select from payouts other where other.worker_id = payouts.worker_id and other.disputed
  ) then 'dispute' end
], null)`;

export const isUnheld = sql<boolean>`cardinality(${holds}) = 0`;

/** For a query over `payouts`: those that staff still have to see to one by one. */
export const waitingPayouts = sql<boolean>`(
  payouts.settled_at is null and payouts.bank_file_id is null or payouts.disputed)`;

/** While nobody knows whether a worker was paid, nothing more is sent to them. */
export async function hasDispute(db: Db, workerId: string): Promise<boolean> {
  const disputed = db
    .selectFrom('payouts')
    .select('id')
    .where((payout) => payout.and({ workerId, disputed: true }));
  return Boolean(await disputed.executeTakeFirst());
}
