import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

test('inside 24 hours a notice alerts the office, and changes no status', async ({ app }) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  const send = async (kind: string, body = {}) =>
    (await worker.post(`/applications/${id}/${kind}`, body)).body;
  const unseen = async () => (await ok(app.staff.get('/staff/day-notices'))).items;

  app.setTime('2027-01-08T10:00:00+09:00');
  expect(await send('absence')).toMatchObject({ code: 'not_shift_day' });
  app.setTime('2027-01-08T10:00:01+09:00');
  expect(await send('late', { minutes: '１５分' })).toMatchObject({
    dayNotice: { kind: 'late', minutes: 15, seen: false },
  });
  expect(await send('absence', { message: '発熱' })).toMatchObject({
    status: 'confirmed',
    posting: { filled: 1 },
  });
  expect(await unseen()).toMatchObject([
    { kind: 'absence', message: '発熱', application: { worker: { id: worker.id } } },
  ]);

  await ok(app.staff.post(`/staff/day-notices/${(await unseen())[0].id}/seen`));

  expect(await unseen()).toEqual([]);
  expect(await ok(worker.get(`/applications/${id}`))).toMatchObject({ dayNotice: { seen: true } });
  app.setTime('2027-01-09T15:00+09:00');
  expect(await send('late', { minutes: 5 })).toMatchObject({ code: 'not_shift_day' });
});
