import { epochMs, type FreeTime, NO_FREE_TIME_SET, spanOf } from '@single-shift/rules';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { write } from '../../platform/write.ts';
import { lockWorker } from '../workers/index.ts';

export const freeTimeSchema = z
  .object({
    weeklyHours: z.array(z.array(z.int())),
    busyBlocks: z.array(z.object({ date: z.string(), startTime: z.string(), endTime: z.string() })),
  })
  .meta({ id: 'FreeTime' });

export const readFreeTime = async (db: Db, workerId: string): Promise<FreeTime> =>
  (await db
    .selectFrom('freeTimes')
    .select(['weeklyHours', 'busyBlocks'])
    .where('workerId', '=', workerId)
    .executeTakeFirst()) ?? NO_FREE_TIME_SET;

export const saveFreeTime = (context: Context<WorkerActor>, freeTime: FreeTime) =>
  write(context, 'free_time.save', async (tx) => {
    const { id: workerId } = await lockWorker(tx, context.actor.id);
    const coming = freeTime.busyBlocks
      .filter((block) => spanOf(block).endsAt > tx.now)
      .toSorted((a, b) => epochMs(spanOf(a).startsAt) - epochMs(spanOf(b).startsAt));
    const row = {
      weeklyHours: JSON.stringify(freeTime.weeklyHours),
      busyBlocks: JSON.stringify(coming),
    };
    await tx.db
      .insertInto('freeTimes')
      .values({ workerId, ...row })
      .onConflict((conflict) => conflict.column('workerId').doUpdateSet(row))
      .execute();
    return workerId;
  });
