import { type DayNoticeKind, takesDayNotices } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from '../applications/lock.ts';
import { checkBooked } from '../applications/move.ts';
import { addMessage } from '../messages/send.ts';

/** Alerts the office, and changes no status: what happened is for a coordinator to record. */
export const sendDayNotice = (
  context: Context<WorkerActor>,
  applicationId: string,
  notice: { kind: DayNoticeKind; minutes: number | null; message: string | null },
) =>
  write(context, 'day_notice.send', async (tx) => {
    const { db, now } = tx;
    const application = await lockApplication(tx, applicationId);
    checkBooked(application);
    if (!takesDayNotices(application, now)) throw refused({ code: 'not_shift_day' });

    await db
      .deleteFrom('dayNotices')
      .where((earlier) => earlier.and({ applicationId, seen: false }))
      .execute();
    await db
      .insertInto('dayNotices')
      .values({ id: newId(), applicationId, ...notice, seen: false, createdAt: now })
      .execute();
    await addMessage(tx, application, {
      kind: notice.kind,
      minutes: notice.minutes,
      body: notice.message ?? '',
    });
    return applicationId;
  });
