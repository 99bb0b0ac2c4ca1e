import {
  dayOf,
  type InputError,
  type PostingInput,
  searchTextOf,
  spanOf,
} from '@single-shift/rules';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import { invalidInput } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';

export type CheckedPosting = PostingInput & {
  prefecture: string;
  startsAt: Date;
  endsAt: Date;
  searchText: string;
};

type Verdict = { row: CheckedPosting; error?: undefined } | { row?: undefined; error: InputError };

/**
 * The checks of a posting that need the clock or the database. The rest are in its form. Two
 * queries serve any number of postings at these venues.
 */
export async function postingChecker({ db, now }: Pick<Tx, 'db' | 'now'>, venueIds: string[]) {
  const venues = await db
    .selectFrom('venues')
    .select(['id', 'prefecture', 'name', 'nearestStation', 'area'])
    .where(isAnyOf('id', [...new Set(venueIds)]))
    .forKeyShare()
    .execute();
  const venueOf = new Map(venues.map((venue) => [venue.id, venue]));
  const wages = await db
    .selectFrom('minimumWages')
    .selectAll()
    .where(isAnyOf('prefecture', [...new Set(venues.map((venue) => venue.prefecture))]))
    .orderBy('effectiveFrom', 'desc')
    .execute();
  const wagesOf = Map.groupBy(wages, (wage) => wage.prefecture);

  return (posting: PostingInput, savedDeadline?: Date): Verdict => {
    const { date, deadline } = posting;
    const { startsAt, endsAt } = spanOf(posting);
    const venue = venueOf.get(posting.venueId);
    if (!venue) return { error: { field: 'venueId', code: 'unknown' } };
    const { prefecture } = venue;
    if (startsAt <= now) {
      return { error: { field: date < dayOf(now) ? 'date' : 'startTime', code: 'in_past' } };
    }
    const minimum = wagesOf.get(prefecture)?.find((wage) => wage.effectiveFrom <= date)?.hourlyYen;
    if (minimum && posting.hourlyYen < minimum) {
      const field = posting.dailyWageYen === null ? 'hourlyYen' : 'dailyWageYen';
      return { error: { field, code: 'below_minimum_wage', minimum } };
    }
    // A posting whose deadline has passed can still have its other details mended.
    if (deadline <= now && deadline.getTime() !== savedDeadline?.getTime()) {
      return { error: { field: 'deadline', code: 'in_past' } };
    }
    const searchText = searchTextOf(posting.title, venue);
    return { row: { ...posting, prefecture, startsAt, endsAt, searchText } };
  };
}

/** The columns for one posting, if it may be saved. */
export async function toPostingRow(tx: Tx, posting: PostingInput, savedDeadline?: Date) {
  const check = await postingChecker(tx, [posting.venueId]);
  const { row, error } = check(posting, savedDeadline);
  if (error) throw invalidInput([error]);
  return row;
}
