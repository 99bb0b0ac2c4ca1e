import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: 'No inbox has a gap in its numbering',
    violations: sql`
      select worker_id as id from recipients left join notifications using (worker_id)
      group by worker_id
      having last_sequence <> count(sequence) or last_sequence < max(sequence)`,
  },
];
