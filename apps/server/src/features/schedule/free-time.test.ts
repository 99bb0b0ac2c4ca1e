import { NO_FREE_TIME_SET } from '@single-shift/rules';
import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { PASSWORD } from '../../../test/support/samples.ts';

const weeklyHours = [[11, 9, 10, 9], [], [], [], [], [], []];
const block = (date: string, startTime: string, endTime: string) => ({ date, startTime, endTime });

test('free time is stored tidily, is in the export, and goes with the account', async ({ app }) => {
  const worker = await app.addWorker();
  expect(await ok(worker.get('/me/free-time'))).toEqual(NO_FREE_TIME_SET);

  const busyBlocks = [
    block('2027-01-09', '25:00', '27:00'),
    block('２０２７/1/8', '0:00', '24:00'),
    block('2027-01-05', '22:00', '09:00'),
  ];
  const saved = await ok(worker.put('/me/free-time', { weeklyHours, busyBlocks }));

  expect(saved).toEqual({
    weeklyHours: [[9, 10, 11], [], [], [], [], [], []],
    busyBlocks: [block('2027-01-08', '00:00', '00:00'), block('2027-01-10', '01:00', '03:00')],
  });
  expect((await ok(worker.get('/me/data'))).freeTime).toEqual(saved);
  await ok(worker.delete('/me', { password: PASSWORD }));
  expect(await app.db.selectFrom('freeTimes').selectAll().execute()).toEqual([]);
});

test.for([
  [{ weeklyHours: [[24], [], [], [], [], [], []] }, 'weeklyHours.0.0', 'too_large'],
  [{ busyBlocks: [block('2027-01-09', '01:00', '26:00')] }, 'busyBlocks.0.endTime', 'over_a_day'],
] as const)('%j is refused', async ([given, field, code], { app }) => {
  const worker = await app.addWorker();
  const { body } = await worker.put('/me/free-time', { ...NO_FREE_TIME_SET, ...given });
  expect(body.errors).toMatchObject([{ field, code }]);
});
