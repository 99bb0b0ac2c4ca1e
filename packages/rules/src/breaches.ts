import { lawRefusals, type Schedule } from './eligibility.ts';
import type { RecordedTimes } from './forms/attendance.ts';
import { HOUR_LIMITS } from './hour-limits.ts';
import { type Day, dayOf, timeOf } from './japan-time.ts';
import { paidMinutes, requiredBreakMinutes } from './shift-time.ts';
import { type CheckedWorker, documentRefusal } from './work-documents.ts';

export const BREACHES = [
  'too_young',
  'minor_night_work',
  ...HOUR_LIMITS,
  'no_day_off',
  'card_expires',
  'break_too_short',
] as const;
export type Breach = (typeof BREACHES)[number];

/** The limits that recorded times broke. They are paid in full all the same. */
export function breachesOf(
  worker: CheckedWorker,
  posting: { id: string; date: Day },
  { checkIn, checkOut, breakMinutes }: RecordedTimes,
  schedule: Schedule,
): Breach[] {
  const worked = {
    id: posting.id,
    date: posting.date,
    startTime: timeOf(checkIn),
    endTime: timeOf(checkOut),
    breakMinutes,
    adultsOnly: false,
  };
  const found = [
    ...lawRefusals({ worker, posting: worked, ...schedule }).map(({ code }) => code),
    documentRefusal(worker, { ...worked, date: dayOf(checkIn) })?.code,
    breakMinutes < requiredBreakMinutes(paidMinutes(worked)) && 'break_too_short',
  ];
  return BREACHES.filter((breach) => found.includes(breach));
}
