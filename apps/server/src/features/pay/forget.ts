import { dayOf, labourRecordCutoff } from '@single-shift/rules';
import { isAnyOf } from '../../platform/db/expressions.ts';
import type { Tx } from '../../platform/write.ts';

/** The payouts of these shifts must hold no other shift's pay. */
export async function forgetPayments(
  { db, now }: Tx,
  workerIds: string[],
  applicationIds: string[],
) {
  const payouts = db
    .selectFrom('payoutItems')
    .innerJoin('earningEntries', 'earningEntries.id', 'entryId')
    .select('payoutId')
    .where(isAnyOf('applicationId', applicationIds));
  await db.deleteFrom('payouts').where('id', 'in', payouts).execute();
  await db
    .deleteFrom('employmentRuns')
    .where(isAnyOf('workerId', workerIds))
    .where('lastWorkedOn', '<', dayOf(labourRecordCutoff(now)))
    .execute();
}
