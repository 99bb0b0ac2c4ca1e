import {
  addDays,
  type EarlierWork,
  earlierWorkOn,
  type Terms,
  workedPay,
} from '@single-shift/rules';
import type { Tx } from '../../../platform/write.ts';
import { isSamePay, postDifference, postedPay } from '../../ledger/index.ts';
import { notify } from '../../notifications/index.ts';
import { currentTermsOf, shiftSummary } from '../../shifts/index.ts';
import type { Worker } from '../../workers/index.ts';
import { type Attendance, headingFor } from './heading.ts';
import { attendancesAround, OVERTIME_REACH_DAYS } from './nearby.ts';

export interface Change {
  kind: 'approval' | 'correction' | 'reversal';
  reason: string | null;
  worker: Worker;
  /** The hours that were just recorded, re-entered or taken back. */
  attendance: Attendance;
}

/**
 * Brings the ledger in line with a worker's recorded hours after one record has changed. Hours
 * approved earlier count first toward overtime, so each later approval is worked out again too.
 */
export async function priceHours(tx: Tx, change: Change): Promise<void> {
  const { workerId, workDate: day, sequence: firstSequence } = change.attendance;
  const [firstDay, lastDay] = [
    addDays(day, -OVERTIME_REACH_DAYS),
    addDays(day, OVERTIME_REACH_DAYS),
  ];
  const nearby = await attendancesAround(tx.db, [workerId], day, 2 * OVERTIME_REACH_DAYS)
    .select((row) => currentTermsOf(row.ref('attendances.applicationId')).as('terms'))
    .execute();

  for (const [index, attendance] of nearby.entries()) {
    const { sequence, workDate } = attendance;
    if (sequence < firstSequence || workDate < firstDay || workDate > lastDay) continue;
    const earlier = earlierWorkOn(workDate, nearby.slice(0, index));
    nearby[index] = { ...attendance, ...(await priceOne(tx, change, attendance, earlier)) };
  }
}

async function priceOne(
  tx: Tx,
  change: Change,
  attendance: Attendance & { terms: Terms },
  earlier: EarlierWork,
) {
  const { applicationId, checkIn, checkOut, breakMinutes, extraYen, terms } = attendance;
  const { baseYen, nightYen, overtimeYen, workedMinutes, ...premiumMinutes } = workedPay(
    terms,
    { startsAt: checkIn, endsAt: checkOut, breakMinutes },
    earlier,
  );
  await tx.db
    .updateTable('attendances')
    .set(premiumMinutes)
    .where('applicationId', '=', applicationId)
    .execute();

  const due = { baseYen, nightYen, overtimeYen, extraYen, transportYen: terms.transportYen };
  const isTheChange = applicationId === change.attendance.applicationId;
  if (!isTheChange && isSamePay(due, await postedPay(tx, applicationId))) return premiumMinutes;

  const { reason, worker } = change;
  const kind = isTheChange ? change.kind : 'correction';
  const heading = {
    ...headingFor(attendance, terms),
    kind,
    reason,
    checkIn,
    checkOut,
    breakMinutes,
  };
  const differenceYen = await postDifference(tx, worker, heading, due);
  if (kind === 'correction') {
    await notify(tx, worker.id, {
      type: 'pay_corrected',
      applicationId,
      shift: shiftSummary(terms),
      differenceYen,
      reason,
    });
  }
  return premiumMinutes;
}
