import type { Language } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, SignedIn, WorkerActor } from '../../platform/context.ts';
import {
  KEY,
  mapPage,
  type Order,
  type PageRequest,
  pageSchema,
  readPage,
} from '../../platform/db/page.ts';
import { write } from '../../platform/write.ts';
import { mayBePushed, wholeNotice } from './expressions.ts';
import { type Notice, payloadWith } from './notice.ts';
import { waitingToBeShown } from './push-queue.ts';
import { wordNotice } from './wording.ts';

const MAX_PUSHES_AT_ONCE = 20;

export const notificationSchema = payloadWith({
  id: z.string(),
  sequence: z.int().describe("Counts up from 1 in each worker's inbox, with no gaps."),

  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: z.date(),
}).meta({ id: 'Notification' });

export const inboxSchema = pageSchema(notificationSchema)
  .extend({
    unreadCount: z.int(),
    toShow: z
      .array(notificationSchema)
      .describe('Pushes that wait to be shown, oldest first. They stay until acknowledged.'),
  })
  .meta({ id: 'Inbox' });

interface Row {
  id: string;
  sequence: number;
  notice: Notice;
  createdAt: Date;
}

const LATEST_FIRST: Order<Row> = {
  direction: 'desc',
  keys: [{ column: sql.ref('sequence'), type: KEY.integer, of: (row) => row.sequence }],
};

const toNotification = (readSequence: number, language: Language) => (row: Row) => ({
  ...row,
  ...row.notice,
  ...wordNotice(row.notice, language),
  read: row.sequence <= readSequence,
});

export async function readInbox(
  { db, actor, language, now }: Context<SignedIn<WorkerActor>>,
  request: PageRequest,
) {
  const own = db
    .selectFrom('notifications')
    .select(['id', 'sequence', wholeNotice.as('notice'), 'createdAt'])
    .where('notifications.workerId', '=', actor.id);

  const [page, toShow, { lastSequence, readSequence }] = await Promise.all([
    readPage(own, LATEST_FIRST, request),
    own
      .innerJoin('recipients', 'recipients.workerId', 'notifications.workerId')
      .where('id', 'in', waitingToBeShown(db, actor))
      .where(mayBePushed(now))
      .orderBy('sequence')
      .limit(MAX_PUSHES_AT_ONCE)
      .execute(),
    db
      .selectFrom('recipients')
      .select(['lastSequence', 'readSequence'])
      .where('workerId', '=', actor.id)
      .executeTakeFirstOrThrow(),
  ]);
  const present = toNotification(readSequence, language);
  return {
    ...mapPage(page, present),
    unreadCount: lastSequence - readSequence,
    toShow: toShow.map(present),
  };
}

/** Up to a number and not "all", so that one which arrives meanwhile stays unread. */
export const markRead = (context: Context<WorkerActor>, upToSequence: number) =>
  write(context, 'notification.read', async ({ db }) => {
    await db
      .updateTable('recipients')
      .set({ readSequence: sql`greatest(read_sequence, least(last_sequence, ${upToSequence}))` })
      .where('workerId', '=', context.actor.id)
      .execute();
    return context.actor.id;
  });
