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

export type Quote = Awaited<ReturnType<typeof quote>>;

/** What paying these entries would come to. The preview and the payout both come from here. */
export async function quote(
  db: Db,
  workerId: string,
  entries: Entries,
  { expectedOn, feeYen }: { expectedOn: Day; feeYen: number },
) {
  const taxLines = await taxLinesFor(db, workerId, entries, expectedOn);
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
}
