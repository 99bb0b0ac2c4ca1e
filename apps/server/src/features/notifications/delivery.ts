import { sql } from 'kysely';
import type { Job } from '../../platform/feature.ts';
import { mayBePushed, wholeNotice } from './expressions.ts';
import { payloadSchema } from './notice.ts';
import { addressToPhones } from './phones/address.ts';
import { sendMail } from './send-mail.ts';
import { wordNotice } from './wording.ts';

export const pushJob: Job = {
  name: 'push',
  async run(context, batchId) {
    const { db, providers, now } = context;
    const deliveries = await db
      .selectFrom('notifications')
      .innerJoin('recipients', 'recipients.workerId', 'notifications.workerId')
      .select(['id as notificationId', 'recipients.workerId', 'language', wholeNotice.as('notice')])
      .select(
        sql<
          string[]
        >`array(select token from device_tokens where worker_id = recipients.worker_id)`.as(
          'deviceTokens',
        ),
      )
      .where('batchId', '=', batchId)
      .where(mayBePushed(now))
      .execute();
    if (deliveries.length === 0) return;
    const pushes = deliveries.map(({ notice, language, ...addressee }) => ({
      ...addressee,
      payload: payloadSchema.parse(notice),
      ...wordNotice(notice, language),
    }));
    const toCollect = providers.pushService
      ? await addressToPhones(context, batchId, pushes)
      : pushes;
    if (toCollect.length > 0) await providers.notifier.send(toCollect);
  },
};

export const mailJob: Job = {
  name: 'mail',
  goesLast: true,
  async run(context, notificationId) {
    const delivery = await context.db
      .selectFrom('notifications')
      .select(['workerId', 'notice'])
      .where('id', '=', notificationId)
      .where('mailed', '=', false)
      .executeTakeFirst();
    if (!delivery) return;
    const { workerId, notice } = delivery;
    await sendMail(context, workerId, (language) => wordNotice(notice, language), notificationId);
    // The queue records jobs a batch at a time, so a crash would otherwise repeat all of one.
    await context.db
      .updateTable('notifications')
      .set({ mailed: true })
      .where('id', '=', notificationId)
      .execute();
  },
};
