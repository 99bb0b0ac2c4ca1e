import {
  changesBetween,
  fullName,
  lowersPay,
  needsAcceptance,
  refusalToBook,
  refusalToWork,
} from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { holdShift, scheduleAround } from '../../schedule/index.ts';
import { type Posting, withPostings } from '../postings/view.ts';
import { keepSlotsForLine, recallOffers } from '../waitlist/offer.ts';
import { expiryOf } from './expiry.ts';
import { lockHolders } from './lock-holders.ts';
import type { LockedApplication } from './lock.ts';
import { noticeAbout } from './notice.ts';
import { acceptedConditions, issueTerms } from './terms.ts';
import { markUnseen } from './unseen.ts';

/** Makes a change to postings, and carries it through to everyone who holds one of them. */
export async function revisePostings(tx: Tx, postingIds: string[], change: () => Promise<void>) {
  const holders = await lockHolders(tx, postingIds);
  await recallOffers(tx, postingIds);
  await change();
  await tx.db
    .updateTable('postings')
    .set((posting) => ({ version: posting('version', '+', 1) }))
    .where(isAnyOf('id', postingIds))
    .execute();

  const revised = holders.map((application) => ({ application, postingId: application.postingId }));
  for (const { application, posting } of await withPostings(tx.db, revised)) {
    await carryThrough(tx, application, posting);
  }
  for (const id of postingIds) await keepSlotsForLine(tx, id);
}

async function carryThrough(tx: Tx, application: LockedApplication, posting: Posting) {
  const { id, worker, posting: before } = application;
  const isBooked = application.status === 'confirmed';
  if (lowersPay(before, posting)) throw refused({ code: 'pay_below_booked' });
  if (needsAcceptance(before, posting) || before.adultsOnly !== posting.adultsOnly) {
    const schedule = await scheduleAround(tx.db, worker, posting.date);
    const reason = (isBooked ? refusalToBook : refusalToWork)({ worker, posting, ...schedule });
    if (reason)
      throw refused({ code: 'edit_breaks_booking', workerName: fullName(worker), reason });
  }
  if (changesBetween(before, posting).length === 0) return;

  await holdShift(tx, worker.id, posting);
  const { startsAt, endsAt } = posting;
  const next = isBooked
    ? await reissueTerms(tx, application, posting)
    : {
        expiresAt: await expiryOf(tx, worker, posting, application.createdAt),
        awaitsAcceptance: false,
      };
  await tx.db
    .updateTable('applications')
    .set({ startsAt, endsAt, updatedAt: tx.now, ...next })
    .where('id', '=', id)
    .execute();
  await notify(
    tx,
    worker.id,
    {
      type: 'posting_changed',
      ...noticeAbout(id, posting),
      needsAcceptance: next.awaitsAcceptance,
    },
    { alsoByMail: isBooked },
  );
  if (isBooked) await markUnseen(tx, application);
}

/** A change back to what was agreed needs no answer any more. */
async function reissueTerms(tx: Tx, application: LockedApplication, posting: Posting) {
  const awaitsAcceptance = needsAcceptance(
    (await acceptedConditions(tx, application)).terms,
    posting,
  );
  const version = await issueTerms(tx, application, posting);
  return {
    reconfirmation: awaitsAcceptance ? null : application.reconfirmation,
    awaitsAcceptance,
    acceptedVersion: awaitsAcceptance ? application.acceptedVersion : version,
  };
}
