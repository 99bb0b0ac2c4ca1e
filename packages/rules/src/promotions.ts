import { dayOf, instantAt, timeOf } from './japan-time.ts';

const QUIET_FROM = '21:00';

/** No promotion is pushed from 21:00 until 08:00. */
export const isQuietHour = (now: Date): boolean =>
  timeOf(now) >= QUIET_FROM || timeOf(now) < '08:00';

export const quietHoursStart = (now: Date): Date => instantAt(dayOf(now), QUIET_FROM);
