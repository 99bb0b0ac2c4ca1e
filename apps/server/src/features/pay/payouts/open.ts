import { dayOf, type PayoutKind } from '@single-shift/rules';
import type { Insertable } from 'kysely';
import { insertAll } from '../../../platform/db/insert-all.ts';
import type { Tables } from '../../../platform/db/tables.ts';
import { newId } from '../../../platform/ids.ts';
import type { Tx } from '../../../platform/write.ts';
import { nameOnRecord } from '../../ledger/index.ts';
import type { Worker } from '../../workers/index.ts';
import type { Quote } from './quote.ts';

interface Method {
  kind: PayoutKind;
  provider: string | null;
  bankAccountId: string | null;
  /** A payout that is made straight into a bank file is under way from the start. */
  bankFileId?: string;
}

/** Claims the quoted entries. The database refuses one that a live payout already holds. */
export async function openPayouts(
  tx: Tx,
  orders: { id: string; worker: Worker; quoted: Quote; method: Method }[],
) {
  const { db, now } = tx;
  const payouts: Insertable<Tables['payouts']>[] = [];
  for (const { id, worker, quoted, method } of orders) {
    const { amountYen, taxYen, feeYen, expectedOn } = quoted;
    payouts.push({
      id,
      ...method,
      status: method.bankFileId ? 'processing' : 'requested',
      workerId: worker.id,
      workerName: await nameOnRecord(tx, worker),
      amountYen,
      taxYen,
      feeYen,
      requestedAt: now,
      requestedOn: dayOf(now),
      expectedOn,
    });
  }
  await insertAll(db, 'payouts', payouts);
  await insertAll(
    db,
    'payoutItems',
    orders.flatMap(({ id, quoted }) =>
      quoted.entries.map((entry) => ({ payoutId: id, entryId: entry.id })),
    ),
  );
  await insertAll(
    db,
    'payoutTaxes',
    orders.flatMap(({ id, quoted }) => quoted.taxLines.map((line) => ({ payoutId: id, ...line }))),
  );
}

export async function openPayout(
  tx: Tx,
  worker: Worker,
  quoted: Quote,
  method: Method,
): Promise<string> {
  const id = newId();
  await openPayouts(tx, [{ id, worker, quoted, method }]);
  return id;
}
