import type { RosterLine } from '@single-shift/api-client';
import {
  type Approval,
  attendanceForm,
  fields,
  instantNear,
  type Language,
  PAY_LINES,
  payDue,
  sumOf,
  timeOf,
} from '@single-shift/rules';
import { errorsIn } from '@single-shift/words';
import { z } from 'zod';

export interface TypedHours {
  checkIn: string;
  checkOut: string;
  breakMinutes: string;
  sentHomeEarly: boolean;
}

/** What was recorded, or else what was planned. */
export function typedHoursOf({ application: { posting }, payslip }: RosterLine): TypedHours {
  return {
    checkIn: timeOf(payslip?.checkIn ?? posting.startsAt),
    checkOut: timeOf(payslip?.checkOut ?? posting.endsAt),
    breakMinutes: String(payslip?.breakMinutes ?? posting.breakMinutes),
    sentHomeEarly: (payslip?.compensationYen ?? 0) > 0,
  };
}

const near = (planned: string) =>
  fields.timeOfDay.transform((time) => instantNear(planned, time).toISOString());

/** Lets an attendance form take times of day, each read as the one nearest to the plan. */
export function withTimesOfDay<Output, Input>(
  { application: { posting } }: RosterLine,
  form: z.ZodType<Output, Input>,
) {
  const typed = z.looseObject({ checkIn: near(posting.startsAt), checkOut: near(posting.endsAt) });
  return typed.pipe(form as z.ZodType<Output, z.output<typeof typed>>);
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

export function readHours(line: RosterLine, typed: TypedHours, language: Language) {
  const { data: approval, error } = withTimesOfDay(line, attendanceForm).safeParse(
    typed,
    errorsIn(language),
  );
  return { approval, yen: approval && payFor(line, approval), problem: error?.issues[0]?.message };
}
