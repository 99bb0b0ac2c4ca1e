import { instantAt, type MinimumWage } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from '../../shifts/index.ts';
import { priceHours } from './price.ts';

/** A minimum wage that was entered late tops up the shifts that were approved under it. */
export async function raiseToMinimum(
  context: Context,
  { prefecture, effectiveFrom, hourlyYen }: MinimumWage,
) {
  const underpaid = await context.db
    .selectFrom('attendances')
    .innerJoin('applications', 'applications.id', 'applicationId')
    .innerJoin('postings', 'postings.id', 'postingId')
    .select('applicationId')
    .where('prefecture', '=', prefecture)
    .where('postings.startsAt', '>=', instantAt(effectiveFrom))
    .where('hourlyYen', '<', hourlyYen)
    .execute();
  for (const { applicationId } of underpaid) {
    await write(context, 'attendance.raise_to_minimum', async (tx) => {
      const { worker } = await lockApplication(tx, applicationId);
      const attendance = await tx.db
        .selectFrom('attendances')
        .selectAll()
        .where('applicationId', '=', applicationId)
        .executeTakeFirst();
      if (attendance)
        await priceHours(tx, {
          kind: 'repricing',
          reason: '最低賃金の改定 (New minimum wage)',
          worker,
          attendance,
        });
      return applicationId;
    });
  }
}
