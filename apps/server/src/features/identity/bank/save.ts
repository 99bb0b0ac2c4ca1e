import { addMs, type BankAccountInput, DAY_MS, isSameHolder } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { invalidField } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { askForPassword, readAccount } from '../../auth/index.ts';
import { notify } from '../../notifications/index.ts';
import { lockWorker } from '../../workers/index.ts';

const DIGITS_SHOWN = 3;

/** Taking over an account starts with a reset and ends with a new bank account. */
const WARY_AFTER_RESET_MS = 7 * DAY_MS;

export async function saveBankAccount(
  context: Context<WorkerActor>,
  { password, number, ...account }: BankAccountInput,
  address: string,
) {
  if (password) await askForPassword(context, password, address);

  return write(context, 'bank_account.save', async (tx) => {
    const { db, now } = tx;
    const { id: workerId, kana } = await lockWorker(tx, context.actor.id);
    const replaced = await db
      .updateTable('bankAccounts')
      .set({ isCurrent: false })
      .where((earlier) => earlier.and({ workerId, isCurrent: true }))
      .returning('id')
      .executeTakeFirst();
    if (replaced && !password) throw invalidField('password', { code: 'required' });

    const { passwordResetAt } = await readAccount(db, workerId);
    const followsReset =
      passwordResetAt !== null && now < addMs(passwordResetAt, WARY_AFTER_RESET_MS);
    const id = newId();
    await context.vault.bind(db);
    await db
      .insertInto('bankAccounts')
      .values({
        id,
        workerId,
        isCurrent: true,
        ...account,
        sealedNumber: context.vault.seal(Buffer.from(number), id),
        lastDigits: number.slice(-DIGITS_SHOWN),
        needsApproval: followsReset || !isSameHolder(account.holderKana, kana),
        createdAt: now,
      })
      .execute();
    if (replaced)
      await notify(tx, workerId, { type: 'bank_account_changed' }, { alsoByMail: true });
    return workerId;
  });
}
