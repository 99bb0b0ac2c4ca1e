/** A calendar day in Japan, as `2027-01-09`. Days compare correctly as strings. */
export type Day = string;
/** A time on a clock in Japan, as `18:00`. */
export type TimeOfDay = string;
/** A `Date` on the server; its ISO 8601 form once it has been through JSON. */
export type Instant = Date | string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

// Japan has one zone and no summer time, so the machine's own zone is never consulted.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

export const epochMs = (instant: Instant): number =>
  typeof instant === 'string' ? Date.parse(instant) : instant.getTime();

const wallClock = (instant: Instant): string =>
  new Date(epochMs(instant) + JAPAN_OFFSET_MS).toISOString();

export const dayOf = (instant: Instant): Day => wallClock(instant).slice(0, 10);

export const timeOf = (instant: Instant): TimeOfDay => wallClock(instant).slice(11, 16);

const ZERO = '0'.charCodeAt(0);

const twoDigitsAt = (text: string, at: number): number =>
  (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;

export const minutesAfterMidnight = (time: TimeOfDay): number =>
  twoDigitsAt(time, 0) * 60 + twoDigitsAt(time, 3);

/** Hours past 24 run into the next day: `25:00` is 01:00. */
export const instantAt = (day: Day, time: TimeOfDay = '00:00'): Date =>
  new Date(Date.parse(day) - JAPAN_OFFSET_MS + minutesAfterMidnight(time) * MINUTE_MS);

export const addMs = (instant: Instant, ms: number): Date => new Date(epochMs(instant) + ms);

export const addDays = (day: Day, days: number): Day => dayOf(addMs(instantAt(day), days * DAY_MS));

/** Negative when `to` is the earlier. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

/** The legal week runs from Sunday to Saturday. */
export const weekStartOf = (day: Day): Day => addDays(day, -weekdayOf(day));

export const monthStartOf = (day: Day): Day => `${day.slice(0, 7)}-01`;

/** A date that the month lacks becomes the 1st of the next, as the Civil Code counts a period. */
export function addMonths(day: Day, months: number): Day {
  const firstOfMonth = (offset: number): Day => {
    const first = new Date(monthStartOf(day));
    first.setUTCMonth(first.getUTCMonth() + offset);
    return dayOf(first);
  };
  const sameDate = addDays(firstOfMonth(months), Number(day.slice(8)) - 1);
  const nextMonth = firstOfMonth(months + 1);
  return sameDate < nextMonth ? sameDate : nextMonth;
}

/** The moment closest to `planned` at which clocks show `time`, on whichever side of midnight. */
export function instantNear(planned: Instant, time: TimeOfDay): Date {
  const sameDay = instantAt(dayOf(planned), time);
  return addMs(sameDay, Math.round((epochMs(planned) - sameDay.getTime()) / DAY_MS) * DAY_MS);
}
