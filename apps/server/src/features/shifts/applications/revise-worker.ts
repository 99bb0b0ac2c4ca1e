import {
  ACTIVE_STATUSES,
  dayOf,
  documentsNeeded,
  refusalToBook,
  refusalToWork,
} from '@single-shift/rules';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { scheduleFrom } from '../../schedule/index.ts';
import { lockWorker, type Worker } from '../../workers/index.ts';
import { expiryOf } from './expiry.ts';

/** Each shift still to come, with what stands against it as things are now. */
async function judgeUpcoming({ db, now }: Tx, worker: Worker) {
  const upcoming = await db
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'applications.postingId')
    .selectAll('postings')
    .select(['applications.id as applicationId', 'status'])
    .where('workerId', '=', worker.id)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('applications.startsAt', '>', now)
    .execute();
  const schedule = await scheduleFrom(db, worker, dayOf(now));
  return upcoming.map((posting) => ({
    posting,
    reason: (posting.status === 'confirmed' ? refusalToBook : refusalToWork)({
      worker,
      posting,
      ...schedule,
    }),
    isPaused: posting.status === 'applied' && documentsNeeded(worker, posting).length > 0,
  }));
}

/**
 * Makes a change to what the law asks about a locked worker, unless it would leave a shift of
 * theirs unlawful. Gives the worker as they then are.
 */
export async function reviseWorker(
  tx: Tx,
  before: Worker,
  change: () => Promise<void>,
): Promise<Worker> {
  const earlier = new Map((await judgeUpcoming(tx, before)).map((each) => [each.posting.id, each]));
  await change();
  const worker = await lockWorker(tx, before.id);

  for (const { posting, reason, isPaused } of await judgeUpcoming(tx, worker)) {
    const was = earlier.get(posting.id);
    // An overrun may already have passed a limit, and that must not block a new phone number.
    if (reason && reason.code !== was?.reason?.code) {
      throw refused({ code: 'profile_breaks_booking', date: posting.date, reason });
    }
    if (isPaused === was?.isPaused) continue;
    await tx.db
      .updateTable('applications')
      .set({ expiresAt: await expiryOf(tx, worker, posting, tx.now) })
      .where('id', '=', posting.applicationId)
      .execute();
  }
  return worker;
}
