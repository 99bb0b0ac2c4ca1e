import { expect, test } from 'vitest';
import * as fields from './fields.ts';
import { inputErrorOf } from './input-error.ts';

const SCHEMAS = { ...fields, yen: fields.wholeNumber(1, 50_000), lines: fields.lines(2, 10) };

function read(field: string, typed: unknown) {
  const { data, error } = SCHEMAS[field].safeParse(typed, { reportInput: true });
  return error ? error.issues.map((issue) => inputErrorOf(issue).code).join() : data;
}

test.for([
  [
    'phone',
    '09012345678',
    [
      '090-1234-5678',
      '０９０ー１２３４−５６７８',
      '+81 90 1234 5678',
      '＋81(0)90‐1234‐5678',
      ' 090　1234　5678 ',
    ],
  ],
  ['phone', '0312345678', ['03(1234)5678', '+81-3-1234-5678']],
  ['kana', 'ヴァン・デル ゴー', ['ゔぁん・でる　ごー', 'ｳﾞｧﾝ･ﾃﾞﾙ ｺﾞｰ', ' ウ゛ァン・デル  ゴ－ ']],
  ['email', 'a.b@example.com', [' A.B@Example.COM ', 'ａ．ｂ＠ｅｘａｍｐｌｅ．ｃｏｍ']],
  ['day', '2027-01-09', ['2027/1/9', '2027年1月9日', '20270109', '２０２７．０１．０９']],
  ['timeOfDay', '09:30', ['9:30', '９：３０', '930', '9時30分']],
  ['yen', 1400, [1400, '1,400', '¥1,400', '￥１，４００', '1400円']],
  ['lines', ['靴', '靴下'], [['靴', '靴下'], '靴\r\n\r\n 靴下 \n']],
  [
    'instant',
    new Date('2027-01-09T01:00Z'),
    ['2027-01-09T10:00', '2027-01-09T10:00+09:00', '2027-01-09T01:00:00.000Z'],
  ],
] as const)('%s: every way of typing %j is the same', ([field, value, typings]) => {
  expect(typings.map((typed) => read(field, typed))).toEqual(typings.map(() => value));
});

test.for([
  ['phone', '090123456', 'not_phone'],
  ['phone', '090123456789', 'not_phone'],
  ['phone', '+1 415 555 0100', 'not_phone'],
  ['kana', '佐藤 ハナコ', 'not_kana'],
  ['kana', 'Sato', 'not_kana'],
  ['kana', '　', 'required'],
  ['email', 'hanako@example', 'not_email'],
  ['day', '2027-02-29', 'not_date'],
  ['day', '1/9/2027', 'not_date'],
  ['day', '2027119', 'not_date'],
  ['timeOfDay', '9:60', 'not_time'],
  ['yen', '1,40', 'not_a_number'],
  ['yen', '1.400', 'not_whole'],
  ['yen', '', 'required'],
  ['yen', 50_001, 'too_large'],
  ['lines', 'a\nb\nc', 'too_many'],
  ['instant', '2027-01-09', 'not_instant'],
] as const)('%s: %j is refused as %s', ([field, typed, code]) => {
  expect(read(field, typed)).toBe(code);
});
