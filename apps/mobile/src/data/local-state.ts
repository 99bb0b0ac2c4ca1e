import type { Category, Day, DayPart, SearchOrder } from '@single-shift/rules';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Bounds } from '../device/bounds';
import { storage } from '../device/storage';

export interface Filters {
  dateFrom?: Day;
  dateTo?: Day;
  /** Unset follows the worker's own prefecture, and null is all of Japan. */
  prefecture?: string | null;
  area?: string;
  /** An area of the map, which takes the place of the prefecture. */
  bounds?: Bounds;
  words?: string;
  timeOfDay?: DayPart;
  fitsFreeTime?: boolean;
  /** Unset is the nearest first while the position is known, and otherwise the soonest. */
  order?: Exclude<SearchOrder, 'distance'>;
  category?: Category;
  minHourlyYen?: number;
  noExperienceOk?: boolean;
  dailyPayOk?: boolean;
  /** Unset is on for a worker with limits on their hours. */
  eligibleOnly?: boolean;
}

interface LocalState {
  filters: Filters;
  /** What has been packed, by application. */
  ticks: Record<string, string[]>;
  /** These two are about the device, and outlast a sign-out. */
  pushAnswer: 'granted' | 'declined' | null;
  locationDenied: boolean;
  /** Opened by its link before signing in, and still to be shown. */
  sharedPostingId?: string;
}

/** What the app remembers by itself between starts. */
export const useLocalState = create(
  persist((): LocalState => ({ filters: {}, ticks: {}, pushAnswer: null, locationDenied: false }), {
    name: 'local-state',
    storage: createJSONStorage(() => storage),
  }),
);

export const resetLocalState = () => useLocalState.setState({ filters: {}, ticks: {} });

export const changeFilters = (changes: Filters) =>
  useLocalState.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
