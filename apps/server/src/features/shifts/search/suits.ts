import { dayOf, fitsFreeTime, refusalToApply, type SearchQuery } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { lookUpCommitments } from '../../schedule/index.ts';
import type { Candidate } from './card.ts';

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
