import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { KEY, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { profileSchema, withWorkers } from '../../workers/index.ts';
import { postingSchema, withPostings } from '../postings/view.ts';

const placeSchema = z.object({
  postingId: z.string(),
  place: z.int().describe('1 is next. With an offer it is 0.'),
  offerExpiresAt: z.date().nullable().describe('Until then a slot is held, and applying takes it.'),
});

export const ownPlaceSchema = placeSchema
  .extend({ posting: postingSchema })
  .meta({ id: 'WaitlistPlace' });
export const waiterSchema = placeSchema.extend({ worker: profileSchema }).meta({ id: 'Waiter' });

const place = sql<number>`case when offer_expires_at is not null then 0 else (
  select count(*) from waitlist_entries ahead
  where ahead.posting_id = waitlist_entries.posting_id and ahead.sequence <= waitlist_entries.sequence
    and ahead.offer_expires_at is null) end`;

const selectPlaces = (db: Db) =>
  db.selectFrom('waitlistEntries').selectAll('waitlistEntries').select(place.as('place'));

/** The lines that can still lead to a shift, soonest first. */
export async function listOwnPlaces({ db, actor, now }: Context<WorkerActor>) {
  const places = await selectPlaces(db)
    .innerJoin('postings', 'postings.id', 'postingId')
    .where('workerId', '=', actor.id)
    .where('publication', '=', 'open')
    .where('deadline', '>', now)
    .orderBy('startsAt')
    .execute();
  return withPostings(db, places);
}

export async function readOwnPlace(context: Context<WorkerActor>, postingId: string) {
  const own = (await listOwnPlaces(context)).find((each) => each.postingId === postingId);
  if (!own) throw notFound();
  return own;
}

export async function listWaiters(db: Db, postingId: string, request: PageRequest) {
  const page = await readPage(
    selectPlaces(db).where('postingId', '=', postingId),
    {
      direction: 'asc',
      keys: [{ column: sql.ref('sequence'), type: KEY.integer, of: (entry) => entry.sequence }],
    },
    request,
  );
  return withWorkers(db, page);
}
