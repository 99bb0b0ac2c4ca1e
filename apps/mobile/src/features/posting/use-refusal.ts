import type { Posting } from '@single-shift/api-client';
import { availabilityRefusal, refusalToApply } from '@single-shift/rules';
import { useNow } from '../../data/clock';
import { useCandidate } from '../../data/schedule';

/** Why this worker cannot apply for a posting. Until their schedule has come, why nobody can. */
export function useRefusalOf() {
  const [now, candidate] = [useNow(), useCandidate()];
  return (posting: Posting) =>
    candidate ? refusalToApply({ ...candidate, posting }, now) : availabilityRefusal(posting, now);
}
