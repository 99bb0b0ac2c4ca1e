import { addMs, dayOf } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import type { Job } from '../../../platform/feature.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { unsealBankAccount } from '../../identity/index.ts';
import { isUnheld, waitingPayouts } from './holds.ts';
import { checkNotHeld, checkStatus, lockPayout, type PayoutRow, readPayoutRow } from './lock.ts';
import { retax } from './retax.ts';
import { recordProviderResult } from './settle.ts';

const BATCH_SIZE = 200;

async function markProcessing(tx: Tx, id: string): Promise<string> {
  await retax(tx, [id], dayOf(tx.now));
  await tx.db.updateTable('payouts').set({ status: 'processing' }).where('id', '=', id).execute();
  return id;
}

function accountOf(context: Context, { bankAccountId }: PayoutRow) {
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

/** Safe to repeat after a time-out: the provider moves money at most once for a payout's id. */
export const sendTransferJob: Job = {
  name: 'send transfer',
  async run(context, payoutId) {
    const provider = context.providers.payouts;
    const payout = await readPayoutRow(context.db, payoutId);
    if (payout.status !== 'processing' || payout.provider !== provider?.name) return;
    await provider.send({
      payoutId,
      netYen: payout.netYen,
      account: await accountOf(context, payout),
    });
  },
};

const handToProvider = (context: Context, id: string) =>
  write(context, 'payout.hand_over', async (tx) => {
    const payout = await lockPayout(tx, id);
    // Staff or another process may have got here first.
    if (payout.status !== 'requested' || payout.holds.length > 0) return id;
    await tx.enqueue(sendTransferJob, id);
    return markProcessing(tx, id);
  });

/** Hands the provider what is due, and takes its answers. One that never comes changes nothing. */
export async function exchangeWithProvider(context: Context): Promise<void> {
  const provider = context.providers.payouts;
  if (!provider) return;

  const due = await context.db
    .selectFrom('payouts')
    .select('id')
    .where(waitingPayouts)
    .where((payout) => payout.and({ status: 'requested', provider: provider.name }))
    .where('requestedAt', '<=', addMs(context.now, -provider.takesAfterMs))
    .where(isUnheld)
    .orderBy('requestedAt')
    .limit(BATCH_SIZE)
    .execute();
  for (const { id } of due) await handToProvider(context, id);

  await provider.reportResults((id, outcome) => recordProviderResult(context, id, outcome));
}
