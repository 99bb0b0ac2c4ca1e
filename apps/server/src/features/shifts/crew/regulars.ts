import { documentsNeeded } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { type Tx, write } from '../../../platform/write.ts';
import type { Worker } from '../../workers/index.ts';
import { lockApplication } from '../applications/lock.ts';
import type { Posting } from '../postings/view.ts';

/** A regular of the venue where this application's shift is. */
export const setRegular = (context: Context, applicationId: string, isRegular: boolean) =>
  write(context, 'application.mark_regular', async (tx) => {
    const { workerId, posting } = await lockApplication(tx, applicationId);
    const regular = { workerId, venueId: posting.venueId };
    await tx.db
      .deleteFrom('regulars')
      .where((row) => row.and(regular))
      .execute();
    if (isRegular) await tx.db.insertInto('regulars').values(regular).execute();
    return applicationId;
  });

/** Someone whose documents the agency must first see waits for a coordinator, whatever the posting says. */
export async function confirmsItself(
  { db }: Tx,
  worker: Worker,
  posting: Posting,
): Promise<boolean> {
  if (posting.autoConfirm === 'off' || documentsNeeded(worker, posting).length > 0) return false;
  if (posting.autoConfirm === 'all') return true;
  const regular = db
    .selectFrom('regulars')
    .select('workerId')
    .where((row) => row.and({ workerId: worker.id, venueId: posting.venueId }));
  return Boolean(await regular.executeTakeFirst());
}
