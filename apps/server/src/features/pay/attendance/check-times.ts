import { addMs, MINUTE_MS, overlaps, recordedSpan, type RecordedTimes } from '@single-shift/rules';
import { invalidField } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import type { LockedApplication } from '../../shifts/index.ts';
import { attendancesAround } from './nearby.ts';

/** Catches a mistyped date, and minutes that are not yet worked or would be paid for twice. */
export async function checkTimes(
  { db, now }: Tx,
  application: LockedApplication,
  times: RecordedTimes,
) {
  if (!overlaps(recordedSpan(times), application))
    throw invalidField('checkIn', { code: 'outside_shift' });
  // The minute that has begun is paid whole.
  if (times.checkOut >= addMs(now, MINUTE_MS))
    throw invalidField('checkOut', { code: 'in_future' });

  const others = await attendancesAround(db, [application.workerId], application.posting.date, 3)
    .where('applicationId', '<>', application.id)
    .execute();
  const clash = others.find((other) => overlaps(recordedSpan(times), recordedSpan(other)));
  if (clash) {
    throw invalidField(clash.checkIn < times.checkIn ? 'checkIn' : 'checkOut', {
      code: 'overlaps_other_work',
    });
  }
}
