import { passwordChangeForm } from '@single-shift/rules';
import type { z } from 'zod';
import type { Context, SignedIn, WorkerActor } from '../../platform/context.ts';
import { hashPassword } from '../../platform/secrets.ts';
import { write } from '../../platform/write.ts';
import { notify } from '../notifications/index.ts';
import { lockAccount } from './accounts.ts';
import { askForPassword } from './sign-in.ts';

/** Every other phone is signed out, and the worker is told in case it was not them. */
export async function changePassword(
  context: Context<SignedIn<WorkerActor>>,
  { password, newPassword }: z.output<typeof passwordChangeForm>,
  address: string,
) {
  await askForPassword(context, password, address);
  const passwordHash = await hashPassword(newPassword);
  const { id: workerId, sessionId } = context.actor;
  return write(context, 'password.change', async (tx) => {
    await lockAccount(tx, workerId);
    await tx.db.updateTable('accounts').set({ passwordHash }).where('id', '=', workerId).execute();
    await tx.db.deleteFrom('resetCodes').where('workerId', '=', workerId).execute();
    await tx.db
      .deleteFrom('sessions')
      .where('workerId', '=', workerId)
      .where('id', '<>', sessionId)
      .execute();
    await notify(tx, workerId, { type: 'password_changed' }, { alsoByMail: true });
    return workerId;
  });
}
