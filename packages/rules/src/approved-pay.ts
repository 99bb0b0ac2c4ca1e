import type { Wage } from './estimated-pay.ts';
import { type Day, monthStartOf, weekStartOf } from './japan-time.ts';
import { nightMinutes, paidMinutes, type Span, spanMinutes, spanOf } from './shift-time.ts';
import { sumOf } from './sum.ts';

/** What was approved before this shift. Those minutes count first toward each threshold. */
export interface EarlierWork {
  dayMinutes: number;
  /** Without the minutes past 8 hours in their own day. */
  weekMinutes: number;
  monthOvertimeMinutes: number;
}

export interface WorkedMinutes {
  workedMinutes: number;
  nightMinutes: number;
  /** Past 8 hours in the day. */
  dailyOvertimeMinutes: number;
  /** Past 8 hours in the day or 40 in the week. */
  overtimeMinutes: number;
}

export interface WorkedPay extends WorkedMinutes {
  baseYen: number;
  nightYen: number;
  overtimeYen: number;
}

/** How many of `added` minutes lie past the threshold, after `earlier` ones. */
const minutesPast = (thresholdHours: number, earlier: number, added: number): number =>
  Math.min(added, Math.max(0, earlier + added - thresholdHours * 60));

/** Labour Standards Act, art. 37: each premium is a quarter of the rate, and they add up. */
export function workedPay(
  wage: Wage,
  work: Span & { breakMinutes: number },
  earlier: EarlierWork,
): WorkedPay {
  const workedMinutes = spanMinutes(work) - work.breakMinutes;
  // The break comes out of daytime first.
  const night = Math.min(nightMinutes(work), workedMinutes);
  const dailyOvertimeMinutes = minutesPast(8, earlier.dayMinutes, workedMinutes);
  const overtimeMinutes =
    dailyOvertimeMinutes +
    minutesPast(40, earlier.weekMinutes, workedMinutes - dailyOvertimeMinutes);
  const longOvertimeMinutes = minutesPast(60, earlier.monthOvertimeMinutes, overtimeMinutes);

  const [yen, perMinutes] =
    wage.dailyWageYen === null ? [wage.hourlyYen, 60] : [wage.dailyWageYen, paidMinutes(wage)];
  const yenFor = (quarterMinutes: number): number =>
    Math.ceil((yen * quarterMinutes) / (4 * perMinutes));

  // Each line is the step between two running totals, so the sum is rounded up only once.
  const base = yenFor(4 * workedMinutes);
  const withNight = yenFor(4 * workedMinutes + night);
  const total = yenFor(4 * workedMinutes + night + overtimeMinutes + longOvertimeMinutes);
  return {
    workedMinutes,
    nightMinutes: night,
    dailyOvertimeMinutes,
    overtimeMinutes,
    baseYen: base,
    nightYen: withNight - base,
    overtimeYen: total - withNight,
  };
}

/** Across all employers, as the Labour Standards Act, art. 38, counts hours. */
export function earlierWorkOn(
  day: Day,
  approved: readonly (WorkedMinutes & { workDate: Day })[],
): EarlierWork {
  const inSame = (periodOf: (day: Day) => Day) =>
    approved.filter((work) => periodOf(work.workDate) === periodOf(day));
  return {
    dayMinutes: sumOf(
      inSame((itself) => itself),
      (work) => work.workedMinutes,
    ),
    weekMinutes: sumOf(
      inSame(weekStartOf),
      (work) => work.workedMinutes - work.dailyOvertimeMinutes,
    ),
    monthOvertimeMinutes: sumOf(inSame(monthStartOf), (work) => work.overtimeMinutes),
  };
}

/** What a posting pays if it is worked as planned, and is the only work of its week. */
export const plannedPay = (posting: Wage & { date: Day }): WorkedPay =>
  workedPay(
    posting,
    { ...spanOf(posting), breakMinutes: posting.breakMinutes },
    earlierWorkOn(posting.date, []),
  );

/** The lines of a payslip, which add up to its approved pay. */
export const PAY_LINES = [
  'baseYen',
  'nightYen',
  'overtimeYen',
  'extraYen',
  'compensationYen',
  'transportYen',
] as const;
