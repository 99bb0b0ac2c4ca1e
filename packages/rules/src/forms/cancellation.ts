import { z } from 'zod';
import { CANCELLATION_CAUSES, POSTING_CANCELLATION_CAUSES } from '../application-status.ts';
import { id, requiredText, wholeNumber } from './fields.ts';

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
