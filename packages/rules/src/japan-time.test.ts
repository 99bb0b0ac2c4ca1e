import { expect, test } from 'vitest';
import { ageOn, firstWorkingDay } from './age.ts';
import { addDays, dayOf, instantAt, timeOf, weekStartOf } from './japan-time.ts';

test('the day turns at midnight in Japan', () => {
  expect([dayOf('2027-01-08T14:59:59Z'), dayOf('2027-01-08T15:00:00Z')]).toEqual([
    '2027-01-08',
    '2027-01-09',
  ]);
  expect(timeOf('2027-01-08T15:00:00Z')).toBe('00:00');
});

test('25:00 is 01:00 the next day', () => {
  expect(instantAt('2027-12-31', '25:00')).toEqual(new Date('2028-01-01T01:00+09:00'));
});

test('days add across a leap day, and weeks start on Sunday', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect([weekStartOf('2027-01-09'), weekStartOf('2027-01-10')]).toEqual([
    '2027-01-03',
    '2027-01-10',
  ]);
});

test.for([
  ['2009-01-09', '2027-01-08', 17],
  ['2009-01-09', '2027-01-09', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
] as const)('born %s, on %s one is %i', ([birthDate, day, age]) => {
  expect(ageOn(birthDate, day)).toBe(age);
});

test('work is allowed from the first 1 April on or after the 15th birthday', () => {
  expect(['2012-02-29', '2012-04-01', '2012-04-02'].map(firstWorkingDay)).toEqual([
    '2027-04-01',
    '2027-04-01',
    '2028-04-01',
  ]);
});
