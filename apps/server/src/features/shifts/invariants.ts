import { ACTIVE_STATUSES, SLOT_TAKING_STATUSES, TIME_HOLDING_STATUSES } from '@single-shift/rules';
import { sql } from 'kysely';
import { isAnyOf } from '../../platform/db/expressions.ts';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement:
      "A posting's filled slots are its applications and offers, and no more than its slots",
    violations: sql`
      select postings.id from postings
      left join applications on posting_id = postings.id and ${isAnyOf('status', SLOT_TAKING_STATUSES)}
      group by postings.id having filled > slots or filled <> count(applications.id) + kept_for_line + (
        select count(offer_expires_at) from waitlist_entries where posting_id = postings.id)`,
  },
  {
    statement: "A posting's line is as long as it says",
    violations: sql`
      select id from postings left join waitlist_entries on posting_id = id and offer_expires_at is null
      group by id having in_line <> count(worker_id)`,
  },
  {
    statement: 'A worker holds the time of exactly the offers made to them',
    violations: sql`
      select worker_id as id
      from (select worker_id, posting_id as subject_id, sequence from waitlist_entries where offer_expires_at is not null) offers
      full join (select * from held_times where kind = 'offer') held using (worker_id, subject_id)
      where sequence is null or kind is null`,
  },
  {
    statement: "A worker's held time is exactly the time of their applications",
    violations: sql`
      select worker_id as id
      from (
        select worker_id, posting_id as subject_id, starts_at, ends_at, true as applied
        from applications where ${isAnyOf('status', TIME_HOLDING_STATUSES)}
      ) holders
      full join (select * from held_times where kind = 'shift') held
        using (worker_id, subject_id, starts_at, ends_at)
      where applied is null or paid_minutes is null`,
  },
  {
    statement: 'An active application starts when its posting does',
    violations: sql`
      select applications.id from applications join postings on postings.id = posting_id
      where ${isAnyOf('status', ACTIVE_STATUSES)} and applications.starts_at <> postings.starts_at`,
  },
  {
    statement: 'An application has frozen terms if, and only if, it was confirmed',
    violations: sql`
      select id from applications
      where (status in ('confirmed', 'cancelled', 'completed', 'no_show'))
        <> exists (select from booking_terms where application_id = applications.id)`,
  },
];
