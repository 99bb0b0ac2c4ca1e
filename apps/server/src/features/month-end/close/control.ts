import { type Day, dayOf, transferDayFor } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { breaks } from '../../../platform/db/errors.ts';
import { newId } from '../../../platform/ids.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import { openPayout } from '../../pay/index.ts';
import { blocksOf } from './blocks.ts';
import { quotePayday } from './quote.ts';
import { endRun, workersToPay } from './run.ts';

async function transferDay({ db, now }: Tx, month: Day): Promise<Day> {
  return transferDayFor(month, dayOf(now), (await readAgency(db)).paydayOfMonth);
}

/** Locks the month and starts a run, which pays into a new file all that earlier runs did not. */
export const startClose = (context: Context, month: Day) =>
  write(context, 'month.close', async (tx) => {
    const { db, now } = tx;
    const { isNotOver, lacksOriginator, unapproved } = await blocksOf(db, month, now);
    if (isNotOver || lacksOriginator || unapproved.length > 0)
      throw refused({ code: 'close_blocked' });

    const { owed, waiting } = workersToPay(db, month, null);
    const { workersInAll } = await db
      .selectFrom(owed.clearOrderBy().union(waiting.clearOrderBy()).as('payees'))
      .select(sql<number>`count(*)`.as('workersInAll'))
      .executeTakeFirstOrThrow();
    const run = { status: 'running', lastWorkerId: null, workersDone: 0, workersInAll } as const;
    const { id } = await db
      .insertInto('monthCloses')
      .values({ id: newId(), month, ...run })
      .onConflict((conflict) =>
        conflict.column('month').doUpdateSet(run).where('monthCloses.status', '<>', 'running'),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => refused({ code: 'close_running' }))
      .catch((error: unknown) => {
        throw breaks(error, 'one_close_runs_at_a_time')
          ? refused({ code: 'close_running' })
          : error;
      });
    await db.deleteFrom('leftOvers').where('closeId', '=', id).execute();
    await db
      .insertInto('bankFiles')
      .values({
        id: newId(),
        closeId: id,
        status: 'building',
        transferOn: await transferDay(tx, month),
        createdAt: now,
      })
      .execute();
    return id;
  });

const lockClose = ({ db }: Tx, month: Day) =>
  db
    .selectFrom('monthCloses')
    .selectAll()
    .where('month', '=', month)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const stopClose = (context: Context, month: Day) =>
  write(context, 'month.stop', async (tx) => {
    const { id, status } = await lockClose(tx, month);
    return status === 'running' ? endRun(tx, id, 'stopped') : id;
  });

/** Lets hours be corrected. What was paid stays paid, and closing again pays the differences. */
export const reopenMonth = (context: Context, month: Day) =>
  write(context, 'month.reopen', async (tx) => {
    const { id, status } = await lockClose(tx, month);
    if (status === 'running') throw refused({ code: 'close_running' });
    await tx.db
      .updateTable('monthCloses')
      .set({ status: 'reopened' })
      .where('id', '=', id)
      .execute();
    return id;
  });

/** For someone who was left over. Once payroll has cleared its holds, the next run files it. */
export const prepareTransfer = (context: Context, month: Day, workerId: string) =>
  write(context, 'payout.prepare_payday', async (tx) => {
    const [payee] = await quotePayday(tx, [workerId], month, await transferDay(tx, month));
    if (!payee) throw refused({ code: 'nothing_to_pay' });
    const { worker, quoted, bankAccountId } = payee;
    if (!bankAccountId) throw refused({ code: 'bank_account_required' });
    return openPayout(tx, worker, quoted, { kind: 'payday', provider: null, bankAccountId });
  });
