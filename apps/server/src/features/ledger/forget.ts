import { taxRecordCutoff } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/db/expressions.ts';
import type { Tx } from '../../platform/write.ts';

/** The database refuses if any of the entries is still within its term, or in a payout. */
export async function forgetEntries({ db, now }: Tx, applicationIds: string[]): Promise<void> {
  await sql`select set_config('ledger.cutoff', ${taxRecordCutoff(now).toISOString()}, true)`.execute(
    db,
  );
  await db.deleteFrom('earningEntries').where(isAnyOf('applicationId', applicationIds)).execute();
}
