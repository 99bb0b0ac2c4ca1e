import type { Language } from '@single-shift/rules';
import type { Generated } from 'kysely';
import type { PhonePush } from '../../platform/providers.ts';
import type { Notice } from './notice.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    recipients: {
      workerId: string;
      language: Language;
      prefecture: string | null;
      pushPromo: Generated<boolean>;
      pushShift: Generated<boolean>;
      locationAllowed: Generated<boolean>;
      lastSequence: Generated<number>;
      readSequence: Generated<number>;
    };
    notifications: {
      id: string;
      workerId: string;
      batchId: string;
      sequence: number;
      notice: Notice;
      mailed: Generated<boolean>;
      createdAt: Date;
    };
    deviceTokens: {
      token: string;
      workerId: string;
      sessionId: string;
      registeredAt: Date;
      platform: PhonePush['platform'];
    };
    phonePushes: {
      id: string;
      notificationId: string;
      sessionId: string;
      /** The app shows a `missed` one itself, unless a later try sends it first. */
      state: Generated<'waiting' | 'sent' | 'missed' | 'done'>;
      ticketId: string | null;
      sentAt: Date | null;
      receiptDueAt: Date | null;
    };
    queuedPushes: { workerId: string; notificationId: string };
    outbox: { id: string; recipient: string; subject: string; body: string; createdAt: Date };
  }
}
