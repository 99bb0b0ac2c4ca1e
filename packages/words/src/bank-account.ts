import type { AccountType, Language } from '@single-shift/rules';
import { ACCOUNT_TYPE_LABELS } from './pay-labels.ts';

interface Account {
  bankCode: string;
  bankName: string | null;
  branchCode: string;
  branchName: string | null;
  type: AccountType;
  lastDigits: string;
}

/** `三菱ＵＦＪ 本店 普通 ••••321`, with a code where the banks' list has no name. */
export const describeAccount = (account: Account, language: Language): string =>
  [
    account.bankName ?? account.bankCode,
    account.branchName ?? account.branchCode,
    ACCOUNT_TYPE_LABELS[account.type][language],
    account.lastDigits.padStart(7, '•'),
  ].join(' ');
