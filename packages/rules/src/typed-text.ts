// Each function turns the ways people type a value into its one stored form. What it cannot
// read it returns still unreadable, for the schema that follows to refuse.

import { type Day, weekdayOf } from './japan-time.ts';

export type DayDoubt = 'not_date' | 'no_year' | 'ambiguous_date' | 'wrong_weekday';

const DASHES = /[-‐‑‒–—―−ー]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

const narrow = (text: string): string => text.normalize('NFKC').trim();
const twoDigits = (digits: string): string => digits.padStart(2, '0');

export const normaliseEmail = (text: string): string => narrow(text).toLowerCase();

export const normalisePhone = (text: string): string =>
  narrow(text)
    .replace(DASHES, '')
    .replace(/[\s()]/g, '')
    .replace(/^\+810?/, '0');

/** The first number to dial in a line such as `木村 090-1234-5678`. */
export const phoneNumberIn = (text: string): string | undefined =>
  /(?:^|\D)(0[1-9]\d{8,9})(?!\d)/.exec(narrow(text).replace(DASHES, '').replace(/[()]/g, ''))?.[1];

/** For telling that two names are the same, or finding one. Never stored as the name itself. */
export const foldName = (text: string): string =>
  normaliseKana(text)
    .toLowerCase()
    .replace(/[\s・]/g, '');

/** Digits as they are read out, or copied from a mail or a passbook. */
export const normaliseCode = (text: string): string =>
  narrow(text).replace(DASHES, '').replace(/\s/g, '');

