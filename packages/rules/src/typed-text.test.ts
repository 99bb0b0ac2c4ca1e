import { expect, test } from 'vitest';
import { instantNear } from './japan-time.ts';
import {
  normaliseTime,
  phoneNumberIn,
  readDay,
  readMinutes,
  readPosition,
  readYesOrNo,
} from './typed-text.ts';

test.for([
  '2027/1/9',
  '２０２７年１月９日（土）',
  '2027年1月9日 土曜日',
  '2027-01-09 (Sat)',
  '2027/1/9(土・祝)',
  '令和9年1月9日',
  '㋿9年1月9日',
  'R9.1.9',
  'r09/01/09',
  '2027/01/09 0:00:00',
  '9 January 2027',
  'Jan 9, 2027',
])('%s is a day', (text) => {
  expect(readDay(text)).toEqual({ day: '2027-01-09' });
});

test.for([
  ['令和元年5月1日', { day: '2019-05-01' }],
  ['S32.4.1', { day: '1957-04-01' }],
  ['1/9', { doubt: 'no_year' }],
  ['1月9日(土)', { doubt: 'no_year' }],
  ['01/02/2027', { doubt: 'ambiguous_date' }],
  ['9.1.9', { doubt: 'ambiguous_date' }],
  ['2027/1/9(日)', { doubt: 'wrong_weekday' }],
  ['来週', { doubt: 'not_date' }],
] as const)('%s reads as %o', ([text, reading]) => {
  expect(readDay(text)).toEqual(reading);
});

test.for([
  ['9時30分', '09:30'],
  ['9時半', '09:30'],
  ['9:30:00', '09:30'],
  ['午後5時', '17:00'],
  ['5:30 PM', '17:30'],
  ['12:15 AM', '00:15'],
  ['12pm', '12:00'],
  ['翌1:00', '25:00'],
  ['午前12時', '午前12時'],
  ['9.30', '9.30'],
] as const)('the time %s is %s', ([text, time]) => {
  expect(normaliseTime(text)).toBe(time);
});

test('a length of time is read by its unit', () => {
  const lengths = ['1:30', '1:30:00', '１時間３０分', '1時間半', '1.5h', '90分', '90 min'];
  expect(new Set(lengths.map(readMinutes))).toEqual(new Set([90]));
  expect(['1', ''].map(readMinutes)).toEqual(['1', '']);
});

test('a mark is yes, no or neither', () => {
  expect(new Set(['○', '〇', '可', 'はい', 'TRUE', 'ＯＫ', '✔️'].map(readYesOrNo))).toEqual(
    new Set([true]),
  );
  expect(new Set(['×', '不可', 'いいえ', 'False', 'ー'].map(readYesOrNo))).toEqual(
    new Set([false]),
  );
  expect(readYesOrNo('△')).toBe('△');
});

test.for([
  '35.6664, 139.7112',
  '３５．６６６４　１３９．７１１２',
  'https://www.google.com/maps/@35.6664,139.7112,17z',
  'https://www.google.com/maps/place/x/@35.1,139.1,17z/data=!3d35.6664!4d139.7112',
  'https://maps.gsi.go.jp/#15/35.6664/139.7112/&base=std',
])('%s is a position', (text) => {
  expect(readPosition(text)).toEqual({ lat: 35.6664, lng: 139.7112 });
});

test('a swapped pair or an address is not', () => {
  expect(['139.7112, 35.6664', '北青山3-20-1'].map(readPosition)).toEqual([undefined, undefined]);
});

test('a number to dial is found in a line of text', () => {
  const lines = ['木村 ０９０−1234−5678（携帯）', '内線 201、03(1234)5678', 'フロントで木村を呼ぶ'];
  expect(lines.map(phoneNumberIn)).toEqual(['09012345678', '0312345678', undefined]);
});

test.for([
  ['09T23:00', '00:30', '10T00:30'],
  ['09T23:00', '24:30', '10T00:30'],
  ['10T00:00', '23:55', '09T23:55'],
  ['09T17:00', '09:00', '09T09:00'],
] as const)('for a time planned at %s, %s is %s', ([planned, typed, meant]) => {
  expect(instantNear(`2027-01-${planned}+09:00`, typed)).toEqual(
    new Date(`2027-01-${meant}+09:00`),
  );
});
