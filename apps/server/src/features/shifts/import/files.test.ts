import fs from 'node:fs';
import Encoding from 'encoding-japanese';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { test as base } from '../../../../test/support/app.ts';
import { csv, HEADER, ordersAt, sendFile } from '../../../../test/support/import.ts';
import { PHOTO_FILE } from '../../../../test/support/samples.ts';

const test = base.extend({
  venue: [
    ({ fileApp }, provide) => fileApp.addVenue().then(provide),
    { scope: 'file', auto: true },
  ],
  preview: ({ app }, provide) =>
    provide(
      async (file, query = '') => (await sendFile(app.staff, file, `dryRun=true&${query}`)).body,
    ),
});

const HEADERS = [...HEADER, '未経験OK', '応募締切'];
const CELLS = [
  '髙砂の間①',
  'ホテル白波',
  'ブライダル',
  '2027-01-09',
  '17:10',
  '01:00',
  '60',
  '1400',
  '3',
  'true',
  '2027-01-08 18:00',
];
const CLEAN = csv([HEADERS, CELLS]);
const AS_READ = {
  errors: [],
  rows: [
    {
      title: '髙砂の間①',
      venueName: 'ホテル白波',
      category: 'bridal',
      date: '2027-01-09',
      startTime: '17:10',
      endTime: '01:00',
      breakMinutes: 60,
      hourlyYen: 1400,
      slots: 3,
      noExperienceOk: true,
      deadline: '2027-01-08T09:00:00.000Z',
    },
  ],
};

const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const workbook = (...sheets) =>
  writeExcelFile(sheets.map((data, index) => ({ data, sheet: `Sheet${index + 1}` }))).toBuffer();
const formatted = (value, format) => ({ value, type: Number, format });

async function workbookWith(rows) {
  const parts = unzipSync(await workbook([HEADERS, CELLS]));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({
    ...parts,
    [sheet]: strToU8(strFromU8(parts[sheet]).replace('</sheetData>', `${rows}</sheetData>`)),
  });
}

test.for(
  Object.entries({
    'UTF-8': () => CLEAN,
    'UTF-8 with a BOM and quotes': () =>
      `\ufeff${csv([HEADERS, CELLS].map((cells) => cells.map((cell) => `"${cell}"`)))}`,
    CP932: () =>
      Uint8Array.from(Encoding.convert(CLEAN, { from: 'UNICODE', to: 'SJIS', type: 'array' })),
    'UTF-16 with tabs': () => utf16(csv([HEADERS, CELLS.with(7, '¥1,400')], '\t')),
    'a million empty rows at the end': () => CLEAN + ',,,\r\n'.repeat(1_000_000),
    'cells that have lost their formats': () =>
      csv([
        HEADERS,
        CELLS.with(3, '46396').with(6, '6.0E+01').with(7, '1\u00a0400').with(10, '46395.75'),
      ]),
    'big-endian UTF-16': () => utf16(CLEAN).swap16(),
    'semicolons under a title': () => csv([['Orders, week 2, final'], [], HEADERS, CELLS], ';'),
    'empty rows, extra columns, a total and a footnote': () =>
      csv([
        ['No.', ...HEADERS, '備考'],
        ['', '', ''],
        [1, ...CELLS, '急募'],
        [],
        ['合計', '', 3],
        ['※雨天決行'],
      ]),
    'English headers in another order, case and width': () =>
      csv([
        [
          'TITLE',
          'Ｖｅｎｕｅ',
          'category',
          'Date',
          'start_time',
          'End Time',
          'breakMinutes',
          'hourlyYen',
          'slots',
          'noExperienceOk',
          'deadline',
        ].toReversed(),
        CELLS.toReversed(),
      ]),
    'values as people type them': () =>
      csv([
        [
          'ﾀｲﾄﾙ',
          '会場名',
          '職種',
          '勤務日 *',
          '開始時間',
          '終了時刻',
          '休憩（分）',
          '時給(円)',
          '募集 人数',
          '未経験ＯＫ',
          '応募締切',
        ],
        [
          '髙砂の間①',
          'ﾎﾃﾙ 白波',
          'wedding',
          '令和9年1月9日(土)',
          '17時10分',
          '25:00',
          '1時間',
          '１４００円',
          '3名',
          '○',
          'R9.1.8 18時',
        ],
      ]),
    'a workbook with date and time cells, after a sheet of notes': () =>
      workbook(
        [['メモ'], ['担当は木村']],
        [
          HEADERS,
          [
            ...CELLS.slice(0, 3),
            formatted(46_396, 'yyyy/m/d'),
            formatted(0.715_277_777_777_777, 'h:mm'),
            formatted(25 / 24, '[h]:mm'),
            formatted(1 / 24, 'h:mm'),
            formatted(1400.000_000_000_000_2, '"¥"#,##0'),
            3,
            true,
            formatted(46_395.75, 'yyyy/m/d h:mm'),
          ],
        ],
      ),
    "a date cell in an era's format": () =>
      workbook([HEADERS, CELLS.with(3, formatted(46_396, '[$-411]ggge"年"m"月"d"日"'))]),
  }),
)('%s reads as the clean file does', async ([, file], { preview }) => {
  expect(await preview(await file())).toMatchObject(AS_READ);
});

