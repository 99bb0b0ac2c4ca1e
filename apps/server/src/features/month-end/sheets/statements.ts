import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../../platform/db/tables.ts';
import { paidOn } from './queries.ts';

export const statementSchema = z
  .object({
    year: z.int(),
    employerName: z.string(),
    workerName: z.string(),
    workDays: z.int(),
    taxableYen: z.int().describe('Pay without transport.'),
    taxYen: z.int(),
  })
  .meta({ id: 'YearlyStatement' });

/** What each employer paid in each calendar year, the latest first. */
export const listStatements = (db: Db, workerId: string) =>
  db
    .selectFrom('payouts')
    .innerJoin('payoutTaxes as line', 'payoutId', 'payouts.id')
    .innerJoin('employers', 'employers.id', 'employerId')
    .select([
      sql<number>`extract(year from ${paidOn})::integer`.as('year'),
      'employers.name as employerName',
      sql<string>`(array_agg(worker_name order by payouts.id desc))[1]`.as('workerName'),
      sql<number>`count(distinct work_date)`.as('workDays'),
      sql<number>`sum(taxable_yen)`.as('taxableYen'),
      sql<number>`sum(line.tax_yen)`.as('taxYen'),
    ])
    .where((payout) => payout.and({ workerId, status: 'paid' }))
    .groupBy(['year', 'employers.id'])
    .orderBy('year', 'desc')
    .orderBy('employers.name')
    .execute();
