import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { lockWorkers, setIdStatus } from '../../workers/index.ts';
import { approveAccount } from '../bank/approve.ts';
import { discardPhotos } from './photos.ts';

async function decide(
  tx: Tx,
  workerId: string,
  status: 'verified' | 'rejected',
  reason: string | null,
) {
  const [worker] = await lockWorkers(tx, [workerId]);
  if (worker?.idStatus !== 'pending') throw refused({ code: 'identity_not_pending' });

  await tx.db
    .updateTable('idDocuments')
    .set({ submittedAt: null, rejectionReason: reason })
    .where('workerId', '=', workerId)
    .execute();
  await setIdStatus(tx, workerId, status);
  await discardPhotos(tx, { workerId });
  await notify(tx, workerId, { type: 'identity_status', status, reason }, { alsoByMail: true });
  return workerId;
}

/** The reviewer saw the bank account beside the ID, so this approves it too. */
export const verifyIdentity = (context: Context, workerId: string) =>
  write(context, 'identity.verify', async (tx) => {
    await decide(tx, workerId, 'verified', null);
    await approveAccount(tx, { workerId, isCurrent: true });
    return workerId;
  });

export const rejectIdentity = (context: Context, workerId: string, reason: string) =>
  write(context, 'identity.reject', (tx) => decide(tx, workerId, 'rejected', reason));
