import { addMs, DAY_MS } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { lockApplication } from './lock.ts';

/** Call it just after the notice that the worker must not miss. */
export async function markUnseen({ db }: Tx, { id, workerId }: { id: string; workerId: string }) {
  await db
    .updateTable('applications')
    .set({
      unseenSequence: sql`(select last_sequence from recipients where worker_id = ${workerId})`,
    })
    .where('id', '=', id)
    .execute();
}

/** The app has shown it, or staff have phoned. A newer change stays unseen. */
export const markSeenUpTo = (context: Context, applicationId: string, sequence: number) =>
  write(context, 'application.mark_told', async (tx) => {
    await lockApplication(tx, applicationId);
    await tx.db
      .updateTable('applications')
      .set({ unseenSequence: null })
      .where('id', '=', applicationId)
      .where('unseenSequence', '<=', sequence)
      .execute();
    return applicationId;
  });

/** For a query over `applications`. Reading the notice in the inbox counts as seeing it. */
export const isUnseen = sql<boolean>`coalesce(unseen_sequence > (
  select read_sequence from recipients where worker_id = applications.worker_id), false)`;

/** For a query over `applications`: those whose worker the office should phone. */
export const needsPhoneCall = (now: Date) =>
  sql<boolean>`(awaits_acceptance or unseen_sequence is not null)
    and applications.starts_at > ${addMs(now, -DAY_MS)} and ends_at > ${now}
    and (awaits_acceptance or ${isUnseen})`;
