import { type Day, payableEntries, sumOf } from '@single-shift/rules';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables.ts';
import { openEntries } from '../earnings/open-entries.ts';
import { taxLinesFor } from '../tax/lines.ts';

export const amountsSchema = z.object({
  amountYen: z.int().describe('The approved sum.'),
  taxYen: z.int(),
  feeYen: z.int(),
  netYen: z.int().describe('What the worker receives.'),
});

export const unpaidEntries = async (db: Db, workerId: string) =>
  payableEntries(await openEntries(db).where('workerId', '=', workerId).execute());

type Entries = Awaited<ReturnType<typeof unpaidEntries>>;

interface Terms {
  expectedOn: Day;
  feeYen: number;
}

export type Quote = Awaited<ReturnType<typeof quote>>;

/** What paying these entries would come to, for each of their workers. Previews and payouts both come from here. */
export async function quoteEach(db: Db, allEntries: Entries, { expectedOn, feeYen }: Terms) {
  const entriesOf = Map.groupBy(allEntries, (entry) => entry.workerId);
  const taxLinesOf = Map.groupBy(
    await taxLinesFor(db, allEntries, expectedOn),
    (line) => line.workerId,
  );
  return (workerId: string) => {
    const entries = entriesOf.get(workerId) ?? [];
    const taxLines = (taxLinesOf.get(workerId) ?? []).map(({ workerId: _theirs, ...line }) => line);
    const amountYen = sumOf(entries, (entry) => entry.amountYen);
    const taxYen = sumOf(taxLines, (line) => line.taxYen ?? 0);
    return {
      entries,
      taxLines,
      expectedOn,
      amountYen,
      taxYen,
      feeYen,
      netYen: amountYen - taxYen - feeYen,
    };
  };
}

export const quote = async (db: Db, workerId: string, entries: Entries, terms: Terms) =>
  (await quoteEach(db, entries, terms))(workerId);
