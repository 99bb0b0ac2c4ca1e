import { addDays, dayOf, instantAt, isQuietHour, timeOf } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { lockApplication } from '../applications/lock.ts';
import { checkBooked } from '../applications/move.ts';
import { noticeAbout } from '../applications/notice.ts';

const BATCH_SIZE = 200;
/** Early enough for the office to find a replacement the same day. */
const ASK_FROM = '10:00';

/** Asks those who work tomorrow whether they are still coming. */
export async function askToReconfirm(context: Context): Promise<void> {
  const { db, now } = context;
  if (timeOf(now) < ASK_FROM || isQuietHour(now)) return;
  const due = await db
    .selectFrom('applications')
    .select('id')
    .where(sql<boolean>`status = 'confirmed' and reconfirmation is null`)
    .where('startsAt', '>=', instantAt(addDays(dayOf(now), 1)))
    .where('startsAt', '<', instantAt(addDays(dayOf(now), 2)))
    .limit(BATCH_SIZE)
    .execute();
  for (const { id } of due) {
    await write(context, 'application.ask_to_reconfirm', async (tx) => {
      const { status, reconfirmation, workerId, posting } = await lockApplication(tx, id);
      if (status !== 'confirmed' || reconfirmation) return id;
      await tx.db
        .updateTable('applications')
        .set({ reconfirmation: 'asked' })
        .where('id', '=', id)
        .execute();
      await notify(tx, workerId, { type: 'reconfirm', ...noticeAbout(id, posting) });
      return id;
    });
  }
}

/** By the worker, or by staff who have phoned them. */
export const reconfirm = (context: Context, id: string) =>
  write(context, 'application.reconfirm', async (tx) => {
    checkBooked(await lockApplication(tx, id));
    await tx.db
      .updateTable('applications')
      .set({ reconfirmation: 'coming' })
      .where('id', '=', id)
      .execute();
    return id;
  });
