import { z } from 'zod';
import { type Instant, instantNear, MINUTE_MS, MINUTES_PER_DAY } from '../japan-time.ts';
import { recordedSpan, type Span, spanMinutes } from '../shift-time.ts';
import { blankable, instant, requiredText, timeOfDay, wholeNumber } from './fields.ts';
import { failing } from './input-error.ts';

// Pay is by the minute. A started minute is paid whole, so seconds never cost the worker.
const toMinute = (round: (minutes: number) => number) =>
  instant.transform((time) => new Date(round(time.getTime() / MINUTE_MS) * MINUTE_MS));

const timeFields = z.object({
  checkIn: toMinute(Math.floor),
  checkOut: toMinute(Math.ceil),
  breakMinutes: wholeNumber(0, MINUTES_PER_DAY),
});
export type RecordedTimes = z.output<typeof timeFields>;

function checkTimes(times: RecordedTimes, context: z.RefinementCtx) {
  const minutes = spanMinutes(recordedSpan(times));
  if (minutes <= 0) {
    context.addIssue(failing({ code: 'not_after_start' }, 'checkOut'));
  } else if (minutes > MINUTES_PER_DAY) {
    context.addIssue(failing({ code: 'over_a_day' }, 'checkOut'));
  } else if (times.breakMinutes >= minutes) {
    context.addIssue(failing({ code: 'break_too_long' }, 'breakMinutes'));
  }
}

const extraYen = blankable(wholeNumber(0, 100_000));
const sentHomeEarly = z
  .boolean()
  .optional()
  .describe('The employer ended it early, and owes the rest.');
const reason = requiredText(500).describe('Shown on the payslip.');

export const attendanceForm = timeFields
  .extend({
    extraYen: extraYen.describe('Added to the pay that is worked out. It needs a reason.'),
    reason: blankable(reason),
    sentHomeEarly,
  })
  .superRefine(checkTimes)
  .refine(
    (approval) => !approval.extraYen || approval.reason,
    failing({ code: 'required' }, 'reason'),
  );
export type Approval = z.output<typeof attendanceForm>;

export const correctionForm = timeFields
  .extend({
    extraYen: extraYen.describe('The new total added. Unchanged if left out.'),
    reason,
    sentHomeEarly,
    entryCount: z
      .int()
      .optional()
      .describe('How many entries the payslip had. It is refused if someone has added one.'),
  })
  .superRefine(checkTimes);
export type Correction = z.output<typeof correctionForm>;

export const disputeForm = timeFields.extend({ reason: requiredText(500) }).superRefine(checkTimes);
export type DisputeInput = z.output<typeof disputeForm>;

const near = (planned: Instant) =>
  timeOfDay.transform((time) => instantNear(planned, time).toISOString());

/** Lets one of these forms take times of day, each read as the one nearest to the plan. */
export function withTimesOfDay<Output, Input>(planned: Span, form: z.ZodType<Output, Input>) {
  const typedTimes = z.looseObject({
    checkIn: near(planned.startsAt),
    checkOut: near(planned.endsAt),
  });
  return typedTimes.pipe(form as z.ZodType<Output, z.output<typeof typedTimes>>);
}
