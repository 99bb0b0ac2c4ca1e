import type { SavedFilters } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    savedSearches: {
      id: string;
      workerId: string;
      filters: SavedFilters;
      lookupKey: string;
      minHourlyYen: number;
    };
    openedPostings: { postingId: string; noticedAt: Date | null; wave: number | null };
    latestWave: { wave: number };
    alertStates: { workerId: string; checkedWave: number; dueWave: number; restsUntil: Date };
  }
}
