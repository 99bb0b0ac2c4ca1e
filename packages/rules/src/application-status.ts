import { addMs, epochMs, HOUR_MS, type Instant } from './japan-time.ts';

export const APPLICATION_STATUSES = [
  'applied',
  'confirmed',
  'declined',
  'withdrawn',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

const NEXT_STATUSES: Partial<Record<ApplicationStatus, ApplicationStatus[]>> = {
  applied: ['confirmed', 'declined', 'withdrawn'],
  confirmed: ['cancelled', 'completed', 'no_show'],
};

export const canMove = (from: ApplicationStatus, to: ApplicationStatus): boolean =>
  NEXT_STATUSES[from]?.includes(to) ?? false;

/** A record of what happened on the day can be taken back, which leaves the booking confirmed. */
export const canReverse = (status: ApplicationStatus): boolean =>
  status === 'completed' || status === 'no_show';

/** Work that is still to come, so a change to its posting reaches the worker. */
export const ACTIVE_STATUSES: readonly ApplicationStatus[] = ['applied', 'confirmed'];

/** On the day's roster. */
export const BOOKED_STATUSES: readonly ApplicationStatus[] = ['confirmed', 'completed', 'no_show'];

/** Counted in a posting's `filled`. */
export const SLOT_TAKING_STATUSES: readonly ApplicationStatus[] = [
  ...ACTIVE_STATUSES,
  'completed',
  'no_show',
];

/** Counted in a worker's overlaps and lawful hours. */
export const TIME_HOLDING_STATUSES: readonly ApplicationStatus[] = [
  ...ACTIVE_STATUSES,
  'completed',
];

export const SECTIONS = ['applied', 'confirmed', 'completed', 'cancelled'] as const;
export type Section = (typeof SECTIONS)[number];

/** The sections of My shifts. */
export const SECTION_STATUSES: Record<Section, readonly ApplicationStatus[]> = {
  applied: ['applied'],
  confirmed: ['confirmed'],
  completed: ['completed'],
  cancelled: ['declined', 'withdrawn', 'cancelled', 'no_show'],
};

/** Why the agency cancelled a booking. Only the employer's own reasons leave pay owing. */
export const CANCELLATION_CAUSES = ['employer', 'worker_absence', 'disaster'] as const;

/** Why a posting is cancelled or cut, which is never the doing of those who hold it. */
export const POSTING_CANCELLATION_CAUSES = ['employer', 'disaster'] as const;

/** Why an application ended without work. */
export const END_CAUSES = ['worker', 'agency', 'expired', ...CANCELLATION_CAUSES] as const;
export type EndCause = (typeof END_CAUSES)[number];

export const cancellableUntil = (startsAt: Instant): Date => addMs(startsAt, -24 * HOUR_MS);

export const workerMayCancel = (startsAt: Instant, now: Date): boolean =>
  now <= cancellableUntil(startsAt);

/** When an unanswered application lapses, so that the worker can still plan the day. */
export function applicationExpiry(application: {
  appliedAt: Instant;
  startsAt: Instant;
  expiryHours: number;
}): Date {
  const appliedAt = epochMs(application.appliedAt);
  const lastCall = epochMs(application.startsAt) - 3 * HOUR_MS;
  if (appliedAt >= lastCall) return new Date(application.startsAt);
  return new Date(Math.min(appliedAt + application.expiryHours * HOUR_MS, lastCall));
}

/** What counts against a worker's reliability, unless staff excuse it. */
export const isAbsence = (application: {
  status: ApplicationStatus;
  endCause: EndCause | null;
}): boolean => application.status === 'no_show' || application.endCause === 'worker_absence';
