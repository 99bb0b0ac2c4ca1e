import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitsFreeTime, NO_FREE_TIME_SET } from './free-time.ts';
import { addDays } from './japan-time.ts';
import { overlaps, spanOf } from './shift-time.ts';

const SATURDAY = '2027-01-09';
const at = (times: string, date = SATURDAY) => ({
  date,
  startTime: times.slice(0, 5),
  endTime: times.slice(6),
});

test.for([
  ['10:00-12:00', true],
  ['10:30-11:45', true],
  ['09:59-12:00', false],
  ['10:00-12:01', false],
  ['10:00-23:00', false],
  ['22:00-00:00', true],
  ['22:00-01:00', true],
  ['22:00-01:30', false],
] as const)('on Saturday, %s fits: %s', ([times, fits]) => {
  const weeklyHours = [[0], [], [], [], [], [], [1, 10, 11, 22, 23]];
  expect(fitsFreeTime({ weeklyHours, busyBlocks: [] }, at(times))).toBe(fits);
});

test('with no hour marked, only a busy block that overlaps keeps a shift out', async () => {
  const time = fc.constantFrom('00:00', '01:00', '10:00', '15:00', '15:01', '22:00');
  const stretch = fc.record({
    date: fc.integer({ min: -2, max: 2 }).map((days) => addDays(SATURDAY, days)),
    startTime: time,
    endTime: time,
  });
  await fc.assert(
    fc.property(stretch, stretch, (block, shift) => {
      const fits = fitsFreeTime({ ...NO_FREE_TIME_SET, busyBlocks: [block] }, shift);
      return fits === !overlaps(spanOf(block), spanOf(shift));
    }),
    { numRuns: 2000 },
  );
});
