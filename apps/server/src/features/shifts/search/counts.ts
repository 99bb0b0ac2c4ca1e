import { addDays, COUNTED_DAYS, dayOf, type SearchQuery } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { prepare } from '../../../platform/db/prepared.ts';
import { chordTo } from './distance.ts';
import {
  FILTERS,
  filtersOf,
  matchingPostings,
  matchingVenues,
  perShape,
  withinVenue,
} from './filters.ts';
import { narrowToVenues } from './narrow.ts';
import { unsuitableAmong } from './suits.ts';
import { UNTIL_ENOUGH } from './walk-query.ts';

// Counting stops early, so that it costs the same however many postings there are.

const MOST_A_DAY = 50;
const MOST_PINS = 100;
const MOST_A_PIN = 9;

const tally = z.object({
  count: z.int(),
  more: z.boolean().describe('Counting stopped here, and there may be more.'),
});

export const dayCountSchema = tally.extend({ date: z.string() }).meta({ id: 'DayCount' });

export const pinSchema = tally
  .extend({
    venueId: z.string(),
    venueName: z.string(),
    lat: z.number(),
    lng: z.number(),
    hourlyYen: z.int().describe('The best of those counted.'),
  })
  .meta({ id: 'VenuePin' });

type Found = { id: string; yen: number }[];

/** One more than are counted, to learn whether there are more. Null if there are none. */
const firstOf = (matches: ReturnType<typeof matchingPostings>, most: number) =>
  sql<Found | null>`(select json_agg(counted) from ${matches
    .select(['id', 'hourlyYen as yen'])
    .orderBy('startsAt')
    .limit(sql.lit(most + 1))} counted)`;

async function tallyEach<Group extends { found: Found | null }>(
  context: Context<WorkerActor>,
  search: SearchQuery,
  groups: Group[],
  most: number,
) {
  const ids = groups.flatMap(({ found }) => found?.map(({ id }) => id) ?? []);
  const unsuitable = await unsuitableAmong(context, search, ids);
  return groups.map((group) => {
    const found = group.found ?? [];
    const wages = found.slice(0, most).flatMap(({ id, yen }) => (unsuitable.has(id) ? [] : yen));
    return { group, count: wages.length, more: found.length > most, hourlyYen: Math.max(...wages) };
  });
}

const foundByDay = perShape((shape) =>
  prepare({ ...FILTERS, days: 'text[]' }, (db, asked) => {
    const midnight = sql`(day || 'T00:00+09:00')::timestamptz`;
    const onDay = matchingPostings(db, asked, shape).where(
      sql<boolean>`starts_at >= ${midnight} and starts_at < ${midnight} + interval '24 hours'`,
    );
    return db
      .selectFrom(sql<{ day: string }>`(select unnest(${asked.days}) as day)`.as('days'))
      .select(['day', firstOf(onDay, MOST_A_DAY).as('found')]);
  }),
);

/** For two weeks from `dateFrom` or today, or up to `dateTo` if that is sooner. */
export async function countByDay(context: Context<WorkerActor>, search: SearchQuery) {
  const firstDay = search.dateFrom ?? dayOf(context.now);
  const days = Array.from({ length: COUNTED_DAYS }, (_, offset) =>
    addDays(firstDay, offset),
  ).filter((day) => !search.dateTo || day <= search.dateTo);
  const filters = await filtersOf(context, search);
  const rows = await foundByDay(filters).planAndRun(context, { ...filters, days });
  const tallies = await tallyEach(context, search, rows, MOST_A_DAY);
  return tallies.map(({ group, count, more }) => ({ date: group.day, count, more }));
}

const middleOf = (a: Expression<number>, b: Expression<number>, otherwise: Expression<number>) =>
  sql<number>`coalesce((${a} + ${b}) / 2, ${otherwise})`;

const foundByVenue = perShape((shape) =>
  prepare(FILTERS, (db, asked) => {
    const chord = chordTo(
      middleOf(asked.south, asked.north, asked.lat),
      middleOf(asked.west, asked.east, asked.lng),
    );
    const nearest = matchingVenues(db, asked)
      .select(['name', 'lat', 'lng', chord.as('chord')])
      .orderBy('chord')
      .limit(UNTIL_ENOUGH);
    const atVenue = matchingPostings(db, asked, withinVenue(shape)).where(
      sql<boolean>`venue_id = nearest.id`,
    );
    const probe = sql<{ found: Found }>`(select ${firstOf(atVenue, MOST_A_PIN)} as found offset 0)`;
    return db
      .selectFrom(nearest.as('nearest'))
      .crossJoinLateral(probe.as('probe'))
      .select(['id', 'name', 'lat', 'lng', 'found'])
      .where('found', 'is not', null)
      .orderBy('chord')
      .limit(sql.lit(MOST_PINS));
  }),
);

/** The venues with a match, outward from the middle of the bounds, or else from the position. */
export async function countByVenue(context: Context<WorkerActor>, search: SearchQuery) {
  const filters = await narrowToVenues(context, await filtersOf(context, search));
  const venues = await foundByVenue(filters).planAndRun(context, filters);
  const pins = (await tallyEach(context, search, venues, MOST_A_PIN)).map(
    ({ group: { id, name, lat, lng }, ...counted }) => ({
      venueId: id,
      venueName: name,
      lat,
      lng,
      ...counted,
    }),
  );
  return { items: pins.filter((pin) => pin.count > 0), more: venues.length === MOST_PINS };
}
