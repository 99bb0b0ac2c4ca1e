import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { workedPay } from './approved-pay.ts';
import { estimatedYen } from './estimated-pay.ts';
import { addMs, instantAt, MINUTE_MS } from './japan-time.ts';
import { spanOf } from './shift-time.ts';

const NO_EARLIER_WORK = { dayMinutes: 0, weekMinutes: 0, monthOvertimeMinutes: 0 };

const total = (pay) => pay.baseYen + pay.nightYen + pay.overtimeYen;

function payFor(hourlyYen, startTime, endTime, breakMinutes = 0, earlier = {}) {
  const shift = { date: '2027-01-09', startTime, endTime, breakMinutes };
  return total(
    workedPay(
      { ...shift, hourlyYen, dailyWageYen: null },
      { ...spanOf(shift), breakMinutes },
      { ...NO_EARLIER_WORK, ...earlier },
    ),
  );
}

test('an estimate rounds down, and approved pay up', () => {
  const wage = {
    startTime: '10:00',
    endTime: '10:01',
    breakMinutes: 0,
    hourlyYen: 1400,
    dailyWageYen: null,
  };
  expect([estimatedYen(wage), payFor(1400, '10:00', '10:01')]).toEqual([23, 24]);
  expect(estimatedYen({ ...wage, endTime: '12:10', hourlyYen: 1650 })).toBe(3575);
});

// At ¥1,200 a minute is ¥20, and each premium on it ¥5.
test.for([
  ['an evening', [1400, '18:00', '23:00'], 7350],
  ['a long day', [1200, '09:00', '23:00', 60], 17_400],
  ['up to 22:00', [1200, '21:00', '22:00'], 1200],
  ['a minute past 22:00', [1200, '21:00', '22:01'], 1225],
  ['from 05:00', [1200, '05:00', '06:00'], 1200],
  ['a minute before 05:00', [1200, '04:59', '06:00'], 1225],
  ['8 hours', [1200, '09:00', '18:00', 60], 9600],
  ['a minute past 8 hours', [1200, '09:00', '18:01', 60], 9625],
  ['up to 40 hours', [1200, '10:00', '11:00', 0, { weekMinutes: 39 * 60 }], 1200],
  ['a minute past 40 hours', [1200, '10:00', '11:01', 0, { weekMinutes: 39 * 60 }], 1225],
  [
    'overtime by day and week, once',
    [1200, '10:00', '11:00', 0, { dayMinutes: 480, weekMinutes: 2400 }],
    1500,
  ],
  [
    'up to 60 hours of overtime',
    [1200, '10:00', '11:00', 0, { dayMinutes: 480, monthOvertimeMinutes: 3540 }],
    1500,
  ],
  [
    'a minute past 60',
    [1200, '10:00', '11:01', 0, { dayMinutes: 480, monthOvertimeMinutes: 3540 }],
    1530,
  ],
  ['a break that daytime cannot hold', [1200, '21:30', '02:00', 60], 5250],
] as const)('%s', ([, shift, yen]) => {
  expect(payFor(...shift)).toBe(yen);
});

/** The rules as a clerk would apply them, a minute at a time, in quarters of the rate. */
function quartersByTheMinute(startMinute, length, breakMinutes, earlier) {
  const isNight = (minute) => minute % 1440 >= 22 * 60 || minute % 1440 < 5 * 60;
  const minutes = Array.from({ length }, (_, index) => startMinute + index);
  const onBreak = new Set(
    [...minutes.filter((minute) => !isNight(minute)), ...minutes.filter(isNight)].slice(
      0,
      breakMinutes,
    ),
  );
  let { dayMinutes, weekMinutes, monthOvertimeMinutes } = earlier;
  let quarters = 0;
  for (const minute of minutes.filter((each) => !onBreak.has(each))) {
    const isOvertime = ++dayMinutes > 480 || ++weekMinutes > 2400;
    quarters +=
      4 +
      Number(isNight(minute)) +
      Number(isOvertime) +
      Number(isOvertime && ++monthOvertimeMinutes > 3600);
  }
  return quarters;
}

test('agrees with a minute-by-minute model, for hourly and daily wages', async () => {
  const upTo = (max, min = 0) => fc.integer({ min, max });
  const cases = fc.record({
    startMinute: upTo(1439),
    length: upTo(1440, 121),
    breakMinutes: upTo(120),
    hourlyYen: upTo(5000, 1000),
    dailyWageYen: fc.option(upTo(30_000, 8000), { freq: 2 }),
    earlier: fc.record({
      dayMinutes: upTo(600),
      weekMinutes: upTo(2600),
      monthOvertimeMinutes: upTo(3800),
    }),
  });
  await fc.assert(
    fc.property(cases, ({ startMinute, length, breakMinutes, earlier, ...rate }) => {
      const startsAt = addMs(instantAt('2027-01-09'), startMinute * MINUTE_MS);
      const work = { startsAt, endsAt: addMs(startsAt, length * MINUTE_MS), breakMinutes };
      const pay = workedPay(
        { startTime: '10:00', endTime: '18:00', breakMinutes: 45, ...rate },
        work,
        earlier,
      );

      const owed = BigInt(
        quartersByTheMinute(startMinute, length, breakMinutes, earlier) *
          (rate.dailyWageYen ?? rate.hourlyYen),
      );
      const divisor = rate.dailyWageYen ? 4n * 435n : 4n * 60n;
      expect(total(pay)).toBe(Number((owed + divisor - 1n) / divisor));
    }),
    { seed: 20_270_109, numRuns: 500 },
  );
});
