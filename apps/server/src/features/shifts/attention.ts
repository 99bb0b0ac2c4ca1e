import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';

/** Past this a badge says "99+", and counting on would only cost time. */
const COUNT_CAP = 100;

const cappedCount = (rows: { limit(count: number): Expression<unknown> }) =>
  sql<number>`(select count(*) from ${rows.limit(COUNT_CAP)} capped)`;

function countAttention({ db, now }: Context) {
  const applications = db.selectFrom('applications').select('id');
  const upcoming = db.selectFrom('postings').select('id').where('startsAt', '>', now);
  const waiting = applications.where('status', '=', 'applied');
  const toApprove = applications.where('status', '=', 'confirmed').where('endsAt', '<=', now);
  const drafts = upcoming.where('publication', '=', 'draft');
  return db
    .selectNoFrom([
      cappedCount(waiting).as('waiting'),
      cappedCount(toApprove).as('toApprove'),
      cappedCount(drafts).as('drafts'),
    ])
    .executeTakeFirstOrThrow();
}

export const attentionRoute = route({
  method: 'GET',
  url: '/staff/attention',
  summary: `How much waits for staff. Each count stops at ${COUNT_CAP}.`,
  access: 'staff',
  reply: z
    .object({
      waiting: z.int().describe('Applications with no answer.'),
      toApprove: z.int().describe('Bookings whose shift is over.'),
      drafts: z.int().describe('Unpublished postings that are still ahead.'),
    })
    .meta({ id: 'Attention' }),
  handle: countAttention,
});
