import { NIL, v7 } from 'uuid';

/** Ids sort by the time they were made, so "newest first" is an index scan. */
export const newId = (): string => v7();

/** The subject of a write that is about no one thing. */
export const NO_ID: string = NIL;
