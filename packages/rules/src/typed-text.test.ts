import { expect, test } from 'vitest';
import { instantNear } from './japan-time.ts';
import { phoneNumberIn, readPosition } from './typed-text.ts';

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
