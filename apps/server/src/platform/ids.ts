import { NIL, v7 } from 'uuid';

/** Ids sort by the time they were made, so "newest first" is an index scan. */
export const newId = (): string => v7();

/** For where an id is needed and there is no one thing to name. */
export const NO_ID: string = NIL;

/** Where a walk in the order of ids starts. */
export const BEFORE_EVERY_ID: string = NIL;
