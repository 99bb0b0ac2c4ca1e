import type { Generated, Kysely } from 'kysely';

/** Each feature adds the tables that it owns, in its own `tables.ts`. */
export interface Tables {
  attemptCounts: { key: string; attempts: number; resetsAt: Date };
  auditEntries: {
    id: string;
    createdAt: Date;
    /** Null for the operator at the command line. */
    staffId: string | null;
    action: string;
    subjectId: string;
  };
  dataKey: { id: Generated<string>; fingerprint: string; sealedLookupKey: Uint8Array | null };
  storedFiles: { name: string; fileId: string | null; sealed: boolean; createdAt: Date };
  failedJobs: {
    id: string;
    name: string;
    subjectId: string;
    reason: string;
    tries: number;
    givenUp: boolean;
    since: Date;
  };
  idempotencyKeys: {
    callerId: string;
    key: string;
    fingerprint: string;
    resultId: string;
    createdAt: Date;
  };
}

export type Db = Kysely<Tables>;
