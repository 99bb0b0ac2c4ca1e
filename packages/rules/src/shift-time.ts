import {
  addDays,
  addMs,
  type Day,
  dayOf,
  epochMs,
  type Instant,
  instantAt,
  MINUTE_MS,
  MINUTES_PER_DAY,
  minutesAfterMidnight,
  timeOf,
  type TimeOfDay,
} from './japan-time.ts';

export interface ShiftTimes {
  date: Day;
  startTime: TimeOfDay;
  endTime: TimeOfDay;
  breakMinutes: number;
}

/** Half-open: the start belongs to it and the end does not. */
export interface Span {
  startsAt: Instant;
  endsAt: Instant;
}

/** An end at or before the start means the next day. */
export function lengthMinutes(shift: Pick<ShiftTimes, 'startTime' | 'endTime'>): number {
  const minutes = minutesAfterMidnight(shift.endTime) - minutesAfterMidnight(shift.startTime);
  return minutes > 0 ? minutes : minutes + MINUTES_PER_DAY;
}

export const paidMinutes = (shift: Omit<ShiftTimes, 'date'>): number =>
  lengthMinutes(shift) - shift.breakMinutes;

export function spanOf(shift: Omit<ShiftTimes, 'breakMinutes'>): { startsAt: Date; endsAt: Date } {
  const startsAt = instantAt(shift.date, shift.startTime);
  return { startsAt, endsAt: addMs(startsAt, lengthMinutes(shift) * MINUTE_MS) };
}

export function isWithinADay(shift: Pick<ShiftTimes, 'startTime' | 'endTime'>): boolean {
  const minutes = lengthMinutes(shift);
  return minutes > 0 && minutes <= MINUTES_PER_DAY;
}

/** Moves a `25:00` start to the day it falls on, and gives both times as a clock shows them. */
export function onTheClock(shift: Omit<ShiftTimes, 'breakMinutes'>) {
  const { startsAt, endsAt } = spanOf(shift);
  return { date: dayOf(startsAt), startTime: timeOf(startsAt), endTime: timeOf(endsAt) };
}

/** From the recorded check-in to the check-out. */
export const recordedSpan = (times: { checkIn: Instant; checkOut: Instant }): Span => ({
  startsAt: times.checkIn,
  endsAt: times.checkOut,
});

export const spanMinutes = (span: Span): number =>
  (epochMs(span.endsAt) - epochMs(span.startsAt)) / MINUTE_MS;

/** The recorded time, less its break. */
export const recordedMinutes = (times: {
  checkIn: Instant;
  checkOut: Instant;
  breakMinutes: number;
}): number => spanMinutes(recordedSpan(times)) - times.breakMinutes;

function sharedMinutes(a: Span, b: Span): number {
  const start = Math.max(epochMs(a.startsAt), epochMs(b.startsAt));
  const end = Math.min(epochMs(a.endsAt), epochMs(b.endsAt));
  return Math.max(0, end - start) / MINUTE_MS;
}

export const overlaps = (a: Span, b: Span): boolean => sharedMinutes(a, b) > 0;

/** The minutes between 22:00 and 05:00, in a span of up to 24 hours. */
export function nightMinutes(span: Span): number {
  const day = dayOf(span.startsAt);
  return [-1, 0, 1]
    .map((offset) => spanOf({ date: addDays(day, offset), startTime: '22:00', endTime: '05:00' }))
    .reduce((total, night) => total + sharedMinutes(span, night), 0);
}

/** Labour Standards Act, art. 34. */
export function requiredBreakMinutes(workMinutes: number): number {
  if (workMinutes > 8 * 60) return 60;
  return workMinutes > 6 * 60 ? 45 : 0;
}
