import { sql } from 'kysely';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { prepareLookUp } from '../../../platform/db/prepared.ts';
import { refused } from '../../../platform/problem.ts';

/**
 * Null where the write must give the answer: the posting takes no applications, the worker holds
 * an offer, or they have applied before, so that this may be a retry to replay.
 */
const freeSlotsFor = prepareLookUp(
  { postingId: 'uuid', workerId: 'uuid', now: 'timestamptz' },
  (_db, { postingId, workerId, now }) => {
    const isTheirs = sql`worker_id = ${workerId} and posting_id = ${postingId}`;
    return sql<number | null>`(
      select slots - filled from postings
      where id = ${postingId} and publication = 'open' and deadline > ${now}
        and not exists (select from applications where ${isTheirs})
        and not exists (select from waitlist_entries where ${isTheirs} and offer_expires_at > ${now}))`;
  },
);

/** The applications under way for each posting. */
const waves = new Map<string, { size: number; end: PromiseWithResolvers<void> }>();

/**
 * In a rush, lets only as many applications start as there are slots, and tells the rest "full"
 * without a transaction. It only saves work: who gets a slot is still decided by the database.
 */
export async function admitApplication(
  context: Context<WorkerActor>,
  postingId: string,
  application: () => Promise<string>,
): Promise<string> {
  const key = { postingId, workerId: context.actor.id, now: context.now.toISOString() };
  // Each wave that leaves a slot free lets in twice as many, since it held ineligible applicants.
  for (let perSlot = 1; ; perSlot *= 2) {
    const freeSlots = await freeSlotsFor(context, key);
    if (freeSlots === null) return application();
    if (freeSlots === 0) throw refused({ code: 'full' });

    const wave = waves.get(postingId) ?? { size: 0, end: Promise.withResolvers<void>() };
    if (wave.size < freeSlots * perSlot) {
      waves.set(postingId, wave);
      wave.size++;
      return application().finally(() => {
        if (--wave.size > 0) return;
        waves.delete(postingId);
        wave.end.resolve();
      });
    }
    await wave.end.promise;
  }
}
