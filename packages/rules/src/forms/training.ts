import { z } from 'zod';
import { CATEGORIES } from '../vocabulary.ts';
import { freeText, instant, prefecture, requiredText, wholeNumber } from './fields.ts';

export const capacityForm = z.object({ capacity: wholeNumber(1, 500) });

export const trainingSessionForm = capacityForm.extend({
  category: z.enum(CATEGORIES),
  startsAt: instant,
  durationMinutes: wholeNumber(15, 480).default(120),
  prefecture,
  place: requiredText(200),
  notes: freeText(1000).default(''),
});
export type TrainingSessionInput = z.output<typeof trainingSessionForm>;
