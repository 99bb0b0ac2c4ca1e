import { type Day, fullName, PAY_LINES, type RecordedTimes } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import { newId } from '../../platform/ids.ts';
import type { Tx } from '../../platform/write.ts';
import type { Worker } from '../workers/index.ts';

export const payLinesSchema = z.object({
  baseYen: z.int(),
  nightYen: z.int(),
  overtimeYen: z.int(),
  extraYen: z.int(),
  compensationYen: z.int(),
  transportYen: z.int(),
});
export type PayLines = z.output<typeof payLinesSchema>;

const linesFrom = (yenOf: (line: keyof PayLines) => number): PayLines =>
  payLinesSchema.parse(Object.fromEntries(PAY_LINES.map((line) => [line, yenOf(line)])));

export const NO_PAY = linesFrom(() => 0);

export const ENTRY_KINDS = ['approval', 'correction', 'reversal', 'compensation'] as const;

/** What work an entry pays for, and why it was made. */
export interface EntryHeading extends Partial<RecordedTimes> {
  kind: (typeof ENTRY_KINDS)[number];
  applicationId: string;

  employerId: string;
  workDate: Day;
  dailyPayOk: boolean;
  reason: string | null;
}

/** For a query over entries: the total of each line. */
export const LINE_TOTALS = PAY_LINES.map((line) =>
  sql<number>`coalesce(sum(${sql.ref(line)}), 0)`.as(line),
);

export const postedPay = ({ db }: Tx, applicationId: string): Promise<PayLines> =>
  db
    .selectFrom('earningEntries')
    .select(LINE_TOTALS)
    .where('applicationId', '=', applicationId)
    .executeTakeFirstOrThrow();

export const isSamePay = (a: PayLines, b: PayLines): boolean =>
  PAY_LINES.every((line) => a[line] === b[line]);

/**
 * Brings a shift's pay to `due`. Entries never change, so this adds one for the difference, and
 * returns its amount. The worker must be locked.
 */
export async function postDifference(
  tx: Tx,
  worker: Worker,
  heading: EntryHeading,
  due: PayLines,
): Promise<number> {
  const posted = await postedPay(tx, heading.applicationId);
  const { amountYen } = await tx.db
    .insertInto('earningEntries')
    .values({
      id: newId(),
      ...heading,
      workerId: worker.id,
      workerName: await nameOnRecord(tx, worker),
      ...linesFrom((line) => due[line] - posted[line]),
      createdAt: tx.now,
    })
    .returning('amountYen')
    .executeTakeFirstOrThrow();
  return amountYen;
}

/** The sum of an application's entries, or null while it has none. */
export const approvedYenOf = (applicationId: Expression<string>) =>
  sql<
    number | null
  >`(select sum(amount_yen) from earning_entries where application_id = ${applicationId})`;

/** The name for a new wage record. After a deletion, only the earlier records still know it. */
export async function nameOnRecord({ db }: Tx, worker: Worker): Promise<string> {
  if (!worker.deleted) return fullName(worker);
  const latest = await db
    .selectFrom('earningEntries')
    .select('workerName')
    .where('workerId', '=', worker.id)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return latest?.workerName ?? fullName(worker);
}
