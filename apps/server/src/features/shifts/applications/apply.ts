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
import { admitApplication } from './admit.ts';
import { confirmLocked } from './confirm.ts';
import { openApplication } from './open.ts';
import { checkNotDeclined } from './reapplying.ts';

function writeApplication(context: Context<WorkerActor>, postingId: string): Promise<string> {
  return write(context, 'application.apply', async (tx) => {
    const { db, now } = tx;
    const worker = await lockWorker(tx, context.actor.id);
    const posting = await readPublishedPosting(db, postingId);
    const schedule = await scheduleAround(db, worker, posting.date);

    const refusal = refusalToApply({ worker, posting, ...schedule }, now);
    if (refusal) throw refused(refusal);
    await checkNotDeclined(tx, worker.id, postingId);
    const offerEnd = await takeOutOfLine(tx, worker.id, postingId);
    if (offerEnd && offerEnd <= now && posting.status === 'full') throw refused({ code: 'full' });

    const application = await openApplication(tx, worker, posting);
    if (await confirmsItself(tx, worker, posting)) await confirmLocked(tx, application);
    // Last, because everyone else in a rush waits on the posting's row from here to the commit.
    if (!offerEnd) await takeSlot(tx, posting);
    return application.id;
  });
}

export const apply = (context: Context<WorkerActor>, postingId: string): Promise<string> =>
  admitApplication(context, postingId, () => writeApplication(context, postingId));
