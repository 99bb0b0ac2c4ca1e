import { addDays, fields, instantAt } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import { byInstant, mapPage, pageQuery, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { eventOfField, rolesBeside } from './event.ts';
import { postingSchema, selectPostings, toPosting } from './view.ts';

export const staffPostingSchema = postingSchema
  .extend({
    version: z.int(),
    dayContact: z.string(),
    eventName: z.string(),
    overtakenByYen: z
      .int()
      .nullable()
      .describe('A new minimum wage that exceeds its pay, and is paid instead.'),
    waitingCount: z
      .int()
      .describe('How many of `filled` wait for an answer, from staff or to an offer.'),
  })
  .meta({ id: 'StaffPosting' });

export const staffPostingQuery = pageQuery.extend({
  publication: z.enum(['draft', 'open', 'closed']).optional(),
  venueId: fields.id.optional(),
  eventOf: eventOfField,
  dateFrom: fields.day.optional(),
  dateTo: fields.day.optional(),
  hasFreeSlots: fields.flag.optional(),
  overtaken: fields.flag.optional().describe('Only those under a new minimum wage.'),
  latestFirst: fields.flag.optional(),
});

const waitingCount = sql<number>`kept_for_line
  + (select count(*) from applications where posting_id = postings.id and status = 'applied')
  + (select count(*) from waitlist_entries where posting_id = postings.id and offer_expires_at is not null)`;

const selectForStaff = (db: Db) => selectPostings(db).select(waitingCount.as('waitingCount'));

export const readStaffPosting = async (db: Db, id: string) =>
  toPosting(
    await selectForStaff(db).where('postings.id', '=', id).executeTakeFirstOrThrow(notFound),
  );

export async function listStaffPostings(db: Db, query: z.output<typeof staffPostingQuery>) {
  const { publication, venueId, dateFrom, dateTo } = query;
  let postings = selectForStaff(db);
  if (publication) postings = postings.where('publication', '=', publication);
  if (venueId) postings = postings.where('venueId', '=', venueId);
  if (query.eventOf) postings = postings.where('postings.id', 'in', rolesBeside(db, query.eventOf));
  if (dateFrom) postings = postings.where('startsAt', '>=', instantAt(dateFrom));
  if (dateTo) postings = postings.where('startsAt', '<', instantAt(addDays(dateTo, 1)));
  if (query.overtaken) postings = postings.where('overtakenByYen', 'is not', null);
  if (query.hasFreeSlots) postings = postings.whereRef('filled', '<', 'slots');

  const order = byInstant('postings', 'startsAt', query.latestFirst ? 'desc' : 'asc');
  return mapPage(await readPage(postings, order, query), toPosting);
}
