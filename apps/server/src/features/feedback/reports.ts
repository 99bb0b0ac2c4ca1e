import { fields, REPORT_KINDS, type ReportInput } from '@single-shift/rules';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { newestFirst, pageQuery, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { notFound, refused } from '../../platform/problem.ts';
import { write } from '../../platform/write.ts';
import { lockApplication, staffApplicationSchema, withStaffApplications } from '../shifts/index.ts';

const MOST_FOR_A_SHIFT = 10;

export const reportSchema = z
  .object({
    id: z.string(),
    kind: z.enum(REPORT_KINDS),
    handled: z.boolean(),
    createdAt: z.date(),
    application: staffApplicationSchema,
  })
  .meta({ id: 'PrivateReport' });

export const reportQuery = pageQuery.extend({ handled: fields.flag.default(false) });

export const sendReport = (
  context: Context<WorkerActor>,
  applicationId: string,
  { kind, body }: ReportInput,
) =>
  write(context, 'report.send', async (tx) => {
    await lockApplication(tx, applicationId);
    const earlier = await tx.db
      .selectFrom('privateReports')
      .select('id')
      .where('applicationId', '=', applicationId)
      .execute();
    if (earlier.length >= MOST_FOR_A_SHIFT) throw refused({ code: 'thread_full' });
    const id = newId();
    await context.vault.bind(tx.db);
    const sealedBody = context.vault.seal(Buffer.from(body), id);
    await tx.db
      .insertInto('privateReports')
      .values({ id, applicationId, kind, sealedBody, createdAt: tx.now })
      .execute();
    return applicationId;
  });

export async function listReports(db: Db, { handled, ...request }: z.output<typeof reportQuery>) {
  const reports = db.selectFrom('privateReports').selectAll().where('handled', '=', handled);
  return withStaffApplications(db, await readPage(reports, newestFirst('id'), request));
}

/** Every reading is audited. */
export async function openReport(context: Context, id: string) {
  const { sealedBody } = await context.db
    .selectFrom('privateReports')
    .select('sealedBody')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  await write(context, 'report.read', async () => id);
  return { body: context.vault.open(sealedBody, id).toString() };
}

export const markHandled = (context: Context, id: string) =>
  write(context, 'report.mark_handled', async ({ db }) => {
    await db
      .updateTable('privateReports')
      .set({ handled: true })
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return id;
  });
