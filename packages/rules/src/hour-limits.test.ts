import { expect, test } from 'vitest';
import { hourLimitsOn } from './hour-limits.ts';

const ON_VISA = { birthDate: '1995-05-20', workStatus: 'hour_limited' };
const SPRING = [{ firstDay: '2027-02-03', lastDay: '2027-03-31' }];

const hours = (days) =>
  Object.entries(days).map(([date, count]) => ({ date, paidMinutes: count * 60 }));
const hoursLeft = (day, work, holidays = []) =>
  Object.fromEntries(
    hourLimitsOn(day, ON_VISA, hours(work), holidays).map((limit) => [
      limit.code,
      (limit.limitMinutes - limit.usedMinutes) / 60,
    ]),
  );

test('the 28 hours are counted over the busiest 7 days, across a weekend', () => {
  const work = { '2027-01-07': 8, '2027-01-09': 8, '2027-01-10': 8 };
  expect(hoursLeft('2027-01-13', work)).toEqual({ visa_hours: 4 });
  expect(hoursLeft('2027-01-14', work)).toEqual({ visa_hours: 12 });
  expect(hoursLeft('2027-01-04', work)).toEqual({ visa_hours: 4 });
  expect(hoursLeft('2027-01-03', work)).toEqual({ visa_hours: 12 });
});

test('a school holiday allows 8 hours a day and 40 a week, from its first day to its last', () => {
  const work = { '2027-02-01': 8, '2027-02-03': 5, '2027-02-04': 8 };
  expect(hoursLeft('2027-02-02', work, SPRING)).toEqual({
    visa_hours: 20,
    holiday_weekly_hours: 19,
  });
  expect(hoursLeft('2027-02-03', work, SPRING)).toEqual({
    holiday_daily_hours: 3,
    holiday_weekly_hours: 19,
  });
  expect(hoursLeft('2027-03-31', {}, SPRING)).not.toHaveProperty('visa_hours');
  expect(hoursLeft('2027-04-01', {}, SPRING)).toHaveProperty('visa_hours', 28);
});
