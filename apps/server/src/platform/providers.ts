import type { Readable } from 'node:stream';
import type { AccountType } from '@single-shift/rules';

/** The outside world. None of it is ever called inside a write. */
export interface Providers {
  mailer: Mailer;
  notifier: Notifier;
  files: FileStore;
  /** Null when the office sends transfers through its own bank. */
  payouts: PayoutProvider | null;
}

export interface Mailer {
  /** False when staff read the mail instead of its addressee, so it must carry no secret. */
  readonly reachesAddressee: boolean;
  send(to: string, subject: string, body: string): Promise<void>;
}

export interface Push {
  notificationId: string;
  workerId: string;
  deviceTokens: string[];
  title: string;
  body: string;
  payload: { type: string };
}

export interface Notifier {
  send(pushes: Push[]): Promise<void>;
}

/** Both ends belong to it. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStore {
  /** The file is whole and durable when this resolves. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  get(id: string): Promise<Uint8Array>;
  read(id: string, range: ByteRange): Promise<Readable>;
  /** Deleting what is already gone succeeds. */
  delete(id: string): Promise<void>;
}

export interface Transfer {
  payoutId: string;
  netYen: number;
  account: {
    bankCode: string;
    branchCode: string;
    type: AccountType;
    number: string;
    holderName: string;
  };
}

export type PayoutOutcome = { status: 'paid' } | { status: 'failed'; reason: string };

export interface PayoutProvider {
  readonly name: string;
  /** How long a payout stays requested before the provider takes it. */
  readonly takesAfterMs: number;
  /** However often it is called for one payout, money moves at most once. */
  send(transfer: Transfer): Promise<void>;
  /** Makes sure that no money moves for this payout from now on, and says whether some has. */
  stop(payoutId: string): Promise<{ moneyMoved: boolean }>;
  /** Hands over each new result, and again later if `record` does not resolve. */
  reportResults(
    record: (payoutId: string, outcome: PayoutOutcome) => Promise<unknown>,
  ): Promise<void>;
}
