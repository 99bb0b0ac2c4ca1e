import type { RosterLine } from '@single-shift/api-client';
import type { Span } from '@single-shift/rules';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { approveHours } from '../../data/attendance.ts';
import { useLanguage } from '../../i18n/language.ts';
import { useErrorText } from '../../ui/query-view.tsx';
import { hoursReader, type TypedHours, typedHoursOf } from './typed-hours.ts';

interface Edit {
  /** Only what was typed, so that the rest follows the clock. */
  typed?: Partial<TypedHours>;
  isTicked?: boolean;
  /** Why the server would not approve it. */
  refusal?: string;
}

interface Sheet {
  isClocked: boolean;
  readHours: ReturnType<typeof hoursReader>;
  edit: (id: string, change: Edit) => void;
}

type Phase = 'ahead' | 'begun' | 'over';

function phaseOf({ startsAt, endsAt }: Span, now: Date): Phase {
  if (new Date(endsAt) <= now) return 'over';
  return new Date(startsAt) <= now ? 'begun' : 'ahead';
}

export type SheetRow = ReturnType<typeof sheetRow>;

function sheetRow(
  line: RosterLine,
  own: Edit | undefined,
  phase: Phase,
  { isClocked, readHours, edit }: Sheet,
) {
  const { id, status, dayNotice, clockedOutAt } = line.application;
  // The plan is a fair guess only once the shift is over, on a crew that does not clock, and not
  // for someone who sent a notice.
  const isKnown = clockedOutAt !== null || (phase === 'over' && !isClocked && dayNotice === null);
  const { typed: changes, isTicked = isKnown, refusal } = own ?? {};
  const typed = { ...typedHoursOf(line), ...changes };
  const { forms, approval, yen, problem } = readHours(line, typed);
  const isOpen = status === 'confirmed';
  return {
    id,
    line,
    isOpen,
    awaitsApproval: isOpen && phase !== 'ahead',
    typed,
    forms,
    approval,
    yen,
    problem: isOpen ? (problem ?? refusal) : undefined,
    isTicked: isOpen && isTicked && approval !== undefined,
    type: (change: Partial<TypedHours>) =>
      edit(id, { typed: { ...changes, ...change }, refusal: undefined }),
    tick: (ticked: boolean) => edit(id, { isTicked: ticked }),
  };
}

/** Gives the same row until its line or its edit changes, so that a keystroke redraws one row. */
function rowKeeper(sheet: Sheet) {
  const kept = new WeakMap<RosterLine, { own: Edit | undefined; phase: Phase; row: SheetRow }>();
  return (line: RosterLine, own: Edit | undefined, phase: Phase): SheetRow => {
    const last = kept.get(line);
    if (last?.phase === phase && last.own === own) return last.row;
    const row = sheetRow(line, own, phase, sheet);
    kept.set(line, { own, phase, row });
    return row;
  };
}

/** The hours that are being typed into a roster, and their approval. */
export function useRosterSheet(now: Date, isClocked: boolean) {
  const { language } = useLanguage();
  const errorText = useErrorText();
  const [edits, setEdits] = useState<Record<string, Edit>>({});
  const edit = useCallback(
    (id: string, change: Edit) => setEdits((all) => ({ ...all, [id]: { ...all[id], ...change } })),
    [],
  );
  const keptRow = useMemo(
    () => rowKeeper({ isClocked, readHours: hoursReader(language), edit }),
    [isClocked, language, edit],
  );
  const rowOf = (line: RosterLine) =>
    keptRow(line, edits[line.application.id], phaseOf(line.application.posting, now));

  // Each is a write of its own, so that one refusal does not hold back everyone else's pay.
  const approve = useMutation({
    async mutationFn(rows: SheetRow[]) {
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
