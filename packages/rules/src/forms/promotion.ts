import { z } from 'zod';
import { CATEGORIES } from '../vocabulary.ts';
import { blankable, prefecture, requiredText } from './fields.ts';

export const audienceForm = z.object({
  prefecture: blankable(prefecture).describe('Only workers who have chosen this prefecture.'),
  category: blankable(z.enum(CATEGORIES)).describe(
    'Only workers who list this experience, or have applied for such work.',
  ),
});
export type Audience = z.output<typeof audienceForm>;

export const promotionForm = audienceForm.extend({
  title: requiredText(60),
  body: requiredText(500),
});
export type PromotionInput = z.output<typeof promotionForm>;
