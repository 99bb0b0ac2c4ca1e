import { expect, test } from 'vitest';
import { nextPayday, paydayFor, transferDayFor } from './payday.ts';
import { dailyTableEnd } from './withholding.ts';

test.for([
  ['2027-01-31', 15, '2027-02-15'],
  ['2026-12-01', 15, '2027-01-15'],
  ['2027-04-10', 15, '2027-05-14'],
  ['2027-07-10', 15, '2027-08-13'],
  ['2026-12-10', 11, '2027-01-08'],
  ['2027-02-10', 22, '2027-03-19'],
] as const)(
  'work on %s, with payday on the %ith, is paid on %s',
  ([workDay, dayOfMonth, payday]) => {
    expect(paydayFor(workDay, dayOfMonth)).toBe(payday);
  },
);

test('pay that has missed its payday waits for the next', () => {
  expect(['2027-01-15', '2027-01-16'].map((today) => nextPayday('2026-12-20', today, 15))).toEqual([
    '2027-01-15',
    '2027-02-15',
  ]);
});

test.for([
  [[], '2027-01-10', '2027-03-10'],
  [['2027-01-10'], '2027-02-10', '2027-03-10'],
  [['2027-01-10'], '2027-02-11', '2027-04-11'],
  [['2027-01-31'], '2027-02-28', '2027-03-31'],
  [['2027-01-31'], '2027-03-01', '2027-05-01'],
  [['2026-12-31'], '2027-01-20', '2027-03-01'],
  [
    ['2027-03-01', '2026-10-01', '2027-01-10', '2027-02-05', '2027-06-01'],
    '2027-03-20',
    '2027-03-10',
  ],
] as const)(
  'after work on %j, the daily tax table for work on %s ends on %s',
  ([days, day, end]) => {
    expect(dailyTableEnd(days, day)).toBe(end);
  },
);

test.for([
  ['2027-01-06', '2027-01-15'],
  ['2027-01-14', '2027-01-15'],
  ['2027-01-15', '2027-01-18'],
  ['2027-01-16', '2027-01-19'],
])("December's file made on %s is for %s", ([today, expected]) => {
  expect(transferDayFor('2026-12-01', today, 15)).toBe(expected);
});
