import { dayOf, expectedArrival, sameDayRefusal } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { readAgency } from '../../agency/index.ts';
import { currentBankAccount } from '../../identity/index.ts';
import type { Worker } from '../../workers/index.ts';
import { hasDispute } from './holds.ts';
import { quote, unpaidEntries } from './quote.ts';

const requestOf = (db: Db, workerId: string, requestedOn: string) =>
  db
    .selectFrom('payouts')
    .select('id')
    .where((payout) => payout.and({ workerId, requestedOn, kind: 'same_day' }))
    .where('status', '<>', 'failed')
    .executeTakeFirst();

/** `db` is apart from the context, so that a write can ask this inside its transaction. */
export async function quoteSameDay(
  { now, config, providers }: Omit<Context, 'db'>,
  db: Db,
  { id: workerId, idStatus }: Pick<Worker, 'id' | 'idStatus'>,
) {
  const today = dayOf(now);
  const unpaid = await unpaidEntries(db, workerId);
  const entries = unpaid.filter((entry) => entry.dailyPayOk);
  const quoted = await quote(db, workerId, entries, {
    expectedOn: providers.payouts
      ? today
      : expectedArrival(now, (await readAgency(db)).payoutCutoff),
    feeYen: entries.length > 0 ? config.payoutFeeYen : 0,
  });

  const account = await currentBankAccount(db, workerId);
  const refusal = sameDayRefusal({
    ...quoted,
    idStatus,
    hasBankAccount: account !== null,
    hasDispute: await hasDispute(db, workerId),
    requestedToday: Boolean(await requestOf(db, workerId, today)),
  });
  return { ...quoted, unpaid, account, refusal };
}
