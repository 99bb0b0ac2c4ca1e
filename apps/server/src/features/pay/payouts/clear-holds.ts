import type { TaxEntry } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { invalidField, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { approveAccount } from '../../identity/index.ts';
import { checkStatus, lockPayout, type PayoutRow } from './lock.ts';
import { settle } from './settle.ts';

const nothingToResolve = () => refused({ code: 'nothing_to_resolve' });

export const approvePayoutAccount = (context: Context, id: string) =>
  write(context, 'payout.approve_account', async (tx) => {
    const { holds, bankAccountId } = await lockPayout(tx, id);
    if (!bankAccountId || !holds.includes('account')) throw nothingToResolve();
    await approveAccount(tx, { id: bankAccountId });
    return id;
  });

/** For a day's work that the daily table no longer covers. Once entered, it stands. */
export const enterTax = (context: Context, payoutId: string, { taxYen, ...unit }: TaxEntry) =>
  write(context, 'payout.enter_tax', async (tx) => {
    const payout = await lockPayout(tx, payoutId);
    checkStatus(payout, ['requested']);
    const { taxableYen } = await tx.db
      .updateTable('payoutTaxes')
      .set({ taxYen })
      .where((line) => line.and({ payoutId, ...unit }))
      .where('taxYen', 'is', null)
      .returning('taxableYen')
      .executeTakeFirstOrThrow(nothingToResolve);

    // Tax lies between nothing and the pay that it is on, and must leave something to send.
    const minimum = Math.min(0, taxableYen);
    const maximum = Math.min(Math.max(0, taxableYen), payout.netYen - 1);
    if (taxYen < minimum) throw invalidField('taxYen', { code: 'too_small', minimum });
    if (taxYen > maximum) throw invalidField('taxYen', { code: 'too_large', maximum });

    await tx.db
      .updateTable('payouts')
      .set({ taxYen: payout.taxYen + taxYen })
      .where('id', '=', payoutId)
      .execute();
    return payoutId;
  });

/** A payout can be paid after all only if nothing has taken its place. */
async function checkNotReplaced({ db }: Tx, payout: PayoutRow): Promise<void> {
  const { rows } = await sql`
    select from payout_items own join payout_items other using (entry_id)
    where own.payout_id = ${payout.id} and other.live
    union all
    select from payouts
    where worker_id = ${payout.workerId} and requested_on = ${payout.requestedOn}
      and kind = 'same_day' and status <> 'failed'`.execute(db);
  if (rows.length > 0) throw refused({ code: 'earnings_in_other_payout' });
}

/** Sets the record by what the bank's own books show. */
export const resolveDispute = (
  context: Context,
  id: string,
  { moneyMoved, reason }: { moneyMoved: boolean; reason: string },
) =>
  write(context, 'payout.resolve_dispute', async (tx) => {
    const payout = await lockPayout(tx, id);
    if (!payout.disputed) throw nothingToResolve();

    if (moneyMoved === (payout.status === 'paid')) {
      await tx.db.updateTable('payouts').set({ disputed: false }).where('id', '=', id).execute();
      return id;
    }
    if (!moneyMoved) return settle(tx, payout, { status: 'failed', reason });
    await checkNotReplaced(tx, payout);
    return settle(tx, payout, { status: 'paid' });
  });
