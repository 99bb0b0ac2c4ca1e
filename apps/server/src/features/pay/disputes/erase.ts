import { sql } from 'kysely';
import type { Tx } from '../../../platform/write.ts';
import { applicationIdsOf } from '../../shifts/index.ts';

/** The times that were claimed belong to the wage record. What was typed about them does not. */
export async function eraseDisputeWords({ db }: Tx, workerId: string): Promise<void> {
  const own = applicationIdsOf(db, workerId);
  await db
    .updateTable('hourDisputes')
    .set({ reason: '', answer: sql`left(answer, 0)` })
    .where('applicationId', 'in', own)
    .execute();
}
