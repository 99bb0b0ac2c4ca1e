import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { addPayableWorker, requestPayout, settle, work } from '../../../test/support/pay.ts';
import { PASSWORD } from '../../../test/support/samples.ts';
import { tablesHolding } from '../../../test/support/stored-data.ts';

async function keptOn(app, day, bookings) {
  app.setTime(`${day}T12:00+09:00`);
  await app.sweep();
  const kept = await app.db.selectFrom('applications').select('id').execute();
  return bookings.map((booking) => kept.some(({ id }) => id === booking.id));
}

async function payInCash(app, worker) {
  const headers = { 'idempotency-key': randomUUID() };
  await ok(
    settle(
      app,
      await ok(app.staff.post(`/staff/workers/${worker.id}/cash-payments`, {}, headers)),
      'paid',
    ),
  );
}

test('a booking without pay goes after five years, and a paid one after the seven of its tax', async ({
  app,
}) => {
  const worker = await addPayableWorker(app, {}, { familyName: '忘却', gender: 'female' });
  const cancelled = await worker.book(await app.addPosting());
  await ok(worker.post(`/applications/${cancelled.id}/cancel`));
  const paid = await work(app, worker, { date: '2027-01-04', hourlyYen: 2400 });
  await ok(settle(app, await ok(requestPayout(worker)), 'failed'));
  await ok(settle(app, await ok(requestPayout(worker)), 'paid'));
  await ok(worker.delete('/me', { password: PASSWORD }));

  expect(await keptOn(app, '2032-01-09', [cancelled, paid])).toEqual([true, true]);
  expect(await keptOn(app, '2032-01-10', [cancelled, paid])).toEqual([false, true]);
  expect(await keptOn(app, '2035-01-10', [paid])).toEqual([true]);
  expect(await tablesHolding(app.db, '忘却')).not.toEqual([]);
  expect(await keptOn(app, '2035-01-11', [paid])).toEqual([false]);
  expect(await tablesHolding(app.db, '忘却')).toEqual([]);
  expect((await app.staff.get('/staff/months/2027-01')).status).toBe(200);
});

test('wages that are unpaid, under way, partly paid, disputed or not yet approved stay for good', async ({
  app,
}) => {
  const [worker, waiting] = [await addPayableWorker(app), await addPayableWorker(app)];
  const raised = await work(app, worker, { date: '2027-01-02' });
  await payInCash(app, worker);
  await ok(raised.correct('10:00', '15:30'));
  const disputed = await work(app, waiting, { date: '2027-01-03' });
  await payInCash(app, waiting);
  const hours = { checkIn: '2027-01-03T10:00', checkOut: '2027-01-03T16:00', breakMinutes: 0 };
  await ok(
    waiting.post(`/applications/${disputed.id}/dispute`, { ...hours, reason: '残業しました' }),
  );
  const unpaid = await work(app, worker, { date: '2027-01-04' });
  const underWay = await work(app, waiting, { date: '2027-01-04' });
  await ok(requestPayout(waiting));
  const unapproved = await worker.book(await app.addPosting());

  expect(
    await keptOn(app, '2050-01-11', [raised, disputed, unpaid, underWay, unapproved]),
  ).not.toContain(false);
});

test('shifts that are tied by their payouts go together, once the last payment has served', async ({
  app,
}) => {
  const worker = await addPayableWorker(app);
  const alone = await work(app, worker, { date: '2027-01-01' });
  await payInCash(app, worker);
  const first = await work(app, worker, { date: '2027-01-02' });
  const second = await work(app, worker, { date: '2027-01-03' });
  await payInCash(app, worker);
  await ok(second.correct('10:00', '15:30'));
  const third = await work(app, worker, { date: '2027-01-04' });
  app.setTime('2028-02-01T12:00+09:00');
  await payInCash(app, worker);
  const shifts = [alone, first, second, third];

  expect(await keptOn(app, '2035-01-11', shifts)).toEqual([false, true, true, true]);
  expect(await keptOn(app, '2036-01-11', shifts)).not.toContain(true);
});

test('nothing else can delete an entry, and only money holds a booking back', async ({ app }) => {
  await work(app, await app.addWorker(), { date: '2027-01-04' });
  await expect(sql`delete from earning_entries`.execute(app.db)).rejects.toThrow('append-only');

  // A new table that points at one of these needs `on delete cascade`, or it would stop the sweep.
  const { rows } = await sql`
    select conname from pg_constraint where confdeltype not in ('c', 'n')
      and confrelid::regclass::text in ('applications', 'payouts', 'earning_entries', 'attendances')
    order by 1`.execute(app.db);
  expect(rows.map(({ conname }) => conname)).toEqual([
    'earning_entries_application_id_fkey',
    'payout_items_entry_id_fkey',
    'payout_taxes_application_id_fkey',
  ]);
});
