import { sql } from 'kysely';
import type { Db } from './db/tables.ts';
import type { Invariant } from './feature.ts';

export const EXAMPLES = 5;

export interface Finding {
  statement: string;
  /** The first few rows that break it. Empty when it holds. */
  brokenBy: string[];
}

/** Each invariant is one statement, so it sees one moment even while the server writes. */
export async function checkInvariants(db: Db, invariants: Invariant[]): Promise<Finding[]> {
  const findings = [];
  for (const invariant of invariants) {
    const { rows } = await sql<{ id: string }>`
      select id from (${invariant.violations}) violations limit ${EXAMPLES}`.execute(db);
    findings.push({ statement: invariant.statement, brokenBy: rows.map((row) => row.id) });
  }
  return findings;
}
