import type { Category } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/tables.ts';
import { barsApplyingAgain } from '../../shifts/index.ts';
import { chordFrom, type Leads } from './shortlist.ts';

/** Older ones say little about what someone wants now, and would cost more the longer they work. */
const LATEST_APPLICATIONS = 50;

interface Recent {
  posting: string;
  venue: string;
  category: Category;
  worked: boolean;
  barred: boolean | null;
}

const recentApplications = sql<Recent[]>`(
  select coalesce(json_agg(json_build_object(
    'posting', posting_id, 'venue', venue_id, 'category', category,
    'worked', status = 'completed', 'barred', barred) order by latest.id desc), '[]')
  from (
    select *, ${barsApplyingAgain} as barred from applications where applications.worker_id = workers.id
    order by id desc limit ${sql.lit(LATEST_APPLICATIONS)}) latest
  join postings on postings.id = posting_id)`;

const favouriteVenueIds = sql<string[]>`array(
  select filters ->> 'venueId' from saved_searches
  where saved_searches.worker_id = workers.id and filters ? 'venueId')`;

/** Where a worker looks for shifts, and what they have liked and done. Nothing without a profile. */
export async function readBackground(db: Db, workerId: string, position: Leads['position']) {
  const aroundThem = position
    ? sql`(select venues.prefecture from venues order by ${chordFrom(position)} limit 1)`
    : sql`null`;
  const found = await db
    .selectFrom('workers')
    .innerJoin('recipients', 'recipients.workerId', 'workers.id')
    .select([
      'experienceTags',
      sql<string | null>`coalesce(recipients.prefecture, ${aroundThem})`.as('prefecture'),
      recentApplications.as('recent'),
      favouriteVenueIds.as('favouriteVenueIds'),
    ])
    .where('workers.id', '=', workerId)
    .executeTakeFirst();
  if (!found) return undefined;

  const worked = found.recent.filter((application) => application.worked);
  return {
    prefecture: found.prefecture ?? undefined,
    barredIds: found.recent.filter(({ barred }) => barred).map(({ posting }) => posting),
    favouriteVenueIds: found.favouriteVenueIds,
    workedVenueIds: worked.map(({ venue }) => venue),
    knownCategories: [...found.experienceTags, ...worked.map(({ category }) => category)],
  };
}
