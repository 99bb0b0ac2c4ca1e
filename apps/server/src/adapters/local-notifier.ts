import { queuePushes } from '../features/notifications/index.ts';
import type { Db } from '../platform/db/tables.ts';
import type { Notifier } from '../platform/providers.ts';

/** Queues each push for the app, which shows it as a local notification when it next opens. */
export const localNotifier = (db: Db): Notifier => ({ send: (pushes) => queuePushes(db, pushes) });
