import { sql } from 'kysely';
import type { Tx } from '../../../platform/write.ts';

/** The times that were claimed belong to the wage record. What was typed about them does not. */
export async function eraseDisputeWords({ db }: Tx, workerId: string): Promise<void> {
  const own = db.selectFrom('applications').select('id').where('workerId', '=', workerId);
  await db
    .updateTable('hourDisputes')
    .set({ reason: '', answer: sql`left(answer, 0)` })
    .where('applicationId', 'in', own)
    .execute();
}
