import { z } from 'zod';
import { failing } from './input-error.ts';
import { searchQuery } from './search.ts';

const PLACE = { lat: true, lng: true, south: true, west: true, north: true, east: true } as const;

export const savedFilters = z.object(searchQuery.shape).omit({ ...PLACE, order: true });
export type SavedFilters = z.output<typeof savedFilters>;

/** What can be saved of a search. Two that find the same postings come out the same. */
export const savedFiltersOf = (search: object): SavedFilters =>
  savedFilters.parse(Object.fromEntries(Object.entries(search).filter(([, value]) => value)));

/** A position or a map's bounds would tell where someone is, so neither is taken. */
export const savedSearchForm = searchQuery
  .superRefine((search, context) => {
    for (const name of Object.keys(search)) {
      if (name in PLACE) context.addIssue(failing({ code: 'never_stored' }, name));
    }
  })
  .transform(savedFiltersOf);
