import { describe, expect, test } from 'vitest';
import { refusalToApply } from './eligibility.ts';
import { paidMinutes, spanOf } from './shift-time.ts';

const NOW = new Date('2027-01-06T09:00+09:00');
const ADULT = { suspendedUntil: null, birthDate: '1995-05-20', workStatus: 'unrestricted' };
const MINOR = { ...ADULT, birthDate: '2010-06-01' };
const ON_VISA = { ...ADULT, workStatus: 'hour_limited' };

/** January 2027, in which the 10th and the 17th are Sundays. */
const shift = (day: number, startTime = '10:00', endTime = '15:00', more = {}) => ({
  id: `${day} ${startTime}`,
  date: `2027-01-${day}`,
  startTime,
  endTime,
  breakMinutes: 0,
  adultsOnly: false,
  status: 'open',
  deadline: '2027-01-09T00:00+09:00',
  ...more,
});
const eightHours = (day: number) => shift(day, '08:00', '16:00');

function verdict(worker, posting, held = []) {
  const heldTimes = held.map((each) => ({
    kind: 'shift',
    subjectId: each.id,
    date: each.date,
    paidMinutes: paidMinutes(each),
    ...spanOf(each),
  }));
  return (
    refusalToApply({ worker, posting, heldTimes, otherJobs: [], schoolHolidays: [] }, NOW)?.code ??
    'allowed'
  );
}

test("the worker's own application is named before the posting's state", () => {
  const full = shift(16, '10:00', '15:00', { status: 'full' });
  expect([verdict(ADULT, full), verdict(ADULT, full, [full])]).toEqual(['full', 'already_applied']);
});

test('ranges are half-open', () => {
  expect(verdict(ADULT, shift(16, '15:00', '18:00'), [shift(16)])).toBe('allowed');
  expect(verdict(ADULT, shift(16, '14:59', '18:00'), [shift(16)])).toBe('overlap');
});

test('nobody is booked on all seven days of one week', () => {
  const sundayToFriday = [10, 11, 12, 13, 14, 15].map((day) => shift(day));
  expect(verdict(ADULT, shift(16), sundayToFriday)).toBe('no_day_off');
  expect(verdict(ADULT, shift(15, '16:00', '18:00'), sundayToFriday)).toBe('allowed');
  expect(
    verdict(
      ADULT,
      shift(17),
      [11, 12, 13, 14, 15, 16].map((day) => shift(day)),
    ),
  ).toBe('allowed');
});

describe('under 18', () => {
  test.for([
    ['18:00', '22:00', 'allowed'],
    ['18:00', '22:01', 'minor_night_work'],
    ['05:00', '09:00', 'allowed'],
    ['04:59', '09:00', 'minor_night_work'],
    ['08:00', '16:00', 'allowed'],
    ['08:00', '16:01', 'minor_daily_hours'],
  ] as const)('%s–%s is %s', ([start, end, expected]) => {
    expect(verdict(MINOR, shift(16, start, end))).toBe(expected);
  });

  test('the limits end on the 18th birthday', () => {
    const worker = { ...ADULT, birthDate: '2009-01-16' };
    const adultsOnly = (day: number) => shift(day, '10:00', '15:00', { adultsOnly: true });
    expect([verdict(worker, adultsOnly(15)), verdict(worker, adultsOnly(16))]).toEqual([
      'adults_only',
      'allowed',
    ]);
  });

  test('40 hours fill a week from Sunday to Saturday', () => {
    const forty = [11, 12, 13, 14, 15].map(eightHours);
    expect(verdict(MINOR, eightHours(15), forty.slice(0, 4))).toBe('allowed');
    expect([verdict(MINOR, shift(16), forty), verdict(MINOR, shift(17), forty)]).toEqual([
      'minor_weekly_hours',
      'allowed',
    ]);
  });

  test.for([
    ['2012-04-01', '2027-03-31', '15:00', 'too_young'],
    ['2012-04-01', '2027-04-01', '15:00', 'allowed'],
    ['2012-04-02', '2028-03-31', '15:00', 'too_young'],
    ['2012-04-02', '2028-04-01', '15:00', 'allowed'],
    ['2012-02-29', '2030-02-28', '23:00', 'minor_night_work'],
    ['2012-02-29', '2030-03-01', '23:00', 'allowed'],
    // The birthday comes at midnight, and the shift belongs to the day before.
    ['2009-01-17', '2027-01-16', '01:00', 'minor_night_work'],
  ] as const)('born on %s, a shift on %s until %s is %s', ([birthDate, date, end, expected]) => {
    expect(verdict({ ...ADULT, birthDate }, shift(16, '14:00', end, { date }))).toBe(expected);
  });
});

test("a visa's 28 hours hold over any 7 days, across a weekend", () => {
  const held = [14, 16, 18].map(eightHours);
  expect(verdict(ON_VISA, shift(20, '10:00', '14:00'), held)).toBe('allowed');
  expect(verdict(ON_VISA, shift(20, '10:00', '14:01'), held)).toBe('visa_hours');
  expect(verdict(ON_VISA, shift(12, '10:00', '14:01'), held)).toBe('visa_hours');
  expect(verdict(ON_VISA, eightHours(21), held)).toBe('allowed');
});

test('a shift that crosses midnight counts whole toward the day on which it starts', () => {
  const held = [shift(13, '22:00', '06:00'), eightHours(16), eightHours(18)];
  expect(verdict(ON_VISA, shift(19, '22:00', '02:00'), held)).toBe('allowed');
  expect(verdict(ON_VISA, shift(19, '22:00', '02:01'), held)).toBe('visa_hours');
  expect(verdict(ON_VISA, eightHours(20), held)).toBe('allowed');
});
