import { z } from 'zod';
import { hourlyYenOfDailyWage } from '../estimated-pay.ts';
import {
  isWithinADay,
  onTheClock,
  paidMinutes,
  requiredBreakMinutes,
  spanOf,
} from '../shift-time.ts';
import { AUTO_CONFIRM_MODES, CATEGORIES } from '../vocabulary.ts';
import {
  blankable,
  day,
  freeText,
  id,
  instant,
  lines,
  requiredText,
  timeOfDay,
  wholeNumber,
} from './fields.ts';
import { failing } from './input-error.ts';

const postingFields = z.object({
  venueId: id,
  title: requiredText(100),
  eventName: freeText(100)
    .default('')
    .describe(
      'Postings of one venue and day that share it are the roles of one event. Workers never see it.',
    ),
  category: z.enum(CATEGORIES),
  date: day,
  startTime: timeOfDay,
  endTime: timeOfDay,
  breakMinutes: wholeNumber(0, 480),
  hourlyYen: blankable(wholeNumber(1, 50_000)).describe('Needed unless there is a daily wage.'),
  dailyWageYen: blankable(wholeNumber(1, 500_000)),
  transportYen: blankable(wholeNumber(0, 50_000)),
  slots: wholeNumber(1, 1000),
  deadline: blankable(instant).describe('The start of the shift, if left out.'),
  noExperienceOk: z.boolean().default(false),
  dailyPayOk: z.boolean().default(false),
  trainingRecommended: z.boolean().default(false),
  adultsOnly: z.boolean().default(false),
  featured: z.boolean().default(false),
  autoConfirm: z.enum(AUTO_CONFIRM_MODES).default('off'),
  duties: lines(20, 200).default([]),
  dressCode: freeText(500).default(''),
  meetingPoint: freeText(200).default(''),
  whatToBring: lines(20, 100).default([]),
  dayContact: freeText(200).default('').describe('Shown to confirmed workers only.'),
});
type PostingFields = z.output<typeof postingFields>;

function checkAcrossFields(posting: PostingFields, context: z.RefinementCtx): void {
  const workMinutes = paidMinutes(posting);
  const minimum = requiredBreakMinutes(workMinutes);

  if (!isWithinADay(posting)) {
    context.addIssue(failing({ code: 'over_a_day' }, 'endTime'));
  } else if (workMinutes <= 0) {
    context.addIssue(failing({ code: 'break_too_long' }, 'breakMinutes'));
  } else if (posting.breakMinutes < minimum) {
    context.addIssue(failing({ code: 'break_too_short', minimum }, 'breakMinutes'));
  }
  if (posting.hourlyYen === null && posting.dailyWageYen === null) {
    context.addIssue(failing({ code: 'required' }, 'hourlyYen'));
  }
  if (posting.deadline && posting.deadline > spanOf(posting).startsAt) {
    context.addIssue(failing({ code: 'after_start' }, 'deadline'));
  }
}

/** Fills in what follows from the rest. */
function settle<Fields extends PostingFields>(posting: Fields) {
  const { startsAt } = spanOf(posting);
  const { dailyWageYen } = posting;
  return {
    ...posting,
    ...onTheClock(posting),
    hourlyYen:
      dailyWageYen === null
        ? (posting.hourlyYen ?? 0)
        : hourlyYenOfDailyWage(dailyWageYen, paidMinutes(posting)),
    transportYen: posting.transportYen ?? 0,
    deadline: posting.deadline ?? startsAt,
  };
}

export const postingForm = postingFields
  .extend({ draft: z.boolean().default(false) })
  .superRefine(checkAcrossFields)
  .transform(settle);

export const postingEditForm = postingFields
  .extend({ version: z.int().describe("The posting's version as it was read.") })
  .superRefine(checkAcrossFields)
  .transform(settle);

export type PostingInput = Omit<z.output<typeof postingForm>, 'draft'>;
