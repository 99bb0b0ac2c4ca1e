import type { VideoInput } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { discardFiles, storeFile } from '../../../platform/files.ts';
import { write } from '../../../platform/write.ts';
import { playableSeconds } from './inspect.ts';
import { readVideo } from './view.ts';

export async function uploadVideo(context: Context, video: VideoInput, file: Buffer) {
  const durationSec = await playableSeconds(file);
  return storeFile(context, 'video.upload', { bytes: file, sealed: false }, async ({ db }, id) => {
    await db
      .insertInto('videos')
      .values({ id, ...video, durationSec, byteSize: file.length })
      .execute();
  });
}

/** What it has earned stays earned. Its file is deleted. */
export const retireVideo = (context: Context, id: string) =>
  write(context, 'video.retire', async (tx) => {
    await readVideo(tx.db, id);
    await tx.db.updateTable('videos').set({ retired: true }).where('id', '=', id).execute();
    await discardFiles(tx, [id]);
    return id;
  });
