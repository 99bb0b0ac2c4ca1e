import type { Approval } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { concludeShift, lockApplication, type LockedApplication } from '../../shifts/index.ts';
import { trackEmployment } from '../tax/employment.ts';
import { countHours } from './breaches.ts';
import { checkTimes } from './check-times.ts';
import { checkMonthIsOpen } from './month-lock.ts';
import { priceHours } from './price.ts';

/** Records the hours worked, completes the booking, and posts what they earn on its terms. */
export async function approveLocked(
  tx: Tx,
  application: LockedApplication,
  { extraYen, reason, sentHomeEarly, ...times }: Approval,
) {
  await concludeShift(tx, application, 'completed');
  await checkMonthIsOpen(tx, application.posting.date);
  await checkTimes(tx, application, times);

  const { id: applicationId, worker, posting } = application;
  const attendance = await tx.db
    .insertInto('attendances')
    .values({
      applicationId,
      workerId: worker.id,
      employerId: posting.employerId,
      workDate: posting.date,
      ...times,
      extraYen: extraYen ?? 0,
      sentHomeEarly,
      breaches: await countHours(tx, application, times),
      approvedAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await priceHours(tx, { kind: 'approval', reason, worker, attendance });
  await trackEmployment(tx, attendance);
  return applicationId;
}

export const approve = (context: Context, applicationId: string, approval: Approval) =>
  write(context, 'attendance.approve', async (tx) =>
    approveLocked(tx, await lockApplication(tx, applicationId), approval),
  );
