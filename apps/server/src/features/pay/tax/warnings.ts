import { addDays, addMonths, dayOf } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { KEY, type Order, type PageRequest, readPage } from '../../../platform/db/page.ts';
import { profileSchema, withWorkers } from '../../workers/index.ts';

const WARNING_DAYS = 14;

export const taxWarningSchema = z
  .object({
    worker: profileSchema,
    employerName: z.string(),
    lastWorkedOn: z.string(),
    dailyTableEndsOn: z.string().describe('Payroll enters the tax on work from this day on.'),
  })
  .meta({ id: 'TaxWarning' });

const BY_END: Order<{ dailyTableEndsOn: string; workerId: string; employerId: string }> = {
  direction: 'desc',
  keys: [
    { column: sql.ref('dailyTableEndsOn'), type: KEY.day, of: (run) => run.dailyTableEndsOn },
    { column: sql.ref('workerId'), type: KEY.id, of: (run) => run.workerId },
    { column: sql.ref('employerId'), type: KEY.id, of: (run) => run.employerId },
  ],
};

/** Runs of work that are still going, and that near or have passed the end of the daily table. */
export async function listTaxWarnings({ db, now }: Context, request: PageRequest) {
  const today = dayOf(now);
  const runs = db
    .selectFrom('employmentRuns')
    .innerJoin('employers', 'employers.id', 'employerId')
    .selectAll('employmentRuns')
    .select('employers.name as employerName')
    .where('dailyTableEndsOn', '<=', addDays(today, WARNING_DAYS))
    .where('lastWorkedOn', '>=', addDays(addMonths(today, -1), -1));
  const page = await readPage(runs, BY_END, request);
  return withWorkers(db, page);
}
