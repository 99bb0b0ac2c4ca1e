import { sql } from 'kysely';
import { z } from 'zod';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { mapPage, oldestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { staffApplicationSchema, withStaffApplications } from '../../shifts/index.ts';

const timesSchema = z.object({ checkIn: z.date(), checkOut: z.date(), breakMinutes: z.int() });

export const disputeSchema = timesSchema
  .extend({
    id: z.string(),
    reason: z.string(),
    status: z.enum(['open', 'upheld', 'refused']),
    answer: z.string().nullable().describe('Why it was refused.'),
    createdAt: z.date(),
  })
  .meta({ id: 'HoursDispute' });

export const openDisputeSchema = disputeSchema
  .extend({ application: staffApplicationSchema, recorded: timesSchema.nullable() })
  .meta({ id: 'OpenDispute' });

export const disputesOf = (db: Db, applicationIds: string[]) =>
  db
    .selectFrom('hourDisputes')
    .selectAll()
    .where(isAnyOf('applicationId', applicationIds))
    .orderBy('id')
    .execute();

export async function listOpenDisputes(db: Db, request: PageRequest) {
  const open = db.selectFrom('hourDisputes').selectAll().where('status', '=', sql.lit('open'));
  const page = await withStaffApplications(db, await readPage(open, oldestFirst('id'), request));
  const recorded = await db
    .selectFrom('attendances')
    .selectAll()
    .where(
      isAnyOf(
        'applicationId',
        page.items.map((dispute) => dispute.applicationId),
      ),
    )
    .execute();
  return mapPage(page, (dispute) => ({
    ...dispute,
    recorded: recorded.find(({ applicationId }) => applicationId === dispute.applicationId) ?? null,
  }));
}
