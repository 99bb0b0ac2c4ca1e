import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: 'A deleted account has no profile, session, inbox, bank account, points or booking',
    violations: sql`
      select id from accounts where deleted_at is not null and id in (
        select id from workers where not deleted
        union all select worker_id from sessions
        union all select worker_id from recipients
        union all select worker_id from free_times
        union all select worker_id from saved_searches
        union all select worker_id from id_documents
        union all select worker_id from bank_accounts
        union all select worker_id from point_balances
        union all select worker_id from applications where status = 'applied')`,
  },
];
