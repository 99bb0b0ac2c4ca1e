import { addMs, DAY_MS } from '@single-shift/rules';
import { type NotNull, sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { listFailure } from '../../../platform/failed-jobs.ts';
import type { PushReceipt } from '../../../platform/providers.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { receiptDueAfter, recordResults } from './record.ts';
import { phonePushJob } from './send.ts';

const BATCH_SIZE = 300;
/** The rest follow in later sweeps, so that stopping the server never waits long. */
const BATCHES_PER_SWEEP = 20;

/** Puts their next check off as it takes them, so that two processes never take the same. */
function claimDue({ db, now }: Context) {
  const due = db
    .selectFrom('phonePushes')
    .select('id')
    .where('state', '=', sql.lit('sent'))
    .where('receiptDueAt', '<=', now)
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('phonePushes')
    .from('notifications')
    .set({ receiptDueAt: receiptDueAfter(now) })
    .whereRef('notifications.id', '=', 'notificationId')
    .where(sql<boolean>`phone_pushes.id = any(array${due})`)
    .returning(['phonePushes.id', 'ticketId', 'sentAt', 'batchId', 'createdAt'])
    .$narrowType<{ ticketId: NotNull; sentAt: NotNull }>()
    .execute();
}

type Sent = Awaited<ReturnType<typeof claimDue>>[number];

const isADayOld = (instant: Date, now: Date) => addMs(instant, DAY_MS) <= now;

/** A fault that may pass is tried again for a day. Staff are shown any other. */
async function followUp(tx: Tx, batchId: string, results: { push: Sent; outcome: PushReceipt }[]) {
  await recordResults(tx, results);
  const mayPass = results.some(
    ({ push, outcome }) => outcome.status === 'try_later' && !isADayOld(push.createdAt, tx.now),
  );
  const [reason] = results.flatMap(({ outcome }) => ('reason' in outcome ? outcome.reason : []));
  if (mayPass) await tx.enqueue(phonePushJob, batchId);
  else if (reason) {
    const job = { id: batchId, name: phonePushJob.name, subjectId: batchId };
    await listFailure(tx.db, { ...job, reason, tries: 1, givenUp: true, since: tx.now });
  }
  return batchId;
}

/** Learns whether Apple and Google took what the push service took. */
export async function readReceipts(context: Context): Promise<void> {
  const service = context.providers.pushService;
  if (!service) return;
  for (let turn = 0; turn < BATCHES_PER_SWEEP; turn++) {
    const sent = await claimDue(context);
    if (sent.length === 0) return;
    const receipts = await service.readReceipts(sent.map((push) => push.ticketId));

    const results = sent.flatMap((push) => {
      const receipt = receipts.get(push.ticketId);
      // The service keeps a receipt for a day. After that nothing more can be learned.
      if (!receipt && !isADayOld(push.sentAt, context.now)) return [];
      return { push, outcome: receipt ?? { status: 'delivered' as const } };
    });
    for (const [batchId, own] of Map.groupBy(results, ({ push }) => push.batchId)) {
      await write(context, 'push.follow_up', (tx) => followUp(tx, batchId, own));
    }
  }
}
