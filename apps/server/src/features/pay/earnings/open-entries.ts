import { sql } from 'kysely';
import type { Db } from '../../../platform/db/tables.ts';

/** Ledger entries, each with the status of the payout that holds it, or null while none does. */
export const entriesWithPayout = (db: Db) =>
  db
    .selectFrom('earningEntries')
    .selectAll('earningEntries')
    .select((entry) => [
      sql<boolean>`exists (select from recovery_consents where entry_id = earning_entries.id)`.as(
        'consented',
      ),
      entry
        .selectFrom('payoutItems')
        .innerJoin('payouts', 'payouts.id', 'payoutId')
        .select('payouts.status')
        .whereRef('entryId', '=', 'earningEntries.id')
        .where('live', '=', sql.lit(true))
        .as('payoutStatus'),
    ])
    .orderBy('earningEntries.id');

export const isInNoPayout = sql<boolean>`not exists (
  select from payout_items where entry_id = earning_entries.id and live)`;

export const openEntries = (db: Db) => entriesWithPayout(db).where(isInNoPayout);
