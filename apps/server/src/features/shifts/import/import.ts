import { IMPORT_LIMITS } from '@single-shift/rules';
import { describeInputError } from '@single-shift/words';
import type { Context } from '../../../platform/context.ts';
import { failed, invalidField } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { type Plan, planBatch, postBatch } from '../bulk/batch.ts';
import { findTwins } from '../bulk/twins.ts';
import { readInThread } from './file/thread.ts';
import { describeRows, errorsOf } from './report.ts';
import { readRows } from './rows.ts';
import { findTable, type Hints } from './table.ts';

async function readFile(context: Context, bytes: Uint8Array, hints: Hints) {
  const reading = await readInThread({ bytes, limits: IMPORT_LIMITS });
  if ('problem' in reading) throw invalidField('file', reading.problem);
  const table = findTable(reading.sheets, hints, context.language);
  // With a column missing, every row would only repeat that.
  const rows = table.errors.length > 0 ? [] : await readRows(context, table);
  return { table, rows, postings: rows.flatMap(({ read }) => read?.posting ?? []) };
}

export async function previewImport(context: Context, bytes: Uint8Array, hints: Hints) {
  const { table, rows, postings } = await readFile(context, bytes, hints);
  const plan = await planBatch(context, postings);
  const { errors, errorCount } = errorsOf(table, rows, plan);
  return {
    ...table,
    rows: await describeRows(rows, plan.twins),
    errors: errors.map((error) => ({
      ...error,
      message: describeInputError(error, context.language),
    })),
    errorCount,
  };
}

/** Makes every posting of a file that is not yet there or, if any row has an error, none. */
export async function importPostings(
  context: Context,
  bytes: Uint8Array,
  { draft, ...hints }: Hints & { draft: boolean },
) {
  const { table, rows, postings } = await readFile(context, bytes, hints);
  function vet(plan: Plan): void {
    const { errors, errorCount } = errorsOf(table, rows, plan);
    if (errorCount > 0) throw failed({ code: 'import_refused', errorCount }, errors);
  }
  const batchId = await write(context, 'posting.import', (tx) =>
    postBatch(tx, postings, { draft, vet }),
  );
  const stored = await findTwins(context.db, postings);
  return { ...table, rows: await describeRows(rows, stored, batchId), errors: [], errorCount: 0 };
}
