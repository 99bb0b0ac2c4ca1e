import type { Db } from '../../../platform/db/tables.ts';

export const applicationIdsOf = (db: Db, workerId: string) =>
  db.selectFrom('applications').select('id').where('workerId', '=', workerId);
