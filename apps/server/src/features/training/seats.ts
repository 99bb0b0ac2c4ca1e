import { refused } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';
import { releaseTime } from '../schedule/index.ts';
import { readSession } from './view.ts';

export const bookingOf = ({ db }: Tx, sessionId: string, workerId: string) =>
  db
    .selectFrom('trainingBookings')
    .select('status')
    .where((booking) => booking.and({ sessionId, workerId }))
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();

/** One conditional statement decides who gets the last seat. */
export async function takeSeat({ db }: Tx, id: string): Promise<void> {
  const taken = await db
    .updateTable('trainingSessions')
    .set((session) => ({ booked: session('booked', '+', 1) }))
    .where((session) => session.and({ id, cancelled: false }))
    .whereRef('booked', '<', 'capacity')
    .returning('id')
    .executeTakeFirst();
  if (taken) return;
  const { cancelled } = await readSession(db, id);
  throw refused({ code: cancelled ? 'session_cancelled' : 'session_full' });
}

/** The worker must be locked, and hold a seat. */
export async function giveUpSeat(tx: Tx, sessionId: string, workerId: string): Promise<void> {
  await tx.db
    .updateTable('trainingBookings')
    .set({ status: 'cancelled' })
    .where((booking) => booking.and({ sessionId, workerId }))
    .execute();
  await releaseTime(tx, workerId, sessionId);
  await tx.db
    .updateTable('trainingSessions')
    .set((session) => ({ booked: session('booked', '-', 1) }))
    .where('id', '=', sessionId)
    .execute();
}

/** The worker must be locked. */
export async function giveUpComingSeats(tx: Tx, workerId: string): Promise<void> {
  const seats = await tx.db
    .selectFrom('trainingBookings')
    .innerJoin('trainingSessions', 'trainingSessions.id', 'sessionId')
    .select('sessionId')
    .where((booking) => booking.and({ workerId, status: 'booked' }))
    .where('startsAt', '>', tx.now)
    .orderBy('sessionId')
    .execute();
  for (const { sessionId } of seats) await giveUpSeat(tx, sessionId, workerId);
}
