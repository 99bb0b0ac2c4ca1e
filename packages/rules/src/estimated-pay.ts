import { paidMinutes, type ShiftTimes } from './shift-time.ts';

export interface Wage extends Omit<ShiftTimes, 'date'> {
  hourlyYen: number;
  dailyWageYen: number | null;
}

/** What a posting advertises. Premiums and transport come on top. */
export const estimatedYen = (wage: Wage): number =>
  wage.dailyWageYen ?? Math.floor((wage.hourlyYen * paidMinutes(wage)) / 60);

/** The hourly figure that cards, the pay filter and the minimum wage use for a daily wage. */
export const hourlyYenOfDailyWage = (dailyWageYen: number, paidMinuteCount: number): number =>
  Math.floor((dailyWageYen * 60) / paidMinuteCount);
