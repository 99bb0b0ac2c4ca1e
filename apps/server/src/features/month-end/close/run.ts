import { setImmediate } from 'node:timers/promises';
import { addMonths, type Day } from '@single-shift/rules';
import { type Selectable, sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Db, Tables } from '../../../platform/db/tables.ts';
import { BEFORE_EVERY_ID, newId } from '../../../platform/ids.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notifyAll } from '../../notifications/index.ts';
import { fileWaiting, isInNoPayout, openPayouts, waitsForFile } from '../../pay/index.ts';
import { quotePayday } from './quote.ts';

const WORKERS_PER_BATCH = 100;
/** The rest follow in the next sweep, so that stopping the server never waits long. */
const BATCHES_PER_SWEEP = 50;

type Close = Selectable<Tables['monthCloses']>;

/** Those with pay from this month or before that no payout holds, or with a transfer that waits for a file. */
export function workersToPay(db: Db, month: Day, after: string | null) {
  const isNext = sql<boolean>`worker_id > ${after ?? BEFORE_EVERY_ID}`;
  const owed = db
    .selectFrom('earningEntries')
    .select('workerId')
    .distinct()
    .where(isNext)
    .where('workDate', '<', addMonths(month, 1))
    .where(isInNoPayout)
    .orderBy('workerId');
  return {
    owed,
    waiting: db
      .selectFrom('payouts')
      .select('workerId')
      .where(isNext)
      .where(waitsForFile)
      .orderBy('workerId'),
  };
}

async function nextWorkerIds(db: Db, { month, lastWorkerId }: Close): Promise<string[]> {
  const { owed, waiting } = workersToPay(db, month, lastWorkerId);
  const rows = [
    ...(await owed.limit(WORKERS_PER_BATCH).execute()),
    ...(await waiting.limit(WORKERS_PER_BATCH).execute()),
  ];
  return [...new Set(rows.map((row) => row.workerId))].toSorted().slice(0, WORKERS_PER_BATCH);
}

async function payWorkers(tx: Tx, close: Close, workerIds: string[]): Promise<void> {
  const { db } = tx;
  const file = await db
    .selectFrom('bankFiles')
    .selectAll()
    .where((row) => row.and({ closeId: close.id, status: 'building' }))
    .executeTakeFirstOrThrow();
  const payees = await quotePayday(tx, workerIds, close.month, file.transferOn);
  await openPayouts(
    tx,
    payees
      .filter(({ obstacle }) => !obstacle)
      .map(({ worker, quoted, bankAccountId }) => ({
        id: newId(),
        worker,
        quoted,
        method: { kind: 'payday', provider: null, bankAccountId, bankFileId: file.id },
      })),
  );
  // Second, since it may change the tax that those quotes took as withheld.
  await fileWaiting(tx, workerIds, file);

  const leftOvers = payees.flatMap(({ worker, quoted, obstacle }) =>
    obstacle
      ? [{ closeId: close.id, workerId: worker.id, reason: obstacle, amountYen: quoted.amountYen }]
      : [],
  );
  if (leftOvers.length === 0) return;
  await db.insertInto('leftOvers').values(leftOvers).execute();
  const withoutAccount = leftOvers
    .filter(({ reason }) => reason === 'no_account')
    .map(({ workerId }) => workerId);
  await notifyAll(tx, withoutAccount, { type: 'bank_account_needed' }, { alsoByMail: true });
}

/** What a run has put in its file stands, also when it is stopped. */
export async function endRun(
  { db }: Tx,
  closeId: string,
  status: 'stopped' | 'closed',
): Promise<string> {
  const isBuilding = sql<boolean>`close_id = ${closeId} and status = 'building'`;
  await db
    .deleteFrom('bankFiles')
    .where(isBuilding)
    .where(sql<boolean>`not exists (select from payouts where bank_file_id = bank_files.id)`)
    .execute();
  await db.updateTable('bankFiles').set({ status: 'ready' }).where(isBuilding).execute();
  await db.updateTable('monthCloses').set({ status }).where('id', '=', closeId).execute();
  return closeId;
}

/** The place in the list commits with the payouts, so a crash neither skips nor repeats anyone. */
const runBatch = (context: Context, id: string) =>
  write(context, 'month.run_batch', async (tx) => {
    const close = await tx.db
      .selectFrom('monthCloses')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (close.status !== 'running') return id;
    const workerIds = await nextWorkerIds(tx.db, close);
    if (workerIds.length === 0) return endRun(tx, id, 'closed');

    await payWorkers(tx, close, workerIds);
    await tx.db
      .updateTable('monthCloses')
      .set({ lastWorkerId: workerIds.at(-1), workersDone: close.workersDone + workerIds.length })
      .where('id', '=', id)
      .execute();
    return id;
  });

export async function runCloses(context: Context): Promise<void> {
  const running = context.db.selectFrom('monthCloses').select('id').where('status', '=', 'running');
  for (let turn = 0; turn < BATCHES_PER_SWEEP; turn++) {
    const close = await running.executeTakeFirst();
    if (!close) return;
    await runBatch(context, close.id);
    // The embedded database answers without ever letting a request in between.
    await setImmediate();
  }
}
