import { canReverse, overlapRefusal } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { holdShift, scheduleAround } from '../../schedule/index.ts';
import { type LockedApplication, lockApplication } from './lock.ts';
import { checkMove, moveApplication } from './move.ts';
import { noticeAbout } from './notice.ts';

/** Records whether a booked worker worked, which nobody can know before the shift begins. */
export function concludeShift(
  tx: Tx,
  application: LockedApplication,
  outcome: 'completed' | 'no_show',
) {
  checkMove(application, outcome);
  if (tx.now < application.startsAt) throw refused({ code: 'shift_not_started' });
  if (outcome === 'no_show' && application.awaitsAcceptance)
    throw refused({ code: 'change_not_accepted' });
  return moveApplication(tx, application, outcome);
}

export const markNoShow = (context: Context, applicationId: string) =>
  write(context, 'application.no_show', async (tx) =>
    concludeShift(tx, await lockApplication(tx, applicationId), 'no_show'),
  );

/** Takes back a wrong record of the day, leaving the booking as it was before. */
export async function reopenBooking(tx: Tx, application: LockedApplication, reason: string) {
  const { id, worker, posting, status } = application;
  if (!canReverse(status)) throw refused({ code: 'wrong_status', currentStatus: status });

  // A no-show gave up the time, and the worker may have booked something else in it.
  const { heldTimes } = await scheduleAround(tx.db, worker, posting.date);
  const others = heldTimes.filter((held) => held.subjectId !== posting.id);
  const clash = overlapRefusal(posting, others);
  if (clash) throw refused(clash);

  await holdShift(tx, worker.id, posting);
  await tx.db
    .updateTable('applications')
    .set({ status: 'confirmed', updatedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await notify(tx, worker.id, { type: 'record_reversed', ...noticeAbout(id, posting), reason });
}
