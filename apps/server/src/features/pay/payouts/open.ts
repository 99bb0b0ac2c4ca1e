import { dayOf, type PayoutKind } from '@single-shift/rules';
import { newId } from '../../../platform/ids.ts';
import type { Tx } from '../../../platform/write.ts';
import { nameOnRecord } from '../../ledger/index.ts';
import type { Worker } from '../../workers/index.ts';
import type { Quote } from './quote.ts';

interface Method {
  kind: PayoutKind;
  provider: string | null;
  bankAccountId: string | null;
}

/** Claims the quoted entries. The database refuses one that a live payout already holds. */
export async function openPayout(
  tx: Tx,
  worker: Worker,
  quoted: Quote,
  method: Method,
): Promise<string> {
  const { entries, taxLines, amountYen, taxYen, feeYen, expectedOn } = quoted;
  const { db, now } = tx;
  const payoutId = newId();
  await db
    .insertInto('payouts')
    .values({
      id: payoutId,
      ...method,
      status: 'requested',
      workerId: worker.id,
      workerName: await nameOnRecord(tx, worker),
      amountYen,
      taxYen,
      feeYen,
      requestedAt: now,
      requestedOn: dayOf(now),
      expectedOn,
    })
    .execute();
  await db
    .insertInto('payoutItems')
    .values(entries.map((entry) => ({ payoutId, entryId: entry.id })))
    .execute();
  await db
    .insertInto('payoutTaxes')
    .values(taxLines.map((line) => ({ payoutId, ...line })))
    .execute();
  return payoutId;
}
