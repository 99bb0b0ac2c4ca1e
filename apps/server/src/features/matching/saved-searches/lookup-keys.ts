import { type SavedFilters, type SearchedPosting, searchWordsOf } from '@single-shift/rules';

// A search is filed under one key, and a posting looks under every key that a search for it could
// have. Keys are stored, so a change to their form needs a migration.

const key = (...parts: (string | undefined)[]): string => JSON.stringify(parts);

export function keyOfSearch({ venueId, prefecture, area, category, words = '' }: SavedFilters) {
  const [word] = searchWordsOf(words);
  return venueId ?? (word ? key(prefecture, word.slice(0, 2)) : key(prefecture, area, category));
}

type Keyed = Pick<SearchedPosting, 'venueId' | 'prefecture' | 'area' | 'category' | 'searchText'>;

const distinct = (texts: string[]): string[] => [...new Set(texts)];

const orAny = (value: string) => [value, undefined];

const placeKeysOf = (posting: Keyed): string[] =>
  orAny(posting.prefecture).flatMap((prefecture) =>
    orAny(posting.area).flatMap((area) =>
      orAny(posting.category).map((category) => key(prefecture, area, category)),
    ),
  );

/** Every way in which a word that is found in the text could begin. */
const beginningsIn = (text: string): string[] =>
  text.split('').flatMap((first, at) => [first, text.slice(at, at + 2)]);

function wordKeysOf([prefecture, postings]: [string, Keyed[]]): string[] {
  const texts = distinct(postings.flatMap((posting) => posting.searchText.split(' ')));
  return distinct(texts.flatMap(beginningsIn)).flatMap((beginning) =>
    orAny(prefecture).map((place) => key(place, beginning)),
  );
}

export const keysOfPostings = (postings: Keyed[]): string[] =>
  distinct([
    ...postings.map((posting) => posting.venueId),
    ...postings.flatMap(placeKeysOf),
    ...[...Map.groupBy(postings, (posting) => posting.prefecture)].flatMap(wordKeysOf),
  ]);
