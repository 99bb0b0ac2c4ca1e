// Each function turns the ways people type a value into its one stored form. What it cannot
// read it returns still unreadable, for the schema that follows to refuse.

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

/** `2027/1/9`, `2027年1月9日` and `20270109` are all `2027-01-09`. */
export function normaliseDay(text: string): string {
  const plain = narrow(text).replace(DASHES, '-').replace(/\s/g, '');
  const [, year, month, day] =
    /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/.exec(plain) ??
    /^(\d{4})(\d{2})(\d{2})$/.exec(plain) ??
    [];
  return year && month && day ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : plain;
}

/** `9:30`, `930` and `9時30分` are all `09:30`. */
export function normaliseTime(text: string): string {
  const plain = narrow(text).replace(/\s/g, '');
  const [, hours, minutes = '0'] =
    /^(\d{1,2}):?(\d{2})$/.exec(plain) ?? /^(\d{1,2})時(?:(\d{1,2})分)?$/.exec(plain) ?? [];
  return hours ? `${twoDigits(hours)}:${twoDigits(minutes)}` : plain;
}

/** `¥1,400`, `1400円` and `１４００` are all 1400. A comma counts only between thousands. */
export function readNumber(text: string): number | string {
  const plain = narrow(text)
    .replace(DASHES, '-')
    .replace(/^[¥\\]\s*|\s*[円分名人]$/g, '');
  const isNumber = /^[-+]?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(plain);
  return isNumber ? Number(plain.replace(/,/g, '')) : plain;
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
