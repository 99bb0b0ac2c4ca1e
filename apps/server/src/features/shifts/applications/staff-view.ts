import {
  APPLICATION_STATUSES,
  type ApplicationStatus,
  BOOKED_STATUSES,
  fields,
} from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { attach } from '../../../platform/db/attach.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import {
  byInstant,
  newestFirst,
  type Page,
  pageQuery,
  readPage,
} from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { profileSchema } from '../../workers/index.ts';
import { reliabilityOf, reliabilitySchema } from '../crew/reliability.ts';
import { eventOfField, rolesBeside } from '../postings/event.ts';
import { needsPhoneCall } from './unseen.ts';
import { applicationSchema, selectApplications, toApplications } from './view.ts';

const applicantSchema = profileSchema.extend({
  ...reliabilitySchema.shape,
  venueCount: z.int().describe('Shifts completed at this venue.'),
  isRegular: z.boolean(),
  isTrained: z.boolean().describe('Has attended training in this category.'),
});

export const staffApplicationSchema = applicationSchema
  .extend({ worker: applicantSchema })
  .meta({ id: 'StaffApplication' });

export const staffApplicationQuery = pageQuery.extend({
  status: z.enum(APPLICATION_STATUSES).optional(),
  postingId: fields.id.optional(),
  eventOf: eventOfField,
  workerId: fields.id.optional(),
  booked: fields.flag.optional().describe('Only those that are confirmed, completed or a no-show.'),
  toPhone: fields.flag
    .optional()
    .describe('Those who have not seen a change or cancellation, or not answered a change.'),
  unanswered: fields.flag.optional().describe('Those asked to reconfirm who have not.'),
  ended: fields.flag.optional().describe('Whether the shift is over.'),
});

// Keys inside JSON are not renamed on their way out, so each is named here as we want it.
const PROFILE_COLUMNS = profileSchema
  .keyof()
  .options.map((name) => sql`${sql.lit(name)}, ${sql.ref(`workers.${name}`)}`);

const applicant = sql<z.output<typeof applicantSchema>>`(
  select ${reliabilityOf(sql.ref('workers.id'))} || jsonb_build_object(${sql.join(PROFILE_COLUMNS)},
    'venueCount', (
      select count(*) from applications past where past.worker_id = workers.id and past.status = 'completed'
        and (select venue_id from postings where id = past.posting_id) = shift.venue_id),
    'isRegular', exists (select from regulars where worker_id = workers.id and venue_id = shift.venue_id),
    'isTrained', exists (
      select from training_bookings seat join training_sessions on training_sessions.id = session_id
      where seat.worker_id = workers.id and seat.status = 'attended' and category = shift.category))
  from workers, postings shift
  where workers.id = applications.worker_id and shift.id = applications.posting_id)`;

const selectForStaff = (db: Db) => selectApplications(db).select(applicant.as('worker'));

/** What needs an answer comes soonest first, and what is settled newest first. */
function orderFor(status: ApplicationStatus | undefined) {
  if (status === 'applied') return byInstant('applications', 'expiresAt');
  return status === 'confirmed' ? byInstant('applications', 'endsAt') : newestFirst('id');
}

export async function listStaffApplications(
  { db, now }: Context,
  {
    status,
    postingId,
    eventOf,
    workerId,
    ended,
    booked,
    toPhone,
    unanswered,
    ...request
  }: z.output<typeof staffApplicationQuery>,
) {
  let applications = selectForStaff(db);
  if (status) applications = applications.where('status', '=', status);
  if (booked) applications = applications.where('status', 'in', BOOKED_STATUSES);
  if (postingId) applications = applications.where('postingId', '=', postingId);
  if (eventOf) applications = applications.where('postingId', 'in', rolesBeside(db, eventOf));
  if (workerId) applications = applications.where('workerId', '=', workerId);
  if (ended !== undefined) applications = applications.where('endsAt', ended ? '<=' : '>', now);

  if (toPhone) applications = applications.where(needsPhoneCall(now));
  if (unanswered)
    applications = applications
      .where(sql<boolean>`status = 'confirmed' and reconfirmation = 'asked'`)
      .where('startsAt', '>', now);
  const order = toPhone || unanswered ? byInstant('applications', 'startsAt') : orderFor(status);
  const page = await readPage(applications, order, request);
  return { ...page, items: await toApplications(db, page.items) };
}

async function readStaffApplications(db: Db, ids: string[]) {
  return toApplications(db, await selectForStaff(db).where(isAnyOf('id', ids)).execute());
}

export async function readStaffApplication(db: Db, id: string) {
  const [application] = await readStaffApplications(db, [id]);
  if (!application) throw notFound();
  return application;
}

export const withStaffApplications = async <Row extends { applicationId: string }>(
  db: Db,
  page: Page<Row>,
) => ({
  ...page,
  items: await attach(
    page.items,
    'application',
    (row) => row.applicationId,
    (ids) => readStaffApplications(db, ids),
  ),
});
