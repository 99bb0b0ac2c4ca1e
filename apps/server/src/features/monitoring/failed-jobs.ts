import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { byInstant, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { unlistFailure } from '../../platform/failed-jobs.ts';
import { notFound } from '../../platform/problem.ts';
import { write } from '../../platform/write.ts';

const workerSchema = z.object({ id: z.string(), familyName: z.string(), givenName: z.string() });

export const failedJobSchema = z
  .object({
    id: z.string(),
    name: z.string().meta({ examples: ['mail'] }),
    subjectId: z.string(),
    worker: workerSchema.nullable().describe('Whom it concerns, if that is one worker.'),
    reason: z.string(),
    tries: z.int(),
    givenUp: z.boolean().describe('False while it is still being tried by itself.'),
    since: z.date(),
  })
  .meta({ id: 'FailedJob' });

/** Ids are unique across tables, so whichever holds the subject names its worker. */
const concernedWorker = sql<z.output<typeof workerSchema> | null>`(
  select jsonb_agg(jsonb_build_object('id', id, 'familyName', family_name, 'givenName', given_name)) -> 0
  from workers where id = any(array(
    select subject_id
    union all select worker_id from notifications where subject_id in (id, batch_id)
    union all select worker_id from applications where id = subject_id
    union all select worker_id from payouts where id = subject_id))
  having count(*) = 1)`;

export const listFailedJobs = (db: Db, request: PageRequest) =>
  readPage(
    db.selectFrom('failedJobs').selectAll().select(concernedWorker.as('worker')),
    byInstant('failedJobs', 'since', 'desc'),
    request,
  );

/** A new job takes the failed one's place, with a full count of tries. */
export const retryJob = (context: Context, id: string) =>
  write(context, 'job.retry', async ({ db }) => {
    const failure = await unlistFailure(db, id);
    if (!failure) throw notFound();
    const { name, subjectId } = failure;
    await context.jobs.remove(db, id);
    await context.jobs.add(db, { name, subjectId }, { goesLast: true });
    return subjectId;
  });

/** One that is still being tried carries on, and is listed again if it fails. */
export const dismissJob = (context: Context, id: string) =>
  write(context, 'job.dismiss', async ({ db }) => {
    const failure = await unlistFailure(db, id);
    if (!failure) throw notFound();
    return failure.subjectId;
  });
