import { z } from 'zod';
import { LEAST_COMPENSATION_PERCENT } from '../compensation.ts';
import { blankable, freeText, phone, requiredText, timeOfDay, wholeNumber } from './fields.ts';

export const agencyForm = z.object({
  name: requiredText(100),
  phone: blankable(phone),
  contactInstructions: freeText(1000),
  terms: freeText(15_000),
  privacyNotice: freeText(15_000),
  applicationExpiryHours: wholeNumber(1, 720),
  // From the 10th, so that a payday moved back past holidays never falls before the close.
  paydayOfMonth: wholeNumber(10, 28),
  payoutCutoff: timeOfDay.describe('A payout asked for from this time on is sent the next day.'),
  compensationPercent: wholeNumber(LEAST_COMPENSATION_PERCENT, 100)
    .optional()
    .describe('Of the expected pay, for bookings confirmed from now on. Unchanged if left out.'),
  autoApprove: z
    .boolean()
    .optional()
    .describe('Approves clocked hours that match the plan. Unchanged if left out.'),
  pointsEnabled: z.boolean().optional().describe('Unchanged if left out.'),
});
export type AgencySettings = z.output<typeof agencyForm>;
