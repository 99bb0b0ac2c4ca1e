import type { GeneratedAlways } from 'kysely';
import type { Earning } from './entries.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    earningEntries: Earning & { id: string; amountYen: GeneratedAlways<number>; createdAt: Date };
  }
}
