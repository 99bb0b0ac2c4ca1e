import { dailyTableEnd, dailyTaxYen, type Day, sumOf } from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { workDaysFor } from './employment.ts';

/** Tax is withheld for each day's work for each employer. */
interface TaxUnit {
  employerId: string;
  workDate: Day;
}

export interface TaxLine extends TaxUnit {
  applicationId: string;
  taxableYen: number;
  /** Null when the daily table does not apply, until payroll enters it. */
  taxYen: number | null;
}

interface Entry extends TaxUnit {
  workerId: string;
  applicationId: string;
  amountYen: number;
  transportYen: number;
}

const jobOf = ({ workerId, employerId }: { workerId: string; employerId: string }): string =>
  `${workerId} ${employerId}`;
const unitOf = (unit: TaxUnit & { workerId: string }): string => `${jobOf(unit)} ${unit.workDate}`;

const distinct = (entries: Entry[], field: 'workerId' | 'employerId' | 'workDate') => [
  ...new Set(entries.map((entry) => entry[field])),
];

const bandsOn = (db: Db, day: Day) =>
  db
    .selectFrom('taxBands')
    .select(['fromYen', 'taxYen', 'excessRate'])
    .where('effectiveFrom', '=', (query) =>
      query
        .selectFrom('taxBands')
        .select((bands) => bands.fn.max('effectiveFrom').as('latest'))
        .where('effectiveFrom', '<=', day),
    )
    .orderBy('fromYen')
    .execute();

const linesAlreadyPaid = (db: Db, entries: Entry[]) =>
  db
    .selectFrom('payoutTaxes')
    .innerJoin('payouts', 'payouts.id', 'payoutId')
    .selectAll('payoutTaxes')
    .select('workerId')
    .where(isAnyOf('workerId', distinct(entries, 'workerId')))
    .where('status', '<>', 'failed')
    .where(isAnyOf('workDate', distinct(entries, 'workDate')))
    .execute();

/** The tax on all that will then have been paid for each day, less what was withheld before. */
export async function taxLinesFor(
  db: Db,
  entries: Entry[],
  paidOn: Day,
): Promise<(TaxLine & { workerId: string })[]> {
  if (entries.length === 0) return [];
  const [bands, paid, workDays] = await Promise.all([
    bandsOn(db, paidOn),
    linesAlreadyPaid(db, entries),
    workDaysFor(db, distinct(entries, 'workerId'), distinct(entries, 'employerId')),
  ]);
  const paidByUnit = Map.groupBy(paid, unitOf);
  const daysByJob = Map.groupBy(workDays, jobOf);
  const entriesByUnit = Map.groupBy(entries, unitOf);
  const lastOfEachUnit = new Map(entries.map((entry) => [unitOf(entry), entry]));

  return [...lastOfEachUnit].map(([unit, last]) => {
    const { workerId, employerId, workDate, applicationId } = last;
    const before = paidByUnit.get(unit) ?? [];
    const taxableYen = sumOf(
      entriesByUnit.get(unit) ?? [],
      (entry) => entry.amountYen - entry.transportYen,
    );
    const dayTaxYen = dailyTaxYen(bands, taxableYen + sumOf(before, (line) => line.taxableYen));

    const days = (daysByJob.get(jobOf(last)) ?? []).map((work) => work.workDate);
    const tableApplies = bands.length > 0 && workDate < dailyTableEnd(days, workDate);
    const taxYen = tableApplies ? dayTaxYen - sumOf(before, (line) => line.taxYen ?? 0) : null;
    return { workerId, employerId, workDate, applicationId, taxableYen, taxYen };
  });
}
