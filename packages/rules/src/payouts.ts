import type { Refusal } from './refusal.ts';
import { sumOf } from './sum.ts';
import type { IdStatus, PayoutStatus, PayStatus } from './vocabulary.ts';

/** An entry of the ledger that is in no payout, or only in failed ones. */
export interface OpenEntry {
  applicationId: string;
  amountYen: number;
  /** Whether the worker agreed to give it back, if it is negative. */
  consented: boolean;
}

/**
 * A shift's entries are paid together, so a correction nets against what is still unpaid. When
 * they come to less than nothing, the money has already gone out, and it is set off against other
 * wages only with the worker's consent (Labour Standards Act, art. 24).
 */
export function payableEntries<Entry extends OpenEntry>(open: readonly Entry[]): Entry[] {
  const shifts = new Map<string, Entry[]>();
  for (const entry of open) {
    shifts.set(entry.applicationId, [...(shifts.get(entry.applicationId) ?? []), entry]);
  }
  return [...shifts.values()].flatMap((entries) => {
    const yen = sumOf(entries, (entry) => entry.amountYen);
    const isConsented = entries.every((entry) => entry.amountYen >= 0 || entry.consented);
    return yen > 0 || (yen < 0 && isConsented) ? entries : [];
  });
}

export function payStatusOf(shift: {
  openYen: number;
  dailyPayOk: boolean;
  payoutStatuses: readonly PayoutStatus[];
}): PayStatus {
  if (shift.openYen > 0) return shift.dailyPayOk ? 'ready' : 'on_payday';
  if (shift.payoutStatuses.includes('requested')) return 'requested';
  return shift.payoutStatuses.includes('processing') ? 'processing' : 'paid';
}

/** A payout is always positive, before and after what is taken from it. */
export const isPayable = (amounts: { amountYen: number; netYen: number }): boolean =>
  amounts.amountYen > 0 && amounts.netYen > 0;

/** In the order in which a worker can mend them. */
export function sameDayRefusal(worker: {
  idStatus: IdStatus;
  hasBankAccount: boolean;
  hasDispute: boolean;
  requestedToday: boolean;
  amountYen: number;
  netYen: number;
}): Refusal | null {
  if (worker.idStatus !== 'verified') return { code: 'identity_required' };
  if (!worker.hasBankAccount) return { code: 'bank_account_required' };
  if (worker.hasDispute) return { code: 'payout_held', hold: 'dispute' };
  if (worker.requestedToday) return { code: 'already_requested_today' };
  return isPayable(worker) ? null : { code: 'nothing_to_pay' };
}

/** What one shift's open entries show was overpaid, while the worker has not agreed to return it. */
export const awaitingConsentYen = (open: readonly OpenEntry[]): number =>
  payableEntries(open).length > 0 ? 0 : Math.abs(sumOf(open, (entry) => entry.amountYen));
