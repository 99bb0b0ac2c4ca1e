import type { PostingInput } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { revisePostings } from '../applications/revise.ts';
import { toPostingRow } from './posting-row.ts';
import { readPosting } from './view.ts';

export const editPosting = (
  context: Context,
  id: string,
  { version, ...posting }: PostingInput & { version: number },
) =>
  write(context, 'posting.edit', async (tx) => {
    await revisePostings(tx, [id], async () => {
      const before = await readPosting(tx.db, id);
      if (before.version !== version) throw refused({ code: 'edited_elsewhere' });
      if (before.status !== 'draft' && before.startsAt <= tx.now) {
        throw refused({ code: 'shift_already_started' });
      }
      if (posting.slots < before.filled) {
        throw refused({ code: 'slots_below_filled', filled: before.filled });
      }
      const row = await toPostingRow(tx, posting, before.deadline);
      await tx.db
        .updateTable('postings')
        .set({ ...row, overtakenByYen: null })
        .where('id', '=', id)
        .execute();
    });
    return id;
  });
