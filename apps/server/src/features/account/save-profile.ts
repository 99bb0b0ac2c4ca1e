import { birthDateProblem, changesCheckedDetails, type Profile } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { invalidField, refused } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { lockAccount } from '../auth/index.ts';
import { reviseWorker } from '../shifts/index.ts';
import {
  askForNewCheck,
  hasDocuments,
  lockWorkers,
  setIdStatus,
  storeProfile,
  type Worker,
} from '../workers/index.ts';

/** What staff have checked changes only with a new check, and the worker must choose that. */
async function keepCheckHonest(tx: Tx, before: Worker, profile: Profile, checkAgain: boolean) {
  const changesId = changesCheckedDetails(before, profile);
  if (changesId && before.idStatus === 'pending') throw refused({ code: 'identity_under_review' });
  const undoesId = changesId && before.idStatus === 'verified';
  const undoesDocuments =
    (changesId || before.workStatus !== profile.workStatus) && hasDocuments(before);
  if (!undoesId && !undoesDocuments) return;

  if (!checkAgain) throw refused({ code: 'identity_check_needed' });
  if (undoesId) await setIdStatus(tx, before.id, 'none');
  await askForNewCheck(tx, before, profile);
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
    const [before] = await lockWorkers(tx, [workerId]);
    async function store(): Promise<void> {
      if (before) await keepCheckHonest(tx, before, profile, checkAgain);
      await storeProfile(tx, workerId, profile);
    }
    await (before ? reviseWorker(tx, before, store) : store());
    return workerId;
  });
}
