import { addDays, dayOf, instantAt, timeOf } from './japan-time.ts';

const [QUIET_FROM, QUIET_UNTIL] = ['21:00', '08:00'];

/** What can wait until the morning is not pushed at night. */
export const isQuietHour = (now: Date): boolean =>
  timeOf(now) >= QUIET_FROM || timeOf(now) < QUIET_UNTIL;

export const quietHoursStart = (now: Date): Date => instantAt(dayOf(now), QUIET_FROM);

export const quietHoursEnd = (now: Date): Date =>
  instantAt(addDays(dayOf(now), timeOf(now) < QUIET_UNTIL ? 0 : 1), QUIET_UNTIL);
