import { type Bilingual, formatNumber } from '@single-shift/words';

/** What came of an import or a copy. */
export function describeBatch(postings: { isNew: boolean }[]): Bilingual {
  const madeCount = postings.filter(({ isNew }) => isNew).length;
  const [made, there] = [madeCount, postings.length - madeCount].map(formatNumber);
  return madeCount === postings.length
    ? { ja: `求人を${made}件作りました。`, en: `Postings made: ${made}.` }
    : {
        ja: `求人を${made}件作りました。${there}件は登録済みでした。`,
        en: `Postings made: ${made}. Already there: ${there}.`,
      };
}
