import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { isAnyOf } from '../../platform/db/expressions.ts';
import { NO_ID } from '../../platform/ids.ts';
import { write } from '../../platform/write.ts';
import { forgetEntries } from '../ledger/index.ts';
import { forgetLedgerDetails } from '../month-end/index.ts';
import { forgetPayments } from '../pay/index.ts';
import { forgetApplications } from '../shifts/index.ts';
import { lockWorkers } from '../workers/index.ts';
import { expiredApplications } from './expired.ts';

// A whole year falls due on one day. Bounded runs keep locks brief, and let a server stop soon.
const WORKERS_A_RUN = 1000;
const WORKERS_A_WRITE = 25;

const forgetRecordsOf = (context: Context, workerIds: string[]) =>
  write(context, 'records.forget', async (tx) => {
    await lockWorkers(tx, workerIds);
    const { rows } = await expiredApplications(tx.now, isAnyOf('workerId', workerIds)).execute(
      tx.db,
    );
    const ids = rows.map(({ id }) => id);
    await forgetPayments(tx, workerIds, ids);
    await forgetEntries(tx, ids);
    await forgetApplications(tx, ids);
    await forgetLedgerDetails(tx, workerIds);
    return NO_ID;
  });

export async function forgetOldRecords(context: Context): Promise<void> {
  const { rows } = await sql<{ workerId: string }>`
    select distinct worker_id from (${expiredApplications(context.now)}) expired
    limit ${WORKERS_A_RUN}`.execute(context.db);
  const workerIds = rows.map(({ workerId }) => workerId);
  while (workerIds.length > 0) await forgetRecordsOf(context, workerIds.splice(0, WORKERS_A_WRITE));
}
