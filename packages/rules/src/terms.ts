import { z } from 'zod';

/** What a worker and an employer agree at confirmation. Parsing a posting picks out its terms. */
export const termsSchema = z.object({
  title: z.string(),
  employerName: z.string(),
  venueName: z.string(),
  address: z.string(),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  breakMinutes: z.int(),
  hourlyYen: z.int(),
  dailyWageYen: z.int().nullable(),
  transportYen: z.int(),
  dailyPayOk: z.boolean(),
  duties: z.array(z.string()),
  dressCode: z.string(),
  meetingPoint: z.string(),
  whatToBring: z.array(z.string()),
});
export type Terms = z.output<typeof termsSchema>;

const termValue = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);

export const termChangeSchema = z.object({
  field: termsSchema.keyof(),
  from: termValue,
  to: termValue,
});
export type TermChange = z.output<typeof termChangeSchema>;

const TERM_FIELDS = termsSchema.keyof().options;

export const changesBetween = (before: Terms, after: Terms): TermChange[] =>
  TERM_FIELDS.map((field) => ({ field, from: before[field], to: after[field] })).filter(
    ({ from, to }) => JSON.stringify(from) !== JSON.stringify(to),
  );

/** Spreading the same daily wage over more hours lowers the pay too, so the rate counts. */
export const lowersPay = (booked: Terms, next: Terms): boolean =>
  next.hourlyYen < booked.hourlyYen ||
  next.transportYen < booked.transportYen ||
  (booked.dailyPayOk && !next.dailyPayOk) ||
  (next.dailyWageYen ?? 0) < (booked.dailyWageYen ?? 0);

const WHEN_AND_WHERE: TermChange['field'][] = [
  'date',
  'startTime',
  'endTime',
  'breakMinutes',
  'employerName',
  'venueName',
  'address',
];

/** Labour Contracts Act, art. 8: these change only by agreement. */
export const needsAcceptance = (agreed: Terms, next: Terms): boolean =>
  changesBetween(agreed, next).some(({ field }) => WHEN_AND_WHERE.includes(field));

/** What a working-conditions notice states beside the terms. It is frozen with them. */
const particularsSchema = z.object({
  workerName: z.string(),
  paydayOfMonth: z.int(),
  agencyName: z.string(),
  agencyPhone: z.string().nullable(),
  compensationPercent: z.int(),
});
export type Particulars = z.output<typeof particularsSchema>;

export const conditionsSchema = particularsSchema.extend({
  version: z.int(),
  issuedOn: z.string(),
  terms: termsSchema,
});
export type Conditions = z.output<typeof conditionsSchema>;
