import { newId } from '../../../platform/ids.ts';
import type { Tx } from '../../../platform/write.ts';
import { holdShift } from '../../schedule/index.ts';
import type { Worker } from '../../workers/index.ts';
import type { Posting } from '../postings/view.ts';
import { expiryOf } from './expiry.ts';
import type { LockedApplication } from './lock.ts';

/** Makes a locked worker's application and holds their time. Taking its slot is left to the caller. */
export async function openApplication(
  tx: Tx,
  worker: Worker,
  posting: Posting,
): Promise<LockedApplication> {
  const { db, now } = tx;
  const application = await db
    .insertInto('applications')
    .values({
      id: newId(),
      workerId: worker.id,
      postingId: posting.id,
      status: 'applied',
      startsAt: posting.startsAt,
      endsAt: posting.endsAt,
      expiresAt: await expiryOf(tx, worker, posting, now),
      createdAt: now,
      updatedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await holdShift(tx, worker.id, posting);
  return { ...application, worker, posting };
}
