import { isAnyOf } from '../../platform/db/expressions.ts';
import { failed, refused } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';
import type { Worker } from './profile.ts';

/**
 * Whatever changes a worker's bookings, time or money takes this lock first, so one worker's
 * writes run one at a time. Taking it in id order, and before any posting, avoids deadlocks.
 */
export const lockWorkers = ({ db }: Tx, workerIds: string[]): Promise<Worker[]> =>
  db
    .selectFrom('workers')
    .selectAll()
    .where(isAnyOf('id', workerIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

export async function lockWorker(tx: Tx, workerId: string): Promise<Worker> {
  const [worker] = await lockWorkers(tx, [workerId]);
  if (!worker) throw refused({ code: 'profile_required' });
  // Staff can still put a deleted account's wages right.
  if (worker.deleted && tx.actor.kind === 'worker') throw failed({ code: 'unauthenticated' });
  return worker;
}
