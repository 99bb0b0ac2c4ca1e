import { dayOf, type FreeTime, freeWindowsFrom } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { chordTo, findPostings, toMeters } from '../../shifts/index.ts';
import { selectFacts, withStatus } from '../posting-facts.ts';

// A fixed number of short index probes, one kind for each thing that ranking rewards, so that the
// work is the same however many postings there are.

const DAYS_AHEAD = 14;
const MOST_WINDOWS = 28;
const PER_WINDOW = 4;
const MOST_VENUES = 15;
const PER_VENUE = 3;
const BEST_PAID = 15;
const FEATURED = 20;
/** A probe gives up after this many postings. */
const PROBE_LENGTH = 200;

export interface Leads {
  position: { lat: number; lng: number } | undefined;
  prefecture: string | undefined;
  freeTime: FreeTime;
  knownVenueIds: string[];
}

export const chordFrom = ({ lat, lng }: NonNullable<Leads['position']>) =>
  chordTo(sql`${lat}::float8`, sql`${lng}::float8`);

function probesFor({ position, prefecture, freeTime, knownVenueIds }: Leads, now: Date) {
  const soonest = (count: number, isInIndex: Expression<unknown>, passes = sql`true`) => sql`(
    select id from (
      select id, filled, slots, deadline, ends_at from postings
      where publication = 'open' and starts_at > ${now} and ${isInIndex}
      order by starts_at limit ${sql.lit(PROBE_LENGTH)}) ahead
    where filled < slots and deadline > ${now} and ${passes} limit ${sql.lit(count)})`;
  const isInPrefecture = prefecture ? sql`prefecture = ${prefecture}` : sql`true`;

  const windows = freeWindowsFrom(freeTime, dayOf(now), DAYS_AHEAD).slice(0, MOST_WINDOWS);
  const inFreeTime = sql`
    select found.id from json_to_recordset(${JSON.stringify(windows)}::text::json)
      as free("startsFrom" timestamptz, "startsBefore" timestamptz, "endsBy" timestamptz),
    lateral ${soonest(
      PER_WINDOW,
      sql`${isInPrefecture} and starts_at >= "startsFrom" and starts_at < "startsBefore"`,
      sql`ends_at <= "endsBy"`,
    )} found`;

  const known = sql`select unnest(${knownVenueIds.slice(0, MOST_VENUES)}::uuid[]) as id`;
  const venues = position
    ? sql`${known} union (select id from venues where ${isInPrefecture}
        order by ${chordFrom(position)} limit ${sql.lit(MOST_VENUES)})`
    : known;
  const atVenues = sql`
    select found.id from (${venues}) venue,
    lateral ${soonest(PER_VENUE, sql`venue_id = venue.id`)} found`;

  return [inFreeTime, atVenues, soonest(FEATURED, sql`featured and ${isInPrefecture}`)];
}

/** The postings worth ranking, soonest first. */
export async function readShortlist(context: Context<WorkerActor>, leads: Leads) {
  const { position, prefecture } = leads;
  const bestPaid = await findPostings(context, { order: 'pay', prefecture, limit: BEST_PAID });
  const lists = [
    sql`select unnest(${bestPaid.items.map(({ posting }) => posting.id)}::uuid[])`,
    ...probesFor(leads, context.now),
  ];
  const rows = await selectFacts(context.db)
    .select(sql<number | null>`${position ? chordFrom(position) : sql`null`}`.as('chord'))
    .where(sql<boolean>`postings.id = any(array(${sql.join(lists, sql` union all `)}))`)
    .execute();
  return rows.map(({ chord, ...row }) => ({
    ...withStatus(row),
    distanceMeters: chord === null ? undefined : toMeters(chord),
  }));
}
