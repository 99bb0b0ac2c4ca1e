import { addMs } from '@single-shift/rules';
import { expect } from 'vitest';
import { type App, test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import {
  addPayableWorker,
  payStatuses,
  requestPayout,
  settle,
  work,
} from '../../../../test/support/pay.ts';
import type { PayoutOutcome } from '../../../platform/providers.ts';

/** A payout of ¥7,000 that has just been asked of the simulated provider. */
async function requested(app: App, number = '7654321') {
  const provider = app.simulatePayouts();
  const worker = await addPayableWorker(app, { number });
  await work(app, worker, { date: '2027-01-04' });
  const payout = await ok(requestPayout(worker));

  const current = async () =>
    (await ok(worker.get('/payouts'))).items.find(({ id }) => id === payout.id);
  const transfers = () =>
    app.db
      .selectFrom('simulatedTransfers')
      .select(['outcome', 'netYen'])
      .where('payoutId', '=', payout.id)
      .execute();
  async function after(seconds: number) {
    app.setTime(addMs(app.now(), seconds * 1000));
    await app.sweep();
    return current();
  }
  async function reachProvider(): Promise<void> {
    await after(15);
    await expect.poll(transfers).toHaveLength(1);
  }
  function providerSays(outcome: PayoutOutcome) {
    app.providers.payouts = {
      ...provider,
      reportResults: (record) => record(payout.id, outcome),
    };
    return after(0);
  }
  return { provider, worker, payout, current, transfers, after, reachProvider, providerSays };
}

const PAID = { status: 'paid' } as const;
const FAILED = { status: 'failed', reason: 'Refused' } as const;

test('the provider takes a payout after 15 seconds, and answers soon after', async ({ app }) => {
  const { payout, transfers, after } = await requested(app);

  expect((await settle(app, payout, 'start')).body.code).toBe('sent_by_provider');
  expect(await after(14)).toMatchObject({ status: 'requested' });
  expect(await after(1)).toMatchObject({ status: 'processing' });
  await expect.poll(transfers).toEqual([{ outcome: 'paid', netYen: 7000 }]);
  expect(await after(3)).toMatchObject({ status: 'paid' });
});

test('a refusal fails it with a reason, and frees the earnings', async ({ app }) => {
  const { worker, after, reachProvider } = await requested(app, '9999991');
  await reachProvider();
  expect(await after(3)).toMatchObject({
    status: 'failed',
    failureReason: expect.stringContaining('No such account'),
  });
  expect(await payStatuses(worker)).toEqual(['ready']);
});

test('with no answer it stays processing, until staff take it back', async ({ app }) => {
  const { payout, transfers, after, reachProvider } = await requested(app, '9999992');
  await reachProvider();
  expect(await after(7 * 86_400)).toMatchObject({ status: 'processing' });
  await ok(settle(app, payout, 'failed'));
  expect(await transfers()).toMatchObject([{ outcome: 'stopped' }]);
});

test('a provider that pays and then times out is asked again, and pays once', async ({ app }) => {
  const { provider, payout, transfers, after } = await requested(app);
  let sends = 0;
  app.providers.payouts = {
    ...provider,
    async send(transfer) {
      await provider.send(transfer);
      if (transfer.payoutId === payout.id && ++sends === 1) throw new Error('timed out');
    },
  };

  await after(15);

  await expect.poll(() => sends).toBe(2);
  expect(await after(3)).toMatchObject({ status: 'paid' });
  expect(await transfers()).toEqual([{ outcome: 'paid', netYen: 7000 }]);
});

test('staff cannot fail what the provider has already paid', async ({ app }) => {
  const { worker, payout, reachProvider } = await requested(app);
  await reachProvider();
  app.setTime(addMs(app.now(), 3000));

  expect((await settle(app, payout, 'failed')).body).toMatchObject({
    code: 'wrong_payout_status',
    currentStatus: 'paid',
  });
  expect(await payStatuses(worker)).toEqual(['paid']);
});

test('what staff have paid by hand, the provider never pays', async ({ app }) => {
  const { provider, payout, transfers } = await requested(app);
  await ok(settle(app, payout, 'paid'));

  await provider.send({ payoutId: payout.id, netYen: 7000, account: payout.account });

  expect(await transfers()).toMatchObject([{ outcome: 'stopped' }]);
});

test('a result that comes twice counts once', async ({ app }) => {
  const { worker, reachProvider, providerSays } = await requested(app, '9999992');
  await reachProvider();
  await providerSays(PAID);

  expect(await providerSays(PAID)).toMatchObject({ status: 'paid', holds: [] });
  expect(
    (await ok(worker.get('/notifications'))).items.filter(({ type }) => type === 'payout_status'),
  ).toHaveLength(1);
});

test('"failed" after "paid" frees nothing until staff have asked the bank', async ({ app }) => {
  const { worker, payout, reachProvider, providerSays } = await requested(app, '9999992');
  await reachProvider();
  await providerSays(PAID);

  expect(await providerSays(FAILED)).toMatchObject({ status: 'paid', holds: ['dispute'] });
  expect(await payStatuses(worker)).toEqual(['paid']);
  expect(await ok(settle(app, payout, 'resolve', { moneyMoved: false }))).toMatchObject({
    status: 'failed',
    holds: [],
  });
  expect(await payStatuses(worker)).toEqual(['ready']);
});

test('"paid" after "failed" holds back the second payout, so the money moves once', async ({
  app,
}) => {
  const { worker, payout, after, reachProvider, providerSays } = await requested(app, '9999992');
  await reachProvider();
  await providerSays(FAILED);
  const second = await ok(requestPayout(worker));

  await providerSays(PAID);
  await after(60);

  expect((await ok(worker.get('/payouts'))).items[0]).toMatchObject({
    id: second.id,
    status: 'requested',
    holds: ['dispute'],
  });
  expect((await settle(app, payout, 'resolve', { moneyMoved: true })).body.code).toBe(
    'earnings_in_other_payout',
  );
  await ok(settle(app, second, 'failed'));
  expect((await requestPayout(worker)).body).toMatchObject({
    code: 'payout_held',
    hold: 'dispute',
  });
  expect(await ok(settle(app, payout, 'resolve', { moneyMoved: true }))).toMatchObject({
    status: 'paid',
    holds: [],
  });
  expect(await payStatuses(worker)).toEqual(['paid']);
});
