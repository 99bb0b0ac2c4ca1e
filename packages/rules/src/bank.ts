import { normaliseKana } from './typed-text.ts';

export const ACCOUNT_TYPES = ['ordinary', 'current'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const JAPAN_POST_CODE = '9900';
export const HOLDER_NAME_BYTES = 30;

const SMALL_KANA = 'ァィゥェォッャュョヮヵヶヰヱヲ';
const LARGE_KANA = 'アイウエオツヤユヨワカケイエオ';
const HALF_WIDTH = 'ｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜﾝﾞﾟ';

const BANK_CHARACTERS = new Map([
  ...HALF_WIDTH.split('').map((half) => [half.normalize('NFKC'), half] as const),
  ['ー', '-'],
  ['・', '.'],
]);

/**
 * A name as the banks' network carries it, one byte a character, or null if it has a character
 * that the network lacks. NFD sets each voicing mark apart, as the banks do.
 */
export function toBankName(name: string): string | null {
  const converted = normaliseKana(name)
    .toUpperCase()
    .normalize('NFD')
    .split('')
    .map((character) => LARGE_KANA[SMALL_KANA.indexOf(character)] ?? character)
    .map((character) => BANK_CHARACTERS.get(character) ?? character)
    .join('');
  return /^[ｱ-ﾟA-Z0-9 ().-]+$/.test(converted) ? converted : null;
}

/** Spacing and dots between the parts of a name vary from bank to bank. */
export function isSameHolder(holderName: string, profileKana: string): boolean {
  const [holder, owner] = [holderName, profileKana].map((name) =>
    toBankName(name)?.replace(/[ .]/g, ''),
  );
  return holder !== undefined && holder === owner;
}

/** Japan Post's own symbol and number (記号・番号), as other banks address that account. */
export function fromJapanPost(symbol: string, number: string) {
  const area = symbol.slice(1, 3);
  if (symbol.startsWith('0')) {
    const account = {
      branchCode: `${area}9`,
      type: 'current' as const,
      number: number.padStart(7, '0'),
    };
    return number.length <= 7 ? account : null;
  }
  const account = {
    branchCode: `${area}8`,
    type: 'ordinary' as const,
    number: number.slice(0, -1).padStart(7, '0'),
  };
  return /^\d{1,7}1$/.test(number) ? account : null;
}
