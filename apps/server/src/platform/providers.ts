import type { Readable } from 'node:stream';
import type { AccountType } from '@single-shift/rules';

/** The outside world. None of it is ever called inside a write. */
export interface Providers {
  mailer: Mailer;
  notifier: Notifier;
  /** Null when every app collects its pushes from the notifier. */
  pushService: PushService | null;
  files: FileStore;
  /** Null when the office sends transfers through its own bank. */
  payouts: PayoutProvider | null;
}

export interface Mailer {
  /** False when staff read the mail instead of its addressee, so it must carry no secret. */
  readonly reachesAddressee: boolean;
  /** A mail that is sent again, after a crash, has the same id. */
  send(to: string, subject: string, body: string, mailId: string): Promise<void>;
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

export interface PhonePush {
  id: string;
  token: string;
  platform: 'ios' | 'android' | null;
  title: string;
  body: string;
  /** The payload, with the id of its notification. */
  data: { id: string; type: string };
  isUrgent: boolean;
  /** How long it may wait for a phone that is out of reach. */
  keptSeconds: number;
}

export type PushFailure =
  | { status: 'dead_token' }
  | { status: 'try_later'; reason: string }
  | { status: 'refused'; reason: string };
export type PushTicket = { status: 'taken'; ticketId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

/** Reaches a phone whose app is closed. */
export interface PushService {
  /** The most that `send` takes at once. */
  readonly batchSize: number;
  send(pushes: PhonePush[]): Promise<{ push: PhonePush; outcome: PushTicket }[]>;
  /** Leaves out a ticket whose receipt is not ready, or no longer kept. */
  readReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}

/** Both ends belong to it. */
export interface ByteRange {
  start: number;
  end: number;
}

export class MissingFile extends Error {}

export interface FileStore {
  /** The file is whole and durable when this resolves. */
  put(id: string, bytes: Uint8Array): Promise<void>;
  /** Throws `MissingFile` if the store answers that it has no such file. */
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
