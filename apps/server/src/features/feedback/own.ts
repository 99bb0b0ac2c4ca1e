import { REPORT_KINDS } from '@single-shift/rules';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { notFound } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';
import { applicationIdsOf } from '../shifts/index.ts';

export const ownFeedbackSchema = z
  .object({
    answers: z.array(z.object({ applicationId: z.string(), asPosted: z.boolean() })),
    reports: z.array(
      z.object({
        applicationId: z.string(),
        kind: z.enum(REPORT_KINDS),
        body: z.string(),
        handled: z.boolean(),
        createdAt: z.date(),
      }),
    ),
  })
  .meta({ id: 'OwnFeedback' });

/** What a worker has said of one shift, or of them all. */
export async function readOwnFeedback(
  { db, vault, actor }: Context<WorkerActor>,
  applicationId?: string,
) {
  let own = applicationIdsOf(db, actor.id);
  if (applicationId) {
    own = own.where('id', '=', applicationId);
    await own.executeTakeFirstOrThrow(notFound);
  }
  const [answers, reports] = await Promise.all([
    db.selectFrom('shiftFeedback').selectAll().where('applicationId', 'in', own).execute(),
    db
      .selectFrom('privateReports')
      .selectAll()
      .where('applicationId', 'in', own)
      .orderBy('id')
      .execute(),
  ]);
  return {
    answers,
    reports: reports.map((report) => ({
      ...report,
      body: vault.open(report.sealedBody, report.id).toString(),
    })),
  };
}

export async function eraseFeedback({ db }: Tx, workerId: string): Promise<void> {
  await db.deleteFrom('shiftFeedback').where('workerId', '=', workerId).execute();
  await db
    .deleteFrom('privateReports')
    .where('applicationId', 'in', applicationIdsOf(db, workerId))
    .execute();
}
