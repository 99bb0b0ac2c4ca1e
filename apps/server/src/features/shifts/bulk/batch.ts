import type { InputError, PostingInput } from '@single-shift/rules';
import { newId } from '../../../platform/ids.ts';
import { inTurns } from '../../../platform/in-turns.ts';
import type { Tx } from '../../../platform/write.ts';
import { sql } from 'kysely';
import { insertPostings } from '../postings/create.ts';
import { type CheckedPosting, postingChecker } from '../postings/posting-row.ts';
import { findTwins, identityOf } from './twins.ts';

/** Sorts postings into those already there, those that may be made and those that may not. */
export async function planBatch(source: Pick<Tx, 'db' | 'now'>, postings: PostingInput[]) {
  const twins = await findTwins(source.db, postings);
  const check = await postingChecker(
    source,
    postings.map(({ venueId }) => venueId),
  );
  const fresh: CheckedPosting[] = [];
  const errors = new Map<PostingInput, InputError>();
  for await (const some of inTurns(postings.filter((posting) => !twins.has(posting)))) {
    for (const posting of some) {
      const { row, error } = check(posting);
      if (error) errors.set(posting, error);
      else fresh.push(row);
    }
  }
  return { twins, fresh, errors };
}

export type Plan = Awaited<ReturnType<typeof planBatch>>;

/** Makes those that are not yet there, unless `vet` throws, and gives the batch's id. */
export async function postBatch(
  tx: Tx,
  postings: PostingInput[],
  { draft, vet }: { draft: boolean; vet: (plan: Plan) => void },
): Promise<string> {
  // One at a time, or two coordinators with the same file would each find no twins.
  await sql`select pg_advisory_xact_lock(hashtextextended('posting batch', 0))`.execute(tx.db);
  const plan = await planBatch(tx, postings);
  vet(plan);
  const batchId = newId();
  for await (const some of inTurns(plan.fresh)) {
    const rows = some.map((row) => ({
      ...row,
      id: newId(),
      batchId,
      firstIdentity: identityOf(row),
    }));
    await insertPostings(tx, rows, { draft });
  }
  return batchId;
}
