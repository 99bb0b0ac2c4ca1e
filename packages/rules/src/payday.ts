import { isPublicHoliday } from './holidays.ts';
import {
  addDays,
  addMonths,
  type Day,
  dayOf,
  monthStartOf,
  type TimeOfDay,
  timeOf,
  weekdayOf,
} from './japan-time.ts';

/** Banking Act, art. 15: closed at weekends, on national holidays and over the new year. */
function isBankDay(day: Day): boolean {
  const isWeekend = weekdayOf(day) === 0 || weekdayOf(day) === 6;
  const isNewYear = day.slice(5) === '12-31' || day.slice(5) <= '01-03';
  return !isWeekend && !isNewYear && !isPublicHoliday(day);
}

/** A month closes at its end and is paid in the next, early if the banks are shut on the day. */
export function paydayFor(workDay: Day, dayOfMonth: number): Day {
  let payday = addDays(addMonths(monthStartOf(workDay), 1), dayOfMonth - 1);
  while (!isBankDay(payday)) payday = addDays(payday, -1);
  return payday;
}

/** The first payday that is not past and that pays for `workDay`. */
export function nextPayday(workDay: Day, today: Day, dayOfMonth: number): Day {
  let month = monthStartOf(workDay);
  while (paydayFor(month, dayOfMonth) < today) month = addMonths(month, 1);
  return paydayFor(month, dayOfMonth);
}

/** Single transfers clear at any hour, so what matters is whether staff are still there to send. */
export const expectedArrival = (now: Date, cutoff: TimeOfDay): Day =>
  addDays(dayOf(now), timeOf(now) < cutoff ? 0 : 1);

/** The month's payday. Banks take a bulk file a business day ahead, so a late close pays on the next one. */
export function transferDayFor(month: Day, today: Day, dayOfMonth: number): Day {
  let earliest = today;
  while (!isBankDay(earliest)) earliest = addDays(earliest, 1);
  do earliest = addDays(earliest, 1);
  while (!isBankDay(earliest));
  const payday = paydayFor(month, dayOfMonth);
  return payday > earliest ? payday : earliest;
}
