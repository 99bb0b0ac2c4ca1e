import { sql } from 'kysely';
import { expect } from 'vitest';
import { checkInvariants } from '../../src/platform/invariants.ts';
import { FEATURES } from '../../src/system.ts';
import { type App, test } from '../support/app.ts';
import { ok } from '../support/caller.ts';
import { addPayableWorker, requestPayout, work } from '../support/pay.ts';
import { exchange, givePoints } from '../support/points.ts';
import { TRAINING } from '../support/samples.ts';

const INVARIANTS = FEATURES.flatMap((feature) => feature.invariants ?? []);

/** For each invariant in turn, a change that breaks it. */
const DAMAGE = [
  'update recipients set last_sequence = last_sequence + 1',
  'update postings set filled = 0',
  'update postings set in_line = 1',
  "update held_times set kind = 'offer'",
  'delete from held_times',
  "update postings set starts_at = starts_at + interval '1 hour'",
  'delete from booking_terms',
  'update training_sessions set booked = 0',
  "delete from held_times where kind = 'training'",
  "update workers set id_status = 'pending'",
  "insert into id_photos select worker_id, 'front', worker_id from id_documents",
  'delete from attendances',
  'update payout_items set live = false',
  'delete from payout_items',
  'update payout_taxes set tax_yen = 1',
  'update point_balances set balance = balance + 1',
  "update point_entries set source = 'video', delta = 51 where source = 'adjust'",
  "update exchanges set status = 'failed'",
  'update accounts set deleted_at = created_at',
];

async function populate(app: App) {
  const worker = await addPayableWorker(app);
  await worker.book(await app.addPosting());
  await work(app, worker, { date: '2027-01-04' });
  await ok(requestPayout(worker));
  const session = await ok(
    app.staff.post('/staff/training', { ...TRAINING, startsAt: '2027-01-20T10:00' }),
  );
  await ok(worker.post(`/training/${session.id}/book`));
  await givePoints(app.staff, worker, 505);
  await ok(exchange(worker));
}

test('every invariant can fail', async ({ app }) => {
  await populate(app);
  expect(DAMAGE).toHaveLength(INVARIANTS.length);

  for (const [index, damage] of DAMAGE.entries()) {
    const trial = await app.db.startTransaction().execute();
    await sql.raw(damage).execute(trial);
    const findings = await checkInvariants(trial, INVARIANTS).finally(() =>
      trial.rollback().execute(),
    );
    expect(findings[index]?.brokenBy, damage).not.toEqual([]);
  }
});

test.for([
  ['update postings set filled = slots + 1', 'postings_never_overfill'],
  ["update held_times set ends_at = ends_at + interval '30 days'", 'held_times_never_overlap'],
  ['update point_balances set balance = -1', 'point_balances_balance_check'],
  ['update training_sessions set booked = capacity + 1', 'training_never_overfills'],
  ['update payouts set amount_yen = amount_yen + 1', 'append-only'],
  [
    'insert into payout_items select (select max(id::text)::uuid from payouts), entry_id from payout_items on conflict (payout_id, entry_id) do nothing',
    'earnings_are_paid_once',
  ],
  ['update earning_entries set base_yen = 0', 'append-only'],
] as const)('the database itself refuses: %s', async ([statement, complaint], { app }) => {
  await populate(app);
  await expect(sql.raw(statement).execute(app.db)).rejects.toThrow(complaint);
});
