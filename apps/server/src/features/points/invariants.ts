import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: 'Each points balance is the sum of its entries',
    violations: sql`
      select worker_id as id from point_balances left join point_entries using (worker_id)
      group by worker_id having balance <> coalesce(sum(delta), 0)`,
  },
];
