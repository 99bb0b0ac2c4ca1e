import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { type LockedApplication, lockApplication } from './lock.ts';
import { checkMove, moveApplication } from './move.ts';

/** Records whether a booked worker worked, which nobody can know before the shift begins. */
export function concludeShift(
  tx: Tx,
  application: LockedApplication,
  outcome: 'completed' | 'no_show',
) {
  checkMove(application, outcome);
  if (tx.now < application.startsAt) throw refused({ code: 'shift_not_started' });
  return moveApplication(tx, application, outcome);
}

export const markNoShow = (context: Context, applicationId: string) =>
  write(context, 'application.no_show', async (tx) =>
    concludeShift(tx, await lockApplication(tx, applicationId), 'no_show'),
  );
