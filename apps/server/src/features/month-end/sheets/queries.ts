import { addMonths, type Day, instantAt, type LedgerSex, PAY_LINES } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { dayInJapan } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { LINE_TOTALS } from '../../ledger/index.ts';
import { withheldYenOf } from '../../pay/index.ts';

export const isInMonth = (day: Expression<Day>, month: Day) =>
  sql<boolean>`${day} >= ${month} and ${day} < ${addMonths(month, 1)}`;

/** For a query over paid `payouts`. A file is marked paid after the day on which its money moved. */
export const paidOn = sql<Day>`case when bank_file_id is null
  then ${dayInJapan('settledAt')} else expected_on end`;

/** Labour Standards Regulation, art. 54, makes the ledger state it. */
export const ledgerSexOf = (workerId: Expression<string>) =>
  sql<LedgerSex | null>`coalesce(
    (select sex from ledger_sexes where ledger_sexes.worker_id = ${workerId}),
    (select nullif(gender, 'other') from workers profile where profile.id = ${workerId}))`;

const total = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)::bigint`;

/** One row for each shift of the month that earned anything, with its hours if it has any. */
function shiftsOf(db: Db, month: Day) {
  const earned = db
    .selectFrom('earningEntries')
    .select([
      'applicationId',
      'workerId',
      'employerId',
      'workDate',
      ...LINE_TOTALS,
      total('amountYen').as('amountYen'),
    ])
    .select(sql<string>`(array_agg(worker_name order by id desc))[1]`.as('workerName'))
    .where(isInMonth(sql.ref('workDate'), month))
    .groupBy(['applicationId', 'workerId', 'employerId', 'workDate'])
    .having(total('amountYen'), '<>', 0);
  return db
    .selectFrom(earned.as('earned'))
    .innerJoin('employers', 'employers.id', 'earned.employerId')
    .leftJoin('attendances', 'attendances.applicationId', 'earned.applicationId');
}

const withVenues = (db: Db, month: Day) =>
  shiftsOf(db, month)
    .innerJoin('applications', 'applications.id', 'earned.applicationId')
    .innerJoin('postings', 'postings.id', 'postingId')
    .innerJoin('venues', 'venues.id', 'venueId');

const withheld = sql<number>`coalesce(sum(${withheldYenOf(sql.ref('earned.applicationId'))}), 0)::bigint`;

const PAY_TOTALS = [...PAY_LINES, 'amountYen' as const].map((line) =>
  total(`earned.${line}`).as(line),
);

/** Each employer keeps its own ledger, so a worker has a row for each. */
export const wageLedgerRows = (db: Db, month: Day) =>
  shiftsOf(db, month)
    .select([
      'employers.name as employerName',
      'earned.workerId',
      sql<string>`max(worker_name)`.as('workerName'),
    ])
    .select([
      ledgerSexOf(sql.ref('earned.workerId')).as('sex'),
      sql<number>`count(distinct attendances.work_date)`.as('workDays'),
      total('workedMinutes').as('workedMinutes'),
      total('overtimeMinutes').as('overtimeMinutes'),
      total('nightMinutes').as('nightMinutes'),
      ...PAY_TOTALS,
      withheld.as('taxYen'),
    ])
    .groupBy(['employers.id', 'earned.workerId'])
    .orderBy('employers.name')
    .orderBy('earned.workerId');

export const attendanceRows = (db: Db, month: Day) =>
  withVenues(db, month)
    .select([
      'earned.workDate',
      'employers.name as employerName',
      'venues.name as venueName',
      'title',
      'earned.workerId',
      'workerName',
    ])
    .select([
      'checkIn',
      'checkOut',
      'attendances.breakMinutes',
      'workedMinutes',
      'overtimeMinutes',
      'nightMinutes',
      'earned.amountYen',
    ])
    .orderBy('earned.workDate')
    .orderBy('venues.id');

export const venueRows = (db: Db, month: Day) =>
  withVenues(db, month)
    .select([
      'employers.name as employerName',
      'venues.name as venueName',
      sql<number>`count(check_in)`.as('shifts'),
    ])
    .select([total('workedMinutes').as('workedMinutes'), ...PAY_TOTALS])
    .groupBy(['employers.id', 'venues.id'])
    .orderBy('employers.name')
    .orderBy('venues.name');

/** Tax is remitted by the month in which the wage was paid, whenever it was earned. */
export const taxRows = (db: Db, month: Day) =>
  db
    .selectFrom('payouts')
    .innerJoin('payoutTaxes as line', 'payoutId', 'payouts.id')
    .innerJoin('employers', 'employers.id', 'employerId')
    .select([
      'employers.name as employerName',
      'workerId',
      sql<string>`max(worker_name)`.as('workerName'),
      paidOn.as('paidOn'),
    ])
    .select([total('taxableYen').as('taxableYen'), total('line.taxYen').as('taxYen')])
    .where('status', '=', 'paid')
    .where('settledAt', '>=', instantAt(month))
    .where(isInMonth(paidOn, month))
    .groupBy(['employers.id', 'workerId', 'paidOn'])
    .orderBy('employers.name')
    .orderBy('paidOn');
