import { expect, test } from 'vitest';
import { earlierWorkOn } from './approved-pay.ts';
import { atLeastMinimum, cancellationYen, payDue } from './compensation.ts';
import { instantAt } from './japan-time.ts';

const EVENING = {
  date: '2027-01-09',
  startTime: '18:00',
  endTime: '23:00',
  breakMinutes: 0,
  hourlyYen: 1400,
  dailyWageYen: null,
  transportYen: 500,
};
const NO_EARLIER_WORK = earlierWorkOn(EVENING.date, []);

function sentHome(from, to, compensationPercent = 100, terms = EVENING) {
  const times = {
    checkIn: instantAt(terms.date, from),
    checkOut: instantAt(terms.date, to),
    breakMinutes: 0,
  };
  return payDue(
    { terms, compensationPercent },
    0,
    { ...times, extraYen: 0, sentHomeEarly: true },
    NO_EARLIER_WORK,
  ).due;
}

test('a cancellation owes the expected pay with its premiums, rounded up, and no transport', () => {
  expect(cancellationYen(EVENING, 100)).toBe(7350);
  expect(cancellationYen(EVENING, 67)).toBe(4925);
});

test('being sent home owes the rest of the shift, but not a late arrival', () => {
  expect(sentHome('18:00', '20:00')).toMatchObject({
    baseYen: 2800,
    compensationYen: 4550,
    transportYen: 500,
  });
  expect(sentHome('19:00', '20:00').compensationYen).toBe(4550);
  expect(sentHome('18:00', '20:00', 60).compensationYen).toBe(2730);
  expect(sentHome('18:00', '23:30').compensationYen).toBe(0);
});

test('a break that was never taken is not paid for', () => {
  const day = { ...EVENING, startTime: '10:00', endTime: '17:00', breakMinutes: 60 };
  expect(sentHome('10:00', '12:00', 100, day)).toMatchObject({
    baseYen: 2800,
    compensationYen: 5600,
  });
});

test('a daily wage under a new minimum is paid by the hour at that minimum', () => {
  const daily = { ...EVENING, hourlyYen: 1300, dailyWageYen: 6500 };
  expect(atLeastMinimum(daily, 1300)).toBe(daily);
  expect(atLeastMinimum(daily, 1301)).toMatchObject({ hourlyYen: 1301, dailyWageYen: null });
});
