import { z } from 'zod';
import { day, id, requiredText } from './fields.ts';
import type { PostingInput } from './posting.ts';

export const IMPORT_LIMITS = { megabytes: 10, unpackedMegabytes: 50, rows: 20_000 };

export const REQUIRED_IMPORT_FIELDS = [
  'title',
  'venue',
  'category',
  'date',
  'startTime',
  'endTime',
  'breakMinutes',
  'hourlyYen',
  'slots',
] as const;

export const IMPORT_FIELDS = [
  ...REQUIRED_IMPORT_FIELDS,
  'eventName',
  'dailyWageYen',
  'transportYen',
  'noExperienceOk',
  'dailyPayOk',
  'deadline',
  'duties',
  'dressCode',
  'meetingPoint',
  'whatToBring',
  'dayContact',
  'trainingRecommended',
  'adultsOnly',
  'featured',
  'autoConfirm',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const copyForm = z.object({
  dates: z.array(day).min(1).max(62),
  wholeEvent: z.boolean().default(false).describe("Copy every role of the posting's event."),
  draft: z.boolean().default(false),
});
export type CopyOrder = z.output<typeof copyForm>;

export const templateForm = z.object({ name: requiredText(100), postingId: id });
export type TemplateInput = z.output<typeof templateForm>;

/** What stays the same from one occasion to the next. */
export type TemplateDetails = Omit<PostingInput, 'date' | 'deadline' | 'eventName'>;
