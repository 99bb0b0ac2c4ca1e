import { z } from 'zod';
import { CATEGORIES } from '../vocabulary.ts';
import { day, decimal, flag, prefecture, requiredText, wholeNumber } from './fields.ts';
import { failing } from './input-error.ts';

/** As it comes in a query string. A flag that is false filters nothing. */
export const searchQuery = z
  .object({
    dateFrom: day,
    dateTo: day,
    prefecture,
    area: requiredText(50),
    category: z.enum(CATEGORIES),
    minHourlyYen: wholeNumber(0, 50_000),
    noExperienceOk: flag,
    dailyPayOk: flag,
    featured: flag,
    eligibleOnly: flag.describe('Only what this worker could apply for now.'),
    lat: decimal(z.number().min(-90).max(90)),
    lng: decimal(z.number().min(-180).max(180)),
  })
  .partial()
  .superRefine(({ dateFrom, dateTo, lat, lng }, context) => {
    if (dateFrom && dateTo && dateTo < dateFrom) {
      context.addIssue(failing({ code: 'before_range_start' }, 'dateTo'));
    }
    if ((lat === undefined) !== (lng === undefined)) {
      context.addIssue(failing({ code: 'required' }, lat === undefined ? 'lat' : 'lng'));
    }
  });
export type SearchQuery = z.output<typeof searchQuery>;
