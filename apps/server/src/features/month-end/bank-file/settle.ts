import { dayOf } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import type { PayoutOutcome } from '../../../platform/providers.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { lockPayout, settle, takeOutOfFile } from '../../pay/index.ts';

const BATCH_SIZE = 200;

export async function lockReadyFile({ db }: Tx, id: string) {
  const file = await db
    .selectFrom('bankFiles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  if (file.status !== 'ready') throw refused({ code: 'file_not_ready' });
  return file;
}

/** For a file that the bank never took. Its transfers wait for the next run. */
export const voidBankFile = (context: Context, id: string) =>
  write(context, 'bank_file.void', async (tx) => {
    await lockReadyFile(tx, id);
    await takeOutOfFile(tx, id);
    // Asked afterwards, when no transfer can any more be marked beside us.
    const paid = tx.db
      .selectFrom('payouts')
      .select('id')
      .where((payout) => payout.and({ bankFileId: id, status: 'paid' }));
    if (await paid.limit(1).executeTakeFirst()) throw refused({ code: 'file_partly_paid' });
    await tx.db.updateTable('bankFiles').set({ status: 'void' }).where('id', '=', id).execute();
    return id;
  });

/** Each worker is told in turn, by the sweep below. */
export const settleBankFile = (context: Context, id: string, outcome: PayoutOutcome) =>
  write(context, `bank_file.mark_${outcome.status}`, async (tx) => {
    const { transferOn } = await lockReadyFile(tx, id);
    if (outcome.status === 'paid' && dayOf(tx.now) < transferOn)
      throw refused({ code: 'before_transfer_day', transferOn });
    const failureReason = outcome.status === 'failed' ? outcome.reason : null;
    await tx.db
      .updateTable('bankFiles')
      .set({ status: 'settling', failureReason })
      .where('id', '=', id)
      .execute();
    return id;
  });

export async function settleFiles(context: Context): Promise<void> {
  const { db } = context;
  const file = await db
    .selectFrom('bankFiles')
    .selectAll()
    .where('status', '=', 'settling')
    .executeTakeFirst();
  if (!file) return;
  const outcome: PayoutOutcome =
    file.failureReason === null
      ? { status: 'paid' }
      : { status: 'failed', reason: file.failureReason };
  const unsettled = await db
    .selectFrom('payouts')
    .select('id')
    .where((payout) => payout.and({ bankFileId: file.id, status: 'processing' }))
    .limit(BATCH_SIZE)
    .execute();

  for (const { id } of unsettled) {
    await write(context, 'payout.settle_with_file', async (tx) => {
      const payout = await lockPayout(tx, id);
      return payout.status === 'processing' ? settle(tx, payout, outcome) : id;
    });
  }
  if (unsettled.length === BATCH_SIZE) return;
  await write(context, 'bank_file.finish', async (tx) => {
    await tx.db
      .updateTable('bankFiles')
      .set({ status: 'settled' })
      .where('id', '=', file.id)
      .execute();
    return file.id;
  });
}
