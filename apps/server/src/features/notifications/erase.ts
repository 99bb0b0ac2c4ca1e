import type { Tx } from '../../platform/write.ts';

export async function eraseRecipient({ db }: Tx, workerId: string, email: string): Promise<void> {
  // The lock keeps a promotion from adding to the inbox while it is emptied.
  await db
    .selectFrom('recipients')
    .select('workerId')
    .where('workerId', '=', workerId)
    .forUpdate()
    .execute();
  for (const table of ['notifications', 'deviceTokens', 'recipients'] as const) {
    await db.deleteFrom(table).where('workerId', '=', workerId).execute();
  }
  await db.deleteFrom('outbox').where('recipient', '=', email).execute();
}
