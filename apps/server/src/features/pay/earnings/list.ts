import { atLeastMinimum, CATEGORIES, dayOf, nextPayday, payableEntries } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { attach } from '../../../platform/db/attach.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { KEY, type Order, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { readAgency } from '../../agency/index.ts';
import { currentTermsOf, minimumWageOn } from '../../shifts/index.ts';
import { disputeSchema, disputesOf } from '../disputes/view.ts';
import { taxLinesFor } from '../tax/lines.ts';
import { openEntries } from './open-entries.ts';
import { payslipSchema, readPayslips } from './payslips.ts';

export const earningSchema = payslipSchema
  .extend({
    shift: z.object({
      postingId: z.string(),
      category: z.enum(CATEGORIES),
      title: z.string(),
      venueName: z.string(),
      employerName: z.string(),
      hourlyYen: z.int(),
      dailyWageYen: z.int().nullable(),
    }),
    dispute: disputeSchema.nullable().describe('The latest.'),
    expectedTaxYen: z
      .int()
      .nullable()
      .describe('On what is unpaid, if it were paid today. Null when payroll must work it out.'),
    payday: z.string().nullable().describe('When what is unpaid is due without asking.'),
  })
  .meta({ id: 'Earning' });

const LATEST_FIRST: Order<{ workDate: string; applicationId: string }> = {
  direction: 'desc',
  keys: [
    { column: sql.ref('workDate'), type: KEY.day, of: (row) => row.workDate },
    { column: sql.ref('applicationId'), type: KEY.id, of: (row) => row.applicationId },
  ],
};

const shiftsWithEntries = (db: Db, workerId: string) =>
  db
    .selectFrom('earningEntries')
    .select(['workDate', 'applicationId'])
    .distinct()
    .where('workerId', '=', workerId);

async function readShifts(db: Db, applicationIds: string[]) {
  const shifts = await db
    .selectFrom('applications')
    .innerJoin('postings', 'postings.id', 'postingId')
    .select(['applications.id', 'postingId', 'category'])
    .select((row) => currentTermsOf(row.ref('applications.id')).as('terms'))
    .select((row) =>
      minimumWageOn(row.ref('postings.prefecture'), row.ref('postings.date')).as('minimumYen'),
    )
    .where(isAnyOf('applications.id', applicationIds))
    .execute();
  return shifts.map(({ terms, minimumYen, ...shift }) => ({
    ...atLeastMinimum(terms, minimumYen),
    ...shift,
  }));
}

async function toEarnings(
  { db, now }: Context,
  workerId: string,
  shifts: { applicationId: string }[],
) {
  const ids = shifts.map((shift) => shift.applicationId);
  const today = dayOf(now);
  const [disputes, payslips, open, { paydayOfMonth }] = await Promise.all([
    disputesOf(db, ids),
    readPayslips(db, ids),
    openEntries(db).where('workerId', '=', workerId).execute(),
    readAgency(db),
  ]);
  const taxLines = await taxLinesFor(db, payableEntries(open), today);

  const earnings = payslips
    .toSorted((a, b) => ids.indexOf(a.applicationId) - ids.indexOf(b.applicationId))
    .map((payslip) => {
      const taxLine = taxLines.find((line) => line.applicationId === payslip.applicationId);
      const payday =
        payslip.unpaidYen > 0 ? nextPayday(payslip.workDate, today, paydayOfMonth) : null;
      const dispute =
        disputes.findLast(({ applicationId }) => applicationId === payslip.applicationId) ?? null;
      return { ...payslip, dispute, expectedTaxYen: taxLine ? taxLine.taxYen : 0, payday };
    });
  return attach(
    earnings,
    'shift',
    (earning) => earning.applicationId,
    (wanted) => readShifts(db, wanted),
  );
}

export async function listEarnings(context: Context, workerId: string, request: PageRequest) {
  const page = await readPage(shiftsWithEntries(context.db, workerId), LATEST_FIRST, request);
  return { ...page, items: await toEarnings(context, workerId, page.items) };
}

export async function readEarning(context: Context, workerId: string, applicationId: string) {
  const own = await shiftsWithEntries(context.db, workerId)
    .where('applicationId', '=', applicationId)
    .execute();
  const [earning] = await toEarnings(context, workerId, own);
  if (!earning) throw notFound();
  return earning;
}
