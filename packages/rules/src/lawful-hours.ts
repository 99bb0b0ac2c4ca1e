import { ADULT_AGE, ageOn, firstWorkingDay } from './age.ts';
import { addDays, type Day, weekStartOf } from './japan-time.ts';
import type { HoursFigures, WorkRefusal } from './refusal.ts';
import { nightMinutes, paidMinutes, type ShiftTimes, spanOf } from './shift-time.ts';
import type { WorkStatus } from './vocabulary.ts';

export interface WorkerFacts {
  birthDate: Day;
  workStatus: WorkStatus;
}

export interface Shift extends ShiftTimes {
  adultsOnly: boolean;
}

export interface WorkOnDay {
  date: Day;
  paidMinutes: number;
}

/** No limit looks further than this many days to either side of a shift. */
export const LIMIT_REACH_DAYS = 6;

const MINOR_DAILY_MINUTES = 8 * 60;
const MINOR_WEEKLY_MINUTES = 40 * 60;
const VISA_SEVEN_DAY_MINUTES = 28 * 60;

const sevenDaysFrom = (first: Day): Day[] =>
  Array.from({ length: 7 }, (_, offset) => addDays(first, offset));

const minutesOn = (days: Day[], otherWork: readonly WorkOnDay[]): number =>
  otherWork.reduce((total, work) => total + (days.includes(work.date) ? work.paidMinutes : 0), 0);

function excess(shift: Shift, usedMinutes: number, limitMinutes: number): HoursFigures | null {
  const shiftMinutes = paidMinutes(shift);
  return usedMinutes + shiftMinutes > limitMinutes
    ? { usedMinutes, shiftMinutes, limitMinutes }
    : null;
}

/** Labour Standards Act, arts. 60 to 62. */
function minorRefusal(shift: Shift, otherWork: readonly WorkOnDay[]): WorkRefusal | null {
  if (shift.adultsOnly) return { code: 'adults_only' };
  if (nightMinutes(spanOf(shift)) > 0) return { code: 'minor_night_work' };

  const inDay = excess(shift, minutesOn([shift.date], otherWork), MINOR_DAILY_MINUTES);
  if (inDay) return { code: 'minor_daily_hours', ...inDay };

  const week = sevenDaysFrom(weekStartOf(shift.date));
  const inWeek = excess(shift, minutesOn(week, otherWork), MINOR_WEEKLY_MINUTES);
  return inWeek && { code: 'minor_weekly_hours', ...inWeek };
}

/** The 28 hours hold whichever day the count starts on (Immigration Control Regulation, art. 19). */
function visaRefusal(shift: Shift, otherWork: readonly WorkOnDay[]): WorkRefusal | null {
  const windows = sevenDaysFrom(addDays(shift.date, -LIMIT_REACH_DAYS)).map(sevenDaysFrom);
  const busiest = Math.max(...windows.map((days) => minutesOn(days, otherWork)));
  const figures = excess(shift, busiest, VISA_SEVEN_DAY_MINUTES);
  return figures && { code: 'visa_hours', ...figures };
}

/** Labour Standards Act, art. 35. */
function dayOffRefusal(shift: Shift, otherWork: readonly WorkOnDay[]): WorkRefusal | null {
  const workDays = new Set([shift.date, ...otherWork.map((work) => work.date)]);
  const week = sevenDaysFrom(weekStartOf(shift.date));
  return week.every((day) => workDays.has(day)) ? { code: 'no_day_off' } : null;
}

export function lawfulHoursRefusal(
  worker: WorkerFacts,
  shift: Shift,
  otherWork: readonly WorkOnDay[],
): WorkRefusal | null {
  const allowedFrom = firstWorkingDay(worker.birthDate);
  if (shift.date < allowedFrom) return { code: 'too_young', allowedFrom };

  const isMinor = ageOn(worker.birthDate, shift.date) < ADULT_AGE;
  return (
    (isMinor ? minorRefusal(shift, otherWork) : null) ??
    (worker.workStatus === 'hour_limited' ? visaRefusal(shift, otherWork) : null) ??
    dayOffRefusal(shift, otherWork)
  );
}
