import { timeOf } from './japan-time.ts';

/** No promotion is pushed from 21:00 until 08:00. */
export const isQuietHour = (now: Date): boolean => timeOf(now) >= '21:00' || timeOf(now) < '08:00';
