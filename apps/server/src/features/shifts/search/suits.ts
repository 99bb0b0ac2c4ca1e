import { dayOf, fitsFreeTime, refusalToApply, type SearchQuery } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { prepare } from '../../../platform/db/prepared.ts';
import { lookUpCommitments } from '../../schedule/index.ts';
import { type Candidate, factsJson, toCandidate } from './card.ts';

export const isPersonal = (search: SearchQuery): boolean =>
  Boolean(search.eligibleOnly || search.fitsFreeTime);

/** Asks the same rule that decides an application, so that search never offers what it would refuse. */
export async function suitabilityTest(
  context: Context<WorkerActor>,
  search: SearchQuery,
): Promise<(posting: Candidate) => boolean> {
  const { actor, now } = context;
  const commitments =
    isPersonal(search) && (await lookUpCommitments(context, actor.id, dayOf(now)));
  if (!commitments) return () => true;
  const { worker, heldTimes, otherJobs, schoolHolidays, freeTime } = commitments;
  return (posting) =>
    (!search.fitsFreeTime || !freeTime || fitsFreeTime(freeTime, posting)) &&
    (!search.eligibleOnly ||
      !refusalToApply({ worker, posting, heldTimes, otherJobs, schoolHolidays }, now));
}

const factsOf = prepare({ ids: 'uuid[]' }, (db, { ids }) =>
  db
    .selectFrom('postings')
    .select(factsJson('postings').as('facts'))
    .where(sql<boolean>`id = any(${ids})`),
);

export async function unsuitableAmong(
  context: Context<WorkerActor>,
  search: SearchQuery,
  ids: string[],
) {
  if (!isPersonal(search)) return new Set<string>();
  const [suits, rows] = await Promise.all([
    suitabilityTest(context, search),
    factsOf.run(context, { ids }),
  ]);
  const postings = rows.map(({ facts }) => toCandidate(facts));
  return new Set(postings.filter((posting) => !suits(posting)).map((posting) => posting.id));
}
