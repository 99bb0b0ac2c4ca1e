import { dayOf, overlapRefusal } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { refused } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { holdTraining, scheduleAround } from '../schedule/index.ts';
import { lockWorker } from '../workers/index.ts';
import { bookingOf, giveUpSeat, takeSeat } from './seats.ts';
import { readSession } from './view.ts';

export async function readUpcomingSession({ db, now }: Tx, id: string) {
  const session = await readSession(db, id);
  if (session.startsAt <= now) throw refused({ code: 'session_started' });
  return session;
}

export const bookTraining = (context: Context<WorkerActor>, sessionId: string) =>
  write(context, 'training.book', async (tx) => {
    const session = await readUpcomingSession(tx, sessionId);
    const { id: workerId } = await lockWorker(tx, context.actor.id);
    if (await bookingOf(tx, sessionId, workerId)) throw refused({ code: 'already_booked' });
    const clash = overlapRefusal(
      session,
      (await scheduleAround(tx.db, { id: workerId }, dayOf(session.startsAt))).heldTimes,
    );
    if (clash) throw refused(clash);

    await tx.db
      .insertInto('trainingBookings')
      .values({ sessionId, workerId, status: 'booked' })
      .onConflict((conflict) =>
        conflict.columns(['sessionId', 'workerId']).doUpdateSet({ status: 'booked' }),
      )
      .execute();
    await holdTraining(tx, workerId, session);
    await takeSeat(tx, sessionId);
    return sessionId;
  });

export const cancelTraining = (context: Context<WorkerActor>, sessionId: string) =>
  write(context, 'training.cancel', async (tx) => {
    await readUpcomingSession(tx, sessionId);
    const { id: workerId } = await lockWorker(tx, context.actor.id);
    if (!(await bookingOf(tx, sessionId, workerId))) throw refused({ code: 'not_booked' });
    await giveUpSeat(tx, sessionId, workerId);
    return sessionId;
  });
