import { sql } from 'kysely';
import type { Job } from '../../platform/feature.ts';
import { mayBePushed, wholeNotice } from './expressions.ts';
import { payloadSchema } from './notice.ts';
import { sendMail } from './send-mail.ts';
import { wordNotice } from './wording.ts';

export const pushJob: Job = {
  name: 'push',
  async run({ db, providers, now }, batchId) {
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
    await providers.notifier.send(
      deliveries.map(({ notice, language, ...addressee }) => ({
        ...addressee,
        payload: payloadSchema.parse(notice),
        ...wordNotice(notice, language),
      })),
    );
  },
};

export const mailJob: Job = {
  name: 'mail',
  async run(context, notificationId) {
    const delivery = await context.db
      .selectFrom('notifications')
      .select(['workerId', 'notice'])
      .where('id', '=', notificationId)
      .executeTakeFirst();
    if (!delivery) return;
    await sendMail(context, delivery.workerId, (language) => wordNotice(delivery.notice, language));
  },
};
