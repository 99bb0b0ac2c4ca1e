import type { PointSource } from '@single-shift/rules';
import type { Db } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { refused } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';
import { readAgency } from '../agency/index.ts';
import { lockAccount } from '../auth/index.ts';

export interface PointEntry {
  workerId: string;
  delta: number;
  source: PointSource;
  refId: string | null;
  reason: string | null;
}

/** Whatever touches a worker's points takes this first, so that such writes run one at a time. */
export async function lockPoints(tx: Tx, workerId: string): Promise<void> {
  await lockAccount(tx, workerId);
  await tx.db
    .insertInto('pointBalances')
    .values({ workerId, balance: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** For what a worker does by themselves, which the agency can switch off. */
export async function lockOwnPoints(tx: Tx, workerId: string): Promise<void> {
  if (!(await readAgency(tx.db)).pointsEnabled) throw refused({ code: 'points_off' });
  await lockPoints(tx, workerId);
}

export async function balanceOf(db: Db, workerId: string): Promise<number> {
  const account = await db
    .selectFrom('pointBalances')
    .select('balance')
    .where('workerId', '=', workerId)
    .executeTakeFirst();
  return account?.balance ?? 0;
}

/** The points must be locked. */
export async function postPoints({ db, now }: Tx, entry: PointEntry): Promise<void> {
  const { workerId, delta } = entry;
  const balance = await balanceOf(db, workerId);
  if (balance + delta < 0) throw refused({ code: 'not_enough_points', balance });
  await db
    .updateTable('pointBalances')
    .set({ balance: balance + delta })
    .where('workerId', '=', workerId)
    .execute();
  await db
    .insertInto('pointEntries')
    .values({ id: newId(), ...entry, createdAt: now })
    .execute();
}
