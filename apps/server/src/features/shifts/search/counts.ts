import { addDays, dayOf, type SearchQuery } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { prepare } from '../../../platform/db/prepared.ts';
import { type Candidate, factsJson, toCandidate } from './card.ts';
import {
  FILTERS,
  filtersOf,
  matchingPostings,
  matchingVenues,
  perShape,
  withinVenue,
} from './filters.ts';
import { narrowToVenues } from './narrow.ts';
import { suitabilityTest } from './suits.ts';
import { chordTo, UNTIL_ENOUGH } from './walk.ts';

// Counting stops early, so that it costs the same however many postings there are.

const COUNTED_DAYS = 14;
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

const firstFacts = (matches: ReturnType<typeof matchingPostings>, most: number) =>
  sql<string[]>`array(
    select ${factsJson('postings')}
    from ${matches
      .select('id')
      .orderBy('startsAt')
      .limit(sql.lit(most + 1))} counted
    cross join lateral (select * from postings where id = counted.id offset 0) postings)`;

function tallyOf(facts: string[], most: number, suits: (posting: Candidate) => boolean) {
  const postings = facts.slice(0, most).map(toCandidate).filter(suits);
  return { postings, count: postings.length, more: facts.length > most };
}

const factsByDay = perShape((shape) =>
  prepare({ ...FILTERS, days: 'text[]' }, (db, asked) => {
    const midnight = sql`(day || 'T00:00+09:00')::timestamptz`;
    const onDay = matchingPostings(db, asked, shape).where(
      sql<boolean>`starts_at >= ${midnight} and starts_at < ${midnight} + interval '24 hours'`,
    );
    return db
      .selectFrom(sql<{ day: string }>`(select unnest(${asked.days}) as day)`.as('days'))
      .select(['day', firstFacts(onDay, MOST_A_DAY).as('facts')]);
  }),
);

/** For two weeks from `dateFrom` or today, or up to `dateTo` if that is sooner. */
export async function countByDay(context: Context<WorkerActor>, search: SearchQuery) {
  const firstDay = search.dateFrom ?? dayOf(context.now);
  const days = Array.from({ length: COUNTED_DAYS }, (_, offset) =>
    addDays(firstDay, offset),
  ).filter((day) => !search.dateTo || day <= search.dateTo);
  const filters = filtersOf(context, search);
  const [suits, rows] = await Promise.all([
    suitabilityTest(context, search),
    factsByDay(filters).planAndRun(context, { ...filters, days }),
  ]);
  return rows.map(({ day, facts }) => ({ date: day, ...tallyOf(facts, MOST_A_DAY, suits) }));
}

const middleOf = (a: Expression<number>, b: Expression<number>) => sql<number>`(${a} + ${b}) / 2`;

const factsByVenue = perShape((shape) =>
  prepare(FILTERS, (db, asked) => {
    const chord = chordTo(middleOf(asked.south, asked.north), middleOf(asked.west, asked.east));
    const nearest = matchingVenues(db, asked)
      .select(['name', 'lat', 'lng', chord.as('chord')])
      .orderBy('chord')
      .limit(UNTIL_ENOUGH);
    const atVenue = matchingPostings(db, asked, withinVenue(shape)).where(
      sql<boolean>`venue_id = nearest.id`,
    );
    const found = sql<{
      facts: string[];
    }>`(select ${firstFacts(atVenue, MOST_A_PIN)} as facts offset 0)`;
    return db
      .selectFrom(nearest.as('nearest'))
      .crossJoinLateral(found.as('found'))
      .select(['id', 'name', 'lat', 'lng', 'facts'])
      .where(sql<boolean>`facts <> '{}'`)
      .orderBy('chord')
      .limit(sql.lit(MOST_PINS));
  }),
);

/** The venues with a match, from the middle of the bounds outward. */
export async function countByVenue(context: Context<WorkerActor>, search: SearchQuery) {
  const [suits, filters] = await Promise.all([
    suitabilityTest(context, search),
    narrowToVenues(context, filtersOf(context, search)),
  ]);
  const venues = await factsByVenue(filters).planAndRun(context, filters);
  const pins = venues.map(({ id, name, lat, lng, facts }) => {
    const { postings, count, more } = tallyOf(facts, MOST_A_PIN, suits);
    const hourlyYen = Math.max(...postings.map((posting) => posting.hourlyYen));
    return { venueId: id, venueName: name, lat, lng, count, more, hourlyYen };
  });
  return { items: pins.filter((pin) => pin.count > 0), more: venues.length === MOST_PINS };
}
