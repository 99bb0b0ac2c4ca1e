import { awaitingConsentYen, PAY_STATUSES, payStatusOf, sumOf } from '@single-shift/rules';
import { type Expression, type InferResult, sql } from 'kysely';
import { z } from 'zod';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { ENTRY_KINDS, LINE_TOTALS, payLinesSchema } from '../../ledger/index.ts';
import { entriesWithPayout } from './open-entries.ts';

export const payslipSchema = payLinesSchema
  .extend({
    applicationId: z.string(),
    workDate: z.string(),
    approvedYen: z.int().describe('The sum of the lines, before tax.'),
    withheldYen: z.int().describe('Income tax taken in payouts so far.'),
    payStatus: z.enum(PAY_STATUSES),
    unpaidYen: z.int().describe('In no payout yet. Below 0 when too much was paid.'),
    awaitingConsentYen: z.int().describe('Overpaid, and not recovered unless the worker agrees.'),
    checkIn: z
      .date()
      .nullable()
      .describe('Null, like the other times, after a reversal or a cancellation.'),
    checkOut: z.date().nullable(),
    breakMinutes: z.int().nullable(),
    workedMinutes: z.int().nullable(),
    nightMinutes: z.int().nullable(),
    overtimeMinutes: z.int().nullable(),
    approvedAt: z.date().nullable(),
    entries: z
      .array(
        z.object({
          kind: z.enum(ENTRY_KINDS),
          amountYen: z.int(),
          reason: z.string().nullable(),
          createdAt: z.date(),
        }),
      )
      .describe('The approval and each change since, oldest first.'),
  })
  .meta({ id: 'Payslip' });

type Entry = InferResult<ReturnType<typeof entriesWithPayout>>[number];

function standingOf(entries: Entry[]) {
  const open = entries.filter((entry) => entry.payoutStatus === null);
  const unpaidYen = sumOf(open, (entry) => entry.amountYen);
  return {
    entries,
    approvedYen: sumOf(entries, (entry) => entry.amountYen),
    unpaidYen,
    awaitingConsentYen: awaitingConsentYen(open),
    payStatus: payStatusOf({
      openYen: unpaidYen,
      dailyPayOk: entries.every((entry) => entry.dailyPayOk),
      payoutStatuses: entries.flatMap((entry) => entry.payoutStatus ?? []),
    }),
  };
}

export const withheldYenOf = (applicationId: Expression<string>) => sql<number>`(
  select coalesce(sum(line.tax_yen), 0) from payout_taxes line join payouts on payouts.id = payout_id
  where line.application_id = ${applicationId} and payouts.status <> 'failed')`;

/** An approval that was taken back before any of it was paid leaves no payslip. */
export async function readPayslips(db: Db, applicationIds: string[]) {
  const isWanted = isAnyOf('applicationId', applicationIds);
  const totals = db
    .selectFrom('earningEntries')
    .select(['applicationId', 'workDate', ...LINE_TOTALS])
    .where(isWanted)
    .groupBy(['applicationId', 'workDate']);
  const [shifts, entries] = await Promise.all([
    db
      .selectFrom(totals.as('totals'))
      .leftJoin('attendances', 'attendances.applicationId', 'totals.applicationId')
      .selectAll('totals')
      .select(['checkIn', 'checkOut', 'breakMinutes', 'approvedAt'])
      .select(['workedMinutes', 'nightMinutes', 'overtimeMinutes'])
      .select(withheldYenOf(sql.ref('totals.applicationId')).as('withheldYen'))
      .execute(),
    entriesWithPayout(db).where(isWanted).execute(),
  ]);
  const byShift = Map.groupBy(entries, (entry) => entry.applicationId);
  return shifts
    .map((shift) => ({ ...shift, ...standingOf(byShift.get(shift.applicationId) ?? []) }))
    .filter(
      (payslip) => payslip.approvedYen > 0 || payslip.entries.some((entry) => entry.payoutStatus),
    );
}

export async function readPayslip(db: Db, applicationId: string) {
  const [payslip] = await readPayslips(db, [applicationId]);
  if (!payslip) throw notFound();
  return payslip;
}
