import { type DocType, type PhotoSide, SIDES_NEEDED } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { storeFile } from '../../../platform/files.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { cleanPhoto } from './clean-photo.ts';
import { lockUnsubmitted } from './lock.ts';
import { discardPhotos } from './photos.ts';

/** Choosing the same type again keeps what has arrived, so an interrupted upload can go on. */
export const startUpload = (context: Context<WorkerActor>, docType: DocType) =>
  write(context, 'identity.start_upload', async (tx) => {
    const workerId = context.actor.id;
    if ((await lockUnsubmitted(tx, workerId)) !== docType) await discardPhotos(tx, { workerId });
    await tx.db
      .insertInto('idDocuments')
      .values({ workerId, docType })
      .onConflict((conflict) => conflict.column('workerId').doUpdateSet({ docType }))
      .execute();
    return workerId;
  });

async function checkSideIsWanted(tx: Tx, workerId: string, side: PhotoSide): Promise<string> {
  const docType = await lockUnsubmitted(tx, workerId);
  if (!docType) throw refused({ code: 'upload_not_started' });
  if (!SIDES_NEEDED[docType].includes(side)) throw refused({ code: 'side_not_collected' });
  return workerId;
}

export async function uploadPhoto(
  context: Context<WorkerActor>,
  workerId: string,
  side: PhotoSide,
  upload: Buffer,
) {
  if (workerId !== context.actor.id) throw notFound();
  // Asked first too, so that a photo which we must not hold never touches the disk.
  await write(context, 'identity.upload', (tx) => checkSideIsWanted(tx, workerId, side));

  const photo = { bytes: await cleanPhoto(upload), sealed: true };
  await storeFile(context, 'identity.upload', photo, async (tx, fileId) => {
    await checkSideIsWanted(tx, workerId, side);
    await discardPhotos(tx, { workerId, side });
    await tx.db.insertInto('idPhotos').values({ workerId, side, fileId }).execute();
  });
}
