import { firstWorkingDay } from './age.ts';
import {
  type HourLimit,
  hourLimitsOn,
  isMinorOn,
  type SchoolHoliday,
  sevenDaysFrom,
  type WorkerFacts,
  type WorkOnDay,
} from './hour-limits.ts';
import {
  addMonths,
  type Day,
  dayOf,
  epochMs,
  type Instant,
  timeOf,
  weekStartOf,
} from './japan-time.ts';
import type { PostingStatus } from './posting-status.ts';
import type { ApplyRefusal, Refusal, WorkRefusal } from './refusal.ts';
import {
  nightMinutes,
  overlaps,
  paidMinutes,
  type ShiftTimes,
  type Span,
  spanOf,
} from './shift-time.ts';
import type { HeldTimeKind } from './vocabulary.ts';
import { type CheckedWorker, documentRefusal } from './work-documents.ts';

/** A stretch of a worker's time that is spoken for. */
export interface HeldTime extends Span, WorkOnDay {
  kind: HeldTimeKind;
  /** What holds it: a posting's or a training session's id. */
  subjectId: string;
}

export interface Schedule {
  heldTimes: readonly HeldTime[];
  /** What the worker has declared. */
  otherJobs: readonly WorkOnDay[];
  schoolHolidays: readonly SchoolHoliday[];
}

export interface Shift extends ShiftTimes {
  adultsOnly: boolean;
}

interface Candidacy<Posting> extends Schedule {
  worker: WorkerFacts;
  posting: Posting & { id: string };
}

export function overlapRefusal(span: Span, heldTimes: readonly HeldTime[]): WorkRefusal | null {
  const clash = heldTimes.find((held) => overlaps(held, span));
  if (!clash) return null;
  return {
    code: 'overlap',
    with: clash.kind,
    date: dayOf(clash.startsAt),
    startTime: timeOf(clash.startsAt),
    endTime: timeOf(clash.endsAt),
  };
}

/** Why nobody under 18 can work this shift (Labour Standards Act, arts. 60 to 62). */
export function refusalOfMinors(shift: Shift): WorkRefusal | null {
  if (shift.adultsOnly) return { code: 'adults_only' };
  if (nightMinutes(spanOf(shift)) > 0) return { code: 'minor_night_work' };
  const aSixteenYearOld = {
    birthDate: addMonths(shift.date, -16 * 12),
    workStatus: 'unrestricted',
  } as const;
  return limitsPassed(shift, hourLimitsOn(shift.date, aSixteenYearOld, [], []))[0] ?? null;
}

const workOf = (heldTimes: readonly HeldTime[]) =>
  heldTimes.filter((held) => held.kind !== 'training');

/** What a worker's meters show for a day. Hours at other jobs count (Labour Standards Act, art. 38). */
export const limitsOn = (day: Day, worker: WorkerFacts, schedule: Schedule): HourLimit[] =>
  hourLimitsOn(
    day,
    worker,
    [...workOf(schedule.heldTimes), ...schedule.otherJobs],
    schedule.schoolHolidays,
  );

function limitsPassed(shift: Shift, limits: HourLimit[]): WorkRefusal[] {
  const shiftMinutes = paidMinutes(shift);
  return limits
    .filter((limit) => limit.usedMinutes + shiftMinutes > limit.limitMinutes)
    .map((limit) => ({ ...limit, shiftMinutes }));
}

/** Labour Standards Act, art. 35. */
function dayOffRefusal(shift: Shift, heldTimes: readonly HeldTime[]): WorkRefusal | null {
  if (heldTimes.length < 6) return null;
  const workDays = new Set([shift.date, ...workOf(heldTimes).map((work) => work.date)]);
  return sevenDaysFrom(weekStartOf(shift.date)).every((day) => workDays.has(day))
    ? { code: 'no_day_off' }
    : null;
}

