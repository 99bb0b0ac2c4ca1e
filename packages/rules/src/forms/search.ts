import { z } from 'zod';
import { DAY_PARTS, SEARCH_ORDERS } from '../search.ts';
import { CATEGORIES } from '../vocabulary.ts';
import {
  day,
  decimal,
  flag,
  freeText,
  id,
  prefecture,
  requiredText,
  wholeNumber,
} from './fields.ts';
import { failing } from './input-error.ts';

/** To a centimetre. The database's arithmetic fails on a number that is all but zero. */
const degrees = (limit: number) =>
  decimal(
    z
      .number()
      .min(-limit)
      .max(limit)
      .overwrite((value) => Number(value.toFixed(7))),
  );
const [latitude, longitude] = [degrees(90), degrees(180)];

const GIVEN_TOGETHER = [
  ['lat', 'lng'],
  ['south', 'west', 'north', 'east'],
] as const;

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
    fitsFreeTime: flag.describe("Only what fits this worker's free time."),
    timeOfDay: z.enum(DAY_PARTS).describe('By the start: from 05:00, 12:00, 17:00 and 21:00.'),
    words: freeText(50).describe(
      'Each must be in the title, or the name, station or area of the venue.',
    ),
    venueId: id,
    order: z
      .enum(SEARCH_ORDERS)
      .describe(
        'Soonest, best hourly pay or nearest first. The default is `distance` with a position, else `start`.',
      ),
    lat: latitude,
    lng: longitude,
    south: latitude,
    west: longitude,
    north: latitude,
    east: longitude,
  })
  .partial()
  .superRefine((search, context) => {
    const { dateFrom, dateTo } = search;
    if (dateFrom && dateTo && dateTo < dateFrom) {
      context.addIssue(failing({ code: 'before_range_start' }, 'dateTo'));
    }
    for (const names of GIVEN_TOGETHER) {
      const missing = names.filter((name) => search[name] === undefined);
      const isWanted =
        missing.length < names.length || (names[0] === 'lat' && search.order === 'distance');
      if (isWanted)
        for (const name of missing) context.addIssue(failing({ code: 'required' }, name));
    }
  });
export type SearchQuery = z.output<typeof searchQuery>;

export const positionQuery = z
  .object({ lat: latitude, lng: longitude })
  .partial()
  .refine(
    ({ lat, lng }) => lat !== undefined || lng === undefined,
    failing({ code: 'required' }, 'lat'),
  )
  .refine(
    ({ lat, lng }) => lng !== undefined || lat === undefined,
    failing({ code: 'required' }, 'lng'),
  );
export type PositionQuery = z.output<typeof positionQuery>;

export const searchWordsForm = z.object({ words: searchQuery.shape.words });
