import { addMs } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import type { Job } from '../../../platform/feature.ts';
import { write } from '../../../platform/write.ts';
import { isUnheld, waitingPayouts } from './holds.ts';
import { lockPayout, readPayoutRow } from './lock.ts';
import { recordProviderResult } from './settle.ts';
import { accountOf, markProcessing } from './transfer.ts';

const BATCH_SIZE = 200;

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
