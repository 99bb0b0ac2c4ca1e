import { MINUTE_MS, MINUTES_PER_DAY, minutesAfterMidnight, weekdayOf } from './japan-time.ts';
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

function isInWeeklyHours({ weeklyHours }: FreeTime, shift: BusyBlock): boolean {
  const start = weekdayOf(shift.date) * MINUTES_PER_DAY + minutesAfterMidnight(shift.startTime);
  const end = start + lengthMinutes(shift);
  for (let hour = Math.floor(start / 60); hour * 60 < end; hour++) {
    if (!weeklyHours[Math.floor(hour / 24) % 7]?.includes(hour % 24)) return false;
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
