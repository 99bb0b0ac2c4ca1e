import {
  APPLICATION_STATUSES,
  changesBetween,
  type CheckedWorker,
  conditionsSchema,
  documentsNeeded,
  END_CAUSES,
  termChangeSchema,
  WORK_DOCUMENTS,
} from '@single-shift/rules';
import { type InferResult, sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables.ts';
import { approvedYenOf } from '../../ledger/index.ts';
import { dayNoticeSchema, latestDayNoticeOf } from '../day-notices/latest.ts';
import { postingSchema, withPostings } from '../postings/view.ts';
import { conditionsOf } from './terms.ts';
import { isUnseen } from './unseen.ts';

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
    compensationYen: z.int().nullable().describe('For a booking that the employer cancelled.'),
    documentsNeeded: z
      .array(z.enum(WORK_DOCUMENTS))
      .describe('What the agency must see before it confirms.'),
    conditions: z
      .array(conditionsSchema.meta({ id: 'ConditionsNotice' }))
      .describe('Each version of the working-conditions notice, oldest first.'),
    awaitsAcceptance: z
      .boolean()
      .describe('Its time or place has changed, and the worker has not agreed.'),
    unseenSequence: z
      .int()
      .nullable()
      .describe('Set while the worker has not seen a change or cancellation.'),
    reconfirmation: z.enum(['asked', 'coming']).nullable().describe('Asked on the day before.'),
    clockedInAt: z.date().nullable(),
    clockedOutAt: z.date().nullable(),
    excused: z.boolean().describe('An absence that does not count against the worker.'),
    unreadMessages: z.int().describe('From the office, that the worker has not read.'),
    changed: z.boolean(),
    changes: z
      .array(termChangeSchema.meta({ id: 'TermChange' }))
      .describe('How a confirmed shift now differs from what was agreed.'),
    dayContact: z.string().nullable().describe('Only while confirmed.'),
    dayNotice: dayNoticeSchema.nullable().describe('The latest late or absence notice.'),
    posting: postingSchema,
  })
  .meta({ id: 'Application' });

const checkedWorker = sql<CheckedWorker>`(
  select json_build_object('birthDate', birth_date, 'workStatus', work_status, 'cardExpiresOn', card_expires_on,
    'minorDocumentsChecked', minor_documents_checked, 'recheckNeeded', recheck_needed)
  from workers where workers.id = applications.worker_id)`;

const unreadMessages = sql<number>`(
  select count(*) from messages where application_id = applications.id and not from_worker and not read)`;

export const selectApplications = (db: Db) =>
  db
    .selectFrom('applications')
    .leftJoin('clockings', 'clockings.applicationId', 'applications.id')
    .selectAll('applications')
    .select(['clockedInAt', 'clockedOutAt'])
    .select((row) => [
      approvedYenOf(row.ref('applications.id')).as('approvedYen'),
      conditionsOf(row.ref('applications.id')).as('conditions'),
      isUnseen.as('isUnseen'),
      unreadMessages.as('unreadMessages'),
      checkedWorker.as('checked'),
      latestDayNoticeOf(row.ref('applications.id')).as('dayNotice'),
    ]);

type ApplicationRow = InferResult<ReturnType<typeof selectApplications>>[number];

export async function toApplications<Row extends ApplicationRow>(db: Db, rows: Row[]) {
  return (await withPostings(db, rows)).map((row) => {
    const isBooked = row.status === 'confirmed';
    const agreed = row.conditions.at(row.awaitsAcceptance ? row.acceptedVersion - 1 : 0)?.terms;
    const current = row.conditions.at(-1)?.terms;
    const changes = isBooked && agreed && current ? changesBetween(agreed, current) : [];
    const dayContact = isBooked ? row.posting.dayContact : null;
    return {
      ...row,
      userId: row.workerId,
      changed: changes.length > 0,
      changes,
      dayContact,
      approvedYen: row.status === 'completed' ? row.approvedYen : null,
      compensationYen: row.status === 'cancelled' && row.approvedYen ? row.approvedYen : null,
      documentsNeeded: row.status === 'applied' ? documentsNeeded(row.checked, row.posting) : [],
      unseenSequence: row.isUnseen ? row.unseenSequence : null,
    };
  });
}
