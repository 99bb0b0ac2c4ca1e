import type { Originator } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { write } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';

export const readOriginator = (db: Db) =>
  db.selectFrom('originator').selectAll().executeTakeFirst();

export const saveOriginator = (context: Context, originator: Originator) =>
  write(context, 'originator.save', async ({ db }) => {
    const { id } = await readAgency(db);
    await db
      .insertInto('originator')
      .values({ id, ...originator })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(originator))
      .execute();
    return id;
  });
