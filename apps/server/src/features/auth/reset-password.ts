import { addMs, MINUTE_MS, RESET_CODE_DIGITS } from '@single-shift/rules';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/feature.ts';
import { hashPassword, newDigits, verifyPassword } from '../../platform/secrets.ts';
import { write } from '../../platform/write.ts';
import { sendMail } from '../notifications/index.ts';
import { findAccount, lockAccount } from './accounts.ts';
import { hashNewPassword } from './new-password.ts';
import { CODE_LIFETIME_MINUTES, wordResetMail } from './reset-mail.ts';
import { endSessions, startWorkerSession } from './sessions.ts';
import type { Credentials } from './sign-in.ts';
import { forgiveGuesses, throttled } from './throttle.ts';
import { wrongCode } from './wrong-secret.ts';

const REQUESTS_PER_WINDOW = 3;

/** Replaces any earlier code. Only its hash is kept. */
export async function issueResetCode(context: Context, workerId: string) {
  const code = newDigits(RESET_CODE_DIGITS);
  const expiresAt = addMs(context.now, CODE_LIFETIME_MINUTES * MINUTE_MS);
  const stored = {
    codeHash: await hashPassword(code),
    expiresAt,
    givenByPhone: context.actor.kind === 'staff',
  };

  await write(context, 'reset_code.issue', async (tx) => {
    await lockAccount(tx, workerId);
    await tx.db
      .insertInto('resetCodes')
      .values({ workerId, ...stored })
      .onConflict((conflict) => conflict.column('workerId').doUpdateSet(stored))
      .execute();
    return workerId;
  });
  return { code, expiresAt };
}

/** The code is made here so that it is in no job, and not at all when staff would read the mail. */
export const resetMailJob: Job = {
  name: 'reset mail',
  async run(context, workerId) {
    const current = await context.db
      .selectFrom('resetCodes')
      .select('givenByPhone')
      .where('workerId', '=', workerId)
      .executeTakeFirst();
    // The worker tired of waiting for the mail. Another try would replace the code that they hold.
    if (current?.givenByPhone) return;
    const { reachesAddressee } = context.providers.mailer;
    const issued = reachesAddressee ? await issueResetCode(context, workerId) : undefined;
    await sendMail(context, workerId, (language) => wordResetMail(issued?.code, language));
  },
};

/** Answers alike whether or not the address has an account. */
export async function requestReset(context: Context, email: string): Promise<void> {
  await spendAttempt(context, ['reset request', email], REQUESTS_PER_WINDOW);
  const account = await findAccount(context.db, email);
  if (!account) return;
  await write(context, 'reset_code.request', async (tx) => {
    await tx.db
      .updateTable('resetCodes')
      .set({ givenByPhone: false })
      .where('workerId', '=', account.id)
      .execute();
    await tx.enqueue(resetMailJob, account.id);
    return account.id;
  });
}

/** Ends every session, and starts one for whoever had the code. */
export async function resetPassword(
  context: Context,
  { email, code, password }: Credentials & { code: string },
  address: string,
) {
  const issued = await throttled(context, { purpose: 'reset', email, address }, async () => {
    const current = await context.db
      .selectFrom('resetCodes')
      .innerJoin('accounts', 'accounts.id', 'resetCodes.workerId')
      .select(['workerId', 'codeHash'])
      .where('email', '=', email)
      .where('expiresAt', '>', context.now)
      .executeTakeFirst();
    return (await verifyPassword(code, current?.codeHash)) ? current : undefined;
  });
  if (!issued) throw wrongCode();

  const passwordHash = await hashNewPassword(password);
  let token = '';
  await write(context, 'password.reset', async (tx) => {
    await lockAccount(tx, issued.workerId);
    const { workerId } = await tx.db
      .deleteFrom('resetCodes')
      .where((row) => row.and(issued))
      .returning('workerId')
      .executeTakeFirstOrThrow(wrongCode);
    await tx.db
      .updateTable('accounts')
      .set({ passwordHash, passwordResetAt: tx.now })
      .where('id', '=', workerId)
      .execute();
    await endSessions(tx, { workerId });
    await forgiveGuesses(tx, { purpose: 'worker sign-in', email, address });
    token = await startWorkerSession(tx, workerId);
    return workerId;
  });
  return { token };
}
