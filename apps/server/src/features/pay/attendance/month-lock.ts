import { type Day, monthStartOf } from '@single-shift/rules';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';

/** A closed month's hours are what its ledger and its bank file said, until payroll reopens it. */
export async function checkMonthIsOpen({ db }: Tx, workDate: Day): Promise<void> {
  const close = await db
    .selectFrom('monthCloses')
    .select('id')
    .where('month', '=', monthStartOf(workDate))
    .where('status', '<>', 'reopened')
    .executeTakeFirst();
  if (close) throw refused({ code: 'month_closed' });
}
