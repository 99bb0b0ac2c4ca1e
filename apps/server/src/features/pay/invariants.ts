import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement:
      'Only a completed shift has hours, and only it or one that the employer cancelled has pay',
    violations: sql`
      select applications.id from applications
      left join attendances on application_id = applications.id
      left join (
        select application_id as id, sum(amount_yen) as yen, bool_or(kind = 'compensation') as compensated
        from earning_entries group by 1
      ) approved on approved.id = applications.id
      where (status = 'completed') <> (sequence is not null)
        or (coalesce(yen, 0) <> 0) <> (status = 'completed' or coalesce(compensated and end_cause = 'employer', false))
        or yen < 0`,
  },
  {
    statement: 'For each worker, approved = paid + in flight + owed + tax + fees',
    violations: sql`
      select worker_id as id
      from (
        select worker_id, sum(amount_yen) as approved, sum(amount_yen) filter (where live is null) as owed
        from earning_entries left join payout_items on entry_id = id and live group by worker_id
      ) earned
      full join (
        select worker_id, sum(tax_yen) as tax, sum(fee_yen) as fees,
          coalesce(sum(net_yen) filter (where status = 'paid'), 0) as paid,
          coalesce(sum(net_yen) filter (where status <> 'paid'), 0) as in_flight
        from payouts where status <> 'failed' group by worker_id
      ) sent using (worker_id)
      where coalesce(approved, 0) <> coalesce(paid + in_flight + tax + fees, 0) + coalesce(owed, 0)`,
  },
  {
    statement: "A payout is the sum of its own worker's entries, and holds them unless it failed",
    violations: sql`
      select payouts.id from payouts
      left join payout_items on payout_id = payouts.id
      left join earning_entries entries on entries.id = entry_id and entries.worker_id = payouts.worker_id
      group by payouts.id
      having payouts.amount_yen is distinct from sum(entries.amount_yen) or bool_or(live = (status = 'failed'))`,
  },
  {
    statement: "A payout's tax is the sum of its tax lines, all entered before money moves",
    violations: sql`
      select id from payouts left join payout_taxes line on payout_id = id
      group by id
      having payouts.tax_yen <> coalesce(sum(line.tax_yen), 0)
        or status in ('processing', 'paid') and count(line.tax_yen) < count(*)`,
  },
];
