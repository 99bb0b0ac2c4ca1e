import { type AccountType, type Day, type Originator, toBankName } from '@single-shift/rules';
import { readingsOf } from '../../identity/index.ts';

// The Japanese Bankers Association's 総合振込 records: 120 characters of one byte each.

const RECORD_BYTES = 120;
const BULK_TRANSFER = '21';
const ACCOUNT_TYPE_CODES = { ordinary: '1', current: '2' };

interface Account {
  bankCode: string;
  branchCode: string;
  type: AccountType;
  number: string;
}

/** Money and names are never cut short, so a value that does not fit stops the file. */
function fitted(value: string, bytes: number): string {
  if (value.length > bytes) throw new Error(`A value is longer than its field of ${bytes} bytes`);
  return value;
}

const digits = (value: string | number, bytes: number) =>
  fitted(String(value), bytes).padStart(bytes, '0');
const letters = (value: string, bytes: number) => fitted(value, bytes).padEnd(bytes);
const record = (...fields: string[]) => letters(fields.join(''), RECORD_BYTES);

/** Banks go by the codes. The names beside them are a courtesy, and may be cut or blank. */
function bankAndBranch(account: Account): string {
  const [bank, branch] = readingsOf(account).map((kana) =>
    letters((toBankName(kana) ?? '').slice(0, 15), 15),
  );
  return digits(account.bankCode, 4) + bank + digits(account.branchCode, 3) + branch;
}

const typeAndNumber = ({ type, number }: Account) => ACCOUNT_TYPE_CODES[type] + digits(number, 7);

export const headerRecord = (originator: Originator, transferOn: Day) =>
  record(
    `1${BULK_TRANSFER}0`,
    digits(originator.clientCode, 10),
    letters(toBankName(originator.clientName) ?? '', 40),
    transferOn.slice(5).replace('-', ''),
    bankAndBranch(originator),
    typeAndNumber(originator),
  );

export function dataRecord(account: Account & { holderName: string }, netYen: number): string {
  const [clearingHouse, isNewCode, customerCodes, byWire] = [digits(0, 4), '0', digits(0, 20), '7'];
  return record(
    '2',
    bankAndBranch(account),
    clearingHouse,
    typeAndNumber(account),
    letters(account.holderName, 30),
    digits(netYen, 10),
    isNewCode,
    customerCodes,
    byWire,
  );
}

export const closingRecords = (count: number, totalYen: number) => [
  record('8', digits(count, 6), digits(totalYen, 12)),
  record('9'),
];
