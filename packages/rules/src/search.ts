import { foldName } from './typed-text.ts';

export const SEARCH_ORDERS = ['start', 'pay', 'distance'] as const;
export type SearchOrder = (typeof SEARCH_ORDERS)[number];

/** How many days' postings are counted at a time. */
export const COUNTED_DAYS = 14;

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** A shift belongs to the part in which it starts. */
export const DAY_PART_HOURS: Record<DayPart, { from: number; until: number }> = {
  morning: { from: 5, until: 12 },
  afternoon: { from: 12, until: 17 },
  evening: { from: 17, until: 21 },
  night: { from: 21, until: 5 },
};

/** As they stand at the front of a time of day: `21`, `22`, `23`, `00`… */
export function startHoursOf(part: DayPart): string[] {
  const { from, until } = DAY_PART_HOURS[part];
  return Array.from({ length: (until - from + 24) % 24 }, (_, offset) =>
    String((from + offset) % 24).padStart(2, '0'),
  );
}

/** A posting matches when its search text holds every one of them. */
export const searchWordsOf = (typed: string): string[] =>
  typed.split(/\s+/).map(foldName).filter(Boolean);

export interface SearchedVenue {
  name: string;
  nearestStation: string;
  area: string;
}

/** Folded text has no spaces of its own, so no word can match across two parts. */
export const searchTextOf = (title: string, venue: SearchedVenue): string =>
  [title, venue.name, venue.nearestStation, venue.area].map(foldName).join(' ');
