import { z } from 'zod';
import { decimal, freeText, prefecture, requiredText } from './fields.ts';
import { failing } from './input-error.ts';

// Japan's extent catches a swapped pair and a dropped digit.
const withinJapan = (minimum: number, maximum: number) =>
  decimal(
    z
      .number()
      .refine((value) => value >= minimum && value <= maximum, failing({ code: 'outside_japan' })),
  );

export const venueForm = z.object({
  name: requiredText(100),
  employerName: requiredText(100),
  prefecture,
  area: requiredText(50),
  address: requiredText(200),
  lat: withinJapan(20, 46),
  lng: withinJapan(122, 154),
  nearestStation: freeText(50).default(''),
});
export type VenueInput = z.output<typeof venueForm>;

export const venueEditForm = venueForm.extend({
  version: z.int().optional().describe("The venue's version as it was read."),
});
