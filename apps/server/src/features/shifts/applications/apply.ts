import { refusalToApply } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { scheduleAround } from '../../schedule/index.ts';
import { lockWorker } from '../../workers/index.ts';
import { confirmsItself } from '../crew/regulars.ts';
import { takeSlot } from '../postings/slots.ts';
import { readPublishedPosting } from '../postings/view.ts';
import { takeOutOfLine } from '../waitlist/line.ts';
import { offersOn } from '../waitlist/offer.ts';
import { confirmLocked } from './confirm.ts';
import { checkNotDeclined, openApplication } from './open.ts';

export async function apply(context: Context<WorkerActor>, postingId: string): Promise<string> {
  await turnAwayIfFull(context, postingId);

  return write(context, 'application.apply', async (tx) => {
    const { db, now } = tx;
    const worker = await lockWorker(tx, context.actor.id);
    const posting = await readPublishedPosting(db, postingId);
    const schedule = await scheduleAround(db, worker, posting.date);

    const refusal = refusalToApply({ worker, posting, ...schedule }, now);
    if (refusal) throw refused(refusal);
    await checkNotDeclined(tx, worker.id, postingId);
    const hasOffer = await takeOutOfLine(tx, worker.id, postingId);

    const application = await openApplication(tx, worker, posting);
    if (await confirmsItself(tx, worker, posting)) await confirmLocked(tx, application);
    // Last, because everyone else in a rush waits on the posting's row from here to the commit.
    if (!hasOffer) await takeSlot(tx, posting);
    return application.id;
  });
}

/**
 * Most of a rush arrives too late, and is answered without a transaction. Someone who has applied
 * before goes on, since their request may be a retry that must be replayed. So does someone with an offer.
 */
async function turnAwayIfFull({ db, actor, now }: Context<WorkerActor>, postingId: string) {
  const ownApplication = db
    .selectFrom('applications')
    .select('id')
    .where((application) => application.and({ workerId: actor.id, postingId }));
  const ownOffer = offersOn(db, [postingId])
    .where('workerId', '=', actor.id)
    .where('offerExpiresAt', '>', now);
  const full = await db
    .selectFrom('postings')
    .select('id')
    .where((posting) => posting.and({ id: postingId, publication: 'open' }))
    .where('deadline', '>', now)
    .whereRef('filled', '>=', 'slots')
    .where((posting) => posting.not(posting.exists(ownApplication)))
    .where((posting) => posting.not(posting.exists(ownOffer)))
    .executeTakeFirst();
  if (full) throw refused({ code: 'full' });
}
