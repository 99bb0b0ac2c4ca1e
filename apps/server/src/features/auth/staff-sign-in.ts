import type { Context } from '../../platform/context.ts';
import { failed } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import {
  confirmDraft,
  draftAuthenticator,
  findAuthenticator,
  spendCode,
} from './authenticators.ts';
import { isRecoveryCode, newRecoveryCodes, newTotpSecret } from './one-time-codes.ts';
import { endSessions, startStaffSession } from './sessions.ts';
import { type Credentials, withPassword } from './sign-in.ts';
import { throttledCode } from './throttle.ts';
import { wrongCredentials } from './wrong-secret.ts';

// No session exists until every factor is proved, so each step is sent the password again.

type Proof = Credentials & { code?: string };

export const staffWithPassword = async (
  context: Context,
  { email, password }: Credentials,
  address: string,
) =>
  withPassword(
    context,
    { purpose: 'staff sign-in', email, address },
    password,
    await context.db
      .selectFrom('staff')
      .select(['id', 'role', 'passwordHash', 'disabled'])
      .where((row) => row.and({ email, disabled: false }))
      .executeTakeFirst(),
  );

/** Runs `effect` as the member of staff whose password this is. It must judge the code itself. */
async function writeAsOwner(
  context: Context,
  { proof, address }: { proof: Proof; address: string },
  action: string,
  effect: (tx: Tx, staffId: string) => Promise<void>,
): Promise<string> {
  const staff = await staffWithPassword(context, proof, address);
  if (!staff) throw wrongCredentials();

  const { id, role } = staff;
  const attempt = () =>
    write({ ...context, actor: { kind: 'staff', id, role } }, action, async (tx) => {
      // An admin may have shut them out while the password was being checked.
      await tx.db
        .selectFrom('staff')
        .select('id')
        .where((row) => row.and(staff))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(wrongCredentials);
      await effect(tx, id);
      return id;
    });
  return proof.code ? throttledCode(context, staff, address, attempt) : attempt();
}

/** Spends a code of their authenticator, and says whether they have one. */
async function askForCode({ vault }: Context, tx: Tx, staffId: string, code?: string) {
  const authenticator = await findAuthenticator(tx, staffId);
  if (!authenticator) return false;
  if (!code) throw failed({ code: 'code_required' });
  await spendCode(tx, vault, authenticator, code);
  return true;
}

export async function signInStaff(context: Context, proof: Proof, address: string) {
  const action = isRecoveryCode(proof.code ?? '') ? 'session.recover' : 'session.start';
  let token = '';
  const staffId = await writeAsOwner(context, { proof, address }, action, async (tx, id) => {
    const hasAuthenticator = await askForCode(context, tx, id, proof.code);
    if (!hasAuthenticator && context.config.requiresAuthenticator) {
      throw failed({ code: 'authenticator_required' });
    }
    token = await startStaffSession(tx, id);
  });
  return { staffId, token };
}

/** Replacing an authenticator takes a code of the old one. */
export async function startAuthenticatorSetup(context: Context, proof: Proof, address: string) {
  const setup = { ...newTotpSecret(proof.email), recoveryCodes: newRecoveryCodes() };
  await writeAsOwner(context, { proof, address }, 'authenticator.start', async (tx, id) => {
    await askForCode(context, tx, id, proof.code);
    await draftAuthenticator(tx, context.vault, id, setup);
  });
  return setup;
}

/** Ends every earlier session, and starts one for whoever had the code. */
export async function confirmAuthenticator(
  context: Context,
  proof: Required<Proof>,
  address: string,
) {
  let token = '';
  const staffId = await writeAsOwner(
    context,
    { proof, address },
    'authenticator.confirm',
    async (tx, id) => {
      await confirmDraft(tx, context.vault, id, proof.code);
      await endSessions(tx, { staffId: id });
      token = await startStaffSession(tx, id);
    },
  );
  return { staffId, token };
}
