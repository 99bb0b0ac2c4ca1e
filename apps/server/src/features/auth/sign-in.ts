import type { Context, WorkerActor } from '../../platform/context.ts';
import { verifyPassword } from '../../platform/secrets.ts';
import { type Tx, write } from '../../platform/write.ts';
import { findAccount, readAccount } from './accounts.ts';
import { startWorkerSession } from './sessions.ts';
import { type Guess, throttled } from './throttle.ts';
import { wrongCredentials, wrongPassword } from './wrong-secret.ts';

export interface Credentials {
  email: string;
  password: string;
}

export const withPassword = <Account extends { id: string; passwordHash: string | null }>(
  context: Context,
  guess: Guess,
  password: string,
  account: Account | undefined,
) =>
  throttled(context, { ...guess, accountId: account?.id }, async () =>
    (await verifyPassword(password, account?.passwordHash)) ? account : undefined,
  );

async function workerWithPassword(
  context: Context,
  { email, password }: Credentials,
  address: string,
) {
  const account = await findAccount(context.db, email);
  return withPassword(context, { purpose: 'worker sign-in', email, address }, password, account);
}

/** For a step that a stolen phone alone must not be enough for. Guesses count as sign-ins. */
export async function askForPassword(
  context: Context<WorkerActor>,
  password: string,
  address: string,
) {
  const { email } = await readAccount(context.db, context.actor.id);
  const account = await workerWithPassword(context, { email, password }, address);
  if (!account) throw wrongPassword();
  return account;
}

/** Locks the account that `askForPassword` gave. A reset that has run since the check stands. */
export const lockIfSamePassword = ({ db }: Tx, account: { id: string; passwordHash: string }) =>
  db
    .selectFrom('accounts')
    .select('email')
    .where((row) => row.and(account))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(wrongPassword);

export async function signInWorker(context: Context, credentials: Credentials, address: string) {
  const account = await workerWithPassword(context, credentials, address);
  if (!account) throw wrongCredentials();

  let token = '';
  await write(context, 'session.start', async (tx) => {
    // A reset that ran while the password was being checked must end this session too.
    await tx.db
      .selectFrom('accounts')
      .select('id')
      .where((row) => row.and(account))
      .forShare()
      .executeTakeFirstOrThrow(wrongCredentials);
    token = await startWorkerSession(tx, account.id);
    return account.id;
  });
  return { token };
}
