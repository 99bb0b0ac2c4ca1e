import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';

test('the balance starts at 0, follows its entries and never goes negative', async ({ app }) => {
  const worker = await app.addWorker();
  const adjust = (delta: number) =>
    app.staff.post(`/staff/workers/${worker.id}/points`, { delta, reason: 'お詫び' });
  expect(await ok(worker.get('/points'))).toEqual({ balance: 0, items: [], nextCursor: null });

  await ok(adjust(520));
  expect((await adjust(-521)).body).toMatchObject({ code: 'not_enough_points', balance: 520 });
  await ok(adjust(-500));

  expect(await ok(worker.get('/points'))).toMatchObject({
    balance: 20,
    items: [{ delta: -500, source: 'adjust', reason: 'お詫び' }, { delta: 520 }],
  });
});
