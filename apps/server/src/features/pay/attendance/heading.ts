import { fullName } from '@single-shift/rules';
import type { Selectable } from 'kysely';
import type { Tables } from '../../../platform/db/tables.ts';
import type { Worker } from '../../workers/index.ts';

export type Attendance = Selectable<Tables['attendances']>;

/** What every ledger entry for a shift says of whose work it was. */
export const headingFor = (
  worker: Worker,
  { applicationId, employerId, workDate }: Attendance,
  { dailyPayOk }: { dailyPayOk: boolean },
) => ({
  applicationId,
  workerId: worker.id,
  workerName: fullName(worker),
  employerId,
  workDate,
  dailyPayOk,
});
