import { z } from 'zod';
import { normaliseCode } from '../typed-text.ts';
import { blankable, instant, requiredText, typed } from './fields.ts';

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
