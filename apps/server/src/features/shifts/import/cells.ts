import {
  addDays,
  addMs,
  type Day,
  fields,
  foldName,
  type ImportField,
  type InputProblem,
  instantAt,
  type Language,
  MINUTE_MS,
  MINUTES_PER_DAY,
  readDay,
  readMinutes,
  readNumber,
  readYesOrNo,
} from '@single-shift/rules';
import { AUTO_CONFIRM_LABELS, type Bilingual, CATEGORY_LABELS } from '@single-shift/words';

// What a spreadsheet's cell may hold beyond what the posting form itself reads.

export type Cells = Partial<Record<ImportField, string>>;

type Reading = { value: unknown } | { problem: InputProblem };
type Reader = (text: string, around: { cells: Cells; language: Language }) => Reading;

const EXCEL_DAY_ZERO = '1899-12-30';
/** Nobody plans a break this short, so a smaller number may well be hours. */
const SHORTEST_BREAK_MINUTES = 5;

function day(text: string): { value: Day } | { problem: InputProblem } {
  // A date cell in an era's format, or with its format lost, arrives as Excel's count of days.
  if (/^[4-6]\d{4}$/.test(text)) return { value: addDays(EXCEL_DAY_ZERO, Number(text)) };
  const reading = readDay(text);
  if ('doubt' in reading) return { problem: { code: reading.doubt } };
  return fields.day.safeParse(reading.day).success
    ? { value: reading.day }
    : { problem: { code: 'not_date' } };
}

/** A day with no time lasts to its end or, on the day of the shift, to the start. */
const deadline: Reader = (text, { cells }) => {
  if (/^\d{4}-\d\d-\d\dT/.test(text)) return { value: text };
  if (/^[4-6]\d{4}\.\d+$/.test(text)) {
    const minutes = Math.round(Number(text) * MINUTES_PER_DAY);
    return { value: addMs(instantAt(EXCEL_DAY_ZERO), minutes * MINUTE_MS).toISOString() };
  }
  const [, dayText = text, timeText] =
    /^(.{6,30}?[\s)日])((?:午[前後])?\d{1,2}[:時].*)$/.exec(text.normalize('NFKC')) ?? [];
  const last = day(dayText);
  if ('problem' in last) return last;
  const shift = day(cells.date ?? '');
  if (!timeText && 'value' in shift && shift.value === last.value) return { value: null };
  const time = fields.timeOfDay.safeParse(timeText ?? '23:59').data;
  return time
    ? { value: instantAt(last.value, time).toISOString() }
    : { problem: { code: 'not_instant' } };
};

const amount: Reader = (text) =>
  /^\D*\d{1,3}\.\d{3}\D*$/.test(text.normalize('NFKC'))
    ? { problem: { code: 'ambiguous_number' } }
    : { value: text };

const duration: Reader = (text) => {
  const minutes = readMinutes(text);
  const bare = typeof minutes === 'string' && readNumber(minutes);
  const mayBeHours = typeof bare === 'number' && bare > 0 && bare < SHORTEST_BREAK_MINUTES;
  return mayBeHours ? { problem: { code: 'ambiguous_duration' } } : { value: minutes };
};

const yesOrNo: Reader = (text) => {
  const value = readYesOrNo(text);
  return typeof value === 'boolean' ? { value } : { problem: { code: 'not_yes_or_no' } };
};

/** By its name in the API, or its label in either language. */
function oneOf(labels: Record<string, Bilingual>): Reader {
  const choiceOf = new Map(
    Object.entries(labels).flatMap(([choice, { ja, en }]) =>
      [choice, ja, en].map((name) => [foldName(name), choice]),
    ),
  );
  return (text, { language }) => {
    const value = choiceOf.get(foldName(text));
    if (value) return { value };
    return {
      problem: {
        code: 'not_one_of',
        choices: Object.values(labels).map((label) => label[language]),
      },
    };
  };
}

/** `なし`, `×`, `0` and a dash are the same as an empty cell. */
const orNone =
  (read: Reader): Reader =>
  (text, around) =>
    readYesOrNo(text) === false ? { value: undefined } : read(text, around);

const READERS: Partial<Record<ImportField, Reader>> = {
  category: oneOf(CATEGORY_LABELS),
  date: day,
  breakMinutes: orNone(duration),
  slots: amount,
  hourlyYen: orNone(amount),
  dailyWageYen: orNone(amount),
  transportYen: orNone(amount),
  deadline: orNone(deadline),
  noExperienceOk: yesOrNo,
  dailyPayOk: yesOrNo,
  trainingRecommended: yesOrNo,
  adultsOnly: yesOrNo,
  featured: yesOrNo,
  autoConfirm: orNone(oneOf(AUTO_CONFIRM_LABELS)),
};

export function readCell(field: ImportField, cells: Cells, language: Language): Reading {
  const text = cells[field];
  if (!text) return { value: undefined };
  if (/^#(N\/A|[A-Z/0]+[!?]|#+)$/.test(text)) return { problem: { code: 'formula_error' } };
  return READERS[field]?.(text, { cells, language }) ?? { value: text };
}
