import type { Day, LedgerSex } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { newestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';
import { isInMonth, ledgerSexOf } from './queries.ts';

export const recordSex = (context: Context, workerId: string, sex: LedgerSex) =>
  write(context, 'worker.record_sex', async (tx) => {
    await lockWorker(tx, workerId);
    await tx.db
      .insertInto('ledgerSexes')
      .values({ workerId, sex })
      .onConflict((conflict) => conflict.column('workerId').doUpdateSet({ sex }))
      .execute();
    return workerId;
  });

/** Before a profile is erased, so that its wage records stay whole. */
export async function keepLedgerSex({ db }: Tx, workerId: string): Promise<void> {
  await sql`insert into ledger_sexes
    select id, gender from workers
    where id = ${workerId} and gender <> 'other' and exists (select from earning_entries where worker_id = workers.id)
    on conflict do nothing`.execute(db);
}

export function listWithoutSex(db: Db, month: Day, request: PageRequest) {
  const workers = db
    .selectFrom('earningEntries')
    .select(['workerId as id', sql<string>`max(worker_name)`.as('name')])
    .where(isInMonth(sql.ref('workDate'), month))
    .where(ledgerSexOf(sql.ref('earningEntries.workerId')), 'is', null)
    .groupBy('workerId');
  return readPage(workers, newestFirst('workerId'), request);
}
