import { type Category, categoriesToTrainFor } from '@single-shift/rules';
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

  const [known, profile] = await Promise.all([
    worked.union(trained).execute(),
    findProfile(db, actor.id),
  ]);
  return categoriesToTrainFor([
    ...known.map(({ category }) => category),
    ...(profile?.experienceTags ?? []),
  ]);
}
