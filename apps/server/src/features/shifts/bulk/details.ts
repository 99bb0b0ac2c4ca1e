import type { PostingInput } from '@single-shift/rules';
import type { z } from 'zod';
import { staffPostingSchema } from '../postings/staff-view.ts';

/** What staff write in a posting. Parsing a stored one with it leaves all else behind. */
export const detailsSchema = staffPostingSchema.pick({
  venueId: true,
  title: true,
  eventName: true,
  category: true,
  date: true,
  startTime: true,
  endTime: true,
  breakMinutes: true,
  hourlyYen: true,
  dailyWageYen: true,
  transportYen: true,
  slots: true,
  deadline: true,
  noExperienceOk: true,
  dailyPayOk: true,
  trainingRecommended: true,
  adultsOnly: true,
  featured: true,
  autoConfirm: true,
  duties: true,
  dressCode: true,
  meetingPoint: true,
  whatToBring: true,
  dayContact: true,
}) satisfies z.ZodType<PostingInput>;

const DETAILS = detailsSchema.keyof().options;

/** Equal for two postings that agree in every detail. */
export const contentOf = (posting: PostingInput): string =>
  JSON.stringify(DETAILS.map((name) => posting[name]));

export const differencesBetween = (one: PostingInput, other: PostingInput) =>
  DETAILS.filter((name) => JSON.stringify(one[name]) !== JSON.stringify(other[name]));
