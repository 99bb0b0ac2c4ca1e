import { workerMayCancel } from './application-status.ts';
import { epochMs } from './japan-time.ts';
import type { Span } from './shift-time.ts';

export const DAY_NOTICE_KINDS = ['late', 'absence'] as const;
export type DayNoticeKind = (typeof DAY_NOTICE_KINDS)[number];

/** From the moment that a shift can no longer be cancelled until it ends. */
export const takesDayNotices = (shift: Span, now: Date): boolean =>
  !workerMayCancel(shift.startsAt, now) && now.getTime() < epochMs(shift.endsAt);
