import type { Tx } from '../../platform/write.ts';

/** The account must be locked. */
export async function erasePoints({ db }: Tx, workerId: string): Promise<void> {
  await db.deleteFrom('pointEntries').where('workerId', '=', workerId).execute();
  await db.deleteFrom('pointBalances').where('workerId', '=', workerId).execute();
  await db
    .updateTable('exchanges')
    .set({ workerId: null, sealedCode: null, failureReason: null })
    .where('workerId', '=', workerId)
    .execute();
}
