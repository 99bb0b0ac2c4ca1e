import { BREACHES, earlierWorkOn, fields } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { pageQuery } from '../../../platform/db/page.ts';
import {
  listStaffApplications,
  minimumWageOf,
  staffApplicationSchema,
} from '../../shifts/index.ts';
import { payslipSchema, readPayslips } from '../earnings/payslips.ts';
import { attendancesAround, OVERTIME_REACH_DAYS } from './nearby.ts';

export const rosterLineSchema = z
  .object({
    application: staffApplicationSchema,
    payslip: payslipSchema.nullable(),
    minimumHourlyYen: z.int(),
    breaches: z.array(z.enum(BREACHES)).describe('The limits that the recorded times broke.'),
    earlierWork: z
      .object({ dayMinutes: z.int(), weekMinutes: z.int(), monthOvertimeMinutes: z.int() })
      .describe(
        'What counts before this shift toward overtime, so that pay can be shown as typed.',
      ),
  })
  .meta({ id: 'RosterLine' });

export const rosterQuery = pageQuery.extend({
  wholeEvent: fields.flag.optional().describe("Include the other roles of the posting's event."),
});

/** Everyone booked on a posting, with what was recorded and paid for each. */
export async function readRoster(
  context: Context,
  postingId: string,
  { wholeEvent, ...request }: z.output<typeof rosterQuery>,
) {
  const crew = wholeEvent ? { eventOf: postingId } : { postingId };
  const page = await listStaffApplications(context, { ...crew, booked: true, ...request });
  const [first] = page.items;
  if (!first) return { ...page, items: [] };

  const { date } = first.posting;
  const [{ minimumHourlyYen }, payslips, nearby] = await Promise.all([
    context.db
      .selectNoFrom(minimumWageOf(sql.val(first.id)).as('minimumHourlyYen'))
      .executeTakeFirstOrThrow(),
    readPayslips(
      context.db,
      page.items.map((application) => application.id),
    ),
    attendancesAround(
      context.db,
      page.items.map((application) => application.workerId),
      date,
      OVERTIME_REACH_DAYS,
    ).execute(),
  ]);
  const byWorker = Map.groupBy(nearby, (attendance) => attendance.workerId);

  const items = page.items.map((application) => {
    const approved = byWorker.get(application.workerId) ?? [];
    const ownPlace = approved.findIndex(({ applicationId }) => applicationId === application.id);
    return {
      application,
      minimumHourlyYen,
      breaches: approved[ownPlace]?.breaches ?? [],
      payslip: payslips.find(({ applicationId }) => applicationId === application.id) ?? null,
      earlierWork: earlierWorkOn(date, ownPlace === -1 ? approved : approved.slice(0, ownPlace)),
    };
  });
  return { ...page, items };
}
