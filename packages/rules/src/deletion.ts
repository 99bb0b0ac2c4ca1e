/** What ties a worker to the agency, and so must be settled before the account can go. */
export interface Ties {
  confirmedShifts: number;
  unpaidYen: number;
  pendingPayouts: number;
  pendingExchanges: number;
}

const TIES = ['confirmedShifts', 'unpaidYen', 'pendingPayouts', 'pendingExchanges'] as const;

export const tiesLeft = (ties: Ties): (keyof Ties)[] => TIES.filter((tie) => ties[tie] > 0);
