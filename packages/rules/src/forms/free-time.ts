import { z } from 'zod';
import { isWithinADay, onTheClock } from '../shift-time.ts';
import { day, timeOfDay } from './fields.ts';
import { failing } from './input-error.ts';

export const MAX_BUSY_BLOCKS = 60;

const busyBlockForm = z
  .object({ date: day, startTime: timeOfDay, endTime: timeOfDay })
  .refine(isWithinADay, failing({ code: 'over_a_day' }, 'endTime'))
  .transform(onTheClock);

const hoursOfDay = z
  .array(z.int().min(0).max(23))
  .max(24)
  .transform((hours) => [...new Set(hours)].sort((a, b) => a - b));

export const freeTimeForm = z.object({
  weeklyHours: z
    .array(hoursOfDay)
    .length(7)
    .describe('For each weekday from Sunday, the hours that are free: 9 is 09:00 to 10:00.'),
  busyBlocks: z
    .array(busyBlockForm)
    .max(MAX_BUSY_BLOCKS)
    .describe('An end at or before the start means the next day.'),
});
