import { fullName, overlaps, type RecordedTimes, workedPay } from '@single-shift/rules';
import type { Context } from '../../platform/context.ts';
import { invalidField } from '../../platform/problem.ts';
import { write } from '../../platform/write.ts';
import { postEarning } from '../ledger/index.ts';
import { concludeShift, currentTerms, lockApplication } from '../shifts/index.ts';
import { earlierWorkOf } from './earlier-work.ts';

/** Records the hours worked, completes the booking, and posts what they earn on its terms. */
export const approve = (context: Context, applicationId: string, times: RecordedTimes) =>
  write(context, 'attendance.approve', async (tx) => {
    const { db, now } = tx;
    const application = await lockApplication(tx, applicationId);
    await concludeShift(tx, application, 'completed');

    const work = {
      startsAt: times.checkIn,
      endsAt: times.checkOut,
      breakMinutes: times.breakMinutes,
    };
    if (!overlaps(work, application)) throw invalidField('checkIn', { code: 'outside_shift' });

    const terms = await currentTerms(db, applicationId);
    const record = { applicationId, workerId: application.workerId, workDate: terms.date };
    const earlier = await earlierWorkOf(db, record.workerId, record.workDate);
    const { baseYen, nightYen, overtimeYen, ...minutes } = workedPay(terms, work, earlier);

    await db
      .insertInto('attendances')
      .values({ ...record, ...times, ...minutes, approvedAt: now })
      .execute();
    await postEarning(tx, {
      ...record,
      workerName: fullName(application.worker),
      employerId: application.posting.employerId,
      baseYen,
      nightYen,
      overtimeYen,
      transportYen: terms.transportYen,
    });
    return applicationId;
  });
