import { applicationExpiry, documentsNeeded, type ShiftTimes, spanOf } from '@single-shift/rules';
import type { Tx } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import type { Worker } from '../../workers/index.ts';

/** When an application lapses, counted from `since`. The hours do not run while documents are awaited. */
export async function expiryOf({ db, now }: Tx, worker: Worker, posting: ShiftTimes, since: Date) {
  const { startsAt } = spanOf(posting);
  const isPaused = documentsNeeded(worker, posting).length > 0;
  const expiryHours = isPaused ? Infinity : (await readAgency(db)).applicationExpiryHours;
  const expiry = applicationExpiry({ appliedAt: since, startsAt, expiryHours });
  // A shift brought forward into its last hours must not expire its applicants on the spot.
  return expiry > now ? expiry : startsAt;
}
