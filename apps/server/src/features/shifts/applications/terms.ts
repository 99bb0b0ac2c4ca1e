import { type Terms, termsSchema } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../../platform/db/tables.ts';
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

export async function currentTerms(db: Db, applicationId: string): Promise<Terms> {
  const { terms } = await db
    .selectFrom('bookingTerms')
    .select('terms')
    .where('applicationId', '=', applicationId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return terms;
}

/** Every version of a booking's terms, oldest first, once there is more than one. */
export const revisedTermsOf = (applicationId: Expression<string>) =>
  sql<Terms[] | null>`(
    select jsonb_agg(terms order by version) from booking_terms
    where application_id = ${applicationId} having count(*) > 1)`;