/**
 * Every law that the shift would break, the most basic first. Time held for this very posting is
 * left out, so a standing booking can be checked again.
 */
export function lawRefusals(candidacy: Candidacy<Shift>): WorkRefusal[] {
  const { worker, posting, otherJobs, schoolHolidays } = candidacy;
  const allowedFrom = firstWorkingDay(worker.birthDate);
  const heldTimes = candidacy.heldTimes.filter((held) => held.subjectId !== posting.id);
  const limits = limitsOn(posting.date, worker, { heldTimes, otherJobs, schoolHolidays });
  const refusals: (WorkRefusal | null)[] = [
    posting.date < allowedFrom ? { code: 'too_young', allowedFrom } : null,
    isMinorOn(worker, posting.date) ? refusalOfMinors(posting) : null,
    ...limitsPassed(posting, limits),
    dayOffRefusal(posting, heldTimes),
  ];
  return refusals.filter((refusal) => refusal !== null);
}

export function refusalToWork(candidacy: Candidacy<Shift>): WorkRefusal | null {
  const { posting, heldTimes } = candidacy;
  const others = heldTimes.filter((held) => held.subjectId !== posting.id);
  return overlapRefusal(spanOf(posting), others) ?? lawRefusals(candidacy)[0] ?? null;
}

/** A booking also needs its documents, which an application does not. */
export const refusalToBook = (
  candidacy: Candidacy<Shift> & { worker: CheckedWorker },
): WorkRefusal | null =>
  refusalToWork(candidacy) ?? documentRefusal(candidacy.worker, candidacy.posting);

interface Availability {
  status: PostingStatus;
  deadline: Instant;
}

/** The reasons that are the same for everyone. */
export function availabilityRefusal(posting: Availability, now: Date): ApplyRefusal | null {
  if (posting.status === 'draft' || posting.status === 'closed') return { code: 'closed' };
  if (now.getTime() >= epochMs(posting.deadline)) return { code: 'deadline_passed' };
  return posting.status === 'full' ? { code: 'full' } : null;
}

type Applicant<Posting> = Candidacy<Posting> & {
  worker: { suspendedUntil: Day | null; suspensionReason: string | null };
};

const holdOn = (posting: { id: string }, heldTimes: readonly HeldTime[]) =>
  heldTimes.find((held) => held.subjectId === posting.id)?.kind;

/** The reasons that hold even when staff book the worker past a deadline. */
export function personalRefusal(candidacy: Applicant<Shift>, now: Date): ApplyRefusal | null {
  const { posting, heldTimes, worker } = candidacy;
  if (holdOn(posting, heldTimes) === 'shift') return { code: 'already_applied' };
  return suspensionRefusal(worker, now) ?? refusalToWork(candidacy);
}

export function suspensionRefusal(
  { suspendedUntil: until, suspensionReason }: Applicant<Shift>['worker'],
  now: Date,
): ApplyRefusal | null {
  return until && dayOf(now) <= until
    ? { code: 'suspended', until, reason: suspensionReason ?? '' }
    : null;
}

/** The app asks this to disable Apply, search to filter, and the server again under lock. */
export function refusalToApply(
  candidacy: Applicant<Shift & Availability>,
  now: Date,
): ApplyRefusal | null {
  const personal = personalRefusal(candidacy, now);
  if (personal?.code === 'already_applied') return personal;
  const general = availabilityRefusal(candidacy.posting, now);
  const hasOffer = holdOn(candidacy.posting, candidacy.heldTimes) === 'offer';
  return general?.code === 'full' && hasOffer ? personal : (general ?? personal);
}

/** The waitlist is for those whom nothing but the lack of a slot keeps out. */
export function refusalToWait(
  candidacy: Applicant<Shift & Availability>,
  now: Date,
): Refusal | null {
  const general = availabilityRefusal(candidacy.posting, now) ?? { code: 'not_full' };
  return general.code === 'full' ? personalRefusal(candidacy, now) : general;
}
