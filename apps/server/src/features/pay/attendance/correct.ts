import type { Correction } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from '../../shifts/index.ts';
import { countHours } from './breaches.ts';
import { checkTimes } from './check-times.ts';
import { priceHours } from './price.ts';

/** Re-enters a completed shift's times, and posts the difference. */
export const correct = (
  context: Context,
  applicationId: string,
  { extraYen, reason, sentHomeEarly, ...times }: Correction,
) =>
  write(context, 'attendance.correct', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    const { status: currentStatus, worker } = application;
    if (currentStatus !== 'completed') throw refused({ code: 'wrong_status', currentStatus });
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
  });
