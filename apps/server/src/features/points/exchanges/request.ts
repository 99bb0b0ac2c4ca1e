import type { Context, WorkerActor } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { write } from '../../../platform/write.ts';
import { lockOwnPoints, postPoints } from '../ledger.ts';

export const requestExchange = (context: Context<WorkerActor>, points: number) =>
  write(context, 'exchange.request', async (tx) => {
    const [id, workerId] = [newId(), context.actor.id];
    await lockOwnPoints(tx, workerId);
    await postPoints(tx, { workerId, delta: -points, source: 'exchange', refId: id, reason: null });
    await tx.db
      .insertInto('exchanges')
      .values({ id, workerId, points, faceYen: points, status: 'pending', createdAt: tx.now })
      .execute();
    return id;
  });
