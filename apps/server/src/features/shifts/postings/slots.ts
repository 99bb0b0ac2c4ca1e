import { availabilityRefusal } from '@single-shift/rules';
import { notFound, refused } from '../../../platform/problem.ts';
import { StaleRead, type Tx } from '../../../platform/write.ts';
import { type Posting, readPosting } from './view.ts';

/**
 * One conditional statement decides who gets the last slot. It also checks the version, so that
 * nobody gets a slot on times that were edited after their eligibility was judged.
 */
export async function takeSlot({ db, now }: Tx, { id, version }: Posting): Promise<void> {
  const taken = await db
    .updateTable('postings')
    .set((posting) => ({ filled: posting('filled', '+', 1) }))
    .where((posting) => posting.and({ id, version, publication: 'open' }))
    .whereRef('filled', '<', 'slots')
    .returning('id')
    .executeTakeFirst();
  if (taken) return;

  const refusal = availabilityRefusal(await readPosting(db, id), now);
  throw refusal ? refused(refusal) : new StaleRead();
}

export const lockPosting = ({ db }: Tx, id: string) =>
  db
    .selectFrom('postings')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export async function adjustCounts(
  { db }: Tx,
  id: string,
  { filled = 0, inLine = 0, keptForLine = 0 },
): Promise<void> {
  await db
    .updateTable('postings')
    .set((posting) => ({
      filled: posting('filled', '+', filled),
      inLine: posting('inLine', '+', inLine),
      keptForLine: posting('keptForLine', '+', keptForLine),
    }))
    .where('id', '=', id)
    .execute();
}
