import { STAFF_ROLES } from '@single-shift/rules';
import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { invalidField, notFound } from '../../platform/problem.ts';

export const staffSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable().describe('Null for an API token.'),
    role: z.enum(STAFF_ROLES),
    disabled: z.boolean(),
    recoveryCodesLeft: z.int().nullable().describe('Null until an authenticator is set up.'),
    createdAt: z.date(),
  })
  .meta({ id: 'Staff' });

const selectStaff = (db: Db) =>
  db
    .selectFrom('staff')
    .select(['id', 'name', 'email', 'role', 'disabled', 'createdAt'])
    .select((staff) =>
      staff
        .selectFrom('authenticators')
        .select(({ fn }) => fn<number>('cardinality', ['recoveryCodeHashes']).as('count'))
        .whereRef('staffId', '=', 'staff.id')
        .where('confirmed', '=', true)
        .as('recoveryCodesLeft'),
    );

export const readStaff = (db: Db, id: string) =>
  selectStaff(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const readStaffByEmail = (db: Db, email: string) =>
  selectStaff(db)
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() => invalidField('email', { code: 'unknown' }));

export const listStaff = (db: Db, request: PageRequest) =>
  readPage(selectStaff(db), newestFirst('id'), request);

/** The people who can sign in as an admin. */
export const activeAdmins = (db: Db) =>
  db
    .selectFrom('staff')
    .select('id')
    .where((staff) => staff.and({ role: 'admin', disabled: false }))
    .where('email', 'is not', null);

export const hasAdmin = async (db: Db): Promise<boolean> =>
  Boolean(await activeAdmins(db).executeTakeFirst());
