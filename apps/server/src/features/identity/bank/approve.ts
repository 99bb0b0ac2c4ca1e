import type { Tx } from '../../../platform/write.ts';

export async function approveAccount(
  { db }: Tx,
  which: { id: string } | { workerId: string; isCurrent: true },
): Promise<void> {
  await db
    .updateTable('bankAccounts')
    .set({ needsApproval: false })
    .where((account) => account.and(which))
    .execute();
}
