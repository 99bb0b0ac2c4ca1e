import type { Db } from '../../platform/db/tables.ts';
import type { Job } from '../../platform/feature.ts';
import { payloadSchema } from './notice.ts';
import { sendMail } from './send-mail.ts';
import { wordNotice } from './wording.ts';

const readDelivery = (db: Db, notificationId: string) =>
  db
    .selectFrom('notifications')
    .innerJoin('recipients', 'recipients.workerId', 'notifications.workerId')
    .select(['notifications.workerId', 'notice', 'language', 'pushShift'])
    .where('id', '=', notificationId)
    .executeTakeFirstOrThrow();

export const pushJob: Job = {
  name: 'push',
  async run({ db, providers }, notificationId) {
    const { workerId, notice, language, pushShift } = await readDelivery(db, notificationId);
    if (!pushShift) return;

    const devices = await db
      .selectFrom('deviceTokens')
      .select('token')
      .where('workerId', '=', workerId)
      .execute();
    await providers.notifier.send({
      notificationId,
      workerId,
      deviceTokens: devices.map((device) => device.token),
      payload: payloadSchema.parse(notice),
      ...wordNotice(notice, language),
    });
  },
};

export const mailJob: Job = {
  name: 'mail',
  async run(context, notificationId) {
    const { workerId, notice } = await readDelivery(context.db, notificationId);
    await sendMail(context, workerId, (language) => wordNotice(notice, language));
  },
};
