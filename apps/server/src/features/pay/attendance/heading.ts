import type { Selectable } from 'kysely';
import type { Tables } from '../../../platform/db/tables.ts';

export type Attendance = Selectable<Tables['attendances']>;

/** What every ledger entry for a shift says of the work. */
export const headingFor = (
  { applicationId, employerId, workDate }: Attendance,
  { dailyPayOk }: { dailyPayOk: boolean },
) => ({
  applicationId,

  employerId,
  workDate,
  dailyPayOk,
});
