import type { Feature } from '../../platform/feature.ts';
import { mailJob, pushJob } from './delivery.ts';
import { invariants } from './invariants.ts';
import { readReceipts } from './phones/receipts.ts';
import { phonePushJob } from './phones/send.ts';
import { routes } from './routes.ts';

export { deviceTokenOf } from './device-tokens.ts';
export { eraseRecipient } from './erase.ts';
export { notificationSchema, readInbox } from './inbox.ts';
export type { Notice } from './notice.ts';
export { notify, notifyAll, notifyEach } from './notify.ts';
export { putInOutbox } from './outbox.ts';
export { queuePushes } from './push-queue.ts';
export { addRecipient, readPreferences, savePreferences } from './recipients.ts';
export { sendMail } from './send-mail.ts';

export const notifications: Feature = {
  name: 'notifications',
  routes,
  jobs: [pushJob, phonePushJob, mailJob],
  sweeps: [{ name: 'read push receipts', everySeconds: 60, run: readReceipts }],
  invariants,
};
