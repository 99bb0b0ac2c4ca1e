import type { PointSource } from '@single-shift/rules';
import { newestFirst, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { refused } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';

export interface PointEntry {
  workerId: string;
  delta: number;
  source: PointSource;
  refId: string | null;
  reason: string | null;
}

/** Opens the balance if need be. Either way its row is locked until commit. */
async function lockBalance({ db }: Tx, workerId: string): Promise<number> {
  const { balance } = await db
    .insertInto('pointBalances')
    .values({ workerId, balance: 0 })
    .onConflict((conflict) => conflict.column('workerId').doUpdateSet({ workerId }))
    .returning('balance')
    .executeTakeFirstOrThrow();
  return balance;
}

export async function postPoints(tx: Tx, entry: PointEntry): Promise<void> {
  const { workerId, delta } = entry;
  const balance = await lockBalance(tx, workerId);
  if (balance + delta < 0) throw refused({ code: 'not_enough_points', balance });

  await tx.db
    .updateTable('pointBalances')
    .set({ balance: balance + delta })
    .where('workerId', '=', workerId)
    .execute();
  await tx.db
    .insertInto('pointEntries')
    .values({ id: newId(), ...entry, createdAt: tx.now })
    .execute();
}

export async function readPoints(db: Db, workerId: string, request: PageRequest) {
  const entries = db.selectFrom('pointEntries').selectAll().where('workerId', '=', workerId);
  const [history, account] = await Promise.all([
    readPage(entries, newestFirst('id'), request),
    db
      .selectFrom('pointBalances')
      .select('balance')
      .where('workerId', '=', workerId)
      .executeTakeFirst(),
  ]);
  return { balance: account?.balance ?? 0, ...history };
}
