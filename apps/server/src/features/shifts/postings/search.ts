import { addDays, instantAt, type SearchQuery } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import {
  byInstant,
  inOrder,
  KEY,
  limitToPage,
  mapPage,
  type Order,
  type PageRequest,
  toPage,
} from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { selectPostings, toPosting } from './view.ts';

// Both orders find a page of ids inside an index first, and only then join what a card shows.

type Search = SearchQuery & PageRequest;

const EARTH_RADIUS_METERS = 6_371_000;

function matchingPostings(db: Db, search: Search, now: Date) {
  const { dateFrom, dateTo, category, minHourlyYen } = search;
  let postings = db
    .selectFrom('postings')
    .select(['postings.id', 'postings.startsAt'])
    .where('publication', '=', sql.lit('open'))
    .where('deadline', '>', now)
    // Implied by the deadline, but this is what lets the index skip the past.
    .where('startsAt', '>', now);
  if (dateFrom) postings = postings.where('startsAt', '>=', instantAt(dateFrom));
  if (dateTo) postings = postings.where('startsAt', '<', instantAt(addDays(dateTo, 1)));
  if (category) postings = postings.where('category', '=', category);
  if (minHourlyYen) postings = postings.where('hourlyYen', '>=', minHourlyYen);
  for (const flag of ['noExperienceOk', 'dailyPayOk', 'featured'] as const) {
    if (search[flag]) postings = postings.where(flag, '=', sql.lit(true));
  }
  return postings;
}

function matchingVenues(db: Db, { prefecture, area }: Search) {
  let venues = db.selectFrom('venues').select('venues.id');
  if (prefecture) venues = venues.where('venues.prefecture', '=', prefecture);
  if (area) venues = venues.where('venues.area', '=', area);
  return venues;
}

async function searchByStart({ db, now }: Context, search: Search) {
  let matches = matchingPostings(db, search, now);
  if (search.prefecture) matches = matches.where('prefecture', '=', search.prefecture);
  if (search.area) matches = matches.where('venueId', 'in', matchingVenues(db, search));

  const order = byInstant('postings', 'startsAt');
  const page = limitToPage(matches, order, search).as('page');
  const rows = await inOrder(
    selectPostings(db).innerJoin(page, 'page.id', 'postings.id'),
    order,
  ).execute();
  return mapPage(toPage(rows, order, search), toPosting);
}

/** `chord` is the straight line through a globe of radius 1. */
const byDistance = (chordTable: string): Order<{ chord: number; startsAt: Date; id: string }> => ({
  direction: 'asc',
  keys: [
    { column: sql.ref(`${chordTable}.chord`), type: KEY.number, of: (row) => row.chord },
    ...byInstant('postings', 'startsAt').keys,
  ],
});

/** Walks the venues outward from the position, and stops when the page is full. */
async function searchByDistance({ db, now }: Context, search: Search, lat: number, lng: number) {
  const nearest = matchingVenues(db, search)
    .select(sql<number>`position <-> globe_point(${lat}, ${lng})`.as('chord'))
    .orderBy('chord')
    // Null is no limit. Hidden in a subquery, it makes the planner expect an early stop, and so
    // walk the index instead of sorting every venue.
    .limit(sql<number>`(select null::integer)`);
  // `offset 0` keeps the planner from trading this probe for a join over every posting.
  const atVenue = matchingPostings(db, search, now)
    .where('venueId', '=', sql.ref<string>('nearest.id'))
    .offset(sql.lit(0));
  const matches = db
    .selectFrom(nearest.as('nearest'))
    .crossJoinLateral(atVenue.as('postings'))
    .select(['postings.id', 'nearest.chord']);

  const page = limitToPage(matches, byDistance('nearest'), search).as('page');
  const order = byDistance('page');
  const cards = selectPostings(db).innerJoin(page, 'page.id', 'postings.id').select('page.chord');
  return mapPage(toPage(await inOrder(cards, order).execute(), order, search), (row) => ({
    ...toPosting(row),
    distanceMeters: Math.round(2 * Math.asin(Math.min(1, row.chord / 2)) * EARTH_RADIUS_METERS),
  }));
}

/** Soonest first, or nearest first from a position. Full postings are listed too. */
export function searchPostings(context: Context, search: Search) {
  const { lat, lng } = search;
  return lat === undefined || lng === undefined
    ? searchByStart(context, search)
    : searchByDistance(context, search, lat, lng);
}
