import { expect, test } from 'vitest';
import { isSameHolder, toBankName } from '../bank.ts';
import { bankAccountForm } from './bank-account.ts';
import { inputErrorOf } from './input-error.ts';

const TYPED = {
  bankCode: '０００５',
  branchCode: '001',
  type: 'ordinary',
  number: '12-345',
  holderKana: 'さとう はなこ',
};
const JAPAN_POST = { bankCode: '9900', branchCode: '', type: '' };

function read(changes: object) {
  const { data, error } = bankAccountForm.safeParse(
    { ...TYPED, ...changes },
    { reportInput: true },
  );
  return (
    data ??
    error.issues
      .map(inputErrorOf)
      .map(({ field, code }) => `${field} ${code}`)
      .join()
  );
}

test.for([
  ['キャッシュ ジョー', 'ｷﾔﾂｼﾕ ｼﾞﾖ-'],
  ['ヴァン・ヲパル', 'ｳﾞｱﾝ.ｵﾊﾟﾙ'],
  ['ｶ)ｼﾗﾅﾐ', 'ｶ)ｼﾗﾅﾐ'],
  ['Ｎｇｕｙｅｎ thi-mai', 'NGUYEN THI-MAI'],
  ['佐藤', null],
  ['Nguyễn', null],
] as const)('the bank sees %s as %s', ([name, seen]) => {
  expect(toBankName(name)).toBe(seen);
});

test("a holder is the profile's own whatever the spacing and the size of the kana", () => {
  expect(
    ['ｻﾄｳｷﾖｳｺ', 'サトウ キヨコ', 'SATO KYOKO'].map((holder) =>
      isSameHolder(holder, 'サトウ キョウコ'),
    ),
  ).toEqual([true, false, false]);
});

test.for([
  [{}, { bankCode: '0005', number: '0012345', holderKana: 'サトウ ハナコ' }],
  [
    { ...JAPAN_POST, symbol: '14030', number: '12345671' },
    { branchCode: '408', type: 'ordinary', number: '1234567' },
  ],
  [
    { ...JAPAN_POST, symbol: '10100', number: '451' },
    { branchCode: '018', number: '0000045' },
  ],
  [
    { ...JAPAN_POST, symbol: '00120', number: '98765' },
    { branchCode: '019', type: 'current', number: '0098765' },
  ],
  [{ holderKana: 'ガ'.repeat(15) }, { holderKana: 'ガ'.repeat(15) }],
])('%o is read as %o, and again the same', ([changes, account]) => {
  expect(read(changes)).toMatchObject(account);
  expect(bankAccountForm.parse(read(changes))).toEqual(read(changes));
});

test.for([
  [{ bankCode: '5' }, 'bankCode not_digits'],
  [{ branchCode: '' }, 'branchCode required'],
  [{ number: '12345671' }, 'number not_digits'],
  [{ holderKana: '佐藤 花子' }, 'holderKana not_bank_name'],
  [{ holderKana: `${'ガ'.repeat(15)}ア` }, 'holderKana bank_name_too_long'],
  [{ ...JAPAN_POST, symbol: '14031' }, 'symbol not_japan_post_symbol'],
  [{ ...JAPAN_POST, symbol: '14030', number: '1234567' }, 'number not_japan_post_number'],
  [{ symbol: '14030' }, 'symbol invalid'],
] as const)('%o is refused: %s', ([changes, error]) => {
  expect(read(changes)).toBe(error);
});
