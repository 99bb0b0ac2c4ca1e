import { refusalToWait } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { releaseTime, scheduleAround } from '../../schedule/index.ts';
import { lockWorker } from '../../workers/index.ts';
import { checkNotDeclined } from '../applications/reapplying.ts';
import { adjustCounts, lockPosting } from '../postings/slots.ts';
import { readPublishedPosting } from '../postings/view.ts';
import { freeSlot } from './offer.ts';

export const joinLine = (context: Context<WorkerActor>, postingId: string) =>
  write(context, 'waitlist.join', async (tx) => {
    const worker = await lockWorker(tx, context.actor.id);
    await lockPosting(tx, postingId);
    const posting = await readPublishedPosting(tx.db, postingId);
    const entry = { workerId: worker.id, postingId };
    if (
      await tx.db
        .selectFrom('waitlistEntries')
        .select('sequence')
        .where((row) => row.and(entry))
        .executeTakeFirst()
    )
      return postingId;

    const schedule = await scheduleAround(tx.db, worker, posting.date);
    const refusal = refusalToWait({ worker, posting, ...schedule }, tx.now);
    if (refusal) throw refused(refusal);
    await checkNotDeclined(tx, worker.id, postingId);
    await tx.db.insertInto('waitlistEntries').values(entry).execute();
    await adjustCounts(tx, postingId, { inLine: 1 });
    return postingId;
  });

/** Ends a locked worker's wait, and gives the expiry of their offer, if any, whose slot is then the caller's. */
export async function takeOutOfLine(
  tx: Tx,
  workerId: string,
  postingId: string,
): Promise<Date | null> {
  const entry = await tx.db
    .deleteFrom('waitlistEntries')
    .where((row) => row.and({ workerId, postingId }))
    .returning('offerExpiresAt')
    .executeTakeFirst();
  if (!entry) return null;
  if (entry.offerExpiresAt) await releaseTime(tx, workerId, postingId);
  else await adjustCounts(tx, postingId, { inLine: -1 });
  return entry.offerExpiresAt;
}

export async function giveUpPlace(tx: Tx, workerId: string, postingId: string): Promise<string> {
  if (await takeOutOfLine(tx, workerId, postingId)) await freeSlot(tx, postingId);
  return postingId;
}

export const leaveLine = (context: Context<WorkerActor>, postingId: string) =>
  write(context, 'waitlist.leave', async (tx) =>
    giveUpPlace(tx, (await lockWorker(tx, context.actor.id)).id, postingId),
  );

/** The worker must be locked. */
export async function leaveEveryLine(tx: Tx, workerId: string): Promise<void> {
  const entries = await tx.db
    .selectFrom('waitlistEntries')
    .select('postingId')
    .where('workerId', '=', workerId)
    .orderBy('postingId')
    .execute();
  for (const { postingId } of entries) await giveUpPlace(tx, workerId, postingId);
}
