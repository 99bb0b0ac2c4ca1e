import { DAILY_POINT_CAP } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Invariant } from '../../platform/feature.ts';

export const invariants: Invariant[] = [
  {
    statement: 'Each points balance is the sum of its entries',
    violations: sql`
      select worker_id as id from point_balances left join point_entries using (worker_id)
      group by worker_id having balance <> coalesce(sum(delta), 0)`,
  },
  {
    statement: `No worker's rewards pass ${DAILY_POINT_CAP} points in a day`,
    violations: sql`
      select worker_id as id from point_entries where source in ('video', 'quiz')
      group by worker_id, day having sum(delta) > ${DAILY_POINT_CAP}`,
  },
  {
    statement: 'An exchange has cost its points, or nothing if it failed',
    violations: sql`
      select id from (select * from exchanges where worker_id is not null) owned full join (
        select ref_id as id, -sum(delta) as cost from point_entries where source = 'exchange' group by 1
      ) spent using (id)
      where cost is distinct from case when status = 'failed' then 0 else points end`,
  },
];
