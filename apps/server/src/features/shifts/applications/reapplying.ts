import { sql } from 'kysely';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';

/**
 * For a query over `applications`. A coordinator's no stands, and nobody is both compensated and
 * paid for one shift. After a withdrawal or an expiry the worker may try again.
 */
export const barsApplyingAgain = sql<boolean>`(
  end_cause = 'agency' or applications.status = 'cancelled' and end_cause = 'employer')`;

/** Staff may book someone whom they had declined. */
export async function checkNotDeclined(
  { db, actor }: Tx,
  workerId: string,
  postingId: string,
): Promise<void> {
  const bars = await db
    .selectFrom('applications')
    .select('status')
    .where((application) => application.and({ workerId, postingId }))
    .where(barsApplyingAgain)
    .execute();
  if (bars.some(({ status }) => status === 'cancelled'))
    throw refused({ code: 'already_compensated' });
  if (bars.length > 0 && actor.kind === 'worker') throw refused({ code: 'already_declined' });
}
