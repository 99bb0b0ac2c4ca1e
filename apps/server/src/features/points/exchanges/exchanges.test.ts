import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { balanceOf, exchange, givePoints } from '../../../../test/support/points.ts';
import { PASSWORD } from '../../../../test/support/samples.ts';

async function pendingExchange(app) {
  const worker = await app.addWorker();
  await givePoints(app.staff, worker, 520);
  const { id } = await ok(exchange(worker));
  const settle = (action, body) => app.staff.post(`/staff/exchanges/${id}/${action}`, body);
  return { worker, id, settle };
}

test('an exchange is in units of 500, needs a key, and cannot overdraw', async ({ app }) => {
  const worker = await app.addWorker();
  await givePoints(app.staff, worker, 1020);

  expect((await exchange(worker, 750)).body.errors).toMatchObject([{ code: 'not_multiple' }]);
  expect((await worker.post('/exchanges', { points: 500 })).status).toBe(422);
  expect((await exchange(worker, 1500)).body.code).toBe('not_enough_points');
  const first = await ok(exchange(worker, 1000, 'once'));
  expect(first).toMatchObject({ status: 'pending', faceYen: 1000, code: null });
  expect(await ok(exchange(worker, 1000, 'once'))).toEqual(first);
  expect(await balanceOf(worker)).toBe(20);
});

test('a code reaches its worker alone, is stored sealed, and is never given twice', async ({
  app,
}) => {
  const [first, second] = [await pendingExchange(app), await pendingExchange(app)];

  const fulfilled = await first.settle('fulfil', { code: 'GIFT-7Q2M-XK4P' });

  expect((await ok(first.worker.get('/exchanges'))).items).toMatchObject([
    { status: 'fulfilled', code: 'GIFT-7Q2M-XK4P' },
  ]);
  const { rows } = await sql`select encode(sealed_code, 'escape'), * from exchanges`.execute(
    app.db,
  );
  const seenByOthers = [
    fulfilled.text,
    (await app.staff.get('/staff/exchanges')).text,
    JSON.stringify(rows),
  ];
  expect(seenByOthers.join()).not.toContain('7Q2M');
  expect((await second.settle('fulfil', { code: 'ｇｉｆｔ 7q2m xk4p' })).body.code).toBe(
    'code_already_given',
  );
  expect((await first.settle('fail', { reason: '誤り' })).body.code).toBe('exchange_settled');

  await ok(first.worker.delete('/me', { password: PASSWORD }));
  expect((await second.settle('fulfil', { code: 'GIFT7Q2MXK4P' })).body.code).toBe(
    'code_already_given',
  );
});

test('a failed exchange is refunded and explained', async ({ app }) => {
  const { worker, settle } = await pendingExchange(app);
  await ok(settle('fail', { reason: '在庫切れ' }));

  expect(await ok(worker.get('/points/today'))).toMatchObject({ balance: 520, earnedToday: 0 });
  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'exchange_status', status: 'failed', body: '在庫切れ' },
  ]);
});
