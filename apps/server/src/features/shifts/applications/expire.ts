import type { Context } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from './lock.ts';
import { moveApplication } from './move.ts';

/** A backlog is cleared over several sweeps, so that stopping the server never waits long. */
const BATCH_SIZE = 200;

const expire = (context: Context, applicationId: string) =>
  write(context, 'application.expire', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    // A coordinator or another process may have got here first.
    if (application.status !== 'applied' || application.expiresAt > tx.now) return applicationId;
    return moveApplication(tx, application, 'declined', { cause: 'expired' });
  });

export async function expireUnanswered(context: Context): Promise<void> {
  const overdue = await context.db
    .selectFrom('applications')
    .select('id')
    .where('status', '=', 'applied')
    .where('expiresAt', '<=', context.now)
    .orderBy('expiresAt')
    .limit(BATCH_SIZE)
    .execute();
  for (const { id } of overdue) await expire(context, id);
}
