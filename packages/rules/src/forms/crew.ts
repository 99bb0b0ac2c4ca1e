import { z } from 'zod';
import { normaliseCode } from '../typed-text.ts';
import { blankable, day, id, instant, requiredText, typed } from './fields.ts';
import { failing } from './input-error.ts';
import { documentsForm } from './lawful-work.ts';

export const AUTO_CONFIRM_MODES = ['off', 'regulars', 'all'] as const;
export type AutoConfirmMode = (typeof AUTO_CONFIRM_MODES)[number];

export const replacementForm = documentsForm.safeExtend({
  workerId: id,
  consented: z
    .boolean()
    .refine(Boolean, failing({ code: 'not_checked' }))
    .describe('The worker has agreed to these terms.'),
  extraSlot: z
    .boolean()
    .default(false)
    .describe('Adds a slot, as when a no-show still holds theirs.'),
});
export type Replacement = z.output<typeof replacementForm>;

export const messageForm = z.object({ body: requiredText(1000) });

const direction = z.enum(['in', 'out']);

export const clockForm = z.object({
  direction,
  code: typed(normaliseCode, requiredText(64)),
});
export type ClockInput = z.output<typeof clockForm>;

export const manualClockForm = z.object({
  direction,
  at: blankable(instant).describe('Now, if left out.'),
});
export type ManualClock = z.output<typeof manualClockForm>;

export const suspensionForm = z.object({
  lastDay: day,
  reason: requiredText(500).describe('Shown to the worker.'),
});
export type Suspension = z.output<typeof suspensionForm>;

export const REPORT_KINDS = ['harassment', 'injury'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const reportForm = z.object({ kind: z.enum(REPORT_KINDS), body: requiredText(4000) });
export type ReportInput = z.output<typeof reportForm>;
