import type { SavedFilters } from './forms/saved-search.ts';
import { searchWordsOf, startHoursOf } from './search.ts';
import type { ShiftTimes } from './shift-time.ts';
import type { Category } from './vocabulary.ts';

/** Favourite venues count among them. */
export const MAX_SAVED_SEARCHES = 50;
export const MAX_POSTINGS_IN_ALERT = 20;
/** What matches within this time of an alert waits, and comes as one. */
export const ALERT_REST_MINUTES = 30;

const FLAGS = ['noExperienceOk', 'dailyPayOk', 'featured'] as const;
const EXACT = ['venueId', 'prefecture', 'area', 'category', ...FLAGS] as const;

export interface SearchedPosting
  extends Pick<ShiftTimes, 'date' | 'startTime'>, Record<(typeof FLAGS)[number], boolean> {
  venueId: string;
  prefecture: string;
  area: string;
  category: Category;
  hourlyYen: number;
  searchText: string;
}

/** The test that search makes in SQL, but for the two filters that depend on the worker. */
export function matcherOf(filters: SavedFilters): (posting: SearchedPosting) => boolean {
  const { dateFrom, dateTo, minHourlyYen = 0, timeOfDay } = filters;
  const exact = EXACT.filter((name) => filters[name]);
  const startHours = timeOfDay && startHoursOf(timeOfDay);
  const words = searchWordsOf(filters.words ?? '');
  return (posting) =>
    exact.every((name) => posting[name] === filters[name]) &&
    posting.hourlyYen >= minHourlyYen &&
    (!dateFrom || posting.date >= dateFrom) &&
    (!dateTo || posting.date <= dateTo) &&
    (!startHours || startHours.includes(posting.startTime.slice(0, 2))) &&
    words.every((word) => posting.searchText.includes(word));
}
