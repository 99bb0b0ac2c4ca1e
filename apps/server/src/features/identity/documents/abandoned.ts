import { addMs, DAY_MS, UNSUBMITTED_PHOTO_DAYS } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';
import { discardPhotos } from './photos.ts';

const abandoned = ({ db, now }: Pick<Tx, 'db' | 'now'>) =>
  db
    .selectFrom('idPhotos')
    .innerJoin('idDocuments', 'idDocuments.workerId', 'idPhotos.workerId')
    .innerJoin('storedFiles', 'storedFiles.fileId', 'idPhotos.fileId')
    .select('idPhotos.workerId')
    .where('submittedAt', 'is', null)
    .groupBy('idPhotos.workerId')
    .having(
      ({ fn }) => fn.max('storedFiles.createdAt'),
      '<=',
      addMs(now, -UNSUBMITTED_PHOTO_DAYS * DAY_MS),
    );

/** Nobody will ever review photos that were uploaded and not submitted. */
export async function discardAbandonedUploads(context: Context): Promise<void> {
  for (const { workerId } of await abandoned(context).execute()) {
    await write(context, 'identity.abandon', async (tx) => {
      await lockWorker(tx, workerId);
      const still = await abandoned(tx)
        .where('idPhotos.workerId', '=', workerId)
        .executeTakeFirst();
      if (still) await discardPhotos(tx, { workerId });
      return workerId;
    });
  }
}
