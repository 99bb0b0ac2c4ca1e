import { ACTIVE_STATUSES, labourRecordCutoff, taxRecordCutoff } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { isAnyOf } from '../../platform/db/expressions.ts';
import { isInNoPayout } from '../pay/index.ts';

/**
 * The applications that no law and no debt keeps any longer. A shift's pay is also its tax record,
 * so one with pay stays for the longer term.
 *
 * A payout must remain the sum of its entries. So a shift that stays holds every shift that shares
 * a payout with it, and those hold others in turn.
 */
export function expiredApplications(now: Date, among: Expression<boolean> = sql.lit(true)) {
  const [labourCutoff, taxCutoff] = [labourRecordCutoff(now), taxRecordCutoff(now)];
  return sql<{ id: string; workerId: string }>`
    with recursive due as (
      select applications.id, worker_id from postings join applications on posting_id = postings.id
      where ${among} and postings.starts_at < ${labourCutoff}
        and greatest(applications.ends_at, applications.updated_at) < ${labourCutoff}
        and not ${isAnyOf('applications.status', ACTIVE_STATUSES)}
        and not exists (select from hour_disputes where application_id = applications.id and status = 'open')
        and not exists (
          select from private_reports
          where application_id = applications.id and (not handled or created_at >= ${labourCutoff}))
        and not exists (
          select from earning_entries where application_id = applications.id and created_at >= ${taxCutoff})
        and not exists (
          select from earning_entries where application_id = applications.id and ${isInNoPayout}
          having max(amount_yen) > 0 and sum(amount_yen) <> 0)
    ), shares as not materialized (
      select payout_id, application_id from payout_items join earning_entries on earning_entries.id = entry_id
    ), held as (
      select due.id from due
      join shares own on own.application_id = due.id
      join payouts on payouts.id = own.payout_id
      join shares other on other.payout_id = own.payout_id
      left join due also_due on also_due.id = other.application_id
      where settled_at is null or settled_at >= ${taxCutoff} or disputed or also_due.id is null
      union
      select due.id from held
      join shares own on own.application_id = held.id
      join shares other on other.payout_id = own.payout_id
      join due on due.id = other.application_id
    )
    select id, worker_id from due where not exists (select from held where held.id = due.id)`;
}
