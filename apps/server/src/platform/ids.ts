import { v7 } from 'uuid';

/** Ids sort by the time they were made, so "newest first" is an index scan. */
export const newId = (): string => v7();
