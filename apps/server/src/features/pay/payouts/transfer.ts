import { dayOf } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { unsealBankAccount } from '../../identity/index.ts';
import { checkNotHeld, checkStatus, lockPayout, type PayoutRow, readPayoutRow } from './lock.ts';
import { retax } from './retax.ts';

export async function markProcessing(tx: Tx, id: string): Promise<string> {
  await retax(tx, [id], dayOf(tx.now));
  await tx.db.updateTable('payouts').set({ status: 'processing' }).where('id', '=', id).execute();
  return id;
}

export function accountOf(context: Context, { bankAccountId }: PayoutRow) {
  if (!bankAccountId) throw notFound();
  return unsealBankAccount(context, bankAccountId);
}

/** Claims a payout for the member of staff who will send it, so that two never both do. */
export const startTransfer = (context: Context, id: string) =>
  write(context, 'payout.start', async (tx) => {
    const payout = await lockPayout(tx, id);
    checkStatus(payout, ['requested']);
    checkNotHeld(payout);
    if (payout.provider === context.providers.payouts?.name)
      throw refused({ code: 'sent_by_provider' });
    return markProcessing(tx, id);
  });

/** The whole account number, for a transfer that has been started. Every look is audited. */
export async function revealAccount(context: Context, id: string) {
  const payout = await readPayoutRow(context.db, id);
  checkStatus(payout, ['processing']);
  await write(context, 'payout.view_account', async () => id);
  return accountOf(context, payout);
}
