import {
  APPLICATION_STATUSES,
  changesBetween,
  END_CAUSES,
  termChangeSchema,
} from '@single-shift/rules';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables.ts';
import { approvedYenOf } from '../../ledger/index.ts';
import { dayNoticeSchema, latestDayNoticeOf } from '../day-notices/latest.ts';
import { postingSchema, withPostings } from '../postings/view.ts';
import { revisedTermsOf } from './terms.ts';

export const applicationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    postingId: z.string(),
    status: z.enum(APPLICATION_STATUSES),
    createdAt: z.date(),
    updatedAt: z.date(),
    expiresAt: z.date().describe('When it lapses, if it is still unanswered.'),
    endCause: z.enum(END_CAUSES).nullable(),
    endReason: z.string().nullable(),
    approvedYen: z.int().nullable(),
    changed: z.boolean(),
    changes: z
      .array(termChangeSchema.meta({ id: 'TermChange' }))
      .describe('How a confirmed shift now differs from what was agreed.'),
    dayContact: z.string().nullable().describe('Only while confirmed.'),
    dayNotice: dayNoticeSchema.nullable().describe('The latest late or absence notice.'),
    posting: postingSchema,
  })
  .meta({ id: 'Application' });

export const selectApplications = (db: Db) =>
  db
    .selectFrom('applications')
    .selectAll('applications')
    .select((row) => [
      approvedYenOf(row.ref('applications.id')).as('approvedYen'),
      revisedTermsOf(row.ref('applications.id')).as('revisedTerms'),
      latestDayNoticeOf(row.ref('applications.id')).as('dayNotice'),
    ]);

type ApplicationRow = InferResult<ReturnType<typeof selectApplications>>[number];

export async function toApplications<Row extends ApplicationRow>(db: Db, rows: Row[]) {
  return (await withPostings(db, rows)).map((row) => {
    const isBooked = row.status === 'confirmed';
    const [agreed, current] = [row.revisedTerms?.at(0), row.revisedTerms?.at(-1)];
    const changes = isBooked && agreed && current ? changesBetween(agreed, current) : [];
    const dayContact = isBooked ? row.posting.dayContact : null;
    return {
      ...row,
      userId: row.workerId,
      changed: changes.length > 0,
      changes,
      dayContact,
      approvedYen: row.status === 'completed' ? row.approvedYen : null,
    };
  });
}
