import type { StaffApplication } from '@single-shift/api-client';
import { fullName } from '@single-shift/rules';
import { useState } from 'react';
import { useErrorText } from '../ui/query-view.tsx';

/** Ticks waiting applications, and decides them one by one so that a refusal holds up nobody else. */
export function useBulkDecision(applications: StaffApplication[]) {
  const errorText = useErrorText();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [outcome, setOutcome] = useState<{
    doneCount: number;
    refusals: { id: string; text: string }[];
  }>();
  const waiting = applications.filter(({ status }) => status === 'applied');
  const ticked = waiting.filter(({ id }) => tickedIds.includes(id));

  async function decide(decideOne: (id: string) => Promise<unknown>): Promise<void> {
    const refusals: { id: string; text: string }[] = [];
    for (const { id, worker } of ticked) {
      await decideOne(id).catch((error: unknown) =>
        refusals.push({ id, text: `${fullName(worker)}: ${errorText(error)}` }),
      );
    }
    setOutcome({ doneCount: ticked.length - refusals.length, refusals });
    setTickedIds([]);
  }

  return {
    waiting,
    ticked,
    outcome,
    decide,
    tick: (id: string, isTicked: boolean) =>
      setTickedIds(isTicked ? [...tickedIds, id] : tickedIds.filter((other) => other !== id)),
    tickAll: (isTicked: boolean) => setTickedIds(isTicked ? waiting.map(({ id }) => id) : []),
  };
}
