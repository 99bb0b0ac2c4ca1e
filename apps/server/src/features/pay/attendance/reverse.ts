import type { Context } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { NO_PAY, postDifference } from '../../ledger/index.ts';
import { lockApplication, reopenBooking } from '../../shifts/index.ts';
import { trackEmployment } from '../tax/employment.ts';
import { headingFor } from './heading.ts';
import { checkMonthIsOpen } from './month-lock.ts';
import { priceHours } from './price.ts';

/** Takes back a wrong no-show, or an approval of someone who did not work, along with its pay. */
export const reverse = (context: Context, applicationId: string, reason: string) =>
  write(context, 'attendance.reverse', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    await checkMonthIsOpen(tx, application.posting.date);
    await reopenBooking(tx, application, reason);

    const attendance = await tx.db
      .deleteFrom('attendances')
      .where('applicationId', '=', applicationId)
      .returningAll()
      .executeTakeFirst();
    if (!attendance) return applicationId;

    const { worker, posting } = application;
    await postDifference(
      tx,
      worker,
      { ...headingFor(attendance, posting), kind: 'reversal', reason },
      NO_PAY,
    );
    await priceHours(tx, { kind: 'reversal', reason, worker, attendance });
    await trackEmployment(tx, attendance);
    return applicationId;
  });
