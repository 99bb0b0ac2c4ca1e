import {
  addDays,
  type Day,
  LIMIT_REACH_DAYS,
  paidMinutes,
  type ShiftTimes,
  spanOf,
} from '@single-shift/rules';
import type { Db } from '../../platform/db/tables.ts';
import type { Tx } from '../../platform/write.ts';

/** Holds a shift's time, or moves the hold to its new times. The worker must be locked. */
export async function holdTime({ db }: Tx, workerId: string, shift: ShiftTimes & { id: string }) {
  const time = { date: shift.date, ...spanOf(shift), paidMinutes: paidMinutes(shift) };
  await db
    .insertInto('heldTimes')
    .values({ workerId, subjectId: shift.id, ...time })
    .onConflict((conflict) => conflict.columns(['workerId', 'subjectId']).doUpdateSet(time))
    .execute();
}

export async function releaseTime({ db }: Tx, workerId: string, subjectId: string) {
  await db
    .deleteFrom('heldTimes')
    .where((held) => held.and({ workerId, subjectId }))
    .execute();
}

const selectFrom = (db: Db, workerId: string, day: Day) =>
  db
    .selectFrom('heldTimes')
    .select(['subjectId', 'date', 'startsAt', 'endsAt', 'paidMinutes'])
    .where('workerId', '=', workerId)
    .where('date', '>=', addDays(day, -LIMIT_REACH_DAYS));

/** All that bears on a shift on that day. */
export const heldTimesAround = (db: Db, workerId: string, day: Day) =>
  selectFrom(db, workerId, day).where('date', '<=', addDays(day, LIMIT_REACH_DAYS)).execute();

/** All that bears on any shift from that day on. */
export const heldTimesFrom = (db: Db, workerId: string, day: Day) =>
  selectFrom(db, workerId, day).orderBy('startsAt').execute();
