import { type EarlierWork, plannedPay, workedPay, type WorkedPay } from './approved-pay.ts';
import type { Wage } from './estimated-pay.ts';
import type { RecordedTimes } from './forms/attendance.ts';
import type { Day } from './japan-time.ts';
import { recordedSpan, type Span, spanOf } from './shift-time.ts';
import type { Conditions } from './terms.ts';

/** Labour Standards Act, art. 26. */
export const LEAST_COMPENSATION_PERCENT = 60;

const wagesOf = (pay: WorkedPay): number => pay.baseYen + pay.nightYen + pay.overtimeYen;

const share = (yen: number, percent: number): number => Math.ceil((yen * percent) / 100);

/** A rate that a later minimum wage has overtaken is raised to it (Minimum Wage Act, art. 4). */
export const atLeastMinimum = <Booked extends Wage>(
  wage: Booked,
  minimumHourlyYen: number,
): Booked =>
  wage.hourlyYen >= minimumHourlyYen
    ? wage
    : { ...wage, hourlyYen: minimumHourlyYen, dailyWageYen: null };

/** What the shift would have paid, with its premiums. No journey is made, so no transport is owed. */
export const cancellationYen = (booked: Wage & { date: Day }, percent: number): number =>
  share(wagesOf(plannedPay(booked)), percent);

/** For the time from being sent home until the planned end. A late arrival is not made up. */
function sentHomeYen(
  booked: Wage & { date: Day },
  work: Span & { breakMinutes: number },
  earlier: EarlierWork,
  percent: number,
): number {
  const untilTheEnd = {
    startsAt: work.startsAt,
    endsAt: spanOf(booked).endsAt,
    breakMinutes: Math.max(work.breakMinutes, booked.breakMinutes),
  };
  const lostYen =
    wagesOf(workedPay(booked, untilTheEnd, earlier)) - wagesOf(workedPay(booked, work, earlier));
  return share(Math.max(0, lostYen), percent);
}

/** Every line of a worked shift's payslip. The office shows it as times are typed, and the server posts it. */
export function payDue(
  { terms, compensationPercent }: Pick<Conditions, 'terms' | 'compensationPercent'>,
  minimumHourlyYen: number,
  record: RecordedTimes & { extraYen: number; sentHomeEarly?: boolean },
  earlier: EarlierWork,
) {
  const wage = atLeastMinimum(terms, minimumHourlyYen);
  const work = { ...recordedSpan(record), breakMinutes: record.breakMinutes };
  const {
    baseYen,
    nightYen,
    overtimeYen,
    workedMinutes: _worked,
    ...premiumMinutes
  } = workedPay(wage, work, earlier);
  const compensationYen = record.sentHomeEarly
    ? sentHomeYen(wage, work, earlier, compensationPercent)
    : 0;
  const due = {
    baseYen,
    nightYen,
    overtimeYen,
    extraYen: record.extraYen,
    compensationYen,
    transportYen: terms.transportYen,
  };
  return { due, premiumMinutes };
}
