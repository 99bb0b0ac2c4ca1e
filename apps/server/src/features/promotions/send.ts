import { setTimeout as sleep } from 'node:timers/promises';
import { isQuietHour, type PromotionInput } from '@single-shift/rules';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { write } from '../../platform/write.ts';
import { notifyAll } from '../notifications/index.ts';
import { audienceOf } from './audience.ts';

const BATCH_SIZE = 100;
/** The rest follow in later sweeps, so that stopping the server never waits long. */
const BATCHES_PER_SWEEP = 40;
/** Delivery rests this many times as long as it works, which leaves the database to requests. */
const REST_RATIO = 3;

export const sendPromotion = (context: Context, promotion: PromotionInput) =>
  write(context, 'promotion.send', async ({ db, now }) => {
    const id = newId();
    await db
      .insertInto('promotions')
      .values({ id, ...promotion, createdAt: now })
      .execute();
    return id;
  });

/** The place in the list commits with the notices, so a crash neither skips nor repeats anyone. */
const deliverBatch = (context: Context, promotionId: string) =>
  write(context, 'promotion.deliver', async (tx) => {
    const { lastWorkerId, delivered, finishedAt, prefecture, category } = await tx.db
      .selectFrom('promotions')
      .selectAll()
      .where('id', '=', promotionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (finishedAt) return promotionId;

    let next = audienceOf(tx.db, { prefecture, category }).select('workerId');
    if (lastWorkerId) next = next.where('workerId', '>', lastWorkerId);
    const batch = await next.orderBy('workerId').limit(BATCH_SIZE).execute();
    const workerIds = batch.map((recipient) => recipient.workerId);
    await notifyAll(tx, workerIds, { type: 'promotion', promotionId, prefecture, category });
    await tx.db
      .updateTable('promotions')
      .set({
        lastWorkerId: workerIds.at(-1),
        delivered: delivered + batch.length,
        finishedAt: batch.length < BATCH_SIZE ? tx.now : null,
      })
      .where('id', '=', promotionId)
      .execute();
    return promotionId;
  });

/** What is sent at night waits for the morning. */
export async function deliverPromotions(context: Context): Promise<void> {
  if (isQuietHour(context.now)) return;
  const oldest = context.db
    .selectFrom('promotions')
    .select('id')
    .where('finishedAt', 'is', null)
    .orderBy('id')
    .limit(1);
  for (let turn = 0; turn < BATCHES_PER_SWEEP; turn++) {
    const promotion = await oldest.executeTakeFirst();
    if (!promotion) return;
    const began = performance.now();
    await deliverBatch(context, promotion.id);
    await sleep((performance.now() - began) * REST_RATIO);
  }
}
