import {
  type BusyBlock,
  type Day,
  DAY_PART_HOURS,
  DAY_PARTS,
  type FreeTime,
  onTheClock,
} from '@single-shift/rules';
import { DAY_PART_NAMES } from '../../i18n/search';

// A day here runs from 05:00 to 29:00, so that Friday night is all on Friday's row.

const hoursFrom = (first: number, end: number) =>
  Array.from({ length: end - first }, (_, offset) => first + offset);

export const PARTS_OF_DAY = DAY_PARTS.map((part) => {
  const { from, until } = DAY_PART_HOURS[part];
  return { name: DAY_PART_NAMES[part], hours: hoursFrom(from, until < from ? until + 24 : until) };
});

export const WHOLE_DAY = PARTS_OF_DAY.flatMap((part) => part.hours);

export const clockTime = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

export function markOf(marked: number[], hours: number[]): boolean | 'mixed' {
  const count = hours.filter((hour) => marked.includes(hour)).length;
  return count === hours.length || (count > 0 && 'mixed');
}

export const withHours = (marked: number[], hours: number[], isMarked: boolean): number[] =>
  WHOLE_DAY.filter((hour) => (hours.includes(hour) ? isMarked : marked.includes(hour)));

/** Each stretch of hours in a row. */
function runsOf(hours: number[]) {
  const lasts = hours.filter((hour) => !hours.includes(hour + 1));
  return hours
    .filter((hour) => !hours.includes(hour - 1))
    .map((start, index) => ({ start, end: (lasts[index] ?? start) + 1 }));
}

/** `9–12, 14–17` */
export const formatRuns = (hours: number[]): string =>
  runsOf(hours)
    .map(({ start, end }) => `${start % 24}–${end % 24 || 24}`)
    .join(', ');

export const blocksOn = (date: Day, hours: number[]): BusyBlock[] =>
  runsOf(hours).map(({ start, end }) =>
    onTheClock({ date, startTime: clockTime(start), endTime: clockTime(end) }),
  );

type Week = FreeTime['weeklyHours'];

export const toRows = (week: Week): Week =>
  week.map((_, weekday) =>
    WHOLE_DAY.filter((hour) => week[(weekday + Math.floor(hour / 24)) % 7]?.includes(hour % 24)),
  );

export const fromRows = (rows: Week): Week =>
  rows.map((row, weekday) =>
    hoursFrom(0, 24).filter(
      (hour) => row.includes(hour) || rows.at(weekday - 1)?.includes(hour + 24),
    ),
  );
