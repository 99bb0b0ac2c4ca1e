import { foldName, type PostingInput, spanOf } from '@single-shift/rules';
import { type Selectable, sql } from 'kysely';
import type { Db, Tables } from '../../../platform/db/tables.ts';
import { inTurns, mapInTurns } from '../../../platform/in-turns.ts';
import { digest } from '../../../platform/secrets.ts';
import { contentOf } from './details.ts';

export type Twin = Selectable<Tables['postings']>;

/** Two postings with this in common are one order, even if its pay or head count has changed. */
export const identityOf = ({
  venueId,
  date,
  startTime,
  endTime,
  title,
  eventName,
}: PostingInput): string =>
  digest(JSON.stringify([venueId, date, startTime, endTime, foldName(title), foldName(eventName)]));

const readCandidates = (db: Db, postings: PostingInput[]) =>
  db
    .selectFrom('postings')
    .selectAll()
    .where(sql<boolean>`id = any(array(
      select id from postings where first_identity = any(${postings.map(identityOf)})
      union
      select id from postings join unnest(
        ${postings.map(({ venueId }) => venueId)}::uuid[],
        ${postings.map((posting) => spanOf(posting).startsAt.toISOString())}::timestamptz[],
        ${postings.map(({ title }) => title)}::text[]
      ) as wanted (venue_id, starts_at, title) using (venue_id, starts_at, title)))`)
    .orderBy('id')
    .execute();

/**
 * The stored posting that each of these would duplicate. A stored one stands for only one of them,
 * so two rows that differ just in their pay stay two postings.
 */
export async function findTwins(db: Db, postings: PostingInput[]) {
  const unclaimed = new Set<string>();
  const storedAs = new Map<string, Twin[]>();
  for await (const some of inTurns(postings)) {
    for (const stored of await readCandidates(db, some)) {
      if (unclaimed.has(stored.id)) continue;
      unclaimed.add(stored.id);
      for (const key of new Set([contentOf(stored), identityOf(stored), stored.firstIdentity])) {
        if (key && !storedAs.get(key)?.push(stored)) storedAs.set(key, [stored]);
      }
    }
  }

  const twins = new Map<PostingInput, Twin>();
  // Exact matches choose first, so that a new row cannot take the twin of an old one.
  for (const keyOf of [contentOf, identityOf]) {
    await mapInTurns(postings, (posting) => {
      if (unclaimed.size === 0 || twins.has(posting)) return;
      const twin = storedAs.get(keyOf(posting))?.find(({ id }) => unclaimed.has(id));
      if (!twin) return;
      unclaimed.delete(twin.id);
      twins.set(posting, twin);
    });
  }
  return twins;
}
