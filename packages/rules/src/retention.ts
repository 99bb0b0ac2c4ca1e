import { addDays, addMonths, dayOf, type Instant, instantAt } from './japan-time.ts';

/** ID photos that are uploaded and not submitted are deleted after this. */
export const UNSUBMITTED_PHOTO_DAYS = 7;

const LABOUR_RECORD_YEARS = 5;
const TAX_RECORD_YEARS = 7;
const TAX_TERM_STARTS_AFTER_JANUARY = 10;

/** Records of work that were last written before this have served their five years. */
export const labourRecordCutoff = (now: Instant): Date =>
  instantAt(addMonths(dayOf(now), -12 * LABOUR_RECORD_YEARS));

/** The same for payments, whose seven years start after 10 January of the following year. */
export function taxRecordCutoff(now: Instant): Date {
  const year = Number(addDays(dayOf(now), -TAX_TERM_STARTS_AFTER_JANUARY).slice(0, 4));
  return instantAt(`${year - TAX_RECORD_YEARS}-01-01`);
}
