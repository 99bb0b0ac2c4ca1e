import { Raw } from './requests.ts';

const NIL = '00000000-0000-0000-0000-000000000000';
const DEEP = new Raw('['.repeat(20_000) + ']'.repeat(20_000));

const WRONG_TYPES = [
  undefined,
  null,
  true,
  7,
  '',
  'text',
  [],
  [[]],
  {},
  { toString: 1, length: 1e9 },
  DEEP,
];

const NUMBERS = [
  -1,
  0,
  0.5,
  32_768,
  2 ** 31 - 1,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
  1e308,
  5e-324,
  new Raw('1e999'),
  new Raw('-0'),
  'NaN',
  '１２',
];

const DAYS = [
  '2027-02-30',
  '2027-13-01',
  '0000-00-00',
  '0000-01-01',
  '1900-01-01',
  '2099-12-31',
  '9999-12-31',
];
const INSTANTS = [
  ...DAYS.map((day) => `${day}T23:59:59Z`),
  '2027-01-09T24:00',
  '2027-01-09T08:00+99:99',
  '2027-01-09T08:00:00.123456789012-23:59',
];

const TEXTS = [
  ' ',
  '\0',
  'a\0b',
  '\ud842',
  'a\r\nb',
  '%_\\',
  `'"{a,b}$1`,
  '__proto__',
  'constructor',
  '47:59',
  '2099-12',
  'a'.repeat(60_000),
];

/** The last grows eighteenfold when it is normalised. */
const longTexts = (most = 3000) => ['花'.repeat(most + 1), noise(most), 'ﷺ'.repeat(most)];

/** Kanji that do not compress, as an index would need them to. */
const noise = (length) =>
  Array.from({ length }, (_, at) =>
    String.fromCodePoint(0x4e00 + ((at * at * 7919) % 20_011)),
  ).join('');

/** A list's cursor ends in an id, and holds up to three keys before it. */
const CURSORS = [
  1e308,
  5e-324,
  2 ** 31,
  -1,
  0.5,
  null,
  {},
  '\0',
  '\ud842',
  NIL,
  ...DAYS,
  ...INSTANTS,
]
  .flatMap((key) => [
    [key, NIL],
    [key, '2027-01-09T08:00:00Z', NIL],
    [key, NIL, '2027-01-09T08:00:00Z', NIL],
  ])
  .map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url'));

function ofItsType({ type, format, minimum, maximum, maxLength }, name, valid, otherId) {
  if (name === 'cursor') return [...CURSORS, ...TEXTS];
  if (format === 'uuid') return [NIL, otherId, valid?.toUpperCase(), `${valid}\0`];
  if (format === 'date') return DAYS;
  if (format === 'date-time') return INSTANTS;
  if (type === 'string') return [...TEXTS, ...longTexts(maxLength), `${valid}\0`];
  if (type === 'array') return [2, 1001].map((length) => Array.from({ length }, () => valid?.[0]));
  if (type === 'boolean' || type === 'object') return [];
  return [...NUMBERS, minimum, minimum - 1, maximum, maximum + 1];
}

/** What might be sent for a field in place of its `valid` value. `otherId` is real, but of another kind. */
export const badValuesFor = (schema, name, valid, otherId) =>
  new Set([...WRONG_TYPES, ...ofItsType(schema, name, valid, otherId)]);

export const BAD_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"__proto__":{"role":"admin"}}', '\ufeff{}'].map(
    (text) => new Raw(text),
  ),
  DEEP,
  Buffer.from([0xff, 0xfe, 0]),
  { padding: 'x'.repeat(200_000) },
];

const damaged = (file, every) =>
  file.map((byte, at) => (at > 12 && at % every === 0 ? 0xff : byte));

export const badFilesLike = (file) => [
  undefined,
  ...[0, 8, 40, 400, file.length >> 1].map((length) => file.subarray(0, length)),
  ...[3, 17, 61, 251, 1021].map((every) => damaged(file, every)),
  Buffer.alloc(1000),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  Buffer.alloc(51 * 1024 * 1024),
];

export const BAD_HEADERS = [
  ['content-type', 'text/plain'],
  ['content-type', ';;'],
  ['content-length', '3'],
  ['idempotency-key', 'k'.repeat(5000)],
  ['idempotency-key', 'ÿ\t%00'],
  ['accept-language', '__proto__;q=x,,'],
  ['cookie', 'single_shift_staff=%00%zz'],
  ['authorization', 'Bearer ÿ%00'],
  ['range', 'bytes=99999999999999999999-'],
  ['x-forwarded-for', 'not an address'],
  ['host', '['],
];
