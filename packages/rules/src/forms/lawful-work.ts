import { z } from 'zod';
import { addDays, MINUTES_PER_DAY } from '../japan-time.ts';
import { blankable, day, wholeNumber } from './fields.ts';
import { failing } from './input-error.ts';

const seen = z.boolean().default(false);

/** What staff have in front of them. What is left out stays as it was recorded. */
export const documentsForm = z
  .object({
    ageCertificate: seen,
    guardianConsent: seen,
    cardExpiresOn: blankable(day).describe("The residence card's expiry."),
    cardPermitsWork: seen,
    changedDetails: seen.describe(
      'A changed name, birth date or work status was checked against an ID.',
    ),
  })
  .superRefine((given, context) => {
    const requireWith = (field: keyof typeof given, other: keyof typeof given) => {
      if (given[other] && !given[field]) context.addIssue(failing({ code: 'not_checked' }, field));
    };
    requireWith('ageCertificate', 'guardianConsent');
    requireWith('guardianConsent', 'ageCertificate');
    requireWith('cardPermitsWork', 'cardExpiresOn');
    requireWith('cardExpiresOn', 'cardPermitsWork');
  });
export type DocumentsInput = z.output<typeof documentsForm>;

export const otherJobForm = z.object({
  dates: z.array(day).min(1).max(60),
  minutes: wholeNumber(0, MINUTES_PER_DAY).describe('On each of the dates. 0 clears them.'),
});
export type OtherJobInput = z.output<typeof otherJobForm>;

const LONGEST_HOLIDAY_DAYS = 100;

export const schoolHolidayForm = z
  .object({ firstDay: day, lastDay: day })
  .superRefine(({ firstDay, lastDay }, context) => {
    if (lastDay < firstDay) context.addIssue(failing({ code: 'before_range_start' }, 'lastDay'));
    // A mistyped year would lift the visa's limit for all of it.
    if (lastDay >= addDays(firstDay, LONGEST_HOLIDAY_DAYS)) {
      context.addIssue(failing({ code: 'range_too_long', days: LONGEST_HOLIDAY_DAYS }, 'lastDay'));
    }
  });
