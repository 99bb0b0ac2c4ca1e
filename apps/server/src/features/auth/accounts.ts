import type { Db } from '../../platform/db/tables.ts';
import { notFound } from '../../platform/problem.ts';

export const readAccount = (db: Db, id: string) =>
  db
    .selectFrom('accounts')
    .select(['id', 'email', 'passwordResetAt', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const findAccount = (db: Db, email: string) =>
  db
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
