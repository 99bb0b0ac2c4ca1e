import type { Tx } from '../../../platform/write.ts';
import { leaveEveryLine } from '../waitlist/line.ts';
import { applicationIdsOf } from './ids.ts';
import { lockApplication } from './lock.ts';
import { moveApplication } from './move.ts';

/** Withdraws what is open, and clears what was typed about the rest. The worker must be locked. */
export async function eraseApplications(tx: Tx, workerId: string): Promise<void> {
  await leaveEveryLine(tx, workerId);
  const own = applicationIdsOf(tx.db, workerId);
  for (const { id } of await own.where('status', '=', 'applied').orderBy('postingId').execute()) {
    await moveApplication(tx, await lockApplication(tx, id), 'withdrawn', { cause: 'worker' });
  }
  await tx.db.deleteFrom('regulars').where('workerId', '=', workerId).execute();
  await tx.db.deleteFrom('messages').where('applicationId', 'in', own).execute();
  await tx.db.deleteFrom('dayNotices').where('applicationId', 'in', own).execute();
  await tx.db
    .updateTable('applications')
    .set({ endReason: null })
    .where('workerId', '=', workerId)
    .execute();
}
