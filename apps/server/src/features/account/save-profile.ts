import {
  birthDateProblem,
  changesCheckedDetails,
  dayOf,
  type Profile,
  refusalToWork,
} from '@single-shift/rules';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { invalidField, refused } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { lockAccount } from '../auth/index.ts';
import { heldTimesFrom } from '../schedule/index.ts';
import { upcomingShiftsOf } from '../shifts/index.ts';
import { lockWorkers, setIdStatus, storeProfile } from '../workers/index.ts';

/** A new birth date or visa may not leave an unlawful booking standing. */
async function checkBookings({ db, now }: Tx, workerId: string, worker: Profile): Promise<void> {
  const heldTimes = await heldTimesFrom(db, workerId, dayOf(now));
  for (const posting of await upcomingShiftsOf(db, workerId, now)) {
    const reason = refusalToWork({ worker, posting, heldTimes });
    if (reason) throw refused({ code: 'profile_breaks_booking', date: posting.date, reason });
  }
}

/** What staff have checked changes only with a new check, and the worker must choose that. */
async function keepCheckHonest(tx: Tx, workerId: string, profile: Profile, checkAgain: boolean) {
  const [before] = await lockWorkers(tx, [workerId]);
  if (!before || !changesCheckedDetails(before, profile)) return;
  if (before.idStatus === 'pending') throw refused({ code: 'identity_under_review' });
  if (before.idStatus !== 'verified') return;
  if (!checkAgain) throw refused({ code: 'identity_check_needed' });
  await setIdStatus(tx, workerId, 'none');
}

export function saveProfile(
  context: Context<WorkerActor>,
  { checkAgain = false, ...profile }: Profile & { checkAgain?: boolean },
) {
  const problem = birthDateProblem(profile.birthDate, context.now);
  if (problem) throw invalidField('birthDate', problem);

  const workerId = context.actor.id;
  return write(context, 'profile.save', async (tx) => {
    await lockAccount(tx, workerId);
    await keepCheckHonest(tx, workerId, profile, checkAgain);
    await storeProfile(tx, workerId, profile);
    await checkBookings(tx, workerId, profile);
    return workerId;
  });
}
