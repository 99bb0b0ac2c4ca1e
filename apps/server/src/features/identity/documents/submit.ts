import { type DocType, SIDES_NEEDED } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { setIdStatus } from '../../workers/index.ts';
import { lockUnsubmitted } from './lock.ts';
import { uploadedSides } from './photos.ts';

export const submitIdentity = (context: Context<WorkerActor>, docType: DocType) =>
  write(context, 'identity.submit', async (tx) => {
    const workerId = context.actor.id;
    const uploadedFor = await lockUnsubmitted(tx, workerId);
    const uploaded = uploadedFor === docType ? await uploadedSides(tx.db, workerId) : [];
    const sides = SIDES_NEEDED[docType].filter((side) => !uploaded.includes(side));
    if (sides.length > 0) throw refused({ code: 'photos_missing', sides });

    await tx.db
      .updateTable('idDocuments')
      .set({ submittedAt: tx.now, rejectionReason: null })
      .where('workerId', '=', workerId)
      .execute();
    await setIdStatus(tx, workerId, 'pending');
    return workerId;
  });
