import type { passwordChangeForm } from '@single-shift/rules';
import type { z } from 'zod';
import type { Context, SignedIn, StaffActor, WorkerActor } from '../../platform/context.ts';
import { write } from '../../platform/write.ts';
import { notify } from '../notifications/index.ts';
import { hashNewPassword } from './new-password.ts';
import { endOtherSessions } from './sessions.ts';
import { askForPassword, lockIfSamePassword } from './sign-in.ts';
import { staffWithPassword } from './staff-sign-in.ts';
import { readStaff } from './staff-view.ts';
import { wrongPassword } from './wrong-secret.ts';

/** Every other phone is signed out, and the worker is told in case it was not them. */
export async function changePassword(
  context: Context<SignedIn<WorkerActor>>,
  { password, newPassword }: z.output<typeof passwordChangeForm>,
  address: string,
) {
  const account = await askForPassword(context, password, address);
  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  const { id: workerId, sessionId } = context.actor;
  return write(context, 'password.change', async (tx) => {
    await lockIfSamePassword(tx, account);
    await tx.db.updateTable('accounts').set({ passwordHash }).where('id', '=', workerId).execute();
    await tx.db.deleteFrom('resetCodes').where('workerId', '=', workerId).execute();
    await endOtherSessions(tx, { workerId }, sessionId);
    await notify(tx, workerId, { type: 'password_changed' }, { alsoByMail: true });
    return workerId;
  });
}

export async function changeStaffPassword(
  context: Context<SignedIn<StaffActor>>,
  { password, newPassword }: z.output<typeof passwordChangeForm>,
  address: string,
) {
  const { id: staffId, sessionId } = context.actor;
  const { email } = await readStaff(context.db, staffId);
  const staff = email && (await staffWithPassword(context, { email, password }, address));
  if (!staff) throw wrongPassword();

  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  return write(context, 'staff.change_password', async (tx) => {
    // A password that an admin has set since the check must stand.
    await tx.db
      .updateTable('staff')
      .set({ passwordHash })
      .where((row) => row.and(staff))
      .returning('id')
      .executeTakeFirstOrThrow(wrongPassword);
    await endOtherSessions(tx, { staffId }, sessionId);
    return staffId;
  });
}
