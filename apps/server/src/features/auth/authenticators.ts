import { addMs, MINUTE_MS } from '@single-shift/rules';
import type { Selectable } from 'kysely';
import type { Tables } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { refused } from '../../platform/problem.ts';
import type { Vault } from '../../platform/vault.ts';
import type { Tx } from '../../platform/write.ts';
import { hashRecoveryCode, isRecoveryCode, stepOfCode } from './one-time-codes.ts';
import { wrongCode } from './wrong-secret.ts';

const SETUP_LIFETIME_MS = 60 * MINUTE_MS;

type Authenticator = Selectable<Tables['authenticators']>;

// Each of these expects the member of staff to be locked.

export const findAuthenticator = ({ db }: Tx, staffId: string, confirmed = true) =>
  db
    .selectFrom('authenticators')
    .selectAll()
    .where((row) => row.and({ staffId, confirmed }))
    .executeTakeFirst();

export const removeAuthenticators = ({ db }: Tx, which: { staffId: string; confirmed?: boolean }) =>
  db
    .deleteFrom('authenticators')
    .where((row) => row.and(which))
    .execute();

/** One already in use stays so until this one is confirmed. */
export async function draftAuthenticator(
  tx: Tx,
  vault: Vault,
  staffId: string,
  { secret, recoveryCodes }: { secret: string; recoveryCodes: string[] },
): Promise<void> {
  const id = newId();
  await removeAuthenticators(tx, { staffId, confirmed: false });
  await vault.bind(tx.db);
  await tx.db
    .insertInto('authenticators')
    .values({
      id,
      staffId,
      sealedSecret: vault.seal(Buffer.from(secret), id),
      recoveryCodeHashes: recoveryCodes.map(hashRecoveryCode),
      createdAt: tx.now,
    })
    .execute();
}

function afterAppCode(
  { id, sealedSecret, lastStep }: Authenticator,
  code: string,
  vault: Vault,
  now: Date,
) {
  const step = stepOfCode(code, vault.open(sealedSecret, id).toString(), now, lastStep);
  if (step === undefined) throw wrongCode();
  return { lastStep: step };
}

function afterRecoveryCode({ recoveryCodeHashes }: Authenticator, code: string) {
  const spent = hashRecoveryCode(code);
  if (!recoveryCodeHashes.includes(spent)) throw wrongCode();
  return { recoveryCodeHashes: recoveryCodeHashes.filter((hash) => hash !== spent) };
}

export async function confirmDraft(tx: Tx, vault: Vault, staffId: string, code: string) {
  const draft = await findAuthenticator(tx, staffId, false);
  if (!draft || addMs(draft.createdAt, SETUP_LIFETIME_MS) <= tx.now) {
    throw refused({ code: 'setup_expired' });
  }
  await removeAuthenticators(tx, { staffId, confirmed: true });
  await tx.db
    .updateTable('authenticators')
    .set({ ...afterAppCode(draft, code, vault, tx.now), confirmed: true })
    .where('id', '=', draft.id)
    .execute();
}

export async function spendCode(tx: Tx, vault: Vault, authenticator: Authenticator, code: string) {
  const changes = isRecoveryCode(code)
    ? afterRecoveryCode(authenticator, code)
    : afterAppCode(authenticator, code, vault, tx.now);
  await tx.db
    .updateTable('authenticators')
    .set(changes)
    .where('id', '=', authenticator.id)
    .execute();
}
