import { estimatedYen, type PostingStatus, postingStatus } from '@single-shift/rules';
import { sql } from 'kysely';
import { columnsOf, isoInstant, jsonOf } from '../../../platform/db/expressions.ts';
import { type PostingRow, postingSchema } from '../postings/view.ts';

// The database writes a result's JSON, and only the part that the rules need is ever parsed here.
// Parsing and writing the rest would take most of a search's time.

const FACTS = [
  'id',
  'date',
  'startTime',
  'endTime',
  'breakMinutes',
  'hourlyYen',
  'dailyWageYen',
  'adultsOnly',
  'slots',
  'filled',
] as const;
type Facts = Pick<PostingRow, (typeof FACTS)[number]> & { startsAt: string; deadline: string };

const factFields = (table: string) => ({
  ...columnsOf(table, FACTS),
  startsAt: isoInstant(`${table}.startsAt`),
  deadline: isoInstant(`${table}.deadline`),
});

export const factsJson = (table: string) => sql<string>`${jsonOf<Facts>(factFields(table))}::text`;

const WORKED_OUT = ['status', 'estimatedYen', 'distanceMeters'];

/** The rest of what the posting's schema names, from a row of `selectPostings`. */
export function detailsJson(table: string) {
  const names = postingSchema
    .keyof()
    .options.filter((name) => !(name in factFields(table)) && !WORKED_OUT.includes(name));
  const fields = { ...columnsOf(table, names), endsAt: isoInstant(`${table}.endsAt`) };
  return sql<string>`${jsonOf(fields)}::text`;
}

export type Candidate = ReturnType<typeof toCandidate>;

/** What the rules need to know of an open posting. */
export function toCandidate(factsText: string) {
  const posting = JSON.parse(factsText) as Facts & { status: PostingStatus };
  posting.status = postingStatus({
    publication: 'open',
    slots: posting.slots,
    filled: posting.filled,
  });
  return posting;
}

export interface Match {
  rank: number;
  posting: Candidate;
  distanceMeters: number | undefined;
  facts: string;
  details: string;
}

export function toJson({ posting, distanceMeters, facts, details }: Match): string {
  const distance = distanceMeters === undefined ? '' : `"distanceMeters":${distanceMeters},`;
  const workedOut = `"status":"${posting.status}","estimatedYen":${estimatedYen(posting)},`;
  return `${facts.slice(0, -1)},${workedOut}${distance}${details.slice(1)}`;
}
