import { addDays, dayOf, instantAt, type SearchQuery, startHoursOf } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import type { Placeholders, Values } from '../../../platform/db/prepared.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { filtersForWords } from './words.ts';

export const FILTERS = {
  now: 'timestamptz',
  from: 'timestamptz',
  until: 'timestamptz',
  prefecture: 'text',
  area: 'text',
  venueIds: 'uuid[]',
  lat: 'float8',
  lng: 'float8',
  south: 'float8',
  west: 'float8',
  north: 'float8',
  east: 'float8',
  category: 'text',
  minHourlyYen: 'integer',
  noExperienceOk: 'boolean',
  dailyPayOk: 'boolean',
  featured: 'boolean',
  startHours: 'text[]',
  patterns: 'text[]',
  busyWorkerId: 'uuid',
  yesterday: 'date',
} as const;
export type Filters = Values<typeof FILTERS>;
type Asked = Placeholders<typeof FILTERS>;

export async function filtersOf(
  context: Context<WorkerActor>,
  search: SearchQuery,
): Promise<Filters> {
  const { actor, now } = context;
  const { dateFrom, dateTo, venueId, timeOfDay } = search;
  const firstMoment = dateFrom ? instantAt(dateFrom) : now;
  const { patterns, venueIds } = search.words ? await filtersForWords(context, search.words) : {};
  return {
    ...search,
    now: now.toISOString(),
    from: (firstMoment > now ? firstMoment : now).toISOString(),
    until: dateTo ? instantAt(dateTo, '24:00').toISOString() : 'infinity',
    venueIds: venueId ? [venueId].filter((id) => venueIds?.includes(id) ?? true) : venueIds,
    startHours: timeOfDay && startHoursOf(timeOfDay),
    patterns,
    busyWorkerId: search.eligibleOnly ? actor.id : undefined,
    yesterday: addDays(dayOf(now), -1),
  };
}

/** The filters that change which indexes serve a search. The rest only change its values. */
export interface Shape {
  byPrefecture: boolean;
  byVenue: boolean;
  byWords: boolean;
}

export const shapeOf = (filters: Filters): Shape => ({
  byPrefecture: filters.prefecture !== undefined,
  byVenue: (filters.area ?? filters.venueIds ?? filters.south) !== undefined,
  byWords: filters.patterns !== undefined,
});

/** Makes a statement for each shape when it is first needed. */
export function perShape<Statement>(make: (shape: Shape) => Statement) {
  const made = new Map<string, Statement>();
  return (filters: Filters): Statement => {
    const shape = shapeOf(filters);
    const key = Object.values(shape).join();
    const statement = made.get(key) ?? make(shape);
    made.set(key, statement);
    return statement;
  };
}

const ifGiven = (value: Expression<unknown>, test: Expression<unknown>) =>
  sql<boolean>`(${value} is null or ${test})`;

export function matchingVenues(db: Db, asked: Asked) {
  const { prefecture, area, venueIds, south, west, north, east } = asked;
  return db
    .selectFrom('venues')
    .select('venues.id')
    .where(ifGiven(prefecture, sql`venues.prefecture = ${prefecture}`))
    .where(ifGiven(area, sql`area = ${area}`))
    .where(ifGiven(venueIds, sql`venues.id = any(${venueIds})`))
    .where(
      ifGiven(south, sql`lat between ${south} and ${north} and lng between ${west} and ${east}`),
    );
}

/** Search leaves out closed postings. The caller says from when, so that an index can start there. */
export const openPostings = (db: Db, asked: Asked, { byPrefecture }: Shape) =>
  db
    .selectFrom('postings')
    .where('publication', '=', sql.lit('open'))
    .where(sql<boolean>`starts_at < ${asked.until}`)
    .$if(byPrefecture, (postings) => postings.where('postings.prefecture', '=', asked.prefecture));

/** A shape for the postings of a venue that is already known to match. */
export const withinVenue = (shape: Shape): Shape => ({
  ...shape,
  byPrefecture: false,
  byVenue: false,
});

/** The eligibility rule has the last word. This spares it a whole day of overlapping shifts. */
export function avoidsBusyTimes({ busyWorkerId, yesterday }: Asked) {
  const busyTimes = sql`(
    select coalesce(range_agg(tstzrange(starts_at, ends_at)), '{}') from held_times
    where worker_id = ${busyWorkerId} and date >= ${yesterday} and kind <> 'offer')`;
  return ifGiven(busyWorkerId, sql`not tstzrange(starts_at, ends_at) && ${busyTimes}`);
}

/** For rows named `postings`. */
export function passesFilters(db: Db, asked: Asked, { byVenue, byWords }: Shape) {
  const { category, minHourlyYen, startHours, venueIds } = asked;
  const tests = [
    ifGiven(category, sql`category = ${category}`),
    ifGiven(minHourlyYen, sql`hourly_yen >= ${minHourlyYen}`),
    ...(['noExperienceOk', 'dailyPayOk', 'featured'] as const).map(
      (flag) => sql`(${asked[flag]} is not true or ${sql.ref(flag)})`,
    ),
    ifGiven(startHours, sql`left(start_time, 2) = any(${startHours})`),
    sql`deadline > ${asked.now}`,
  ];
  if (byVenue) {
    // Named venues are tested in the index too, which spares a look-up for each other venue.
    tests.push(ifGiven(venueIds, sql`venue_id = any(${venueIds})`));
    tests.push(sql`venue_id in ${matchingVenues(db, asked)}`);
  }
  if (byWords) tests.push(sql`search_text like all(${asked.patterns})`);
  return sql<boolean>`${sql.join(tests, sql` and `)}`;
}

export const matchingPostings = (db: Db, asked: Asked, shape: Shape) =>
  openPostings(db, asked, shape)
    .where(sql<boolean>`starts_at >= ${asked.from}`)
    .where(passesFilters(db, asked, shape))
    .where(avoidsBusyTimes(asked));
