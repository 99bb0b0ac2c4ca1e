import type { Context } from '../../platform/context.ts';
import { refused } from '../../platform/problem.ts';
import { write } from '../../platform/write.ts';
import { readSession } from './view.ts';

export const recordAttendance = (
  context: Context,
  sessionId: string,
  { workerId, attended }: { workerId: string; attended: boolean },
) =>
  write(context, 'training_session.record_attendance', async ({ db, now }) => {
    const { startsAt } = await readSession(db, sessionId);
    if (now < startsAt) throw refused({ code: 'session_not_started' });
    await db
      .updateTable('trainingBookings')
      .set({ status: attended ? 'attended' : 'booked' })
      .where((booking) => booking.and({ sessionId, workerId }))
      .where('status', '<>', 'cancelled')
      .returning('status')
      .executeTakeFirstOrThrow(() => refused({ code: 'not_booked' }));
    return sessionId;
  });
