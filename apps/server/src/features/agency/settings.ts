import type { AgencySettings } from '@single-shift/rules';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { write } from '../../platform/write.ts';

export const readAgency = (db: Db) => db.selectFrom('agency').selectAll().executeTakeFirstOrThrow();

export const saveAgency = (context: Context, settings: AgencySettings) =>
  write(context, 'agency.update', async ({ db }) => {
    const { id } = await db
      .updateTable('agency')
      .set(settings)
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
