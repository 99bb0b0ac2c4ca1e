import { isMinorOn, type WorkerFacts } from './hour-limits.ts';
import { addMs, type Day, dayOf } from './japan-time.ts';
import type { WorkRefusal } from './refusal.ts';
import { type ShiftTimes, spanOf } from './shift-time.ts';

export const WORK_DOCUMENTS = [
  'age_certificate',
  'guardian_consent',
  'residence_card',
  'changed_details',
] as const;
export type WorkDocument = (typeof WORK_DOCUMENTS)[number];

export const CARD_REMINDER_DAYS = 30;

/** What staff have seen of a worker's papers. */
export interface DocumentChecks {
  minorDocumentsChecked: boolean;
  cardExpiresOn: Day | null;
  /** The worker has changed something that staff had checked. */
  recheckNeeded: boolean;
}

export type CheckedWorker = WorkerFacts & DocumentChecks;

const lastDayOf = (shift: ShiftTimes): Day => dayOf(addMs(spanOf(shift).endsAt, -1));

/** Labour Standards Act, art. 57; Immigration Control Act, art. 73-2. */
function documentsByLaw(worker: CheckedWorker, shift: ShiftTimes): WorkDocument[] {
  const needed: WorkDocument[] = [];
  if (isMinorOn(worker, shift.date) && !worker.minorDocumentsChecked)
    needed.push('age_certificate', 'guardian_consent');
  if (worker.workStatus !== 'unrestricted' && (worker.cardExpiresOn ?? '') < lastDayOf(shift))
    needed.push('residence_card');
  return needed;
}

/** What the agency must see before it confirms this shift. */
export const documentsNeeded = (worker: CheckedWorker, shift: ShiftTimes): WorkDocument[] =>
  worker.recheckNeeded
    ? [...documentsByLaw(worker, shift), 'changed_details']
    : documentsByLaw(worker, shift);

export function documentRefusal(worker: CheckedWorker, shift: ShiftTimes): WorkRefusal | null {
  const documents = documentsByLaw(worker, shift);
  const { cardExpiresOn: expiresOn } = worker;
  if (expiresOn && documents.includes('residence_card')) return { code: 'card_expires', expiresOn };
  return documents.length > 0 ? { code: 'documents_required', documents } : null;
}
