import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: "A training session's seats taken are its bookings",
    violations: sql`
      select id from training_sessions
      left join training_bookings on session_id = id and status <> 'cancelled'
      group by id having booked <> count(worker_id)`,
  },
  {
    statement: 'A worker holds the time of exactly the training that they booked',
    violations: sql`
      select worker_id as id
      from (select worker_id, session_id as subject_id, status from training_bookings where status <> 'cancelled') seats
      full join (select * from held_times where kind = 'training') held using (worker_id, subject_id)
      where status is null or kind is null`,
  },
];
