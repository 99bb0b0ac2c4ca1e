import { postingStatus } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/tables.ts';

/** Of open postings, only what matching, ranking and eligibility go by. */
export const selectFacts = (db: Db) =>
  db
    .selectFrom('postings')
    .innerJoin('venues', 'venues.id', 'postings.venueId')
    .select(['postings.id', 'venueId', 'postings.prefecture', 'area', 'title', 'searchText'])
    .select(['date', 'startTime', 'endTime', 'breakMinutes', 'deadline', 'slots', 'filled'])
    .select(['category', 'hourlyYen', 'noExperienceOk', 'dailyPayOk', 'featured', 'adultsOnly'])
    .where('publication', '=', sql.lit('open'))
    .orderBy('startsAt')
    .orderBy('postings.id');

export const withStatus = <Row extends { slots: number; filled: number }>(row: Row) => ({
  ...row,
  status: postingStatus({ publication: 'open', slots: row.slots, filled: row.filled }),
});
