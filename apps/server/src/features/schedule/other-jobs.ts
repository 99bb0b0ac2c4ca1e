import type { OtherJobInput } from '@single-shift/rules';
import { isAnyOf } from '../../platform/db/expressions.ts';
import type { Tx } from '../../platform/write.ts';

/** The worker must be locked. */
export async function storeOtherJob(
  { db }: Tx,
  workerId: string,
  { dates, minutes }: OtherJobInput,
) {
  await db
    .deleteFrom('otherJobs')
    .where('workerId', '=', workerId)
    .where(isAnyOf('date', dates))
    .execute();
  if (minutes === 0) return;
  const days = [...new Set(dates)].map((date) => ({ workerId, date, paidMinutes: minutes }));
  await db.insertInto('otherJobs').values(days).execute();
}
