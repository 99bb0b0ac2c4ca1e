import {
  addDays,
  type Day,
  type EarlierWork,
  monthStartOf,
  weekStartOf,
} from '@single-shift/rules';
import type { Db } from '../../platform/db/tables.ts';

const sum = (minutes: number[]): number => minutes.reduce((total, each) => total + each, 0);

/** Across all employers, as the Labour Standards Act, art. 38, counts hours. */
export async function earlierWorkOf(db: Db, workerId: string, day: Day): Promise<EarlierWork> {
  const nearby = await db
    .selectFrom('attendances')
    .select(['workDate', 'workedMinutes', 'dailyOvertimeMinutes', 'overtimeMinutes'])
    .where('workerId', '=', workerId)
    .where((attendance) => attendance.between('workDate', addDays(day, -30), addDays(day, 30)))
    .execute();
  const inSame = (periodOf: (day: Day) => Day) =>
    nearby.filter((work) => periodOf(work.workDate) === periodOf(day));

  return {
    dayMinutes: sum(inSame((itself) => itself).map((work) => work.workedMinutes)),
    weekMinutes: sum(
      inSame(weekStartOf).map((work) => work.workedMinutes - work.dailyOvertimeMinutes),
    ),
    monthOvertimeMinutes: sum(inSame(monthStartOf).map((work) => work.overtimeMinutes)),
  };
}
