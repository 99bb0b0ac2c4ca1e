import { addMs, type CopyOrder, type Day, epochMs, type PostingInput } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { rolesBeside } from '../postings/event.ts';
import { type Plan, postBatch } from './batch.ts';
import { detailsSchema } from './details.ts';
import { findTwins } from './twins.ts';

export const copySchema = z.object({
  id: z.string(),
  title: z.string(),
  date: z.string(),
  isNew: z.boolean().describe('False if that day already had it.'),
});

/** The deadline stays as far ahead of the start as it was. */
const movedTo = (date: Day, posting: PostingInput): PostingInput => ({
  ...posting,
  date,
  deadline: addMs(posting.deadline, epochMs(date) - epochMs(posting.date)),
});

function refuseAnyError({ errors }: Plan): void {
  const [first] = errors;
  if (!first) return;
  const [{ date }, reason] = first;
  throw refused({ code: 'copy_refused', date, reason });
}

export async function copyPosting(
  context: Context,
  id: string,
  { dates, wholeEvent, draft }: CopyOrder,
) {
  const { db } = context;
  const originals = await db
    .selectFrom('postings')
    .selectAll()
    .where('id', 'in', wholeEvent ? rolesBeside(db, id) : [id])
    .orderBy('id')
    .execute();
  if (originals.length === 0) throw notFound();
  const copies = [...new Set(dates)]
    .toSorted()
    .flatMap((date) => originals.map((original) => movedTo(date, detailsSchema.parse(original))));

  const batchId = await write(context, 'posting.copy', (tx) =>
    postBatch(tx, copies, { draft, vet: refuseAnyError }),
  );
  const stored = await findTwins(db, copies);
  return [...stored.values()].map((copy) => ({ ...copy, isNew: copy.batchId === batchId }));
}
