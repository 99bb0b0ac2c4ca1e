import type { Context } from '../../platform/context.ts';
import { failed } from '../../platform/problem.ts';
import { verifyPassword } from '../../platform/secrets.ts';
import { write } from '../../platform/write.ts';
import { findAccount } from './accounts.ts';
import { startStaffSession, startWorkerSession } from './sessions.ts';
import { type Guess, throttled } from './throttle.ts';

export interface Credentials {
  email: string;
  password: string;
}

const wrongCredentials = () => failed({ code: 'invalid_credentials' });

async function checkPassword<Account extends { passwordHash: string | null }>(
  context: Context,
  guess: Guess,
  password: string,
  account: Account | undefined,
): Promise<Account> {
  const known = await throttled(context, guess, async () =>
    (await verifyPassword(password, account?.passwordHash)) ? account : undefined,
  );
  if (!known) throw wrongCredentials();
  return known;
}

export async function signInWorker(
  context: Context,
  { email, password }: Credentials,
  address: string,
) {
  const account = await checkPassword(
    context,
    { purpose: 'worker sign-in', email, address },
    password,
    await findAccount(context.db, email),
  );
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

export async function signInStaff(
  context: Context,
  { email, password }: Credentials,
  address: string,
) {
  const { id, role } = await checkPassword(
    context,
    { purpose: 'staff sign-in', email, address },
    password,
    await context.db
      .selectFrom('staff')
      .select(['id', 'role', 'passwordHash'])
      .where((row) => row.and({ email, disabled: false }))
      .executeTakeFirst(),
  );
  let token = '';
  await write({ ...context, actor: { kind: 'staff', id, role } }, 'session.start', async (tx) => {
    token = await startStaffSession(tx, id);
    return id;
  });
  return { staffId: id, token };
}
