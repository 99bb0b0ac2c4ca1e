import { type Category, categoriesToTrainFor } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { findProfile } from '../workers/index.ts';

/** The categories in which the worker is a first-timer, and has no session coming up. */
export async function suggestedCategories({
  db,
  actor,
  now,
}: Context<WorkerActor>): Promise<Category[]> {
  const worked = db
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'postingId')
    .select('category')
    .where((application) => application.and({ workerId: actor.id, status: 'completed' }));
  const trained = db
    .selectFrom('trainingBookings')
    .innerJoin('trainingSessions', 'trainingSessions.id', 'sessionId')
    .select('category')
    .where('workerId', '=', actor.id)
    .where((booking) =>
      booking('status', '=', 'attended').or(
        booking('status', '=', 'booked').and('startsAt', '>', now),
      ),
    );

  const profile = await findProfile(db, actor.id);
  const candidates = categoriesToTrainFor(profile?.experienceTags ?? []);
  // One shift answers for its category, however many the worker has worked.
  const unknown = await db
    .selectFrom(sql<{ name: Category }>`(select unnest(${candidates}::text[]) as name)`.as('asked'))
    .select('name')
    .where(sql<boolean>`not exists (
      select from (${trained} union all ${worked}) known where category = asked.name offset 0)`)
    .execute();
  return unknown.map(({ name }) => name);
}
