import { ACTIVE_STATUSES } from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { StaleRead, type Tx } from '../../../platform/write.ts';
import { lockWorkers } from '../../workers/index.ts';
import { withPostings } from '../postings/view.ts';
import { offersOn } from '../waitlist/offer.ts';
import type { LockedApplication } from './lock.ts';

/** Workers are locked before postings, so someone may apply in between. Then we start again. */
export async function lockHolders(tx: Tx, postingIds: string[]): Promise<LockedApplication[]> {
  const { db } = tx;
  const active = db
    .selectFrom('applications')
    .where(isAnyOf('postingId', postingIds))
    .where('status', 'in', ACTIVE_STATUSES);

  const expected = [
    ...(await active.select('workerId').execute()),
    ...(await offersOn(db, postingIds).execute()),
  ];
  const locked = await lockWorkers(
    tx,
    expected.map((application) => application.workerId),
  );
  await db
    .selectFrom('postings')
    .select('id')
    .where(isAnyOf('id', postingIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  const workers = new Map(locked.map((worker) => [worker.id, worker]));
  const applications = await withPostings(
    db,
    await active.selectAll().orderBy('workerId').execute(),
  );
  return applications.map((application) => {
    const worker = workers.get(application.workerId);
    if (!worker) throw new StaleRead();
    return { ...application, worker };
  });
}
