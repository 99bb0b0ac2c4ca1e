import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';

test('the feed follows the bookings in UTC, keeps text as text, and can be revoked', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const night = await worker.book(
    await app.addPosting({ title: 'A,B\r\nEND:VEVENT', startTime: '22:00', endTime: '26:00' }),
  );
  const cancelled = await worker.book(await app.addPosting({ date: '2027-01-12' }));
  await ok(worker.post(`/applications/${cancelled.id}/cancel`));
  const issue = async () => (await ok(worker.put('/me/calendar-feed'))).path;
  const [old, path] = [await issue(), await issue()];

  const lines = (await app.visitor.get(path)).text.split(/\r\n?|\n/);

  expect(lines.filter((line) => /^(UID|DTSTART|DTEND|END:VEVENT)/.test(line))).toEqual([
    `UID:${night.id}`,
    'DTSTART:20270109T130000Z',
    'DTEND:20270109T170000Z',
    'END:VEVENT',
  ]);
  expect((await app.visitor.get(old)).status).toBe(404);
  await ok(worker.delete('/me/calendar-feed'));
  expect((await app.visitor.get(path)).status).toBe(404);
});
