import type { RosterLine } from '@single-shift/api-client';
import {
  type Approval,
  attendanceForm,
  clockedSpan,
  correctionForm,
  type Language,
  PAY_LINES,
  payDue,
  type Span,
  sumOf,
  timeOf,
  withTimesOfDay,
} from '@single-shift/rules';
import { errorsIn } from '@single-shift/words';

export interface TypedHours {
  checkIn: string;
  checkOut: string;
  breakMinutes: string;
  sentHomeEarly: boolean;
}

/** What was recorded, or else clocked, or else planned. */
export function typedHoursOf({ application, payslip }: RosterLine): TypedHours {
  const { posting } = application;
  const clocked = clockedSpan(posting, application);
  return {
    checkIn: timeOf(payslip?.checkIn ?? clocked.checkIn),
    checkOut: timeOf(payslip?.checkOut ?? clocked.checkOut),
    breakMinutes: String(payslip?.breakMinutes ?? posting.breakMinutes),
    sentHomeEarly: (payslip?.compensationYen ?? 0) > 0,
  };
}

/** Worked out by the same rule as on the server. */
export function payFor(
  { application, minimumHourlyYen, earlierWork }: RosterLine,
  approval: Approval,
): number {
  const conditions = application.conditions.at(-1);
  if (!conditions) return 0;
  const { due } = payDue(
    conditions,
    minimumHourlyYen,
    { ...approval, extraYen: approval.extraYen ?? 0 },
    earlierWork,
  );
  return sumOf(PAY_LINES, (line) => due[line]);
}

const formsFor = (planned: Span) => ({
  approval: withTimesOfDay(planned, attendanceForm),
  correction: withTimesOfDay(planned, correctionForm),
});

/** Lines with the same plan share their schemas, which take far longer to make than to use. */
export function hoursReader(language: Language) {
  const byPlan: Record<string, ReturnType<typeof formsFor>> = {};
  return (line: RosterLine, typed: TypedHours) => {
    const { posting } = line.application;
    const forms = (byPlan[`${posting.startsAt} ${posting.endsAt}`] ??= formsFor(posting));
    const { data: approval, error } = forms.approval.safeParse(typed, errorsIn(language));
    return {
      forms,
      approval,
      yen: approval && payFor(line, approval),
      problem: error?.issues[0]?.message,
    };
  };
}
