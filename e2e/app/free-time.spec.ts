import { unwrap } from '@single-shift/api-client';
import { formatDay } from '@single-shift/words';
import { inDays } from '../support/agency.ts';
import { expect, test } from '../support/test.ts';
import { button, checkbox, openTab, signIn, text } from './steps.ts';

test('free hours and busy times are marked on the grid, and saved as they were meant', async ({
  page,
  agency,
}) => {
  const worker = await agency.addWorker();
  await signIn(page, worker);
  await openTab(page, 'Me');
  await button(page, 'My free time').click();

  await checkbox(page, 'Every day · Afternoon · 12–17').click();
  await expect(checkbox(page, 'Wed · Afternoon')).toBeChecked();
  await checkbox(page, 'Every day · Afternoon · 12–17').click();
  await checkbox(page, 'Sat · Night').click();
  await button(page, 'Mon, hour by hour').click();
  await checkbox(page, '09:00–10:00').click();
  await checkbox(page, '10:00–11:00').click();
  await button(page, 'Done').click();
  await expect(checkbox(page, 'Mon · Morning · 9–11')).toHaveAttribute('aria-checked', 'mixed');

  const day = formatDay(inDays(2), 'en');
  await button(page, 'Add a busy time').click();
  await checkbox(page, day).click();
  for (const hour of ['08:00–09:00', '23:00–24:00', '(+1) 00:00–01:00', '(+1) 03:00–04:00'])
    await checkbox(page, hour).click();
  await button(page, 'Add').click();
  await button(page, `Remove ${day} 08:00–09:00`).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await expect(text(page, 'Saved.')).toBeVisible();
  expect(await unwrap(worker.api.GET('/me/free-time'))).toEqual({
    weeklyHours: [[0, 1, 2, 3, 4], [9, 10], [], [], [], [], [21, 22, 23]],
    busyBlocks: [
      { date: inDays(2), startTime: '23:00', endTime: '01:00' },
      { date: inDays(3), startTime: '03:00', endTime: '04:00' },
    ],
  });
});
