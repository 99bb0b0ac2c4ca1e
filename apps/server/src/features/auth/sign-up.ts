import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { refused } from '../../platform/problem.ts';
import { hashNewPassword } from './new-password.ts';
import { write } from '../../platform/write.ts';
import { addRecipient } from '../notifications/index.ts';
import { startWorkerSession } from './sessions.ts';
import type { Credentials } from './sign-in.ts';

export async function signUp(context: Context, { email, password }: Credentials) {
  const passwordHash = await hashNewPassword(password);
  let token = '';
  const workerId = await write(context, 'account.create', async (tx) => {
    const { id } = await tx.db
      .insertInto('accounts')
      .values({ id: newId(), email, passwordHash, agreedAt: tx.now, createdAt: tx.now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => refused({ code: 'email_taken' }));
    await addRecipient(tx, id, context.language);
    token = await startWorkerSession(tx, id);
    return id;
  });
  return { workerId, token };
}
