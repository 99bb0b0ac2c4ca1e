import type { Selectable } from 'kysely';
import type { Tables } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';
import { lockWorker, type Worker } from '../../workers/index.ts';
import { type Posting, readPosting } from '../postings/view.ts';

export type LockedApplication = Selectable<Tables['applications']> & {
  worker: Worker;
  posting: Posting;
};

/** Locks the application's worker and reads it afresh. To a worker, another's does not exist. */
export async function lockApplication(tx: Tx, id: string): Promise<LockedApplication> {
  const { db, actor } = tx;
  const byId = db.selectFrom('applications').where('id', '=', id);
  const { workerId } = await byId.select('workerId').executeTakeFirstOrThrow(notFound);
  if (actor.kind === 'worker' && actor.id !== workerId) throw notFound();

  const worker = await lockWorker(tx, workerId);
  const application = await byId.selectAll().executeTakeFirstOrThrow();
  return { ...application, worker, posting: await readPosting(db, application.postingId) };
}
