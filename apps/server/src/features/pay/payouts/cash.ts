import { dayOf, isPayable } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';
import { hasDispute } from './holds.ts';
import { openPayout } from './open.ts';
import { quote, unpaidEntries } from './quote.ts';

/** Sets aside all that a worker is owed. Payroll marks it paid once the cash has changed hands. */
export const prepareCashPayment = (context: Context, workerId: string) =>
  write(context, 'payout.prepare_cash', async (tx) => {
    const { db, now } = tx;
    const worker = await lockWorker(tx, workerId);
    if (await hasDispute(db, workerId)) throw refused({ code: 'payout_held', hold: 'dispute' });

    const quoted = await quote(db, workerId, await unpaidEntries(db, workerId), {
      expectedOn: dayOf(now),
      feeYen: 0,
    });
    if (!isPayable(quoted)) throw refused({ code: 'nothing_to_pay' });
    return openPayout(tx, worker, quoted, { kind: 'cash', provider: null, bankAccountId: null });
  });
