import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { newestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { staffApplicationSchema, withStaffApplications } from '../applications/staff-view.ts';
import { dayNoticeSchema } from './latest.ts';

export const staffDayNoticeSchema = dayNoticeSchema
  .extend({ id: z.string(), createdAt: z.date(), application: staffApplicationSchema })
  .meta({ id: 'DayNotice' });

export async function listUnseen(db: Db, request: PageRequest) {
  const page = await readPage(
    db.selectFrom('dayNotices').selectAll().where('seen', '=', false),
    newestFirst('id'),
    request,
  );
  return withStaffApplications(db, page);
}

export const markSeen = (context: Context, id: string) =>
  write(context, 'day_notice.see', async ({ db }) => {
    const { applicationId } = await db
      .updateTable('dayNotices')
      .set({ seen: true })
      .where('id', '=', id)
      .returning('applicationId')
      .executeTakeFirstOrThrow(notFound);
    return applicationId;
  });
