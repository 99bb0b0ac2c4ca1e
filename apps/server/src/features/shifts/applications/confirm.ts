import { type DocumentsInput, refusalToBook } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { scheduleAround } from '../../schedule/index.ts';
import { storeDocuments } from '../../workers/index.ts';
import { lockApplication, type LockedApplication } from './lock.ts';
import { checkMove, moveApplication } from './move.ts';
import { reviseWorker } from './revise-worker.ts';
import { issueTerms } from './terms.ts';

/** The contract forms here. The slot and the worker's time have been held since they applied. */
export async function confirmLocked(tx: Tx, application: LockedApplication): Promise<string> {
  const { worker, posting } = application;
  const schedule = await scheduleAround(tx.db, worker, posting.date);
  const refusal = refusalToBook({ worker, posting, ...schedule });
  if (refusal) throw refused(refusal);
  if (worker.recheckNeeded)
    throw refused({ code: 'documents_required', documents: ['changed_details'] });
  await issueTerms(tx, application, posting);
  return moveApplication(tx, application, 'confirmed');
}

export const confirm = (context: Context, applicationId: string, seen?: DocumentsInput) =>
  write(context, 'application.confirm', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    checkMove(application, 'confirmed');
    if (application.expiresAt <= tx.now) throw refused({ code: 'application_expired' });
    if (!seen || !Object.values(seen).some(Boolean)) return confirmLocked(tx, application);

    const worker = await reviseWorker(tx, application.worker, () =>
      storeDocuments(tx, application.workerId, seen),
    );
    return confirmLocked(tx, { ...application, worker });
  });