test('rows are numbered as a spreadsheet shows them', async ({ preview }) => {
  const twoLines = [...CELLS, '"配膳\r\n片付け"'];
  const { rows } = await preview(
    csv([['1月'], [], [...HEADERS, '仕事内容'], twoLines, [], ['', ''], CELLS.with(0, 'クローク')]),
  );
  expect(rows).toMatchObject([{ row: 4, duties: ['配膳', '片付け'] }, { row: 7 }]);
});

test('of two sheets of postings, one must be chosen', async ({ preview }) => {
  const file = await workbook([HEADERS, CELLS.with(0, '先週')], [HEADERS, CELLS]);
  expect((await preview(file)).errors).toMatchObject([{ code: 'several_sheets' }]);
  expect(await preview(file, 'sheet=Sheet2')).toMatchObject(AS_READ);
});

test("a formula's error is not taken for an empty cell", async ({ preview }) => {
  const { errors } = await preview(
    await workbookWith('<row r="3"><c r="G3" t="e"><v>#N/A</v></c><c r="I3"><v>3</v></c></row>'),
  );
  expect(errors).toContainEqual(
    expect.objectContaining({ row: 3, column: '休憩', code: 'formula_error' }),
  );
});

test.for([
  ['an empty file', () => '', 'no_rows'],
  ['a header alone', () => csv([HEADERS]), 'no_rows'],
  ['a sentence', () => 'See the attached orders', 'not_a_spreadsheet'],
  ['a picture', () => fs.readFileSync(PHOTO_FILE), 'not_a_spreadsheet'],
  [
    'half a workbook',
    async () => (await workbook([HEADERS, CELLS])).subarray(0, 900),
    'not_a_spreadsheet',
  ],
  ['an .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old_or_locked_workbook'],
  ['an open quote', () => `${CLEAN}"披露宴,`, 'unclosed_quote'],
  [
    '20,001 rows',
    () => ordersAt('x', ...Array.from({ length: 20_001 }, () => ({}))),
    'too_many_rows',
  ],
  ['a million rows', () => 'a,b\n'.repeat(1_000_000), 'too_many_rows'],
  [
    'a workbook that unpacks to 51 MB',
    () => workbookWith(' '.repeat(51 * 1024 * 1024)),
    'unpacks_too_large',
  ],
  [
    'a cell in the far corner',
    () => workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    'too_many_cells',
  ],
])('%s is refused, with the cause', async ([, file, code], { preview }) => {
  expect(await preview(await file())).toMatchObject({
    status: 422,
    errors: [{ field: 'file', code }],
  });
});

test('a file over 10 MB is refused', async ({ preview }) => {
  expect(await preview(Buffer.alloc(10 * 1024 * 1024 + 1, 'a'))).toMatchObject({
    status: 413,
    detail: 'What was sent is over the limit of 10 MB.',
  });
});
