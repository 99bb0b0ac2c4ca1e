import type { Context } from '../../../platform/context.ts';
import type { Tables } from '../../../platform/db/tables.ts';
import { newId } from '../../../platform/ids.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { lockHolders } from '../applications/lock-holders.ts';
import { lockApplication, type LockedApplication } from '../applications/lock.ts';
import { noticeAbout } from '../applications/notice.ts';

/** Far more than a shift needs, and too few to flood the office with. */
const MOST_FROM_A_WORKER = 200;

type NewMessage = Pick<Tables['messages'], 'kind' | 'body'> & { minutes?: number | null };

/** The application must be locked. */
export async function addMessage(
  tx: Tx,
  { id, workerId, posting }: LockedApplication,
  message: NewMessage,
) {
  const fromWorker = tx.actor.kind === 'worker';
  const sent = tx.db
    .selectFrom('messages')
    .select('id')
    .where((row) => row.and({ applicationId: id, fromWorker }));
  if (
    fromWorker &&
    (await sent
      .offset(MOST_FROM_A_WORKER - 1)
      .limit(1)
      .executeTakeFirst())
  ) {
    throw refused({ code: 'thread_full' });
  }
  // A late or absence notice has a list of its own in the office, and need not be read twice.
  const read = fromWorker && message.kind !== 'text';
  const messageId = newId();
  await tx.db
    .insertInto('messages')
    .values({ id: messageId, applicationId: id, fromWorker, ...message, read, createdAt: tx.now })
    .execute();
  if (!fromWorker)
    await notify(tx, workerId, {
      type: 'message',
      ...noticeAbout(id, posting),
      reason: message.body,
    });
}

export const sendMessage = (context: Context, applicationId: string, body: string) =>
  write(context, 'application.message', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    if (application.worker.deleted) throw notFound();
    await addMessage(tx, application, { kind: 'text', body });
    return applicationId;
  });

export const announce = (context: Context, postingId: string, body: string) =>
  write(context, 'posting.announce', async (tx) => {
    const crew = (await lockHolders(tx, [postingId])).filter(
      ({ status }) => status === 'confirmed',
    );
    if (crew.length === 0) throw refused({ code: 'nobody_booked' });
    for (const booking of crew) await addMessage(tx, booking, { kind: 'announcement', body });
    return postingId;
  });

/** Up to a message and not "all", so that one which arrives meanwhile stays unread. */
export const markThreadRead = (context: Context, applicationId: string, upToId: string) =>
  write(context, 'application.read_messages', async (tx) => {
    await lockApplication(tx, applicationId);
    await tx.db
      .updateTable('messages')
      .set({ read: true })
      .where((message) =>
        message.and({ applicationId, read: false, fromWorker: tx.actor.kind !== 'worker' }),
      )
      .where('id', '<=', upToId)
      .execute();
    return applicationId;
  });
