import {
  addMs,
  type Day,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
  MINUTES_PER_DAY,
  minutesAfterMidnight,
  weekdayOf,
} from './japan-time.ts';
import { lengthMinutes, type ShiftTimes } from './shift-time.ts';

export type BusyBlock = Omit<ShiftTimes, 'breakMinutes'>;

export interface FreeTime {
  /** For each weekday from Sunday, the hours that are free: 9 is 09:00 to 10:00. */
  weeklyHours: number[][];
  busyBlocks: BusyBlock[];
}

export const NO_FREE_TIME_SET: FreeTime = {
  weeklyHours: [[], [], [], [], [], [], []],
  busyBlocks: [],
};

export const hasWeeklyHours = ({ weeklyHours }: FreeTime): boolean =>
  weeklyHours.some((hours) => hours.length > 0);

/** `hour` counts from the start of a Sunday, and may run on into later weeks. */
const isFreeAt = ({ weeklyHours }: FreeTime, hour: number) =>
  weeklyHours[Math.floor(hour / 24) % 7]?.includes(hour % 24);

function isInWeeklyHours(freeTime: FreeTime, shift: BusyBlock): boolean {
  const start = weekdayOf(shift.date) * MINUTES_PER_DAY + minutesAfterMidnight(shift.startTime);
  const end = start + lengthMinutes(shift);
  for (let hour = Math.floor(start / 60); hour * 60 < end; hour++) {
    if (!isFreeAt(freeTime, hour)) return false;
  }
  return true;
}

// Search asks this of every result, so it counts minutes and builds no spans.
function clashes(block: BusyBlock, shift: BusyBlock): boolean {
  const minutesUntilShift =
    (Date.parse(shift.date) - Date.parse(block.date)) / MINUTE_MS +
    minutesAfterMidnight(shift.startTime) -
    minutesAfterMidnight(block.startTime);
  return minutesUntilShift >= 0
    ? minutesUntilShift < lengthMinutes(block)
    : -minutesUntilShift < lengthMinutes(shift);
}

/** The whole shift is in free hours and clear of busy blocks. With no hour marked, all are free. */
export const fitsFreeTime = (freeTime: FreeTime, shift: BusyBlock): boolean =>
  (!hasWeeklyHours(freeTime) || isInWeeklyHours(freeTime, shift)) &&
  !freeTime.busyBlocks.some((block) => clashes(block, shift));

/** When a shift could start and must end, for each stretch of weekly hours on each of these days. */
export function freeWindowsFrom(freeTime: FreeTime, firstDay: Day, days: number) {
  const first = weekdayOf(firstDay) * 24;
  const isFree = (hour: number) => !hasWeeklyHours(freeTime) || isFreeAt(freeTime, hour);
  const at = (hour: number) => addMs(instantAt(firstDay), (hour - first) * HOUR_MS);
  const windows = [];
  for (let start = first; start < first + days * 24; start++) {
    if (!isFree(start) || (start % 24 > 0 && isFree(start - 1))) continue;
    const midnight = start - (start % 24) + 24;
    let end = start + 1;
    while (end < midnight + 24 && isFree(end)) end++;
    windows.push({
      startsFrom: at(start),
      startsBefore: at(Math.min(end, midnight)),
      endsBy: at(end),
    });
  }
  return windows;
}
