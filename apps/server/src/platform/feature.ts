import type { RawBuilder } from 'kysely';
import type { Context } from './context.ts';
import type { Route } from './http/route.ts';

/** Work that follows a write. It gets an id alone, and may run more than once. */
export interface Job {
  name: string;
  /** Other jobs overtake it, so that a slow service behind it holds nothing else up. */
  goesLast?: boolean;
  run(context: Context, subjectId: string): Promise<void>;
}

/** Work that time brings about. Every process runs it, so it must be safe to race. */
export interface Sweep {
  name: string;
  everySeconds: number;
  run(context: Context): Promise<unknown>;
}

/** Something true of the stored data, given as a query for the `id`s that break it. */
export interface Invariant {
  statement: string;
  violations: RawBuilder<unknown>;
}

export interface Feature {
  name: string;
  routes?: Route[];
  jobs?: Job[];
  sweeps?: Sweep[];
  invariants?: Invariant[];
}
