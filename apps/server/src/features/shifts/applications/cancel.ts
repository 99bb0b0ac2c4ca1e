import { workerMayCancel } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from './lock.ts';
import { checkMove, type Ending, moveApplication } from './move.ts';

export const cancelAsWorker = (context: Context<WorkerActor>, applicationId: string) =>
  write(context, 'application.cancel', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    checkMove(application, 'cancelled');
    if (!workerMayCancel(application.startsAt, tx.now))
      throw refused({ code: 'too_late_to_cancel' });
    return moveApplication(tx, application, 'cancelled', { cause: 'worker' });
  });

export const cancelAsAgency = (context: Context, applicationId: string, ending: Ending) =>
  write(context, 'application.cancel', async (tx) =>
    moveApplication(tx, await lockApplication(tx, applicationId), 'cancelled', ending),
  );
