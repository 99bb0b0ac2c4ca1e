import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { ORIGINATOR, readZengin } from '../../../../test/support/month-end.ts';
import { addPayableWorker, requestPayout, settle, work } from '../../../../test/support/pay.ts';

const DECEMBER = '2026-12-28T12:00+09:00';
const JANUARY = '2027-01-04T09:00+09:00';

/** On ¥12,000. */
const TAX_IN_2026 = 79;
const TAX_IN_2027 = 72;

async function owedInDecember(app: App, date = '2026-12-26') {
  app.setTime(DECEMBER);
  const worker = await addPayableWorker(app);
  return { worker, shift: await work(app, worker, { date, hourlyYen: 2400 }) };
}

test("a transfer that staff start in January has January's tax", async ({ app }) => {
  const { worker, shift } = await owedInDecember(app);
  const payout = await ok(requestPayout(worker));
  expect(payout.taxYen).toBe(TAX_IN_2026);
  app.setTime(JANUARY);

  expect(await ok(settle(app, payout, 'start'))).toMatchObject({
    taxYen: TAX_IN_2027,
    netYen: 12_000 - TAX_IN_2027,
  });
  expect((await ok(worker.get(`/earnings/${shift.id}`))).withheldYen).toBe(TAX_IN_2027);
});

test("the provider is sent January's amount", async ({ app }) => {
  app.simulatePayouts();
  const payout = await ok(requestPayout((await owedInDecember(app)).worker));
  app.setTime(JANUARY);

  await app.sweep();

  const sent = app.db.selectFrom('simulatedTransfers').where('payoutId', '=', payout.id);
  await expect
    .poll(() => sent.select('netYen').execute())
    .toEqual([{ netYen: 12_000 - TAX_IN_2027 }]);
});

test('money that may have moved keeps its tax', async ({ app }) => {
  const started = await ok(requestPayout((await owedInDecember(app)).worker));
  const paidOutright = await ok(requestPayout((await owedInDecember(app)).worker));
  await ok(settle(app, started, 'start'));
  app.setTime(JANUARY);

  for (const payout of [started, paidOutright])
    expect((await ok(settle(app, payout, 'paid'))).taxYen).toBe(TAX_IN_2026);
});

test("a voided transfer and its correction share the tax of the new file's day", async ({
  app,
}) => {
  const { shift } = await owedInDecember(app, '2026-11-28');
  await ok(app.staff.put('/staff/originator', ORIGINATOR));
  async function close() {
    await ok(app.staff.post('/staff/months/2026-11/close'));
    await app.sweep();
    const [{ id }] = (await ok(app.staff.get('/staff/months/2026-11'))).files;
    return { id, ...readZengin(await ok(app.staff.get(`/staff/bank-files/${id}/file`))) };
  }
  const first = await close();
  expect(first.totalYen).toBe(12_000 - TAX_IN_2026);
  app.setTime(JANUARY);

  await ok(app.staff.post(`/staff/bank-files/${first.id}/void`));
  const second = await close();
  expect(second.totalYen).toBe(12_000 - TAX_IN_2027);

  await ok(app.staff.post(`/staff/bank-files/${second.id}/void`));
  await ok(app.staff.post('/staff/months/2026-11/reopen'));
  await ok(shift.correct('10:00', '16:00'));
  const bands = [{ fromYen: 0, taxYen: 0, excessPercent: 1 }];
  await ok(app.staff.put('/staff/rates/tax-tables', { effectiveFrom: '2027-01-05', bands }));
  expect((await close()).totalYen).toBe(14_400 - 144);
});