export const normaliseKana = (text: string): string =>
  // Loose voicing marks are made combining ones, which NFKC then joins to their kana.
  narrow(text.replace(/゛/g, '\u3099').replace(/゜/g, '\u309a'))
    .replace(/[ぁ-ゖゝゞ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
    )
    .replace(DASHES, 'ー')
    .replace(/\s+/g, ' ');

const YEAR_BEFORE_ERA: Record<string, number> = {
  令和: 2018,
  r: 2018,
  平成: 1988,
  h: 1988,
  昭和: 1925,
  s: 1925,
};
const WEEKDAYS = ['日sun', '月mon', '火tue', '水wed', '木thu', '金fri', '土sat'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const withWesternYear = (text: string): string =>
  text.replace(
    /^(令和|平成|昭和|[rhs])\.?(元|\d{1,2})(?!\d)/,
    (_match, era: string, year: string) =>
      String((YEAR_BEFORE_ERA[era] ?? 0) + (year === '元' ? 1 : Number(year))),
  );

function withMonthNumber(text: string): string {
  const {
    day,
    month = '',
    year,
  } = (
    /^(?<day>\d{1,2})-?(?<month>[a-z]{3})[a-z]*[-.,]?(?<year>\d{4})$/.exec(text) ??
    /^(?<month>[a-z]{3})[a-z]*\.?(?<day>\d{1,2}),?(?<year>\d{4})$/.exec(text)
  )?.groups ?? {};
  return MONTHS.includes(month) ? `${year}-${MONTHS.indexOf(month) + 1}-${day}` : text;
}

/** A day, or why the text does not settle one. */
export function readDay(text: string): { day: Day } | { doubt: DayDoubt } {
  const plain = narrow(text)
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(/[ t]0?0:00(:00)?$/, '')
    .replace(/\s/g, '');
  const [suffix = '', bracketed, spelt] =
    /\(([日月火水木金土]|[a-z]{3})[^()]{0,6}\)$|([日月火水木金土])曜日?$/.exec(plain) ?? [];
  const figures = withMonthNumber(withWesternYear(plain.slice(0, plain.length - suffix.length)));
  const [, year, month, date] =
    /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/.exec(figures) ??
    /^(\d{4})(\d{2})(\d{2})$/.exec(figures) ??
    [];
  if (!year || !month || !date) {
    if (/^\d{1,2}[-/.月]\d{1,2}日?$/.test(figures)) return { doubt: 'no_year' };
    const isDate = /^\d{1,2}[-/.年]\d{1,2}[-/.月]\d{1,4}日?$/.test(figures);
    return { doubt: isDate ? 'ambiguous_date' : 'not_date' };
  }
  const day = `${year}-${twoDigits(month)}-${twoDigits(date)}`;
  const isOtherWeekday = WEEKDAYS[weekdayOf(day)]?.includes(bracketed ?? spelt ?? '') === false;
  return isOtherWeekday ? { doubt: 'wrong_weekday' } : { day };
}

/** `2027/1/9`, `2027年1月9日(土)`, `令和9年1月9日`, `R9.1.9` and `20270109` are all `2027-01-09`. */
export function normaliseDay(text: string): string {
  const reading = readDay(text);
  return 'day' in reading ? reading.day : narrow(text);
}

function hourOfDay(hour: number, qualifier: string): number | undefined {
  if (qualifier === '') return hour;
  if (qualifier.startsWith('翌')) return (hour % 24) + 24;
  // People mean both noon and midnight by 午前12時, and by 午後12時.
  if (hour > (qualifier.startsWith('午') ? 11 : 12)) return undefined;
  return (hour % 12) + (['pm', '午後'].includes(qualifier) ? 12 : 0);
}

/** `9:30`, `930`, `9時30分`, `9時半` and `9:30:00 AM` are all `09:30`, and `翌1:00` is `25:00`. */
export function normaliseTime(text: string): string {
  const plain = narrow(text).toLowerCase().replace(/\s/g, '');
  const [qualifier = ''] = /^(午前|午後|翌日?)|[ap]m$/.exec(plain) ?? [];
  const figures = plain.replace(qualifier, '').replace('時半', '時30分');
  const [, hours, minutes = '0'] =
    /^(\d{1,2}):?(\d{2})(?::00)?$/.exec(figures) ??
    /^(\d{1,2})時(?:(\d{1,2})分?)?$/.exec(figures) ??
    (qualifier ? /^(\d{1,2})$/.exec(figures) : null) ??
    [];
  const hour = hours ? hourOfDay(Number(hours), qualifier) : undefined;
  return hour === undefined ? plain : `${twoDigits(String(hour))}:${twoDigits(minutes)}`;
}

/** `¥1,400`, `1400円` and `１４００` are all 1400. A comma or space counts only between thousands. */
export function readNumber(text: string): number | string {
  const plain = narrow(text)
    .replace(DASHES, '-')
    .replace(/^[¥\\]\s*|\s*[円分名人]$/g, '');
  const isNumber = /^[-+]?(\d+|\d{1,3}([, ]\d{3})+)(\.\d+)?([Ee]\+\d\d)?$/.test(plain);
  return isNumber ? Number(plain.replace(/[, ]/g, '')) : plain;
}

/** `1:30`, `1時間30分`, `1時間半`, `1.5h` and `90分` are all 90. A bare number has no unit to go by. */
export function readMinutes(text: string): number | string {
  const plain = narrow(text).toLowerCase().replace(/\s/g, '').replace('時間半', '時間30分');
  const [match, hours = '0', minutes = '0'] =
    /^(\d{1,2}):([0-5]\d)(?::00)?$/.exec(plain) ??
    /^(?:(\d{1,2}(?:\.\d+)?)(?:時間|h|hrs?|hours?))?(?:(\d+)(?:分間?|m|mins?|minutes))?$/.exec(
      plain,
    ) ??
    [];
  return match ? Math.round(Number(hours) * 60) + Number(minutes) : plain;
}

/** `○`, `可`, `はい` and `TRUE` are all true, and `×`, `不可`, `なし` and a dash false. */
export function readYesOrNo(text: string): boolean | string {
  const plain = narrow(text)
    .toLowerCase()
    .replace(DASHES, '-')
    .replace(/[\ufe0e\ufe0f]/g, '');
  if (/^([○◯〇◎●⭕✓✔☑✅]|可能?|はい|あり|有り?|true|yes|y|ok|1)$/.test(plain)) return true;
  return /^([×✕✖✗❌☐x-]|不可|否|いいえ|なし|無し?|false|no|none|n|ng|0)$/.test(plain)
    ? false
    : plain;
}

/** A position pasted as two numbers, or inside the address of a Google or GSI map. */
export function readPosition(text: string): { lat: number; lng: number } | undefined {
  const plain = narrow(text).replace(/%2C/gi, ',');
  // A Google address gives the place as !3d…!4d…, and before that the middle of the view.
  const [, lat, lng] =
    /!3d([\d.]+)!4d([\d.]+)/.exec(plain) ??
    /(?:^|\D)(\d{2}\.\d+)[\s,、/]+(\d{3}\.\d+)/.exec(plain) ??
    [];
  return lat && lng ? { lat: Number(lat), lng: Number(lng) } : undefined;
}
