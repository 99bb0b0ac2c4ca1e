import { expect, test } from 'vitest';
import { dayOf } from './japan-time.ts';
import { labourRecordCutoff, taxRecordCutoff } from './retention.ts';

test.for([
  ['2032-03-10T23:59+09:00', '2027-03-10'],
  ['2032-03-11T00:00+09:00', '2027-03-11'],
])('at %s, work before %s has served its five years', ([now, day]) => {
  expect(dayOf(labourRecordCutoff(now))).toBe(day);
});

test.for([
  ['2035-01-10T23:59+09:00', '2027-01-01'],
  ['2035-01-11T00:00+09:00', '2028-01-01'],
  ['2035-12-31T23:59+09:00', '2028-01-01'],
])('at %s, payments before %s have served their seven', ([now, day]) => {
  expect(dayOf(taxRecordCutoff(now))).toBe(day);
});
