import type { PostingInput } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { write } from '../../../platform/write.ts';
import { checkDeadlineIsAhead } from './checks.ts';
import { toPostingRow } from './posting-row.ts';

export const createPosting = (
  context: Context,
  { draft, ...posting }: PostingInput & { draft: boolean },
) =>
  write(context, 'posting.create', async (tx) => {
    const id = newId();
    const row = await toPostingRow(tx, posting);
    checkDeadlineIsAhead(row, tx.now);
    await tx.db
      .insertInto('postings')
      .values({ id, publication: draft ? 'draft' : 'open', openedAt: tx.now, ...row })
      .execute();
    return id;
  });
