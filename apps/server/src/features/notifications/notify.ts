import { isAnyOf } from '../../platform/db/expressions.ts';
import { newId } from '../../platform/ids.ts';
import type { Tx } from '../../platform/write.ts';
import { mailJob, pushJob } from './delivery.ts';
import type { Notice } from './notice.ts';

/** Puts each worker's notice in their inbox along with the write that it is about, then delivers them. */
export async function notifyEach(
  tx: Tx,
  notices: Map<string, Notice>,
  { alsoByMail = false } = {},
): Promise<void> {
  const inOrderOfId = tx.db
    .selectFrom('recipients')
    .select('workerId')
    .where(isAnyOf('workerId', [...notices.keys()]))
    .orderBy('workerId')
    .forNoKeyUpdate();
  // The rows stay locked until commit, so numbers become visible in order and with no gap.
  // A reader that has seen number 7 can never be surprised by a 6.
  const inboxes = await tx.db
    .updateTable('recipients')
    .set((row) => ({ lastSequence: row('lastSequence', '+', 1) }))
    .where('workerId', 'in', inOrderOfId)
    .returning(['workerId', 'lastSequence as sequence'])
    .execute();
  // A deleted account has no inbox.
  if (inboxes.length === 0) return;

  const batchId = newId();
  const notifications = inboxes.flatMap((inbox) => {
    const notice = notices.get(inbox.workerId);
    return notice ? [{ id: newId(), ...inbox, notice }] : [];
  });
  await tx.db
    .insertInto('notifications')
    .values(notifications.map((each) => ({ ...each, batchId, createdAt: tx.now })))
    .execute();
  await tx.enqueue(pushJob, batchId);
  if (alsoByMail) for (const { id } of notifications) await tx.enqueue(mailJob, id);
}

export const notifyAll = (
  tx: Tx,
  workerIds: string[],
  notice: Notice,
  options?: { alsoByMail: boolean },
) => notifyEach(tx, new Map(workerIds.map((id) => [id, notice])), options);

export const notify = (
  tx: Tx,
  workerId: string,
  notice: Notice,
  options?: { alsoByMail: boolean },
) => notifyAll(tx, [workerId], notice, options);
