import {
  ACTIVE_STATUSES,
  APPLICATION_STATUSES,
  atLeastMinimum,
  type Cancellation,
  cancellationYen,
  fullName,
  type HeadCountCut,
} from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { cancelBooking, checkCost } from '../applications/cancel.ts';
import type { LockedApplication } from '../applications/lock.ts';
import { moveApplication } from '../applications/move.ts';
import { lockHolders } from '../applications/revise.ts';
import { minimumWageOn } from '../minimum-wages.ts';
import { keepSlotsForLine, recallOffers } from '../waitlist/offer.ts';
import { readPosting } from './view.ts';

export const holderSchema = z
  .object({
    applicationId: z.string(),
    workerName: z.string(),
    status: z.enum(APPLICATION_STATUSES),
    costYen: z.int().describe("What cancelling for the employer's own reasons would owe them."),
  })
  .meta({ id: 'Holder' });

/** Everyone who holds a posting, in the order in which to let them go: the unconfirmed, then the latest. */
export async function listHolders(db: Db, postingId: string) {
  const holders = await db
    .selectFrom('applications')
    .innerJoin('workers', 'workers.id', 'workerId')
    .innerJoin('postings', 'postings.id', 'postingId')
    .leftJoin('bookingTerms', (accepted) =>
      accepted
        .onRef('applicationId', '=', 'applications.id')
        .onRef('bookingTerms.version', '=', 'acceptedVersion'),
    )
    .select([
      'applications.id as applicationId',
      'status',
      'familyName',
      'givenName',
      'terms',
      'particulars',
    ])
    .select(
      minimumWageOn(sql.ref('postings.prefecture'), sql`(terms ->> 'date')::date`).as('minimumYen'),
    )
    .where('postingId', '=', postingId)
    .where('status', 'in', ACTIVE_STATUSES)
    .orderBy('status')
    .orderBy('applications.id', 'desc')
    .execute();
  return holders.map(({ terms, particulars, minimumYen, ...holder }) => ({
    ...holder,
    workerName: fullName(holder),
    costYen:
      terms && particulars
        ? cancellationYen(atLeastMinimum(terms, minimumYen), particulars.compensationPercent)
        : 0,
  }));
}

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
