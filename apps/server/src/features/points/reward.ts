import { cappedReward, type Day, dayOf, sumOf } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables.ts';
import type { Tx } from '../../platform/write.ts';
import { postPoints } from './ledger.ts';

/** Refunds and staff's adjustments are not among them, and do not count toward the cap. */
export const rewardsOn = (db: Db, workerId: string, day: Day) =>
  db
    .selectFrom('pointEntries')
    .select(['refId', 'delta'])
    .where((entry) => entry.and({ workerId, day }))
    .where(sql<boolean>`source in ('video', 'quiz')`)
    .execute();

/** Credits as much as the daily cap leaves room for. The points must be locked. */
export async function reward(
  tx: Tx,
  workerId: string,
  source: 'video' | 'quiz',
  { id, points }: { id: string; points: number },
): Promise<void> {
  const earned = sumOf(await rewardsOn(tx.db, workerId, dayOf(tx.now)), (entry) => entry.delta);
  const delta = cappedReward(points, earned);
  if (delta > 0) await postPoints(tx, { workerId, delta, source, refId: id, reason: null });
}
