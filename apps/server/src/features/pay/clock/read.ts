import type { Clocking } from '@single-shift/rules';
import type { Db } from '../../../platform/db/tables.ts';

export const readClocking = async (db: Db, applicationId: string): Promise<Clocking> =>
  (await db
    .selectFrom('clockings')
    .select(['clockedInAt', 'clockedOutAt'])
    .where('applicationId', '=', applicationId)
    .executeTakeFirst()) ?? { clockedInAt: null, clockedOutAt: null };
