import type { RosterLine } from '@single-shift/api-client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { approveHours } from '../../data/attendance.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorText } from '../../ui/query-view.tsx';
import { readHours, type TypedHours, typedHoursOf } from './typed-hours.ts';

interface Edit {
  /** Only what was typed, so that the rest follows the clock. */
  typed?: Partial<TypedHours>;
  isTicked?: boolean;
  /** Why the server would not approve it. */
  refusal?: string;
}

export type SheetRow = ReturnType<ReturnType<typeof useRosterSheet>['rowOf']>;

/** The hours that are being typed into a roster, and their approval. */
export function useRosterSheet(now: Date, isClocked: boolean) {
  const { language } = useLanguage();
  const errorText = useErrorText();
  const [edits, setEdits] = useState<Record<string, Edit>>({});
  const edit = (id: string, change: Edit) =>
    setEdits((all) => ({ ...all, [id]: { ...all[id], ...change } }));

  function rowOf(line: RosterLine) {
    const { id, status, dayNotice, clockedOutAt, posting } = line.application;
    const isOver = new Date(posting.endsAt) <= now;
    // The plan is a fair guess only once the shift is over, on a crew that does not clock, and not
    // for someone who sent a notice.
    const isKnown = clockedOutAt !== null || (isOver && !isClocked && dayNotice === null);
    const { typed: changes, isTicked = isKnown, refusal } = edits[id] ?? {};
    const typed = { ...typedHoursOf(line), ...changes };
    const { approval, yen, problem } = readHours(line, typed, language);
    const isOpen = status === 'confirmed';
    return {
      id,
      line,
      isOpen,
      typed,
      approval,
      yen,
      problem: isOpen ? (problem ?? refusal) : undefined,
      isTicked: isOpen && isTicked && approval !== undefined,
      type: (change: Partial<TypedHours>) =>
        edit(id, { typed: { ...changes, ...change }, refusal: undefined }),
      tick: (ticked: boolean) => edit(id, { isTicked: ticked }),
    };
  }

  // Each is a write of its own, so that one refusal does not hold back everyone else's pay.
  const approve = useMutation({
    async mutationFn(rows: ReturnType<typeof rowOf>[]) {
      for (const { id, approval } of rows) {
        if (approval)
          await approveHours(id, approval).catch((error: unknown) =>
            edit(id, { refusal: errorText(error) }),
          );
      }
    },
  });
  return { rowOf, approve };
}
