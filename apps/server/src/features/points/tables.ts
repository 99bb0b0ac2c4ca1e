import type { PointEntry } from './ledger.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    pointBalances: { workerId: string; balance: number };
    pointEntries: PointEntry & { id: string; createdAt: Date };
  }
}
