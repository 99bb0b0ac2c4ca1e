import { z } from 'zod';
import { day, id, requiredText } from './fields.ts';
import { failing } from './input-error.ts';
import { documentsForm } from './lawful-work.ts';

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

export const suspensionForm = z.object({
  lastDay: day,
  reason: requiredText(500).describe('Shown to the worker.'),
});
export type Suspension = z.output<typeof suspensionForm>;
