import { dayOf, epochMs, type Instant, timeOf } from './japan-time.ts';
import {
  lawfulHoursRefusal,
  type Shift,
  type WorkerFacts,
  type WorkOnDay,
} from './lawful-hours.ts';
import type { PostingStatus } from './posting-status.ts';
import type { ApplyRefusal, WorkRefusal } from './refusal.ts';
import { overlaps, type Span, spanOf } from './shift-time.ts';
import type { HeldTimeKind } from './vocabulary.ts';

/** A stretch of a worker's time that is spoken for. */
export interface HeldTime extends Span, WorkOnDay {
  kind: HeldTimeKind;
  /** What holds it: a posting's or a training session's id. */
  subjectId: string;
}

interface Candidacy<Posting> {
  worker: WorkerFacts;
  posting: Posting & { id: string };
  heldTimes: readonly HeldTime[];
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

/** Time held for this very posting is left out, so a standing booking can be checked again. */
export function refusalToWork({
  worker,
  posting,
  heldTimes,
}: Candidacy<Shift>): WorkRefusal | null {
  const others = heldTimes.filter((held) => held.subjectId !== posting.id);
  const otherWork = others.filter((held) => held.kind === 'shift');
  return overlapRefusal(spanOf(posting), others) ?? lawfulHoursRefusal(worker, posting, otherWork);
}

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

/** The app asks this to disable Apply, and the server asks it again under lock. */
export function refusalToApply(
  candidacy: Candidacy<Shift & Availability>,
  now: Date,
): ApplyRefusal | null {
  const { posting, heldTimes } = candidacy;
  if (heldTimes.some((held) => held.subjectId === posting.id)) return { code: 'already_applied' };
  return availabilityRefusal(posting, now) ?? refusalToWork(candidacy);
}
