import { SLOT_TAKING_STATUSES, TIME_HOLDING_STATUSES } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Tx } from '../../../platform/write.ts';
import { releaseTimes } from '../../schedule/index.ts';

/** Removes them with their terms, hours and messages. Their pay must be gone, and their workers locked. */
export async function forgetApplications(tx: Tx, ids: string[]): Promise<void> {
  const gone = await tx.db
    .deleteFrom('applications')
    .where(isAnyOf('id', ids))
    .returning(['workerId', 'postingId as subjectId', 'status'])
    .execute();
  const having = (statuses: readonly string[]) =>
    gone.filter(({ status }) => statuses.includes(status));

  await releaseTimes(tx, having(TIME_HOLDING_STATUSES));
  const postingIds = having(SLOT_TAKING_STATUSES).map(({ subjectId }) => subjectId);
  await sql`
    update postings set filled = filled - freed.count
    from (select id, count(*) from unnest(${postingIds}::uuid[]) id group by id) freed
    where postings.id = freed.id`.execute(tx.db);
}
