import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { prepare } from '../../../platform/db/prepared.ts';
import { FILTERS, type Filters, matchingPostings, perShape } from './filters.ts';

const FEW_MATCHES = 500;

const firstMatches = perShape((shape) =>
  prepare(FILTERS, (db, asked) =>
    matchingPostings(db, asked, { ...shape, byVenue: false })
      .select('venueId as venue')
      .orderBy('startsAt')
      .limit(sql.lit(FEW_MATCHES + 1)),
  ),
);

/** Where few postings match, names their venues, so that the others need not be tried one by one. */
export async function narrowToVenues<Given extends Filters>(
  context: Context,
  filters: Given,
): Promise<Given> {
  if (filters.venueIds) return filters;
  const matches = await firstMatches(filters).planAndRun(context, filters);
  if (matches.length > FEW_MATCHES) return filters;
  return { ...filters, venueIds: [...new Set(matches.map((match) => match.venue))] };
}
