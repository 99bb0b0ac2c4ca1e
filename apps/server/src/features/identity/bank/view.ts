import { ACCOUNT_TYPES, toBankName } from '@single-shift/rules';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db, Tables } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import type { Vault } from '../../../platform/vault.ts';
import { namesOf } from './directory.ts';

export const bankAccountSchema = z
  .object({
    bankCode: z.string(),
    bankName: z.string().nullable().describe("Null for a code that the banks' list lacks."),
    branchCode: z.string(),
    branchName: z.string().nullable(),
    type: z.enum(ACCOUNT_TYPES),
    lastDigits: z.string(),
    holderKana: z.string(),
    holderName: z.string().describe('As the bank sees it.'),
    needsApproval: z.boolean().describe('Staff must approve it before money is sent there.'),
  })
  .meta({ id: 'BankAccount' });

const toBankAccount = (row: Selectable<Tables['bankAccounts']>) => ({
  ...row,
  ...namesOf(row),
  holderName: toBankName(row.holderKana) ?? row.holderKana,
});

const selectAccounts = (db: Db) => db.selectFrom('bankAccounts').selectAll();

export async function currentBankAccount(db: Db, workerId: string) {
  const row = await selectAccounts(db)
    .where((account) => account.and({ workerId, isCurrent: true }))
    .executeTakeFirst();
  return row ? toBankAccount(row) : null;
}

export const readBankAccounts = async (db: Db, ids: string[]) =>
  (await selectAccounts(db).where(isAnyOf('id', ids)).execute()).map(toBankAccount);

/** With its whole number, which only a transfer needs. */
export const unsealed = (vault: Vault, row: Selectable<Tables['bankAccounts']>) => ({
  ...toBankAccount(row),
  number: vault.open(row.sealedNumber, row.id).toString(),
});

export const unsealBankAccount = async ({ db, vault }: Context, id: string) =>
  unsealed(vault, await selectAccounts(db).where('id', '=', id).executeTakeFirstOrThrow(notFound));
