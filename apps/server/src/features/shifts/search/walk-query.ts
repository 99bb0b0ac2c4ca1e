import type { SearchOrder } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Placeholders } from '../../../platform/db/prepared.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { BEFORE_EVERY_ID } from '../../../platform/ids.ts';
import { selectPostings } from '../postings/view.ts';
import { detailsJson, factsJson } from './card.ts';
import { chordTo } from './distance.ts';
import {
  avoidsBusyTimes,
  FILTERS,
  matchingVenues,
  openPostings,
  passesFilters,
  type Shape,
  withinVenue,
} from './filters.ts';

// Every order is a list of ranked groups: the venues by distance, the wages from the top, or just
// one. A walk takes each group's postings by their start, inside an index, until its page is full.

export const WALK = {
  ...FILTERS,
  afterRank: 'float8',
  afterStart: 'timestamptz',
  afterId: 'uuid',
  rows: 'integer',
} as const;
type Asked = Placeholders<typeof WALK>;

/** How far a short walk goes before it gives up. */
export const SHORT_WALK = { postings: 1500, venues: 60 };

/** Null is no limit. Hidden in a subquery, it makes the planner expect an early stop. */
export const UNTIL_ENOUGH = sql<number>`(select null::integer)`;

function groupsOf(db: Db, asked: Asked, order: SearchOrder, isShort: boolean) {
  const firstRank = sql<number>`coalesce(${asked.afterRank}, '-infinity')`;
  switch (order) {
    case 'start':
      return { groups: sql`(select 0::float8 as rank)`, isInGroup: sql<boolean>`true` };
    case 'pay':
      return {
        // Hops from one wage to the next in the index, past the years of postings under each.
        groups: sql`(
          with recursive wages(yen) as (
            select max(hourly_yen) from postings where publication = 'open'
            union all
            select (select max(hourly_yen) from postings where publication = 'open' and hourly_yen < yen)
            from wages where yen > coalesce(${asked.minHourlyYen}, 0))
          select yen, -yen::float8 as rank from wages where -yen >= ${firstRank}
          order by rank limit ${UNTIL_ENOUGH})`,
        isInGroup: sql<boolean>`hourly_yen = groups.yen`,
      };
    case 'distance': {
      const chord = chordTo(asked.lat, asked.lng);
      const venues = matchingVenues(db, asked)
        .select(chord.as('rank'))
        .where(chord, '>=', firstRank)
        .orderBy('rank');
      // With ties, so that venues in one building are all in or all out.
      const nearest = isShort
        ? venues.modifyEnd(sql`fetch first ${sql.lit(SHORT_WALK.venues)} rows with ties`)
        : venues.limit(UNTIL_ENOUGH);
      return { groups: sql`${nearest}`, isInGroup: sql<boolean>`venue_id = groups.id` };
    }
  }
}

/** A search for the evening need not walk through the morning first. */
const firstStart = ({ from, startHours }: Asked) => sql`
  case when ${startHours} is null then ${from} else coalesce((
    select min((select min(starts_at) from postings where left(start_time, 2) = hour and starts_at >= ${from}))
    from unnest(${startHours}) hour), 'infinity') end`;

export function pageOfIds(
  db: Db,
  asked: Asked,
  order: SearchOrder,
  shape: Shape,
  isShort: boolean,
) {
  const { groups, isInGroup } = groupsOf(db, asked, order, isShort);
  const inGroup = order === 'distance' ? withinVenue(shape) : shape;
  const resumes = sql`groups.rank = ${asked.afterRank}`;
  const ahead = openPostings(db, asked, inGroup)
    .selectAll()
    .where(isInGroup)
    .where(
      sql<boolean>`(starts_at, id) > (
        case when ${resumes} then ${asked.afterStart} else ${firstStart(asked)} end,
        case when ${resumes} then ${asked.afterId} else ${sql.lit(BEFORE_EVERY_ID)} end)`,
    )
    // No other index would pass a booked day any quicker, so it does not use up a short walk.
    .where(avoidsBusyTimes(asked))
    .$if(isShort && order === 'start', (postings) =>
      postings.orderBy('startsAt').orderBy('id').limit(sql.lit(SHORT_WALK.postings)),
    );
  const matches = db
    .selectFrom(ahead.as('postings'))
    .select(['startsAt', 'id'])
    .where(passesFilters(db, asked, inGroup))
    .orderBy('startsAt')
    .orderBy('id')
    .limit(asked.rows);
  return sql<{ rank: number; startsAt: Date; id: string }>`(
    select rank, matches.* from ${groups} groups cross join lateral ${matches} matches
    order by 1, 2, 3 limit ${asked.rows})`;
}

/** The whole page as one text: a line for each posting, with tabs, which JSON never holds bare. */
export function pageText(db: Db, asked: Asked, ids: ReturnType<typeof pageOfIds>) {
  const posting = selectPostings(db)
    .select(chordTo(asked.lat, asked.lng).as('chord'))
    .where('postings.id', '=', sql.ref<string>('page.id'))
    // Keeps the planner from trading these look-ups for joins of whole tables.
    .offset(sql.lit(0));
  const cells = [sql`page.rank`, sql`chord`, factsJson('posting'), detailsJson('posting')];
  return sql<string>`array_to_string(array(
    select (select concat(${sql.join(cells, sql`, chr(9), `)}) from ${posting} posting)
    from ${ids} page order by page.rank, page.starts_at, page.id), chr(10))`;
}

export function rowsOf(page = '') {
  return (page ? page.split('\n') : []).map((line) => {
    const [rank, chord, facts = '', details = ''] = line.split('\t');
    return { rank: Number(rank), chord: chord ? Number(chord) : null, facts, details };
  });
}
