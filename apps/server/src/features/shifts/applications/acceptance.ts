import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { cancelBooking } from './cancel.ts';
import { lockApplication } from './lock.ts';
import { checkBooked } from './move.ts';

const BATCH_SIZE = 200;

export async function recordAcceptance({ db }: Tx, id: string): Promise<void> {
  await db
    .updateTable('applications')
    .set({
      awaitsAcceptance: false,
      unseenSequence: null,
      acceptedVersion: sql`(select max(version) from booking_terms where application_id = ${id})`,
    })
    .where('id', '=', id)
    .execute();
}

/** By the worker, or by staff who have their word. `version` is the one that they were shown. */
export const acceptChange = (context: Context, applicationId: string, version: number) =>
  write(context, 'application.accept_change', async (tx) => {
    checkBooked(await lockApplication(tx, applicationId));
    const later = tx.db
      .selectFrom('bookingTerms')
      .select('version')
      .where('applicationId', '=', applicationId)
      .where('version', '>', version);
    if (await later.executeTakeFirst()) throw refused({ code: 'changed_again' });
    await recordAcceptance(tx, applicationId);
    return applicationId;
  });

/** No answer by the start is the employer's cancellation, and never a no-show. */
export async function cancelUnaccepted(context: Context): Promise<void> {
  const overdue = await context.db
    .selectFrom('applications')
    .select('id')
    .where('awaitsAcceptance', '=', sql.lit(true))
    .where('startsAt', '<=', context.now)
    .limit(BATCH_SIZE)
    .execute();
  for (const { id } of overdue) {
    await write(context, 'application.lapse', async (tx) => {
      const application = await lockApplication(tx, id);
      if (application.awaitsAcceptance) await cancelBooking(tx, application, { cause: 'employer' });
      return id;
    });
  }
}
