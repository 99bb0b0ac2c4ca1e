import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context, StaffActor } from '../../platform/context.ts';
import { waitingPayouts } from '../pay/index.ts';
import { isForTheOffice, needsPhoneCall } from '../shifts/index.ts';

/** Past this a badge says "99+", and counting on would only cost time. */
const COUNT_CAP = 100;

export const attentionSchema = z
  .object({
    waiting: z.int().describe('Applications with no answer.'),
    toApprove: z.int().describe('Bookings whose shift is over.'),
    drafts: z.int().describe('Unpublished postings that are still ahead.'),
    dayNotices: z.int().describe('Late and absence notices that nobody has seen.'),
    identityChecks: z.int().describe('ID documents to review.'),
    payouts: z.int().describe('Payouts that are unsettled or disputed.'),
    toPhone: z.int().describe('Workers who have not seen or answered a change or cancellation.'),
    overtaken: z.int().describe('Postings under a new minimum wage.'),
    messages: z.int().describe("Workers' messages that nobody has read."),
    disputes: z.int().describe('Disputes of hours with no answer.'),
    reports: z.int().describe('Private reports not yet dealt with. 0 for all but admins.'),
    exchanges: z.int().describe('Exchanges that wait for a gift code.'),
    failedJobs: z.int().describe('Background work that has failed. 0 for all but admins.'),
  })
  .meta({ id: 'Attention', description: `Each count stops at ${COUNT_CAP}.` });

const cappedCount = (rows: { limit(count: number): Expression<unknown> }) =>
  sql<number>`(select count(*) from ${rows.limit(COUNT_CAP)} capped)`;

export function countAttention({ db, now, actor }: Context<StaffActor>) {
  const applications = db.selectFrom('applications').select('id');
  const upcoming = db.selectFrom('postings').select('id').where('startsAt', '>', now);
  return db
    .selectNoFrom([
      cappedCount(applications.where('status', '=', 'applied')).as('waiting'),
      cappedCount(applications.where('status', '=', 'confirmed').where('endsAt', '<=', now)).as(
        'toApprove',
      ),
      cappedCount(upcoming.where('publication', '=', 'draft')).as('drafts'),
      cappedCount(db.selectFrom('dayNotices').select('id').where('seen', '=', false)).as(
        'dayNotices',
      ),
      cappedCount(
        db.selectFrom('idDocuments').select('workerId').where('submittedAt', 'is not', null),
      ).as('identityChecks'),
      cappedCount(db.selectFrom('payouts').select('id').where(waitingPayouts)).as('payouts'),
      cappedCount(db.selectFrom('messages').select('id').where(isForTheOffice)).as('messages'),
      cappedCount(
        db.selectFrom('hourDisputes').select('id').where('status', '=', sql.lit('open')),
      ).as('disputes'),
      cappedCount(
        db
          .selectFrom('privateReports')
          .select('id')
          .where('handled', '=', false)
          .where(sql.lit(actor.role === 'admin')),
      ).as('reports'),
      cappedCount(applications.where(needsPhoneCall(now))).as('toPhone'),
      cappedCount(upcoming.where('overtakenByYen', 'is not', null)).as('overtaken'),
      cappedCount(db.selectFrom('exchanges').select('id').where('status', '=', 'pending')).as(
        'exchanges',
      ),
      cappedCount(
        db
          .selectFrom('failedJobs')
          .select('id')
          .where(sql.lit(actor.role === 'admin')),
      ).as('failedJobs'),
    ])
    .executeTakeFirstOrThrow();
}
