import { sql } from 'kysely';
import type { Tx } from '../../platform/write.ts';

/** Drops what was kept only to go with wage records, for those of the workers who have none left. */
export async function forgetLedgerDetails({ db }: Tx, workerIds: string[]): Promise<void> {
  const withoutRecords = sql<string>`(
    select id from workers
    where id = any(${workerIds}) and not exists (select from earning_entries where worker_id = workers.id))`;
  await db.deleteFrom('ledgerSexes').where('workerId', 'in', withoutRecords).execute();
  await db.deleteFrom('leftOvers').where('workerId', 'in', withoutRecords).execute();
}
