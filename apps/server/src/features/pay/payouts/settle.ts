import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import type { PayoutOutcome } from '../../../platform/providers.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import {
  checkNotHeld,
  checkStatus,
  lockPayout,
  type PayoutRow,
  readPayoutRow,
  UNSETTLED,
} from './lock.ts';
import { amountsSchema } from './quote.ts';

/** A failed payout lets go of its earnings, so that they can be asked for again. */
export async function settle(tx: Tx, payout: PayoutRow, outcome: PayoutOutcome): Promise<string> {
  const { id: payoutId, workerId } = payout;
  const { status } = outcome;
  const reason = outcome.status === 'failed' ? outcome.reason : null;
  await tx.db
    .updateTable('payouts')
    .set({ status, failureReason: reason, settledAt: tx.now, disputed: false })
    .where('id', '=', payoutId)
    .execute();
  await tx.db
    .updateTable('payoutItems')
    .set({ live: status === 'paid' })
    .where('payoutId', '=', payoutId)
    .execute();

  const receipt = amountsSchema.parse(payout);
  await notify(
    tx,
    workerId,
    { type: 'payout_status', payoutId, status, receipt, reason },
    { alsoByMail: true },
  );
  return payoutId;
}

/** The first answer stands. A repeat changes nothing, and a contradiction goes to staff. */
export const recordProviderResult = (context: Context, id: string, outcome: PayoutOutcome) =>
  write(context, 'payout.record_result', async (tx) => {
    const payout = await lockPayout(tx, id);
    if (UNSETTLED.includes(payout.status)) return settle(tx, payout, outcome);
    if (payout.status !== outcome.status) {
      await tx.db.updateTable('payouts').set({ disputed: true }).where('id', '=', id).execute();
    }
    return id;
  });

function checkMaySettle(payout: PayoutRow, outcome: PayoutOutcome): void {
  checkStatus(payout, UNSETTLED);
  if (outcome.status === 'paid') checkNotHeld(payout);
}

/** Otherwise the provider could still pay what staff have paid by hand, or have freed as failed. */
async function takeBackFromProvider(
  context: Context,
  id: string,
  outcome: PayoutOutcome,
): Promise<void> {
  const provider = context.providers.payouts;
  const payout = await readPayoutRow(context.db, id);
  if (payout.provider !== provider?.name || !UNSETTLED.includes(payout.status)) return;
  checkMaySettle(payout, outcome);

  const { moneyMoved } = await provider.stop(id);
  if (!moneyMoved || outcome.status === 'paid') return;
  await recordProviderResult({ ...context, actor: { kind: 'system' }, idempotent: undefined }, id, {
    status: 'paid',
  });
  throw refused({ code: 'wrong_payout_status', currentStatus: 'paid' });
}

export async function settleByHand(
  context: Context,
  id: string,
  outcome: PayoutOutcome,
): Promise<string> {
  await takeBackFromProvider(context, id, outcome);
  return write(context, `payout.mark_${outcome.status}`, async (tx) => {
    const payout = await lockPayout(tx, id);
    checkMaySettle(payout, outcome);
    return settle(tx, payout, outcome);
  });
}
