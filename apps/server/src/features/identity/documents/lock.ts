import type { DocType } from '@single-shift/rules';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';

/** Locks a worker who may still send photos, and gives the type of ID that they have chosen. */
export async function lockUnsubmitted(tx: Tx, workerId: string): Promise<DocType | undefined> {
  const { idStatus } = await lockWorker(tx, workerId);
  if (idStatus === 'pending') throw refused({ code: 'identity_under_review' });
  if (idStatus === 'verified') throw refused({ code: 'identity_verified' });

  const document = await tx.db
    .selectFrom('idDocuments')
    .select('docType')
    .where('workerId', '=', workerId)
    .executeTakeFirst();
  return document?.docType;
}
