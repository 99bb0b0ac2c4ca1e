import type { Tx } from '../../../platform/write.ts';

/** A wage record says what was paid and when. It need not say where to. */
export async function forgetPayoutAccounts({ db }: Tx, workerId: string): Promise<void> {
  await db
    .updateTable('payouts')
    .set({ bankAccountId: null })
    .where('workerId', '=', workerId)
    .execute();
}
