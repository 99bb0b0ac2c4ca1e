import { sql } from 'kysely';
import { expect } from 'vitest';
import { checkInvariants } from '../../src/platform/invariants.ts';
import { FEATURES } from '../../src/system.ts';
import { type App, test } from '../support/app.ts';
import { ok } from '../support/caller.ts';

const INVARIANTS = FEATURES.flatMap((feature) => feature.invariants ?? []);

/** For each invariant in turn, a change that breaks it. */
const DAMAGE = [
  'update recipients set last_sequence = last_sequence + 1',
  'update postings set filled = 0',
  'delete from held_times',
  "update postings set starts_at = starts_at + interval '1 hour'",
  'delete from booking_terms',
  'delete from attendances',
  'update point_balances set balance = balance + 1',
];

async function populate(app: App) {
  const worker = await app.addWorker();
  await worker.book(await app.addPosting({ date: '2027-01-20' }));
  const { id } = await worker.book(await app.addPosting());
  app.setTime('2027-01-10T09:00+09:00');
  await ok(
    app.staff.post(`/staff/applications/${id}/approve`, {
      checkIn: '2027-01-09T10:00',
      checkOut: '2027-01-09T15:00',
      breakMinutes: 0,
    }),
  );
  await ok(app.staff.post(`/staff/workers/${worker.id}/points`, { delta: 5, reason: 'お礼' }));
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
  ['update earning_entries set base_yen = 0', 'append-only'],
] as const)('the database itself refuses: %s', async ([statement, complaint], { app }) => {
  await populate(app);
  await expect(sql.raw(statement).execute(app.db)).rejects.toThrow(complaint);
});
