import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { notFound } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { endSessions } from './sessions.ts';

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
    .where('deletedAt', 'is', null)
    .executeTakeFirst();

/** Taken before any other lock, by a write that must not land on an account being deleted. */
export const lockAccount = ({ db }: Tx, id: string) =>
  db
    .selectFrom('accounts')
    .select('email')
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const signOutEverywhere = (context: Context, workerId: string) =>
  write(context, 'session.end_all', async (tx) => {
    await lockAccount(tx, workerId);
    await endSessions(tx, { workerId });
    return workerId;
  });

/** The row stays for the wage records that point at it, and its address is free for a new account. */
export async function eraseAccount(tx: Tx, id: string): Promise<void> {
  await tx.db
    .updateTable('accounts')
    .set({ email: `${id}@deleted.invalid`, passwordHash: '', deletedAt: tx.now })
    .where('id', '=', id)
    .execute();
  await tx.db.deleteFrom('resetCodes').where('workerId', '=', id).execute();
  await endSessions(tx, { workerId: id });
}
