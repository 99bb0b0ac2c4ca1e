import {
  ACTIVE_STATUSES,
  APPLICATION_STATUSES,
  atLeastMinimum,
  cancellationYen,
  fullName,
} from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables.ts';
import { minimumWageOn } from '../minimum-wages.ts';

export const holderSchema = z
  .object({
    applicationId: z.string(),
    workerName: z.string(),
    status: z.enum(APPLICATION_STATUSES),
    costYen: z.int().describe("What cancelling for the employer's own reasons would owe them."),
  })
  .meta({ id: 'Holder' });

/** Everyone who holds a posting, in the order in which to let them go: the unconfirmed, then the latest. */
export async function listHolders(db: Db, postingId: string) {
  const holders = await db
    .selectFrom('applications')
    .innerJoin('workers', 'workers.id', 'workerId')
    .innerJoin('postings', 'postings.id', 'postingId')
    .leftJoin('bookingTerms', (accepted) =>
      accepted
        .onRef('applicationId', '=', 'applications.id')
        .onRef('bookingTerms.version', '=', 'acceptedVersion'),
    )
    .select([
      'applications.id as applicationId',
      'status',
      'familyName',
      'givenName',
      'terms',
      'particulars',
    ])
    .select(
      minimumWageOn(sql.ref('postings.prefecture'), sql`(terms ->> 'date')::date`).as('minimumYen'),
    )
    .where('postingId', '=', postingId)
    .where('status', 'in', ACTIVE_STATUSES)
    .orderBy('status')
    .orderBy('applications.id', 'desc')
    .execute();
  return holders.map(({ terms, particulars, minimumYen, ...holder }) => ({
    ...holder,
    workerName: fullName(holder),
    costYen:
      terms && particulars
        ? cancellationYen(atLeastMinimum(terms, minimumYen), particulars.compensationPercent)
        : 0,
  }));
}
