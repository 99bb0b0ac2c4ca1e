import { addMs, epochMs, HOUR_MS, type Instant, MINUTE_MS } from './japan-time.ts';
import type { Span } from './shift-time.ts';

export const CLOCK_CODE_DIGITS = 6;

const OPENS_BEFORE_MS = HOUR_MS;
const CLOSES_AFTER_MS = 4 * HOUR_MS;
/** Time to change and find the code, which is paid and still counts as the plan. */
const PLANNED_OVERRUN_MS = 15 * MINUTE_MS;

export interface Clocking {
  clockedInAt: Instant | null;
  clockedOutAt: Instant | null;
}

/** A posting's code works only around its shift. */
export const takesClocking = (shift: Span, now: Date): boolean =>
  now >= addMs(shift.startsAt, -OPENS_BEFORE_MS) && now < addMs(shift.endsAt, CLOSES_AFTER_MS);

/** The hours that the clock suggests. Work starts at the meeting time, however early one arrives. */
export const clockedSpan = (shift: Span, { clockedInAt, clockedOutAt }: Clocking) => ({
  checkIn: new Date(Math.max(epochMs(shift.startsAt), epochMs(clockedInAt ?? shift.startsAt))),
  checkOut: new Date(Math.ceil(epochMs(clockedOutAt ?? shift.endsAt) / MINUTE_MS) * MINUTE_MS),
});

export function matchesPlan(shift: Span, { clockedInAt, clockedOutAt }: Clocking): boolean {
  if (!clockedInAt || !clockedOutAt) return false;
  const overrunMs = epochMs(clockedOutAt) - epochMs(shift.endsAt);
  const isOnTime = epochMs(clockedInAt) < epochMs(shift.startsAt) + MINUTE_MS;
  return isOnTime && overrunMs >= 0 && overrunMs <= PLANNED_OVERRUN_MS;
}
