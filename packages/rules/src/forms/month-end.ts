import { z } from 'zod';
import { ACCOUNT_TYPES } from '../bank.ts';
import { PAYOUT_HOLDS } from '../vocabulary.ts';
import { bankCode, bankName, digits } from './bank-account.ts';

export const LINE_ENDS = ['crlf', 'lf', 'none'] as const;

/** The agency's own account, as its bank's contract for bulk transfers gives it. */
export const originatorForm = z.object({
  clientCode: digits(1, 10),
  clientName: bankName(40),
  bankCode,
  branchCode: digits(3),
  type: z.enum(ACCOUNT_TYPES),
  number: digits(1, 7),
  lineEnd: z.enum(LINE_ENDS),
});
export type Originator = z.output<typeof originatorForm>;

/** `2027-01` */
export const yearAndMonth = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/);

export const LEDGER_SEXES = ['female', 'male'] as const;
export type LedgerSex = (typeof LEDGER_SEXES)[number];

export const CLOSE_STATUSES = ['running', 'stopped', 'closed', 'reopened'] as const;
export type CloseStatus = (typeof CLOSE_STATUSES)[number];

export const BANK_FILE_STATUSES = ['building', 'ready', 'settling', 'settled', 'void'] as const;
export type BankFileStatus = (typeof BANK_FILE_STATUSES)[number];

export const LEFT_OVER_REASONS = ['no_account', ...PAYOUT_HOLDS] as const;
export type LeftOverReason = (typeof LEFT_OVER_REASONS)[number];

export const MONTHLY_SHEETS = ['wage-ledger', 'attendance', 'tax', 'venues'] as const;
export type MonthlySheet = (typeof MONTHLY_SHEETS)[number];
