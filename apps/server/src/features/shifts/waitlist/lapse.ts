import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { lockWorker } from '../../workers/index.ts';
import { shiftSummary } from '../applications/notice.ts';
import { readPosting } from '../postings/view.ts';
import { giveUpPlace } from './line.ts';

const BATCH_SIZE = 200;

export async function passOnLapsedOffers(context: Context): Promise<void> {
  const lapsed = (db: Db) =>
    db
      .selectFrom('waitlistEntries')
      .select(['workerId', 'postingId'])
      .where('offerExpiresAt', '<=', context.now);
  for (const offer of await lapsed(context.db).limit(BATCH_SIZE).execute()) {
    const { workerId, postingId } = offer;
    await write(context, 'waitlist.lapse', async (tx) => {
      await lockWorker(tx, workerId);
      // It may have been taken, or passed on by another process.
      if (
        !(await lapsed(tx.db)
          .where((entry) => entry.and(offer))
          .executeTakeFirst())
      )
        return postingId;
      await giveUpPlace(tx, workerId, postingId);
      await notify(tx, workerId, {
        type: 'offer',
        postingId,
        shift: shiftSummary(await readPosting(tx.db, postingId)),
        expiresAt: null,
      });
      return postingId;
    });
  }
}
