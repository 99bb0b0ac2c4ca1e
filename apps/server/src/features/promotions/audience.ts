import type { Audience } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables.ts';

/** The workers who have opted in and whom a promotion is aimed at. */
export function audienceOf(db: Db, { prefecture, category }: Audience) {
  let audience = db.selectFrom('recipients').where('pushPromo', '=', sql.lit(true));
  if (prefecture) audience = audience.where('prefecture', '=', prefecture);
  if (!category) return audience;
  return audience.where(sql<boolean>`exists (
    select from workers where id = recipients.worker_id and ${category} = any(experience_tags)
    union all
    select from applications join postings on postings.id = posting_id
    where worker_id = recipients.worker_id and category = ${category})`);
}

export const countReach = (db: Db, audience: Audience) =>
  audienceOf(db, audience)
    .select((recipients) => recipients.fn.countAll<number>().as('workers'))
    .executeTakeFirstOrThrow();
