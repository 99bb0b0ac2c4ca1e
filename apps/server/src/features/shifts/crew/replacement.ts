import { personalRefusal, type Replacement } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { StaleRead, write } from '../../../platform/write.ts';
import { scheduleAround } from '../../schedule/index.ts';
import { lockWorker, storeDocuments } from '../../workers/index.ts';
import { confirmLocked } from '../applications/confirm.ts';
import { openApplication } from '../applications/open.ts';
import { checkNotDeclined } from '../applications/reapplying.ts';
import { reviseWorker } from '../applications/revise-worker.ts';
import { readPosting, readPublishedPosting } from '../postings/view.ts';
import { takeOutOfLine } from '../waitlist/line.ts';

/** Past the deadline or the start, and under every other check that an application meets. */
export const bookReplacement = (
  context: Context,
  postingId: string,
  { workerId, extraSlot, ...seen }: Replacement,
) =>
  write(context, 'application.book_replacement', async (tx) => {
    const before = await lockWorker(tx, workerId);
    if (before.deleted) throw notFound();
    const worker = await reviseWorker(tx, before, () => storeDocuments(tx, workerId, seen));
    const posting = await readPublishedPosting(tx.db, postingId);
    if (posting.endsAt <= tx.now) throw refused({ code: 'shift_over' });
    const schedule = await scheduleAround(tx.db, worker, posting.date);
    const refusal = personalRefusal({ worker, posting, ...schedule }, tx.now);
    if (refusal) throw refused(refusal);
    await checkNotDeclined(tx, workerId, postingId);

    const offerEnd = await takeOutOfLine(tx, workerId, postingId);
    const id = await confirmLocked(tx, await openApplication(tx, worker, posting));
    if (offerEnd) return id;
    const taken = await tx.db
      .updateTable('postings')
      .set((row) => ({ filled: row('filled', '+', 1), slots: sql`greatest(slots, filled + 1)` }))
      .where((row) => row.and({ id: postingId, version: posting.version }))
      .where(sql<boolean>`(${extraSlot} or filled < slots)`)
      .returning('id')
      .executeTakeFirst();
    if (taken) return id;
    throw (await readPosting(tx.db, postingId)).version === posting.version
      ? refused({ code: 'full' })
      : new StaleRead();
  });
