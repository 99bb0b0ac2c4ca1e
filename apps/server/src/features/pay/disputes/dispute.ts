import type { DisputeInput } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { lockApplication, noticeAbout } from '../../shifts/index.ts';
import { checkTimes } from '../attendance/check-times.ts';
import { correctLocked } from '../attendance/correct.ts';

/** The ledger never changes, so the worker's own words would outlast the deletion of their account. */
const UPHELD = '本人の申し立てによる訂正 (Dispute upheld)';

/** What was approved stays payable meanwhile. */
export const disputeHours = (
  context: Context<WorkerActor>,
  applicationId: string,
  claim: DisputeInput,
) =>
  write(context, 'dispute.open', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    if (application.status !== 'completed')
      throw refused({ code: 'wrong_status', currentStatus: application.status });
    await checkTimes(tx, application, claim);
    await tx.db
      .insertInto('hourDisputes')
      .values({ id: newId(), applicationId, ...claim, status: 'open', createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refused({ code: 'already_disputed' }));
    return applicationId;
  });

async function closeDispute(
  tx: Tx,
  id: string,
  outcome: { status: 'upheld' | 'refused'; answer: string | null },
) {
  const { applicationId } = await tx.db
    .selectFrom('hourDisputes')
    .select('applicationId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const application = await lockApplication(tx, applicationId);
  const claim = await tx.db
    .updateTable('hourDisputes')
    .set(outcome)
    .where((dispute) => dispute.and({ id, status: 'open' }))
    .returning(['checkIn', 'checkOut', 'breakMinutes'])
    .executeTakeFirstOrThrow(() => refused({ code: 'edited_elsewhere' }));
  return { application, claim };
}

export const upholdDispute = (context: Context, id: string) =>
  write(context, 'dispute.uphold', async (tx) => {
    const { application, claim } = await closeDispute(tx, id, { status: 'upheld', answer: null });
    return correctLocked(tx, application, { ...claim, extraYen: null, reason: UPHELD });
  });

export const refuseDispute = (context: Context, id: string, reason: string) =>
  write(context, 'dispute.refuse', async (tx) => {
    const { application } = await closeDispute(tx, id, { status: 'refused', answer: reason });
    await notify(
      tx,
      application.workerId,
      { type: 'dispute_refused', ...noticeAbout(application.id, application.posting), reason },
      { alsoByMail: true },
    );
    return application.id;
  });
