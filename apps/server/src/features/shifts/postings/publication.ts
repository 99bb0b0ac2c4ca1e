import type { Publication } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { keepSlotsForLine, recallOffers } from '../waitlist/offer.ts';
import { toPostingRow } from './posting-row.ts';
import { lockPosting } from './slots.ts';

async function setPublication({ db }: Tx, id: string, publication: Publication): Promise<string> {
  await db.updateTable('postings').set({ publication }).where('id', '=', id).execute();
  return id;
}

/** Opens a draft or a closed posting. Time has passed since it was saved, so it is checked anew. */
export const publishPosting = (context: Context, id: string) =>
  write(context, 'posting.publish', async (tx) => {
    const posting = await lockPosting(tx, id);
    if (posting.publication === 'open') throw refused({ code: 'already_published' });
    await toPostingRow(tx, posting);
    if (posting.publication === 'draft')
      await tx.db.updateTable('postings').set({ openedAt: tx.now }).where('id', '=', id).execute();
    await keepSlotsForLine(tx, id);
    return setPublication(tx, id, 'open');
  });

/** Stops new applications. Those already made stand. */
export const closePosting = (context: Context, id: string) =>
  write(context, 'posting.close', async (tx) => {
    const posting = await lockPosting(tx, id);
    if (posting.publication !== 'open') throw refused({ code: 'not_published' });
    await recallOffers(tx, [id]);
    return setPublication(tx, id, 'closed');
  });

export const deleteDraft = (context: Context, id: string) =>
  write(context, 'posting.delete', async (tx) => {
    const posting = await lockPosting(tx, id);
    if (posting.publication !== 'draft') throw refused({ code: 'already_published' });
    await tx.db.deleteFrom('postings').where('id', '=', id).execute();
    return id;
  });
