import { birthDateProblem, dayOf, type Profile, refusalToWork } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { invalidField, refused } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { heldTimesFrom } from '../schedule/index.ts';
import { upcomingShiftsOf } from '../shifts/index.ts';
import { storeProfile } from '../workers/index.ts';

/** A new birth date or visa may not leave an unlawful booking standing. */
async function checkBookings({ db, now }: Tx, workerId: string, worker: Profile): Promise<void> {
  const heldTimes = await heldTimesFrom(db, workerId, dayOf(now));
  for (const posting of await upcomingShiftsOf(db, workerId, now)) {
    const reason = refusalToWork({ worker, posting, heldTimes });
    if (reason) throw refused({ code: 'profile_breaks_booking', date: posting.date, reason });
  }
}

export function saveProfile(context: Context<WorkerActor>, profile: Profile) {
  const problem = birthDateProblem(profile.birthDate, context.now);
  if (problem) throw invalidField('birthDate', problem);

  const workerId = context.actor.id;
  return write(context, 'profile.save', async (tx) => {
    await storeProfile(tx, workerId, profile);
    await checkBookings(tx, workerId, profile);
    return workerId;
  });
}
