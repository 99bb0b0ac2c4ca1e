import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: 'A worker is pending if, and only if, their ID waits for review',
    violations: sql`
      select id from workers left join id_documents on worker_id = id
      where (id_status = 'pending') <> (submitted_at is not null)`,
  },
  {
    statement: 'No photo is kept of a verified ID, or of the back of a My Number card',
    violations: sql`
      select id from id_photos join id_documents using (worker_id) join workers on id = worker_id
      where id_status = 'verified' or (doc_type = 'my_number_card' and side = 'back')`,
  },
];
