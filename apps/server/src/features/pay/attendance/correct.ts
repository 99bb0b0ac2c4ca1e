import type { Correction } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { lockApplication, type LockedApplication } from '../../shifts/index.ts';
import { countHours } from './breaches.ts';
import { checkTimes } from './check-times.ts';
import { checkMonthIsOpen } from './month-lock.ts';
import { priceHours } from './price.ts';

/** Re-enters a completed shift's times, and posts the difference. */
export async function correctLocked(
  tx: Tx,
  application: LockedApplication,
  { extraYen, reason, sentHomeEarly, entryCount, ...times }: Correction,
) {
  const { id: applicationId, status: currentStatus, worker } = application;
  if (currentStatus !== 'completed') throw refused({ code: 'wrong_status', currentStatus });
  const entries = await tx.db
    .selectFrom('earningEntries')
    .select('id')
    .where('applicationId', '=', applicationId)
    .execute();
  if (entryCount !== undefined && entryCount !== entries.length)
    throw refused({ code: 'edited_elsewhere' });
  await checkMonthIsOpen(tx, application.posting.date);
  await checkTimes(tx, application, times);

  const attendance = await tx.db
    .updateTable('attendances')
    .set({
      ...times,
      extraYen: extraYen ?? undefined,
      sentHomeEarly,
      breaches: await countHours(tx, application, times),
    })
    .where('applicationId', '=', applicationId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await priceHours(tx, { kind: 'correction', reason, worker, attendance });
  return applicationId;
}

export const correct = (context: Context, applicationId: string, correction: Correction) =>
  write(context, 'attendance.correct', async (tx) =>
    correctLocked(tx, await lockApplication(tx, applicationId), correction),
  );
