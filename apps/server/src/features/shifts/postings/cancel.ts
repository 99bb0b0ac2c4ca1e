import type { Cancellation, HeadCountCut } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { cancelBooking, checkCost } from '../applications/cancel.ts';
import { lockHolders } from '../applications/lock-holders.ts';
import type { LockedApplication } from '../applications/lock.ts';
import { moveApplication } from '../applications/move.ts';
import { keepSlotsForLine, recallOffers } from '../waitlist/offer.ts';
import { readPosting } from './view.ts';

async function letGo(
  tx: Tx,
  holders: LockedApplication[],
  cancellation: Cancellation,
): Promise<void> {
  const ending = { cause: cancellation.cause, reason: cancellation.reason };
  let costYen = 0;
  for (const application of holders) {
    if (application.status === 'confirmed') costYen += await cancelBooking(tx, application, ending);
    else await moveApplication(tx, application, 'declined', ending);
  }
  checkCost(cancellation, costYen);
}

export const cancelPosting = (context: Context, id: string, cancellation: Cancellation) =>
  write(context, 'posting.cancel', async (tx) => {
    const holders = await lockHolders(tx, [id]);
    if ((await readPosting(tx.db, id)).status === 'draft') throw refused({ code: 'not_published' });
    await letGo(tx, holders, cancellation);
    await recallOffers(tx, [id]);
    await tx.db
      .updateTable('postings')
      .set({ publication: 'closed' })
      .where('id', '=', id)
      .execute();
    return id;
  });

export const cutHeadCount = (
  context: Context,
  id: string,
  { slots, applicationIds, ...cancellation }: HeadCountCut,
) =>
  write(context, 'posting.cut_head_count', async (tx) => {
    const leaving = (await lockHolders(tx, [id])).filter((holder) =>
      applicationIds.includes(holder.id),
    );
    if (leaving.length < new Set(applicationIds).size) throw refused({ code: 'edited_elsewhere' });
    await letGo(tx, leaving, cancellation);
    await recallOffers(tx, [id]);

    const { filled, version } = await readPosting(tx.db, id);
    if (slots < filled) throw refused({ code: 'slots_below_filled', filled });
    await tx.db
      .updateTable('postings')
      .set({ slots, version: version + 1 })
      .where('id', '=', id)
      .execute();
    await keepSlotsForLine(tx, id);
    return id;
  });
