import type { Context, WorkerActor } from '../../platform/context.ts';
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

export const markShown = (context: Context<WorkerActor>, notificationIds: string[]) =>
  write(context, 'notification.shown', async ({ db }) => {
    await db
      .deleteFrom('queuedPushes')
      .where('workerId', '=', context.actor.id)
      .where('notificationId', 'in', notificationIds)
      .execute();
    return context.actor.id;
  });
