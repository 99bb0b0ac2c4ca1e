import { addMs, dayOf } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockOwnPoints } from '../ledger.ts';
import { reward } from '../reward.ts';
import { readOfferedVideo } from './view.ts';

export const startVideo = (context: Context<WorkerActor>, videoId: string) =>
  write(context, 'video.start', async (tx) => {
    const workerId = context.actor.id;
    await lockOwnPoints(tx, workerId);
    await readOfferedVideo(tx.db, videoId);
    const play = { startedAt: tx.now };
    await tx.db
      .insertInto('videoPlays')
      .values({ workerId, videoId, ...play })
      .onConflict((conflict) => conflict.columns(['workerId', 'videoId']).doUpdateSet(play))
      .execute();
    return videoId;
  });

/** The server's own clock says whether the video can have been watched. The app is not asked. */
export const completeVideo = (context: Context<WorkerActor>, videoId: string) =>
  write(context, 'video.complete', async (tx) => {
    const { db, now } = tx;
    const own = { workerId: context.actor.id, videoId };
    await lockOwnPoints(tx, own.workerId);
    const video = await readOfferedVideo(db, videoId);
    const play = await db
      .selectFrom('videoPlays')
      .selectAll()
      .where((row) => row.and(own))
      .executeTakeFirst();
    // Android can report one ending twice.
    const isRepeat = play?.watchedOn === dayOf(now);
    const isWatched = play?.startedAt && now >= addMs(play.startedAt, video.durationSec * 1000);
    if (!isWatched && !isRepeat) throw refused({ code: 'video_not_watched' });

    await db
      .updateTable('videoPlays')
      .set({ startedAt: null, watchedOn: dayOf(now) })
      .where((row) => row.and(own))
      .execute();
    if (!isRepeat) await reward(tx, own.workerId, 'video', video);
    return videoId;
  });
