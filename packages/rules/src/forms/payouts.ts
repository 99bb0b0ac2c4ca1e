import { z } from 'zod';
import { day, id, requiredText, wholeNumber } from './fields.ts';

export const taxEntryForm = z.object({
  employerId: id,
  workDate: day,
  taxYen: wholeNumber(-1_000_000, 1_000_000).describe(
    'Below 0 only to refund tax withheld before.',
  ),
});
export type TaxEntry = z.output<typeof taxEntryForm>;

export const disputeResolutionForm = z.object({
  moneyMoved: z.boolean().describe("What the bank's own records show."),
  reason: requiredText(500),
});
