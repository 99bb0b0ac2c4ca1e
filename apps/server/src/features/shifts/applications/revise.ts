import {
  ACTIVE_STATUSES,
  applicationExpiry,
  changesBetween,
  fullName,
  lowersPay,
  refusalToWork,
} from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { refused } from '../../../platform/problem.ts';
import { StaleRead, type Tx } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import { notify } from '../../notifications/index.ts';
import { heldTimesAround, holdShift } from '../../schedule/index.ts';
import { lockWorkers } from '../../workers/index.ts';
import { type Posting, withPostings } from '../postings/view.ts';
import type { LockedApplication } from './lock.ts';
import { noticeAbout } from './notice.ts';
import { issueTerms } from './terms.ts';

/** Makes a change to postings, and carries it through to everyone who holds one of them. */
export async function revisePostings(tx: Tx, postingIds: string[], change: () => Promise<void>) {
  const holders = await lockHolders(tx, postingIds);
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
}

/** Workers are locked before postings, so someone may apply in between. Then we start again. */
async function lockHolders(tx: Tx, postingIds: string[]): Promise<LockedApplication[]> {
  const { db } = tx;
  const active = db
    .selectFrom('applications')
    .where(isAnyOf('postingId', postingIds))
    .where('status', 'in', ACTIVE_STATUSES);

  const expected = await active.select('workerId').execute();
  const locked = await lockWorkers(
    tx,
    expected.map((application) => application.workerId),
  );
  await db
    .selectFrom('postings')
    .select('id')
    .where(isAnyOf('id', postingIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const workers = new Map(locked.map((worker) => [worker.id, worker]));
  const applications = await withPostings(db, await active.selectAll().execute());
  return applications.map((application) => {
    const worker = workers.get(application.workerId);
    if (!worker) throw new StaleRead();
    return { ...application, worker };
  });
}

async function carryThrough(tx: Tx, application: LockedApplication, posting: Posting) {
  const { id, worker, posting: before } = application;
  if (lowersPay(before, posting)) throw refused({ code: 'pay_below_booked' });

  const heldTimes = await heldTimesAround(tx.db, worker.id, posting.date);
  const reason = refusalToWork({ worker, posting, heldTimes });
  if (reason) throw refused({ code: 'edit_breaks_booking', workerName: fullName(worker), reason });
  if (changesBetween(before, posting).length === 0) return;

  await holdShift(tx, worker.id, posting);
  await retime(tx, application, posting);
  const isBooked = application.status === 'confirmed';
  if (isBooked) await issueTerms(tx, id, posting);
  await notify(
    tx,
    worker.id,
    { type: 'posting_changed', ...noticeAbout(id, posting) },
    { alsoByMail: isBooked },
  );
}

async function retime(
  { db, now }: Tx,
  application: LockedApplication,
  { startsAt, endsAt }: Posting,
) {
  const { applicationExpiryHours: expiryHours } = await readAgency(db);
  const expiry = applicationExpiry({ appliedAt: application.createdAt, startsAt, expiryHours });
  // A shift brought forward into its last hours must not expire its applicants on the spot.
  const expiresAt = expiry > now ? expiry : startsAt;
  await db
    .updateTable('applications')
    .set({ startsAt, endsAt, expiresAt, updatedAt: now })
    .where('id', '=', application.id)
    .execute();
}
