import { z } from 'zod';
import { CANCELLATION_CAUSES, POSTING_CANCELLATION_CAUSES } from '../application-status.ts';
import { addDays, MINUTES_PER_DAY } from '../japan-time.ts';
import { readNumber } from '../typed-text.ts';
import { blankable, day, id, prefecture, requiredText, typed, wholeNumber } from './fields.ts';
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

export const agencyCancellationForm = z.object({
  cause: z.enum(CANCELLATION_CAUSES).default('employer'),
  reason: requiredText(500).describe('Shown to the worker.'),
  costYen: z.int().optional().describe('The compensation that was shown. Any other is refused.'),
});
export type Cancellation = z.output<typeof agencyCancellationForm>;

export const postingCancellationForm = agencyCancellationForm.extend({
  cause: z.enum(POSTING_CANCELLATION_CAUSES).default('employer'),
});
export type PostingCancellation = z.output<typeof postingCancellationForm>;

export const headCountForm = postingCancellationForm.extend({
  slots: wholeNumber(1, 1000),
  applicationIds: z.array(id).max(1000).describe('Those who lose their place.'),
});
export type HeadCountCut = z.output<typeof headCountForm>;

export const minimumWageForm = z.object({
  prefecture,
  effectiveFrom: day,
  hourlyYen: wholeNumber(500, 5000),
});
export type MinimumWage = z.output<typeof minimumWageForm>;

/** A line as it is pasted from a spreadsheet, a CSV file or the agency's table. */
function readBand(line: string): unknown {
  const plain = line.normalize('NFKC').replace('%', '').trim();
  const [fromYen, taxYen, excessPercent = '0', ...rest] = plain.split(
    /\s/.test(plain) ? /,?\s+/ : ',',
  );
  return rest.length > 0 ? line : { fromYen, taxYen, excessPercent: readNumber(excessPercent) };
}

const band = z.object({
  fromYen: wholeNumber(0, 10_000_000),
  taxYen: wholeNumber(0, 10_000_000),
  excessPercent: z.number().min(0).max(100).describe('Of the pay above `fromYen`.'),
});

export const taxTableForm = z.object({
  effectiveFrom: day,
  bands: typed(
    (text) =>
      text
        .split('\n')
        .filter((line) => line.trim())
        .map(readBand),
    z.array(z.unknown()).min(1).max(1000),
  ).transform((lines, context) => {
    const bands: z.output<typeof band>[] = [];
    for (const [index, line] of lines.entries()) {
      const [next, last] = [band.safeParse(line).data, bands.at(-1)];
      const follows =
        next &&
        (last ? next.fromYen > last.fromYen && next.taxYen >= last.taxYen : next.fromYen === 0);
      if (!follows || next.taxYen > next.fromYen) {
        context.addIssue(failing({ code: 'not_a_tax_band', line: index + 1 }));
        return z.NEVER;
      }
      bands.push(next);
    }
    return bands;
  }),
});
export type TaxTable = z.output<typeof taxTableForm>;
