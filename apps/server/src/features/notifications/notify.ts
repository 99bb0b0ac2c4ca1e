import { newId } from '../../platform/ids.ts';
import type { Tx } from '../../platform/write.ts';
import { mailJob, pushJob } from './delivery.ts';
import type { Notice } from './notice.ts';

/** Puts a notice in a worker's inbox along with the write that it is about, then delivers it. */
export async function notify(
  tx: Tx,
  workerId: string,
  notice: Notice,
  { alsoByMail = false } = {},
): Promise<void> {
  // The row stays locked until commit, so numbers become visible in order and with no gap.
  // A reader that has seen number 7 can never be surprised by a 6.
  const { lastSequence } = await tx.db
    .updateTable('recipients')
    .set((row) => ({ lastSequence: row('lastSequence', '+', 1) }))
    .where('workerId', '=', workerId)
    .returning('lastSequence')
    .executeTakeFirstOrThrow();

  const id = newId();
  await tx.db
    .insertInto('notifications')
    .values({ id, workerId, sequence: lastSequence, notice, createdAt: tx.now })
    .execute();
  await tx.enqueue(pushJob, id);
  if (alsoByMail) await tx.enqueue(mailJob, id);
}
