import { type Conditions, fullName, type Terms, termsSchema } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { dayInJapan } from '../../../platform/db/expressions.ts';
import type { Tx } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import type { Posting } from '../postings/view.ts';
import type { LockedApplication } from './lock.ts';

/** Freezes the posting as it now stands, as the booking's next notice of working conditions. */
export async function issueTerms(
  { db, now }: Tx,
  { id, worker }: LockedApplication,
  posting: Posting,
) {
  const { name, phone, paydayOfMonth, compensationPercent } = await readAgency(db);
  const { version } = await db
    .insertInto('bookingTerms')
    .values({
      applicationId: id,
      version: sql`(select count(*) + 1 from booking_terms where application_id = ${id})`,
      terms: termsSchema.parse(posting),
      particulars: {
        workerName: fullName(worker),
        agencyName: name,
        agencyPhone: phone,
        paydayOfMonth,
        compensationPercent,
      },
      issuedAt: now,
    })
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

export const currentTermsOf = (applicationId: Expression<string>) =>
  sql<Terms>`(
    select terms from booking_terms where application_id = ${applicationId}
    order by version desc limit 1)`;

/** Every version of a booking's notice, oldest first. There is none before the confirmation. */
export const conditionsOf = (applicationId: Expression<string>) =>
  sql<Conditions[]>`(
    select coalesce(jsonb_agg(particulars || jsonb_build_object('version', version, 'terms', terms,
      'issuedOn', ${dayInJapan('issuedAt')}) order by version), '[]')
    from booking_terms where application_id = ${applicationId})`;

/** The version that binds: the last whose time and place the worker agreed to. */
export async function acceptedConditions({ db }: Tx, { id, acceptedVersion }: LockedApplication) {
  const { terms, particulars } = await db
    .selectFrom('bookingTerms')
    .select(['terms', 'particulars'])
    .where((row) => row.and({ applicationId: id, version: acceptedVersion }))
    .executeTakeFirstOrThrow();
  return { terms, ...particulars };
}
