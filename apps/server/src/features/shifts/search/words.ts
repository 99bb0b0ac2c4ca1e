import { searchWordsOf } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { prepare } from '../../../platform/db/prepared.ts';

/** Words in more texts than this are common enough to be met soon on any walk. */
const FEW_TEXTS = 500;

const findTexts = prepare(
  { grams: 'text[]', patterns: 'text[]', now: 'timestamptz' },
  (db, asked) => {
    const current = db
      .selectFrom('searchTexts')
      .select('venueId')
      .where(sql<boolean>`last_starts_at > ${asked.now}`);
    const hasWords = sql<boolean>`search_text like all(${asked.patterns})`;
    const matching = current
      .where(sql<boolean>`grams @> ${asked.grams}`)
      .where(hasWords)
      .limit(sql.lit(FEW_TEXTS + 1));
    const found = db
      .selectFrom(matching.as('matching'))
      .select(sql<string[]>`coalesce(array_agg(distinct venue_id), '{}')`.as('venues'))
      .having(sql`count(*)`, '<=', sql.lit(FEW_TEXTS));
    const others = current.where(sql<boolean>`venue_id = any(venues) and not ${hasWords}`);
    return db
      .selectFrom(found.as('found'))
      .select(['venues', sql<boolean>`exists ${others}`.as('mixed')]);
  },
);

/** The index holds single characters and pairs, and pairs are rarer. */
function gramsOf(word: string): string[] {
  const characters = Array.from(word);
  const pairs = characters.slice(1).map((second, index) => characters[index] + second);
  return pairs.length > 0 ? pairs : characters;
}

/**
 * Turns words into filters. Those that name venues or a station become just those venues, so that
 * no posting's own text has to be read.
 */
export async function filtersForWords(
  context: Context,
  typed: string,
): Promise<{ patterns?: string[]; venueIds?: string[] }> {
  const words = searchWordsOf(typed);
  if (words.length === 0) return {};
  const patterns = words.map((word) => `%${word.replaceAll(/[%_\\]/g, '\\$&')}%`);
  const [few] = await findTexts.planAndRun(context, {
    grams: words.flatMap(gramsOf),
    patterns,
    now: context.now.toISOString(),
  });
  if (!few) return { patterns };
  return few.mixed ? { patterns, venueIds: few.venues } : { venueIds: few.venues };
}
