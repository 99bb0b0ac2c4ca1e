import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: 'A shift has recorded hours and an earning if, and only if, it is completed',
    violations: sql`
      select id from applications
      where (status = 'completed') <> exists (select from attendances where application_id = applications.id)
        or (status = 'completed') <> exists (select from earning_entries where application_id = applications.id)`,
  },
];
