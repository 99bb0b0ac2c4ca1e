import { z } from 'zod';
import {
  normaliseDay,
  normaliseEmail,
  normaliseKana,
  normalisePhone,
  normaliseTime,
  readNumber,
} from '../typed-text.ts';
import { PREFECTURES } from '../vocabulary.ts';
import { failing, type InputProblem } from './input-error.ts';

// Our pages may not evaluate text as code, which Zod would try for speed.
if ('document' in globalThis) z.config({ jitless: true });

/** Reads text as people type it. Other values go on untouched, for `schema` to judge. */
export const typed = <Schema extends z.ZodType>(read: (text: string) => unknown, schema: Schema) =>
  z.preprocess(
    (value: z.input<Schema> | string) => (typeof value === 'string' ? read(value) : value),
    schema,
  );

export const textThat = (
  isValid: (text: string) => boolean,
  problem: InputProblem,
  maxLength = 64,
) =>
  z
    .string()
    .min(1, { abort: true })
    .max(maxLength, { abort: true })
    .refine(isValid, { ...failing(problem), abort: true });

// PostgreSQL cannot store NUL, and half of a surrogate pair is not text.
const isStorable = (text: string): boolean => !/[\0\ud800-\udfff]/u.test(text);

/** Kept as typed but for its outer spaces: even NFC rewrites some name kanji. */
export const freeText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine(isStorable, failing({ code: 'unprintable' }));

export const requiredText = (maxLength: number) => freeText(maxLength).min(1);

/** A list, or one text with an item on each line. */
export const lines = (maxItems: number, maxLength: number) =>
  typed(
    (text) => text.split('\n').filter((line) => line.trim()),
    z.array(requiredText(maxLength)).max(maxItems),
  );

/** A field left blank is `null`. */
export const blankable = <Schema extends z.ZodType>(schema: Schema) =>
  typed((text) => (text.trim() ? text : null), schema.nullable()).default(null);

export const wholeNumber = (minimum: number, maximum: number) =>
  typed(readNumber, z.number().min(minimum).max(maximum).int());

export const decimal = (schema: z.ZodNumber) => typed(readNumber, schema);

/** In lower case, as the database gives it back. */
export const id = z.uuid().toLowerCase();

export const email = typed(
  normaliseEmail,
  textThat((text) => z.regexes.email.test(text), { code: 'not_email' }, 254),
);

export const phone = typed(
  normalisePhone,
  textThat((text) => /^0[1-9]\d{8,9}$/.test(text), { code: 'not_phone' }),
);

export const kana = typed(
  normaliseKana,
  textThat((text) => /^[ァ-ヺ][ァ-ヾ ]*$/.test(text), { code: 'not_kana' }, 100),
);

const isPlausibleYear = (text: string): boolean => /^(19|20)\d\d-/.test(text);

export const day = typed(
  normaliseDay,
  textThat((text) => z.regexes.date.test(text) && isPlausibleYear(text), {
    code: 'not_date',
  }).meta({ format: 'date' }),
);

/** Up to `47:59`, since hospitality writes 1 a.m. as `25:00`. */
export const timeOfDay = typed(
  normaliseTime,
  textThat((text) => /^([0-3]\d|4[0-7]):[0-5]\d$/.test(text), { code: 'not_time' }).meta({
    examples: ['18:00'],
  }),
);

const isoInstant = z.iso.datetime({ offset: true });

/** A date and time with no offset, as a date picker gives it, is Japan time. */
export const instant = typed(
  (text) => text.trim().replace(/(T\d\d:\d\d)(:[\d.]+)?(Z|[-+]\d\d:\d\d)?$/, withSecondsAndOffset),
  textThat((text) => isoInstant.safeParse(text).success && isPlausibleYear(text), {
    code: 'not_instant',
  })
    .meta({ format: 'date-time' })
    .transform((text) => new Date(text)),
);

function withSecondsAndOffset(_match: string, time: string, seconds = ':00', offset = '+09:00') {
  return time + seconds + offset;
}

export const prefecture = z
  .string()
  .refine((code) => PREFECTURES.includes(code))
  .describe('A JIS code, from `01` to `47`. `13` is Tokyo.');

const booleanText = z.stringbool();

/** A boolean in a query string. */
export const flag = typed((text) => booleanText.safeParse(text).data ?? text, z.boolean());
