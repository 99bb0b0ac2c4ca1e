import { dailyTableEnd, dailyTaxYen, type Day, sumOf } from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { bandsOn } from './bands.ts';
import { workDaysFor } from './employment.ts';

/** Tax is withheld for each day's work for each employer. */
interface TaxUnit {
  workerId: string;
  employerId: string;
  workDate: Day;
}

export interface TaxLine extends Omit<TaxUnit, 'workerId'> {
  applicationId: string;
  taxableYen: number;
  /** Null when the daily table does not apply, until payroll enters it. */
  taxYen: number | null;
}

interface Entry extends TaxUnit {
  applicationId: string;
  amountYen: number;
  transportYen: number;
}

const jobOf = ({ workerId, employerId }: TaxUnit): string => `${workerId} ${employerId}`;
export const unitOf = (unit: TaxUnit): string => `${jobOf(unit)} ${unit.workDate}`;

const distinct = (units: TaxUnit[], field: keyof TaxUnit) => [
  ...new Set(units.map((unit) => unit[field])),
];

const linesAlreadyPaid = (db: Db, units: TaxUnit[]) =>
  db
    .selectFrom('payoutTaxes')
    .innerJoin('payouts', 'payouts.id', 'payoutId')
    .selectAll('payoutTaxes')
    .select('workerId')
    .where(isAnyOf('workerId', distinct(units, 'workerId')))
    .where('status', '<>', 'failed')
    .where(isAnyOf('workDate', distinct(units, 'workDate')))
    .execute();

/**
 * Gives, for any of these units, the tax on all that is paid for it once `addedYen` more is, less
 * what is already withheld. That is null where the daily table does not apply.
 */
export async function taxStillDue(db: Db, units: TaxUnit[], paidOn: Day) {
  const [bands, paid, workDays] = await Promise.all([
    bandsOn(db, paidOn),
    linesAlreadyPaid(db, units),
    workDaysFor(db, distinct(units, 'workerId'), distinct(units, 'employerId')),
  ]);
  const paidByUnit = Map.groupBy(paid, unitOf);
  const daysByJob = Map.groupBy(workDays, jobOf);

  return (unit: TaxUnit, addedYen: number): number | null => {
    const days = (daysByJob.get(jobOf(unit)) ?? []).map((work) => work.workDate);
    if (bands.length === 0 || unit.workDate >= dailyTableEnd(days, unit.workDate)) return null;
    const before = paidByUnit.get(unitOf(unit)) ?? [];
    const taxYen = dailyTaxYen(bands, addedYen + sumOf(before, (line) => line.taxableYen));
    return taxYen - sumOf(before, (line) => line.taxYen ?? 0);
  };
}

/** What a payout of these entries would withhold, with a line for each unit. */
export async function taxLinesFor(
  db: Db,
  entries: Entry[],
  paidOn: Day,
): Promise<(TaxLine & TaxUnit)[]> {
  if (entries.length === 0) return [];
  const dueOn = await taxStillDue(db, entries, paidOn);
  const entriesByUnit = Map.groupBy(entries, unitOf);
  const lastOfEachUnit = new Map(entries.map((entry) => [unitOf(entry), entry]));

  return [...lastOfEachUnit].map(([unit, last]) => {
    const { workerId, employerId, workDate, applicationId } = last;
    const taxableYen = sumOf(
      entriesByUnit.get(unit) ?? [],
      (entry) => entry.amountYen - entry.transportYen,
    );
    const taxYen = dueOn(last, taxableYen);
    return { workerId, employerId, workDate, applicationId, taxableYen, taxYen };
  });
}
