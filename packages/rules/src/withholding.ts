import { addDays, addMonths, type Day } from './japan-time.ts';

/** A row of the National Tax Agency's daily table, column 丙. */
export interface TaxBand {
  fromYen: number;
  taxYen: number;
  /** Yen of tax on each ¥100,000 above `fromYen`: 25.525% is 25,525. */
  excessRate: number;
}

/** The tax on one day's pay from one employer. The bands must be in rising order. */
export function dailyTaxYen(bands: readonly TaxBand[], taxableYen: number): number {
  const band = bands.filter(({ fromYen }) => fromYen <= taxableYen).at(-1);
  if (!band) return 0;
  return band.taxYen + Math.floor(((taxableYen - band.fromYen) * band.excessRate) / 100_000);
}

/**
 * The first day on which the daily table no longer covers work for one employer: two months into
 * the run of work that `day` belongs to (Income Tax Act Enforcement Order, art. 309). A whole
 * month with no work ends a run.
 */
export function dailyTableEnd(workDays: readonly Day[], day: Day): Day {
  const earlierDays = workDays
    .filter((each) => each < day)
    .sort()
    .reverse();
  let runStart = day;
  for (const earlier of earlierDays) {
    if (runStart >= addMonths(addDays(earlier, 1), 1)) break;
    runStart = earlier;
  }
  return addMonths(runStart, 2);
}
