import {
  addDays,
  type Conditions,
  type EarlierWork,
  earlierWorkOn,
  payDue,
} from '@single-shift/rules';
import type { Tx } from '../../../platform/write.ts';
import { isSamePay, postDifference, postedPay } from '../../ledger/index.ts';
import { notify } from '../../notifications/index.ts';
import { conditionsOf, minimumWageOf, shiftSummary } from '../../shifts/index.ts';
import type { Worker } from '../../workers/index.ts';
import { type Attendance, headingFor } from './heading.ts';
import { attendancesAround, OVERTIME_REACH_DAYS } from './nearby.ts';

export interface Change {
  /** A `repricing` changes no hours, and posts nothing unless the pay differs. */
  kind: 'approval' | 'correction' | 'reversal' | 'repricing';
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
    .select((row) => [
      conditionsOf(row.ref('attendances.applicationId')).as('conditions'),
      minimumWageOf(row.ref('attendances.applicationId')).as('minimumYen'),
    ])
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
  attendance: Attendance & { conditions: Conditions[]; minimumYen: number },
  earlier: EarlierWork,
) {
  const { applicationId, checkIn, checkOut, breakMinutes } = attendance;
  const conditions = attendance.conditions.at(-1);
  if (!conditions) throw new Error(`The worked shift ${applicationId} has no terms`);
  const { terms } = conditions;
  const { due, premiumMinutes } = payDue(conditions, attendance.minimumYen, attendance, earlier);
  await tx.db
    .updateTable('attendances')
    .set(premiumMinutes)
    .where('applicationId', '=', applicationId)
    .execute();

  const ownKind =
    applicationId === change.attendance.applicationId && change.kind !== 'repricing' && change.kind;
  if (!ownKind && isSamePay(due, await postedPay(tx, applicationId))) return premiumMinutes;

  const { reason, worker } = change;
  const kind = ownKind || 'correction';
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
