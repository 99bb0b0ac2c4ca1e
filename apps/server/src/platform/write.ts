import type { Actor, Context } from './context.ts';
import { isDeadlock } from './db/errors.ts';
import type { Db } from './db/tables.ts';
import type { Job } from './feature.ts';
import { earlierResult, rememberResult } from './idempotency.ts';
import { newId } from './ids.ts';
import { refused } from './problem.ts';

/** A write under way. It hides the outer database, whose use here would deadlock. */
export interface Tx {
  db: Db;
  now: Date;
  actor: Actor;
  /** The job exists only if the write commits. */
  enqueue(job: Job, subjectId: string): Promise<void>;
}

/** Thrown when what a write read before it held its locks has changed since. */
export class StaleRead extends Error {}

const MAX_ATTEMPTS = 8;

/**
 * The one way to change data. The effect, its jobs, its audit entry and its idempotency key
 * commit together or not at all. `effect` returns the id of what it changed, which is all that
 * the audit log and a replay keep.
 */
export async function write(
  context: Context,
  action: string,
  effect: (tx: Tx) => Promise<string>,
): Promise<string> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    try {
      return await attemptWrite(context, action, effect);
    } catch (error) {
      if (!(error instanceof StaleRead) && !isDeadlock(error)) throw error;
    }
  }
  throw refused({ code: 'edited_elsewhere' });
}

async function attemptWrite(context: Context, action: string, effect: (tx: Tx) => Promise<string>) {
  const { actor, now, jobs, idempotent } = context;
  let hasJobs = false;

  const result = await context.db.transaction().execute(async (db) => {
    const replayed = idempotent && (await earlierResult(db, idempotent));
    if (replayed) return replayed;

    const enqueue: Tx['enqueue'] = (job, subjectId) => {
      hasJobs = true;
      return jobs.add(db, { name: job.name, subjectId }, job);
    };
    const subjectId = await effect({ db, now, actor, enqueue });

    if (actor.kind === 'staff' || actor.kind === 'operator') {
      const staffId = actor.kind === 'staff' ? actor.id : null;
      await db
        .insertInto('auditEntries')
        .values({ id: newId(), createdAt: now, staffId, action, subjectId })
        .execute();
    }
    if (idempotent) await rememberResult(db, idempotent, subjectId, now);
    return subjectId;
  });

  if (hasJobs) jobs.wake();
  return result;
}
