import {
  AUTO_CONFIRM_MODES,
  CATEGORIES,
  estimatedYen,
  POSTING_STATUSES,
  postingStatus,
  termsSchema,
} from '@single-shift/rules';
import type { InferResult } from 'kysely';
import { z } from 'zod';
import { attach } from '../../../platform/db/attach.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';

/** What any worker may see. The day's contact is not part of it. */
export const postingSchema = termsSchema
  .extend({
    id: z.string(),
    status: z.enum(POSTING_STATUSES),
    category: z.enum(CATEGORIES),
    venueId: z.string(),
    prefecture: z.string(),
    area: z.string(),
    nearestStation: z.string(),
    lat: z.number(),
    lng: z.number(),
    distanceMeters: z.int().optional().describe('Only in a search from a position.'),
    startsAt: z.date(),
    endsAt: z.date(),
    deadline: z.date(),
    estimatedYen: z.int(),
    slots: z.int(),
    filled: z.int(),
    noExperienceOk: z.boolean(),
    trainingRecommended: z.boolean(),
    adultsOnly: z.boolean(),
    featured: z.boolean(),
    autoConfirm: z.enum(AUTO_CONFIRM_MODES),
  })
  .meta({ id: 'Posting' });

export const selectPostings = (db: Db) =>
  db
    .selectFrom('postings')
    .innerJoin('venues', 'venues.id', 'postings.venueId')
    .innerJoin('employers', 'employers.id', 'venues.employerId')
    .selectAll('postings')
    .select(['venues.name as venueName', 'area', 'address', 'nearestStation', 'lat', 'lng'])
    .select(['employerId', 'employers.name as employerName']);

export type PostingRow = InferResult<ReturnType<typeof selectPostings>>[number];

export const toPosting = <Row extends PostingRow>(row: Row) => ({
  ...row,
  status: postingStatus(row),
  estimatedYen: estimatedYen(row),
});

export type Posting = ReturnType<typeof toPosting<PostingRow>>;

export const readPosting = async (db: Db, id: string): Promise<Posting> =>
  toPosting(
    await selectPostings(db).where('postings.id', '=', id).executeTakeFirstOrThrow(notFound),
  );

/** To a worker, a draft does not exist. */
export async function readPublishedPosting(db: Db, id: string): Promise<Posting> {
  const posting = await readPosting(db, id);
  if (posting.status === 'draft') throw notFound();
  return posting;
}

export async function readPublishedPostings(db: Db, ids: string[]): Promise<Posting[]> {
  const published = selectPostings(db).where('publication', '<>', 'draft');
  const rows = await published
    .where(isAnyOf('postings.id', ids))
    .orderBy('startsAt')
    .orderBy('postings.id')
    .execute();
  return rows.map(toPosting);
}

export const withPostings = <Row extends { postingId: string }>(db: Db, rows: Row[]) =>
  attach(
    rows,
    'posting',
    (row) => row.postingId,
    async (ids) =>
      (await selectPostings(db).where(isAnyOf('postings.id', ids)).execute()).map(toPosting),
  );
