import type { Kysely } from 'kysely';

/** Each feature adds the tables that it owns, in its own `tables.ts`. */
export interface Tables {
  auditEntries: {
    id: string;
    createdAt: Date;
    /** Null for the operator at the command line. */
    staffId: string | null;
    action: string;
    subjectId: string;
  };
  dataKey: { fingerprint: string };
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
