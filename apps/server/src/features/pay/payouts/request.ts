import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';
import { openPayout } from './open.ts';
import { quoteSameDay } from './same-day-quote.ts';

/** `shownNetYen` is what the worker agreed to. A correction since then makes them look again. */
export const requestPayout = (context: Context<WorkerActor>, shownNetYen?: number) =>
  write(context, 'payout.request', async (tx) => {
    const worker = await lockWorker(tx, context.actor.id);
    const { refusal, account, ...quoted } = await quoteSameDay(context, tx.db, worker);
    if (refusal) throw refused(refusal);
    if (shownNetYen !== undefined && shownNetYen !== quoted.netYen) {
      throw refused({ code: 'amount_changed', netYen: quoted.netYen });
    }

    return openPayout(tx, worker, quoted, {
      kind: 'same_day',
      provider: context.providers.payouts?.name ?? null,
      bankAccountId: account?.id ?? null,
    });
  });
