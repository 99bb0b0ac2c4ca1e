import {
  addMonths,
  type Day,
  isPayable,
  LEFT_OVER_REASONS,
  type LeftOverReason,
  payableEntries,
} from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Tx } from '../../../platform/write.ts';
import { openEntries, quoteEach } from '../../pay/index.ts';
import { lockWorkers } from '../../workers/index.ts';

/** Locks the workers, and works out what each is owed for the month and what stands in its way. */
export async function quotePayday(tx: Tx, workerIds: string[], month: Day, transferOn: Day) {
  const { db } = tx;
  const workers = await lockWorkers(tx, workerIds);
  const isTheirs = isAnyOf('workerId', workerIds);
  const entries = payableEntries(
    await openEntries(db).where(isTheirs).where('workDate', '<', addMonths(month, 1)).execute(),
  );
  const quoteFor = await quoteEach(db, entries, { expectedOn: transferOn, feeYen: 0 });
  const accounts = await db
    .selectFrom('bankAccounts')
    .select(['id', 'workerId', 'needsApproval'])
    .where(isTheirs)
    .where('isCurrent', '=', sql.lit(true))
    .execute();
  const disputed = await db
    .selectFrom('payouts')
    .select('workerId')
    .where(isTheirs)
    .where('disputed', '=', sql.lit(true))
    .execute();

  return workers.flatMap((worker) => {
    const quoted = quoteFor(worker.id);
    if (!isPayable(quoted)) return [];
    const account = accounts.find(({ workerId }) => workerId === worker.id);
    const applies: Record<LeftOverReason, boolean | undefined> = {
      no_account: !account,
      dispute: disputed.some(({ workerId }) => workerId === worker.id),
      account: account?.needsApproval,
      tax: quoted.taxLines.some((line) => line.taxYen === null),
    };
    const obstacle = LEFT_OVER_REASONS.find((reason) => applies[reason]);
    return [{ worker, quoted, bankAccountId: account?.id ?? null, obstacle }];
  });
}
