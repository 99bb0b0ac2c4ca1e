import type { Posting } from '@single-shift/api-client';
import { epochMs } from '@single-shift/rules';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useOtherDates } from '../../data/other-dates';
import { useCandidate } from '../../data/schedule';
import { useRefusalOf } from './use-refusal';

/** Which of a job's dates are ticked, and which are in the sheet that applies for them. */
export function useChosenDates(posting: Posting) {
  const refusalOf = useRefusalOf();
  const others = useOtherDates(posting.id).data ?? [];
  const [wantedIds, tick] = useState<string[]>([]);
  // Kept apart from the ticks, which fall away once their dates are applied for.
  const [applying, setApplying] = useState<Posting[]>([]);

  const includesThis = refusalOf(posting) === null;
  const ticked = others.filter((other) => wantedIds.includes(other.id) && !refusalOf(other));
  const chosen = [...ticked, ...(includesThis ? [posting] : [])].sort(
    (a, b) => epochMs(a.startsAt) - epochMs(b.startsAt),
  );

  // Good shifts go in minutes, so an alert opens its posting ready to be applied for.
  const [isAlerted, setIsAlerted] = useState(useLocalSearchParams().from === 'alert');
  const canJudge = useCandidate() !== undefined;
  if (isAlerted && canJudge) {
    setIsAlerted(false);
    setApplying(chosen);
  }

  const latest = (shown: Posting) =>
    [posting, ...others].find(({ id }) => id === shown.id) ?? shown;
  return {
    others,
    includesThis,
    tickedIds: ticked.map(({ id }) => id),
    tick,
    applying: applying.map(latest),
    startApplying: () => setApplying(chosen),
    stopApplying: () => setApplying([]),
  };
}
