import { ADULT_AGE, ageOn } from './age.ts';
import { addDays, type Day, daysBetween, weekdayOf } from './japan-time.ts';
import { sumOf } from './sum.ts';
import type { WorkStatus } from './vocabulary.ts';

export interface WorkerFacts {
  birthDate: Day;
  workStatus: WorkStatus;
}

export interface WorkOnDay {
  date: Day;
  paidMinutes: number;
}

/** Both days belong to it. */
export interface SchoolHoliday {
  firstDay: Day;
  lastDay: Day;
}

export const HOUR_LIMITS = [
  'minor_daily_hours',
  'minor_weekly_hours',
  'visa_hours',
  'holiday_daily_hours',
  'holiday_weekly_hours',
] as const;

export interface HourLimit {
  code: (typeof HOUR_LIMITS)[number];
  usedMinutes: number;
  limitMinutes: number;
}

/** No limit looks further than this many days to either side of a shift. */
export const LIMIT_REACH_DAYS = 6;

export const sevenDaysFrom = (first: Day): Day[] =>
  Array.from({ length: 7 }, (_, offset) => addDays(first, offset));

export const isMinorOn = (worker: Pick<WorkerFacts, 'birthDate'>, day: Day): boolean =>
  ageOn(worker.birthDate, day) < ADULT_AGE;

export const hasHourLimits = (worker: WorkerFacts, day: Day): boolean =>
  isMinorOn(worker, day) || worker.workStatus === 'hour_limited';

/** Each limit that work on `day` counts toward, with how much of it `work` has used. */
export function hourLimitsOn(
  day: Day,
  worker: WorkerFacts,
  work: readonly WorkOnDay[],
  schoolHolidays: readonly SchoolHoliday[],
): HourLimit[] {
  if (!hasHourLimits(worker, day)) return [];
  // Search asks this of every result, so days are counted from `day` and never written out.
  const counted = work.map((each) => ({ ...each, offset: daysBetween(day, each.date) }));
  const minutesIn = (first: number, last: number, among = counted) =>
    sumOf(among, ({ offset, paidMinutes }) =>
      first <= offset && offset <= last ? paidMinutes : 0,
    );
  const isHoliday = (each: Day) =>
    schoolHolidays.some(({ firstDay, lastDay }) => firstDay <= each && each <= lastDay);
  const [sunday, saturday] = [-weekdayOf(day), 6 - weekdayOf(day)];
  const daily = { usedMinutes: minutesIn(0, 0), limitMinutes: 8 * 60 };
  const weekly = { usedMinutes: minutesIn(sunday, saturday), limitMinutes: 40 * 60 };
  const limits: HourLimit[] = [];

  // Labour Standards Act, arts. 32 and 60.
  if (isMinorOn(worker, day)) {
    limits.push({ code: 'minor_daily_hours', ...daily }, { code: 'minor_weekly_hours', ...weekly });
  }
  if (worker.workStatus !== 'hour_limited') return limits;

  // Immigration Control Regulation, art. 19: the 28 hours hold whichever day the count starts on.
  if (isHoliday(day)) {
    limits.push({ code: 'holiday_daily_hours', ...daily });
  } else {
    const inTerm = counted.filter((each) => !isHoliday(each.date));
    const windows = [0, 1, 2, 3, 4, 5, 6].map((last) => minutesIn(last - 6, last, inTerm));
    limits.push({ code: 'visa_hours', usedMinutes: Math.max(...windows), limitMinutes: 28 * 60 });
  }
  const touchesWeek = ({ firstDay, lastDay }: SchoolHoliday) =>
    daysBetween(day, firstDay) <= saturday && daysBetween(day, lastDay) >= sunday;
  if (schoolHolidays.some(touchesWeek)) limits.push({ code: 'holiday_weekly_hours', ...weekly });
  return limits;
}
