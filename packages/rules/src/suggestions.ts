import { type BusyBlock, fitsFreeTime, type FreeTime, hasWeeklyHours } from './free-time.ts';
import type { Category } from './vocabulary.ts';

/** The most telling first. `available` is given only when there is no other. */
export const SUGGESTION_REASONS = [
  'featured',
  'fits_free_time',
  'worked_here',
  'favourite',
  'nearby',
  'good_pay',
  'same_work',
  'available',
] as const;
export type SuggestionReason = (typeof SUGGESTION_REASONS)[number];

const SUGGESTIONS_SHOWN = 12;
const KEPT_FOR_FEATURED = 4;
const REASONS_SHOWN = 2;
const NEARBY_METERS = 3000;
const GOOD_PAY_PERCENT = 110;

export interface Taste {
  freeTime: FreeTime;
  workedVenueIds: readonly string[];
  favouriteVenueIds: readonly string[];
  knownCategories: readonly string[];
}

interface Suggestible extends BusyBlock {
  venueId: string;
  title: string;
  category: Category;
  hourlyYen: number;
  featured: boolean;
  distanceMeters?: number | undefined;
}

function judge<Posting extends Suggestible>(posting: Posting, taste: Taste, usualYen: number) {
  const { venueId, hourlyYen, distanceMeters } = posting;
  const holds: Partial<Record<SuggestionReason, boolean>> = {
    featured: posting.featured,
    fits_free_time: hasWeeklyHours(taste.freeTime) && fitsFreeTime(taste.freeTime, posting),
    worked_here: taste.workedVenueIds.includes(venueId),
    favourite: taste.favouriteVenueIds.includes(venueId),
    nearby: (distanceMeters ?? Infinity) <= NEARBY_METERS,
    good_pay: hourlyYen * 100 >= usualYen * GOOD_PAY_PERCENT,
    same_work: taste.knownCategories.includes(posting.category),
  };
  // One point is a known venue, a fifth more pay, or about half as far to go.
  const score =
    Number(holds.worked_here || holds.favourite) +
    (5 * hourlyYen) / usualYen -
    Math.log2(1 + (distanceMeters ?? 0) / NEARBY_METERS) +
    (Number(holds.same_work) + Number(holds.featured)) / 2;
  const reasons = SUGGESTION_REASONS.filter((reason) => holds[reason]).slice(0, REASONS_SHOWN);
  if (reasons.length === 0) reasons.push('available');
  return { posting, reasons, fit: Number(holds.fits_free_time), score };
}

/** What fits the free time comes first, and then the best. Equals keep the order they came in. */
export function suggestAmong<Posting extends Suggestible>(postings: Posting[], taste: Taste) {
  const wages = postings.map((posting) => posting.hourlyYen).sort((a, b) => a - b);
  const usualYen = wages[Math.floor(wages.length / 2)] ?? 0;
  const busyTimes = { ...taste.freeTime, weeklyHours: [] };
  const ranked = postings
    .filter((posting) => fitsFreeTime(busyTimes, posting))
    .map((posting) => judge(posting, taste, usualYen))
    .sort((a, b) => b.fit - a.fit || b.score - a.score);

  // One card for each job, since its posting lists its other dates.
  const byJob = new Map<string, (typeof ranked)[number]>();
  function fillUpTo(count: number, choices: typeof ranked): void {
    for (const choice of choices) {
      const job = choice.posting.venueId + choice.posting.title;
      if (byJob.size < count && !byJob.has(job)) byJob.set(job, choice);
    }
  }
  const featured = ranked.filter(({ posting }) => posting.featured);
  fillUpTo(KEPT_FOR_FEATURED, featured);
  fillUpTo(SUGGESTIONS_SHOWN, ranked);
  const chosen = new Set(byJob.values());
  return ranked.filter((choice) => chosen.has(choice));
}
