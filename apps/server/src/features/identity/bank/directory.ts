import { createRequire } from 'node:module';
import { foldName, toBankName } from '@single-shift/rules';

const MAX_MATCHES = 30;

interface Listing {
  code: string;
  name: string;
  kana: string;
  roma: string;
}

type Directory = Record<string, Listing & { branches: Record<string, Listing> }>;

const load = createRequire(import.meta.url);

/** The list is 5 MB, so it is read when first needed. Node keeps it from then on. */
const directory = () => load('zengin-code') as Directory;

/** The list's readings use only large kana, as the banks do. */
const fold = (text: string): string =>
  (toBankName(text) ?? foldName(text)).replace(/[ .-]/g, '').toLowerCase();

const spellings = new WeakMap<Listing, string[]>();

function spellingsOf(listing: Listing): string[] {
  const known = spellings.get(listing) ?? [
    listing.code,
    ...[listing.name, listing.kana, listing.roma].map(fold),
  ];
  spellings.set(listing, known);
  return known;
}

/** Whole matches first, then those that start with the text, then those that hold it. */
function find(listings: Listing[], text: string): Listing[] {
  const wanted = fold(text);
  const tests = [
    (spelling: string) => spelling === wanted,
    (spelling: string) => spelling.startsWith(wanted),
    (spelling: string) => spelling.includes(wanted),
  ];
  const byCode = listings.toSorted((a, b) => Number(a.code) - Number(b.code));
  const matches = tests.flatMap((test) =>
    byCode.filter((listing) => spellingsOf(listing).some(test)),
  );
  return [...new Set(matches)].slice(0, MAX_MATCHES);
}

/** People type a name in full, and the list leaves these endings off or shortens them. */
export const findBanks = (text: string): Listing[] =>
  find(
    Object.values(directory()),
    text
      .replace(/(銀行|ぎんこう|ギンコウ|bank)\s*$/i, '')
      .replace('信用金庫', '信金')
      .replace('信用組合', '信組')
      .replace('労働金庫', '労金'),
  );

export const findBranches = (bankCode: string, text: string): Listing[] =>
  find(
    Object.values(directory()[bankCode]?.branches ?? {}),
    text.replace(/(支店|出張所|branch)\s*$/i, ''),
  );

/** Null for a code that the list lacks, which may only be newer than the list. */
export function namesOf({ bankCode, branchCode }: { bankCode: string; branchCode: string }) {
  const bank = directory()[bankCode];
  return { bankName: bank?.name ?? null, branchName: bank?.branches[branchCode]?.name ?? null };
}

/** The bank's and the branch's, or blanks for codes that the list lacks. */
export function readingsOf({
  bankCode,
  branchCode,
}: {
  bankCode: string;
  branchCode: string;
}): string[] {
  const bank = directory()[bankCode];
  return [bank?.kana ?? '', bank?.branches[branchCode]?.kana ?? ''];
}
