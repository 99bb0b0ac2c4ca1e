import { expect, test } from 'vitest';
import { breachesOf } from './breaches.ts';
import { instantAt } from './japan-time.ts';

const date = '2027-01-09';
const checked = { minorDocumentsChecked: true, cardExpiresOn: '2028-01-01', recheckNeeded: false };

const breachesFrom = (worker, checkIn, checkOut, otherJobs = []) =>
  breachesOf(
    { ...checked, ...worker },
    { id: 'posting', date },
    { checkIn: instantAt(date, checkIn), checkOut: instantAt(date, checkOut), breakMinutes: 60 },
    { heldTimes: [], otherJobs, schoolHolidays: [] },
  );

const minor = { birthDate: '2010-06-01', workStatus: 'unrestricted' };

test('lawful hours break nothing', () => {
  expect(breachesFrom(minor, '13:00', '22:00')).toEqual([]);
});

test('an overrun is flagged for every limit that it breaks', () => {
  const otherJobs = ['04', '05', '06', '07'].map((day) => ({
    date: `2027-01-${day}`,
    paidMinutes: 480,
  }));
  expect(
    breachesFrom({ ...minor, workStatus: 'hour_limited' }, '13:00', '22:30', otherJobs),
  ).toEqual(['minor_night_work', 'minor_daily_hours', 'minor_weekly_hours', 'visa_hours']);
});
