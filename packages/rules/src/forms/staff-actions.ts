import { z } from 'zod';
import { CANCELLATION_CAUSES } from '../application-status.ts';
import { MINUTE_MS, MINUTES_PER_DAY } from '../japan-time.ts';
import { spanMinutes } from '../shift-time.ts';
import { blankable, freeText, instant, phone, requiredText, wholeNumber } from './fields.ts';
import { failing } from './input-error.ts';

export const declineForm = z.object({
  reason: blankable(freeText(500)).describe('Shown to the worker.'),
});

export const agencyCancellationForm = z.object({
  cause: z.enum(CANCELLATION_CAUSES).default('employer'),
  reason: requiredText(500).describe('Shown to the worker.'),
});

// Pay is by the minute. A started minute is paid whole, so seconds never cost the worker.
const toMinute = (round: (minutes: number) => number) =>
  instant.transform((time) => new Date(round(time.getTime() / MINUTE_MS) * MINUTE_MS));

export const attendanceForm = z
  .object({
    checkIn: toMinute(Math.floor),
    checkOut: toMinute(Math.ceil),
    breakMinutes: wholeNumber(0, MINUTES_PER_DAY),
  })
  .superRefine(({ checkIn, checkOut, breakMinutes }, context) => {
    const minutes = spanMinutes({ startsAt: checkIn, endsAt: checkOut });
    if (minutes <= 0) context.addIssue(failing({ code: 'not_after_start' }, 'checkOut'));
    else if (minutes > MINUTES_PER_DAY)
      context.addIssue(failing({ code: 'over_a_day' }, 'checkOut'));
    else if (breakMinutes >= minutes) {
      context.addIssue(failing({ code: 'break_too_long' }, 'breakMinutes'));
    }
  });
export type RecordedTimes = z.output<typeof attendanceForm>;

export const pointAdjustmentForm = z.object({
  delta: wholeNumber(-100_000, 100_000).refine(
    (delta) => delta !== 0,
    failing({ code: 'required' }),
  ),
  reason: requiredText(200).describe('Shown to the worker.'),
});

export const agencyForm = z.object({
  name: requiredText(100),
  phone: blankable(phone),
  contactInstructions: freeText(1000),
  terms: freeText(15_000),
  privacyNotice: freeText(15_000),
  applicationExpiryHours: wholeNumber(1, 720),
});
export type AgencySettings = z.output<typeof agencyForm>;
