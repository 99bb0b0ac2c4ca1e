import { fields } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/tables.ts';

export const eventOfField = fields.id
  .optional()
  .describe("A posting's id. Narrows the list to that posting and the other roles of its event.");

/** The ids of a posting and of those that share its venue, day and event name. */
export const rolesBeside = (db: Db, postingId: string) =>
  db
    .selectFrom('postings as given')
    .innerJoin('postings as role', 'role.venueId', 'given.venueId')
    .select('role.id')
    .where('given.id', '=', postingId)
    // The index of a venue's postings is by their start.
    .where(
      sql<boolean>`role.starts_at between given.starts_at - interval '24 hours' and given.starts_at + interval '24 hours'`,
    )
    .whereRef('role.date', '=', 'given.date')
    .whereRef('role.eventName', '=', 'given.eventName')
    .where(sql<boolean>`(given.event_name <> '' or role.id = given.id)`);
