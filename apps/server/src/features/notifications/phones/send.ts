import { addMs, DAY_MS, quietHoursStart } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { PermanentFailure } from '../../../platform/failed-jobs.ts';
import type { Job } from '../../../platform/feature.ts';
import { write } from '../../../platform/write.ts';
import { mayBePushed, wholeNotice } from '../expressions.ts';
import { payloadSchema } from '../notice.ts';
import { wordNotice } from '../wording.ts';
import { type PushResult, recordResults } from './record.ts';

/** At four bytes each, these leave room for the rest in the 4,096 that Apple and Google take. */
const BODY_CHARACTERS = 700;

/** Leaves out what the worker has read, or switched off, since an earlier try. */
async function readUnsent({ db, now }: Context, batchId: string) {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('recipients', 'recipients.workerId', 'notifications.workerId')
    .innerJoin('phonePushes', 'phonePushes.notificationId', 'notifications.id')
    .innerJoin('deviceTokens', 'deviceTokens.sessionId', 'phonePushes.sessionId')
    .select(['phonePushes.id', 'notificationId', 'token', 'platform', 'language'])
    .select(wholeNotice.as('notice'))
    .where('batchId', '=', batchId)
    .where('state', 'in', ['waiting', 'missed'])
    .whereRef('sequence', '>', 'readSequence')
    .where(mayBePushed(now))
    .execute();

  return rows.map(({ notificationId, language, notice, ...phone }) => {
    const { title, body } = wordNotice(notice, language);
    const isUrgent = notice.type !== 'promotion' && notice.type !== 'match';
    // A phone that comes back in reach at night must not be woken by a promotion or an alert.
    const keptUntil = isUrgent ? addMs(now, DAY_MS) : quietHoursStart(now);
    return {
      ...phone,
      title,
      body: Array.from(body).slice(0, BODY_CHARACTERS).join(''),
      data: { ...payloadSchema.parse(notice), id: notificationId },
      isUrgent,
      keptSeconds: Math.floor((keptUntil.getTime() - now.getTime()) / 1000),
    };
  });
}

function throwIfAnyFailed(results: PushResult[]): void {
  const outcomes = results.map((result) => result.outcome);
  const passing = outcomes.find((outcome) => outcome.status === 'try_later');
  if (passing) throw new Error(passing.reason);
  const lasting = outcomes.find((outcome) => outcome.status === 'refused');
  if (lasting) throw new PermanentFailure(lasting.reason);
}

/** Each try sends only what the tries before it did not. */
export const phonePushJob: Job = {
  name: 'push to phones',
  async run(context, batchId) {
    const service = context.providers.pushService;
    if (!service) return;
    const unsent = await readUnsent(context, batchId);
    const all: PushResult[] = [];
    while (unsent.length > 0) {
      const pushes = unsent.splice(0, service.batchSize);
      const results = await service.send(pushes);
      await write(context, 'push.send', async (tx) => {
        await tx.db
          .updateTable('phonePushes')
          .set({ sentAt: tx.now })
          .where(
            isAnyOf(
              'id',
              pushes.map((push) => push.id),
            ),
          )
          .execute();
        await recordResults(tx, results);
        return batchId;
      });
      all.push(...results);
    }
    throwIfAnyFailed(all);
  },
};
