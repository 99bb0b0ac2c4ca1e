import { addMs, MINUTE_MS, type TrainingSessionInput } from '@single-shift/rules';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { invalidField, notFound, refused } from '../../platform/problem.ts';
import { StaleRead, write } from '../../platform/write.ts';
import { notify } from '../notifications/index.ts';
import { lockWorkers } from '../workers/index.ts';
import { readUpcomingSession } from './book.ts';
import { giveUpSeat } from './seats.ts';

export const createSession = (
  context: Context,
  { durationMinutes, ...session }: TrainingSessionInput,
) =>
  write(context, 'training_session.create', async ({ db, now }) => {
    if (session.startsAt <= now) throw invalidField('startsAt', { code: 'in_past' });
    const id = newId();
    const endsAt = addMs(session.startsAt, durationMinutes * MINUTE_MS);
    await db
      .insertInto('trainingSessions')
      .values({ id, ...session, endsAt })
      .execute();
    return id;
  });

export const setCapacity = (context: Context, id: string, capacity: number) =>
  write(context, 'training_session.set_capacity', async ({ db }) => {
    const { booked } = await db
      .selectFrom('trainingSessions')
      .select('booked')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    if (capacity < booked) throw invalidField('capacity', { code: 'too_small', minimum: booked });
    await db.updateTable('trainingSessions').set({ capacity }).where('id', '=', id).execute();
    return id;
  });

export const cancelSession = (context: Context, sessionId: string, reason: string) =>
  write(context, 'training_session.cancel', async (tx) => {
    const { startsAt, place } = await readUpcomingSession(tx, sessionId);
    const seated = tx.db
      .selectFrom('trainingBookings')
      .select('workerId')
      .where((booking) => booking.and({ sessionId, status: 'booked' }));
    const locked = await lockWorkers(
      tx,
      (await seated.execute()).map((booking) => booking.workerId),
    );
    await tx.db
      .updateTable('trainingSessions')
      .set({ cancelled: true })
      .where((session) => session.and({ id: sessionId, cancelled: false }))
      .returning('id')
      .executeTakeFirstOrThrow(() => refused({ code: 'session_cancelled' }));

    for (const { workerId } of await seated.execute()) {
      // Someone booked between our two locks.
      if (!locked.some((worker) => worker.id === workerId)) throw new StaleRead();
      await giveUpSeat(tx, sessionId, workerId);
      const session = { startsAt: startsAt.toISOString(), place };
      await notify(
        tx,
        workerId,
        { type: 'training_cancelled', sessionId, session, reason },
        { alsoByMail: true },
      );
    }
    return sessionId;
  });
