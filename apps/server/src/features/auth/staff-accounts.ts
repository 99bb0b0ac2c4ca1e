import type { apiTokenForm, staffAccountForm, StaffRole } from '@single-shift/rules';
import type { Updateable } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Tables } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { notFound, refused } from '../../platform/problem.ts';
import { hashNewPassword } from './new-password.ts';
import { type Tx, write } from '../../platform/write.ts';
import { removeAuthenticators } from './authenticators.ts';
import { endSessions, startApiSession } from './sessions.ts';
import { activeAdmins } from './staff-view.ts';

export async function addStaff(
  context: Context,
  { password, ...person }: z.output<typeof staffAccountForm>,
) {
  const passwordHash = await hashNewPassword(password);
  return write(context, 'staff.add', async ({ db, now }) => {
    const { id } = await db
      .insertInto('staff')
      .values({ id: newId(), ...person, passwordHash, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refused({ code: 'email_taken' }));
    return id;
  });
}

/** A token is a member of staff of its own, so it has a role and a name in the audit log. */
export async function addApiToken(
  context: Context,
  holder: z.output<typeof apiTokenForm>,
): Promise<string> {
  let token = '';
  await write(context, 'token.add', async (tx) => {
    const id = newId();
    await tx.db
      .insertInto('staff')
      .values({ id, ...holder, createdAt: tx.now })
      .execute();
    token = await startApiSession(tx, id);
    return id;
  });
  return token;
}

/** Locks the admins first, so that two cannot each remove the other. */
async function changeStaff({ db }: Tx, id: string, changes: Updateable<Tables['staff']>) {
  const before = await activeAdmins(db).orderBy('id').forNoKeyUpdate().execute();
  await db
    .updateTable('staff')
    .set(changes)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  const remaining = await activeAdmins(db).executeTakeFirst();
  if (before.length > 0 && !remaining) throw refused({ code: 'last_admin' });
  return id;
}

export const changeRole = (context: Context, id: string, role: StaffRole) =>
  write(context, 'staff.change_role', (tx) => changeStaff(tx, id, { role }));

export const enableStaff = (context: Context, id: string) =>
  write(context, 'staff.enable', (tx) => changeStaff(tx, id, { disabled: false }));

/** For an API token this is final: enabling it again does not bring the token back. */
export const disableStaff = (context: Context, id: string) =>
  write(context, 'staff.disable', async (tx) => {
    await endSessions(tx, { staffId: id });
    return changeStaff(tx, id, { disabled: true });
  });

export async function setStaffPassword(context: Context, id: string, password: string) {
  const passwordHash = await hashNewPassword(password);
  return write(context, 'staff.set_password', async (tx) => {
    await tx.db
      .updateTable('staff')
      .set({ passwordHash })
      .where('id', '=', id)
      .where('email', 'is not', null)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await endSessions(tx, { staffId: id });
    return id;
  });
}

/** For a lost phone. Whoever next gives the password sets up a new authenticator. */
export const resetAuthenticator = (context: Context, id: string) =>
  write(context, 'authenticator.reset', async (tx) => {
    await tx.db
      .selectFrom('staff')
      .select('id')
      .where('id', '=', id)
      .where('email', 'is not', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    await removeAuthenticators(tx, { staffId: id });
    await endSessions(tx, { staffId: id });
    return id;
  });
