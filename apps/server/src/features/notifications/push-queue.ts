import { sql } from 'kysely';
import type { Context, SignedIn, WorkerActor } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import type { Push } from '../../platform/providers.ts';
import { write } from '../../platform/write.ts';

/** Keeps pushes for the app to collect when it next opens. */
export async function queuePushes(db: Db, pushes: Push[]): Promise<void> {
  await db
    .insertInto('queuedPushes')
    .values(pushes.map(({ workerId, notificationId }) => ({ workerId, notificationId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For a query over the queue. What a push service takes to a phone is queued for its other apps. */
const isNotPushedTo = ({ sessionId }: SignedIn<WorkerActor>) =>
  sql<boolean>`not exists (select from phone_pushes
    where notification_id = queued_pushes.notification_id and session_id = ${sessionId})`;

/** The ids of the notifications that the caller's app must show itself. */
export const waitingToBeShown = (db: Db, caller: SignedIn<WorkerActor>) =>
  db
    .selectFrom('queuedPushes')
    .select('notificationId')
    .where('workerId', '=', caller.id)
    .where(isNotPushedTo(caller))
    .unionAll(
      db
        .selectFrom('phonePushes')
        .select('notificationId')
        .where('sessionId', '=', caller.sessionId)
        .where('state', '=', 'missed'),
    );

export const markShown = (context: Context<SignedIn<WorkerActor>>, notificationIds: string[]) =>
  write(context, 'notification.shown', async ({ db }) => {
    const { actor } = context;
    await db
      .deleteFrom('queuedPushes')
      .where('workerId', '=', actor.id)
      .where('notificationId', 'in', notificationIds)
      .where(isNotPushedTo(actor))
      .execute();
    await db
      .updateTable('phonePushes')
      .set({ state: 'done' })
      .where('sessionId', '=', actor.sessionId)
      .where('notificationId', 'in', notificationIds)
      .execute();
    return actor.id;
  });
