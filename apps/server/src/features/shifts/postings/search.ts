import { addDays, dayOf, instantAt, refusalToApply, type SearchQuery } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import {
  byInstant,
  inOrder,
  KEY,
  limitToPage,
  mapPage,
  type Order,
  type PageRequest,
  sievePage,
  toPage,
} from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { scheduleFrom } from '../../schedule/index.ts';
import { findProfile } from '../../workers/index.ts';
import { type PostingRow, selectPostings, toPosting } from './view.ts';

// Both orders find a page of ids inside an index first, and only then join what a card shows.

type Search = SearchQuery & PageRequest;

const EARTH_RADIUS_METERS = 6_371_000;
const BY_START = byInstant('postings', 'startsAt');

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

function readByStart({ db, now }: Context, search: Search) {
  let matches = matchingPostings(db, search, now);
  if (search.prefecture) matches = matches.where('prefecture', '=', search.prefecture);
  if (search.area) matches = matches.where('venueId', 'in', matchingVenues(db, search));
  const page = limitToPage(matches, BY_START, search).as('page');
  return inOrder(selectPostings(db).innerJoin(page, 'page.id', 'postings.id'), BY_START).execute();
}

/** `chord` is the straight line through a globe of radius 1. */
const byDistance = (chordTable: string): Order<{ chord: number; startsAt: Date; id: string }> => ({
  direction: 'asc',
  keys: [
    { column: sql.ref(`${chordTable}.chord`), type: KEY.number, of: (row) => row.chord },
    ...BY_START.keys,
  ],
});

/** Walks the venues outward from the position, and stops when the page is full. */
function readByDistance({ db, now }: Context, search: Search, lat: number, lng: number) {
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
  const cards = selectPostings(db).innerJoin(page, 'page.id', 'postings.id').select('page.chord');
  return inOrder(cards, byDistance('page')).execute();
}

/** The same rule that decides an application, so that search never offers what it would refuse. */
async function eligibilityTest({ db, actor, now }: Context<WorkerActor>) {
  const worker = await findProfile(db, actor.id);
  if (!worker) return undefined;
  const schedule = await scheduleFrom(db, worker, dayOf(now));
  return (row: PostingRow) =>
    refusalToApply({ worker, posting: toPosting(row), ...schedule }, now) === null;
}

/** Soonest first, or nearest first from a position. Full postings are listed too. */
export async function searchPostings(context: Context<WorkerActor>, search: Search) {
  const isEligible = search.eligibleOnly ? await eligibilityTest(context) : undefined;
  async function pageOf<Row extends PostingRow>(
    read: (search: Search) => Promise<Row[]>,
    order: Order<NoInfer<Row>>,
  ) {
    if (!isEligible) return toPage(await read(search), order, search);
    return sievePage<Row>((request) => read({ ...search, ...request }), order, search, isEligible);
  }

  const { lat, lng } = search;
  if (lat === undefined || lng === undefined) {
    return mapPage(await pageOf((next) => readByStart(context, next), BY_START), toPosting);
  }
  const page = await pageOf<PostingRow & { chord: number }>(
    (next) => readByDistance(context, next, lat, lng),
    byDistance('page'),
  );
  return mapPage(page, (row) => ({
    ...toPosting(row),
    distanceMeters: Math.round(2 * Math.asin(Math.min(1, row.chord / 2)) * EARTH_RADIUS_METERS),
  }));
}
