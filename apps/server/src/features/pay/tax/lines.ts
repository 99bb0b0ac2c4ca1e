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
  applicationId: string;
  amountYen: number;
  transportYen: number;
}

const unitOf = ({ employerId, workDate }: TaxUnit): string => `${employerId} ${workDate}`;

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

const linesAlreadyPaid = (db: Db, workerId: string, entries: Entry[]) =>
  db
    .selectFrom('payoutTaxes')
    .innerJoin('payouts', 'payouts.id', 'payoutId')
    .selectAll('payoutTaxes')
    .where('workerId', '=', workerId)
    .where('status', '<>', 'failed')
    .where(
      isAnyOf(
        'workDate',
        entries.map((entry) => entry.workDate),
      ),
    )
    .execute();

/** The tax on all that will then have been paid for each day, less what was withheld before. */
export async function taxLinesFor(
  db: Db,
  workerId: string,
  entries: Entry[],
  paidOn: Day,
): Promise<TaxLine[]> {
  if (entries.length === 0) return [];
  const [bands, paid, workDays] = await Promise.all([
    bandsOn(db, paidOn),
    linesAlreadyPaid(db, workerId, entries),
    workDaysFor(
      db,
      workerId,
      entries.map((entry) => entry.employerId),
    ),
  ]);
  const paidByUnit = Map.groupBy(paid, unitOf);
  const daysByEmployer = Map.groupBy(workDays, (work) => work.employerId);
  const entriesByUnit = Map.groupBy(entries, unitOf);
  const lastOfEachUnit = new Map(entries.map((entry) => [unitOf(entry), entry]));

  return [...lastOfEachUnit].map(([unit, { employerId, workDate, applicationId }]) => {
    const before = paidByUnit.get(unit) ?? [];
    const taxableYen = sumOf(
      entriesByUnit.get(unit) ?? [],
      (entry) => entry.amountYen - entry.transportYen,
    );
    const dayTaxYen = dailyTaxYen(bands, taxableYen + sumOf(before, (line) => line.taxableYen));

    const days = (daysByEmployer.get(employerId) ?? []).map((work) => work.workDate);
    const tableApplies = bands.length > 0 && workDate < dailyTableEnd(days, workDate);
    const taxYen = tableApplies ? dayTaxYen - sumOf(before, (line) => line.taxYen ?? 0) : null;
    return { employerId, workDate, applicationId, taxableYen, taxYen };
  });
}
