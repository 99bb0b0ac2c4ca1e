import type { PostingInput } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { insertAll } from '../../../platform/db/insert-all.ts';
import { newId } from '../../../platform/ids.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { type CheckedPosting, toPostingRow } from './posting-row.ts';

export const insertPostings = (
  { db, now }: Tx,
  rows: (CheckedPosting & { id: string; batchId?: string; firstIdentity?: string })[],
  { draft }: { draft: boolean },
) =>
  insertAll(
    db,
    'postings',
    rows.map((row) => ({ ...row, publication: draft ? 'draft' : 'open', openedAt: now })),
  );

export const createPosting = (
  context: Context,
  { draft, ...posting }: PostingInput & { draft: boolean },
) =>
  write(context, 'posting.create', async (tx) => {
    const id = newId();
    await insertPostings(tx, [{ id, ...(await toPostingRow(tx, posting)) }], { draft });
    return id;
  });
