import type { PhotoSide } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { discardFiles, readSealedFile } from '../../../platform/files.ts';
import { notFound } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';

export async function discardPhotos(
  tx: Tx,
  which: { workerId: string; side?: PhotoSide },
): Promise<void> {
  const photos = await tx.db
    .deleteFrom('idPhotos')
    .where((photo) => photo.and(which))
    .returning('fileId')
    .execute();
  await discardFiles(
    tx,
    photos.map((photo) => photo.fileId),
  );
}

export async function uploadedSides(db: Db, workerId: string): Promise<PhotoSide[]> {
  const photos = await db
    .selectFrom('idPhotos')
    .select('side')
    .where('workerId', '=', workerId)
    .execute();
  return photos.map((photo) => photo.side);
}

/** Staff see only what was submitted, and the view is audited before any byte is read. */
export async function viewPhoto(context: Context, workerId: string, side: PhotoSide) {
  const { fileId } = await context.db
    .selectFrom('idPhotos')
    .innerJoin('idDocuments', 'idDocuments.workerId', 'idPhotos.workerId')
    .select('fileId')
    .where('idPhotos.workerId', '=', workerId)
    .where('side', '=', side)
    .where('submittedAt', 'is not', null)
    .executeTakeFirstOrThrow(notFound);
  await write(context, 'identity.view_photo', async () => workerId);
  return readSealedFile(context, fileId);
}
