import { type PostingInput, spanOf } from '@single-shift/rules';
import { invalidField } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { checkMinimumWage, checkStartIsAhead } from './checks.ts';

/** The columns for a posting that may be saved. */
export async function toPostingRow(tx: Tx, posting: PostingInput) {
  const { prefecture } = await tx.db
    .selectFrom('venues')
    .select('prefecture')
    .where('id', '=', posting.venueId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => invalidField('venueId', { code: 'unknown' }));
  const row = { ...posting, prefecture, startsAt: spanOf(posting).startsAt };
  checkStartIsAhead(row, tx.now);
  await checkMinimumWage(tx, row);
  return row;
}
