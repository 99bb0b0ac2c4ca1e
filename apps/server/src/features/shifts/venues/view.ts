import { fields, foldName } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { KEY, type Order, pageQuery, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';

export const venueSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    employerName: z.string(),
    prefecture: z.string(),
    area: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    nearestStation: z.string(),
    version: z.int(),
  })
  .meta({ id: 'Venue' });

export const venueQuery = pageQuery.extend({
  q: fields.freeText(100).optional().describe('Part of the name.'),
});

const selectVenues = (db: Db) =>
  db
    .selectFrom('venues')
    .innerJoin('employers', 'employers.id', 'venues.employerId')
    .selectAll('venues')
    .select('employers.name as employerName');

const BY_NAME: Order<{ id: string; foldedName: string }> = {
  direction: 'asc',
  keys: [
    { column: sql.ref('venues.foldedName'), type: KEY.text, of: (row) => row.foldedName },
    { column: sql.ref('venues.id'), type: KEY.id, of: (row) => row.id },
  ],
};

export const readVenue = (db: Db, id: string) =>
  selectVenues(db).where('venues.id', '=', id).executeTakeFirstOrThrow(notFound);

export function listVenues(db: Db, { q, ...request }: z.output<typeof venueQuery>) {
  let venues = selectVenues(db);
  if (q) venues = venues.where(sql`strpos(venues.folded_name, ${foldName(q)})`, '>', 0);
  return readPage(venues, BY_NAME, request);
}

export async function listAreas(db: Db, prefecture: string): Promise<string[]> {
  const venues = await db
    .selectFrom('venues')
    .select('area')
    .distinct()
    .where('prefecture', '=', prefecture)
    .orderBy('area')
    .execute();
  return venues.map((venue) => venue.area);
}
