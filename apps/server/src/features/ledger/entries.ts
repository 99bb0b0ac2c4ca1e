import type { Day } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { newId } from '../../platform/ids.ts';
import type { Tx } from '../../platform/write.ts';

export interface Earning {
  applicationId: string;
  workerId: string;
  workerName: string;
  employerId: string;
  workDate: Day;
  baseYen: number;
  nightYen: number;
  overtimeYen: number;
  transportYen: number;
}

/** Entries never change: the database refuses it. */
export async function postEarning({ db, now }: Tx, earning: Earning): Promise<void> {
  await db
    .insertInto('earningEntries')
    .values({ id: newId(), ...earning, createdAt: now })
    .execute();
}

/** The sum of an application's entries, or null while it has none. */
export const approvedYenOf = (applicationId: Expression<string>) =>
  sql<
    number | null
  >`(select sum(amount_yen) from earning_entries where application_id = ${applicationId})`;
