import {
  type ApplicationStatus,
  canMove,
  type EndCause,
  SLOT_TAKING_STATUSES,
  TIME_HOLDING_STATUSES,
} from '@single-shift/rules';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { releaseTime } from '../../schedule/index.ts';
import { freeSlot } from '../waitlist/offer.ts';
import type { LockedApplication } from './lock.ts';
import { noticeAbout } from './notice.ts';

export interface Ending {
  cause: EndCause;
  reason?: string | null;
  compensationYen?: number;
}

export function checkMove(application: LockedApplication, status: ApplicationStatus): void {
  if (canMove(application.status, status)) return;
  throw refused({ code: 'wrong_status', currentStatus: application.status });
}

export function checkBooked({ status }: LockedApplication): void {
  if (status !== 'confirmed') throw refused({ code: 'wrong_status', currentStatus: status });
}

/** Every move of status passes here, with what follows for the slot, the time and the inbox. */
export async function moveApplication(
  tx: Tx,
  application: LockedApplication,
  status: ApplicationStatus,
  ending?: Ending,
): Promise<string> {
  checkMove(application, status);
  const { id, workerId, postingId } = application;
  const { db, now, actor } = tx;

  await db
    .updateTable('applications')
    .set({
      status,
      updatedAt: now,
      awaitsAcceptance: false,
      unseenSequence: null,
      endCause: ending?.cause ?? null,
      endReason: ending?.reason ?? null,
      endedByStaffId: ending && actor.kind === 'staff' ? actor.id : null,
    })
    .where('id', '=', id)
    .execute();
  if (!TIME_HOLDING_STATUSES.includes(status)) await releaseTime(tx, workerId, postingId);
  if (!SLOT_TAKING_STATUSES.includes(status)) await freeSlot(tx, postingId);

  if (actor.kind !== 'worker' || status === 'confirmed') {
    await notify(
      tx,
      workerId,
      { type: 'application_status', status, ...noticeAbout(id, application.posting), ...ending },
      { alsoByMail: status === 'confirmed' || status === 'cancelled' },
    );
  }
  return id;
}
