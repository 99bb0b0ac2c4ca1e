import type { Context } from '../../../platform/context.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { newId } from '../../../platform/ids.ts';
import type { Push } from '../../../platform/providers.ts';
import { write } from '../../../platform/write.ts';
import { phonePushJob } from './send.ts';

/**
 * Addresses a batch to each phone that has a token. It gives back the pushes that an app must
 * still collect itself: of workers who also use a browser or a phone with none, or are signed out.
 */
export async function addressToPhones(context: Context, batchId: string, pushes: Push[]) {
  const workerIds = pushes.map((push) => push.workerId);
  const sessions = await context.db
    .selectFrom('sessions')
    .leftJoin('deviceTokens', 'deviceTokens.sessionId', 'sessions.id')
    .select(['sessions.id', 'sessions.workerId', 'token'])
    .where(isAnyOf('sessions.workerId', workerIds))
    .where('expiresAt', '>', context.now)
    .execute();
  const sessionsOf = Map.groupBy(sessions, (session) => session.workerId);

  const phonePushes = pushes.flatMap(({ workerId, notificationId }) =>
    (sessionsOf.get(workerId) ?? [])
      .filter((session) => session.token)
      .map((session) => ({ id: newId(), notificationId, sessionId: session.id })),
  );
  if (phonePushes.length > 0) {
    await write(context, 'push.address', async (tx) => {
      const added = await tx.db
        .insertInto('phonePushes')
        .values(phonePushes)
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .execute();
      // After a crash this runs again, and a second job would send alongside the first.
      if (added.length > 0) await tx.enqueue(phonePushJob, batchId);
      return batchId;
    });
  }
  return pushes.filter(({ workerId }) => !sessionsOf.get(workerId)?.every(({ token }) => token));
}
