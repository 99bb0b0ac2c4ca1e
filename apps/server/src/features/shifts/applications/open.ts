import { sql } from 'kysely';
import { newId } from '../../../platform/ids.ts';
import { refused } from '../../../platform/problem.ts';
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

/**
 * For a query over `applications`. A coordinator's no stands, and nobody is both compensated and
 * paid for one shift. After a withdrawal or an expiry the worker may try again.
 */
export const barsApplyingAgain = sql<boolean>`(
  end_cause = 'agency' or applications.status = 'cancelled' and end_cause = 'employer')`;

/** Staff may book someone whom they had declined. */
export async function checkNotDeclined(
  { db, actor }: Tx,
  workerId: string,
  postingId: string,
): Promise<void> {
  const bars = await db
    .selectFrom('applications')
    .select('status')
    .where((application) => application.and({ workerId, postingId }))
    .where(barsApplyingAgain)
    .execute();
  if (bars.some(({ status }) => status === 'cancelled'))
    throw refused({ code: 'already_compensated' });
  if (bars.length > 0 && actor.kind === 'worker') throw refused({ code: 'already_declined' });
}
