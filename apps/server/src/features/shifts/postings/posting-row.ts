import { type PostingInput, searchTextOf, spanOf } from '@single-shift/rules';
import { invalidField } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { checkMinimumWage, checkStartIsAhead } from './checks.ts';

/** The columns for a posting that may be saved. */
export async function toPostingRow(tx: Tx, posting: PostingInput) {
  const venue = await tx.db
    .selectFrom('venues')
    .select(['prefecture', 'name', 'nearestStation', 'area'])
    .where('id', '=', posting.venueId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => invalidField('venueId', { code: 'unknown' }));
  const row = {
    ...posting,
    ...spanOf(posting),
    prefecture: venue.prefecture,
    searchText: searchTextOf(posting.title, venue),
  };
  checkStartIsAhead(row, tx.now);
  await checkMinimumWage(tx, row);
  return row;
}
