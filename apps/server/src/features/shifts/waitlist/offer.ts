import { offerExpiry, personalRefusal } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import type { Job } from '../../../platform/feature.ts';
import { StaleRead, type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { holdShift, releaseTime, scheduleAround } from '../../schedule/index.ts';
import { lockWorker, lockWorkers } from '../../workers/index.ts';
import { shiftSummary } from '../applications/notice.ts';
import { adjustCounts, lockPosting } from '../postings/slots.ts';
import { readPosting } from '../postings/view.ts';

export const offerJob: Job = {
  name: 'offer slots',
  async run(context, postingId) {
    const kept = context.db
      .selectFrom('postings')
      .select('id')
      .where('id', '=', postingId)
      .where('keptForLine', '>', 0);
    while (await kept.executeTakeFirst()) await offerOne(context, postingId);
  },
};

/** Someone who cannot take the shift just now keeps their place for the next slot. */
async function firstEligible({ db, now }: Tx, postingId: string): Promise<string | undefined> {
  const posting = await readPosting(db, postingId);
  if (posting.publication !== 'open' || posting.deadline <= now) return undefined;
  const line = await db
    .selectFrom('waitlistEntries')
    .innerJoin('workers', 'workers.id', 'workerId')
    .selectAll('workers')
    .where('postingId', '=', postingId)
    .where('offerExpiresAt', 'is', null)
    .orderBy('sequence')
    .execute();
  for (const worker of line) {
    const schedule = await scheduleAround(db, worker, posting.date);
    if (!personalRefusal({ worker, posting, ...schedule }, now)) return worker.id;
  }
  return undefined;
}

/** Workers are locked before postings, so the choice is made, locked, and then made again. */
const offerOne = (context: Context, postingId: string) =>
  write(context, 'waitlist.offer', async (tx) => {
    const workerId = await firstEligible(tx, postingId);
    if (workerId) await lockWorker(tx, workerId);
    const { keptForLine } = await lockPosting(tx, postingId);
    if (keptForLine === 0) return postingId;
    if ((await firstEligible(tx, postingId)) !== workerId) throw new StaleRead();

    if (!workerId) {
      await adjustCounts(tx, postingId, { filled: -keptForLine, keptForLine: -keptForLine });
      return postingId;
    }
    const posting = await readPosting(tx.db, postingId);
    const expiresAt = offerExpiry(tx.now, posting.deadline);
    await tx.db
      .updateTable('waitlistEntries')
      .set({ offerExpiresAt: expiresAt })
      .where((entry) => entry.and({ postingId, workerId }))
      .execute();
    await adjustCounts(tx, postingId, { inLine: -1, keptForLine: -1 });
    await holdShift(tx, workerId, posting, 'offer');
    await notify(tx, workerId, {
      type: 'offer',
      postingId,
      shift: shiftSummary(posting),
      expiresAt: expiresAt.toISOString(),
    });
    return postingId;
  });

/** Call it whenever a posting may have gained a free slot, with its row locked. */
export async function keepSlotsForLine(tx: Tx, postingId: string): Promise<void> {
  const more = sql<number>`least(slots - filled, in_line - kept_for_line)`;
  const kept = await tx.db
    .updateTable('postings')
    .set({ filled: sql`filled + ${more}`, keptForLine: sql`kept_for_line + ${more}` })
    .where('id', '=', postingId)
    .where(more, '>', 0)
    .returning('id')
    .executeTakeFirst();
  if (kept) await tx.enqueue(offerJob, postingId);
}

export async function freeSlot(tx: Tx, postingId: string): Promise<void> {
  await adjustCounts(tx, postingId, { filled: -1 });
  await keepSlotsForLine(tx, postingId);
}

/** An offer was judged on the posting as it was, so a change puts it back in line, in its old place. */
export async function recallOffers(tx: Tx, postingIds: string[]): Promise<void> {
  const offers = await offersOn(tx.db, postingIds).execute();
  await lockWorkers(
    tx,
    offers.map((offer) => offer.workerId),
  );
  for (const offer of await offersOn(tx.db, postingIds).execute()) {
    await tx.db
      .updateTable('waitlistEntries')
      .set({ offerExpiresAt: null })
      .where((entry) => entry.and(offer))
      .execute();
    await releaseTime(tx, offer.workerId, offer.postingId);
    await adjustCounts(tx, offer.postingId, { filled: -1, inLine: 1 });
  }
  await tx.db
    .updateTable('postings')
    .set({ filled: sql`filled - kept_for_line`, keptForLine: 0 })
    .where(isAnyOf('id', postingIds))
    .where('keptForLine', '>', 0)
    .execute();
}

export const offersOn = (db: Db, postingIds: string[]) =>
  db
    .selectFrom('waitlistEntries')
    .select(['workerId', 'postingId'])
    .where(isAnyOf('postingId', postingIds))
    .where('offerExpiresAt', 'is not', null);
