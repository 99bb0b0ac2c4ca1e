import { z } from 'zod';
import { blankable, freeText, requiredText } from './fields.ts';

export const declineForm = z.object({
  reason: blankable(freeText(500)).describe('Shown to the worker.'),
});

/** For a step that someone must later be able to understand. */
export const reasonForm = z.object({ reason: requiredText(500) });
