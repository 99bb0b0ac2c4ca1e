import { type Terms, termsSchema } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { Tx } from '../../../platform/write.ts';
import type { Posting } from '../postings/view.ts';

/** Freezes the posting as it now stands, as the booking's next version of its terms. */
export async function issueTerms({ db, now }: Tx, applicationId: string, posting: Posting) {
  await db
    .insertInto('bookingTerms')
    .values({
      applicationId,
      version: sql`(select count(*) + 1 from booking_terms where application_id = ${applicationId})`,
      terms: termsSchema.parse(posting),
      issuedAt: now,
    })
    .execute();
}

export const currentTermsOf = (applicationId: Expression<string>) =>
  sql<Terms>`(
    select terms from booking_terms where application_id = ${applicationId}
    order by version desc limit 1)`;

/** Every version of a booking's terms, oldest first, once there is more than one. */
export const revisedTermsOf = (applicationId: Expression<string>) =>
  sql<Terms[] | null>`(
    select jsonb_agg(terms order by version) from booking_terms
    where application_id = ${applicationId} having count(*) > 1)`;
