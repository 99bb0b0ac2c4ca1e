import { setTimeout as sleep } from 'node:timers/promises';
import {
  Expo,
  type ExpoClientOptions,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
} from 'expo-server-sdk';
import type { PhonePush, PushFailure, PushService, PushTicket } from '../platform/providers.ts';
import { withinSeconds } from '../platform/time-limit.ts';

/** Expo takes 600 a second from one project. */
const PUSHES_PER_SECOND = 500;
const TIME_LIMIT_SECONDS = 20;

interface RequestError extends Error {
  code?: string;
  /** With `PUSH_TOO_MANY_EXPERIENCE_IDS`, the tokens of each project. */
  details?: Record<string, string[]>;
}

const toMessage = ({ token, title, body, data, ...push }: PhonePush): ExpoPushMessage => ({
  to: token,
  title,
  body,
  data,
  ttl: push.keptSeconds,
  // The app makes this channel before it asks for a token.
  channelId: 'shifts',
  // A repeat replaces the first. Google would keep only four collapse ids for a phone out of reach.
  ...(push.platform === 'ios' ? { collapseId: data.id } : { tag: data.id }),
  ...(push.isUrgent ? { priority: 'high', sound: 'default' } : { priority: 'normal' }),
});

/** Expo quotes the token, with which anyone could push to that phone. */
const reasonFrom = (message: string) => `Expo: ${message.replaceAll(/\[[^\]]*\]/g, '[…]')}`;

function toFailure({ message, details }: ExpoPushErrorReceipt): PushFailure {
  const code = details?.error ?? 'ExpoError';
  if (code === 'DeviceNotRegistered') return { status: 'dead_token' };
  const mayPass = ['MessageRateExceeded', 'ExpoError', 'ProviderError'].includes(code);
  return { status: mayPass ? 'try_later' : 'refused', reason: reasonFrom(`${code}. ${message}`) };
}

export function expoPush(options: Partial<ExpoClientOptions>): PushService {
  const expo = new Expo(options);
  let freeAt = 0;

  async function waitForTurn(count: number): Promise<void> {
    const waitMs = Math.max(0, freeAt - performance.now());
    freeAt = performance.now() + waitMs + (count * 1000) / PUSHES_PER_SECOND;
    await sleep(waitMs);
  }

  async function request(pushes: PhonePush[], tickets: Map<PhonePush, PushTicket>): Promise<void> {
    if (pushes.length === 0) return;
    await waitForTurn(pushes.length);
    try {
      const answers = await withinSeconds(
        TIME_LIMIT_SECONDS,
        expo.sendPushNotificationsAsync(pushes.map(toMessage)),
      );
      for (const [index, push] of pushes.entries()) {
        const answer = answers[index];
        if (answer?.status === 'ok') tickets.set(push, { status: 'taken', ticketId: answer.id });
        else if (answer) tickets.set(push, toFailure(answer));
      }
    } catch (error) {
      const { code, details = {}, message } = error as RequestError;
      const [tokens = []] = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details) : [];
      const { first, rest } = Object.groupBy(pushes, ({ token }) =>
        tokens.includes(token) ? 'first' : 'rest',
      );
      // One token of another app fails the whole request, and must not silence everyone else.
      if (first && rest) for (const part of [first, rest]) await request(part, tickets);
      else
        for (const push of pushes)
          tickets.set(push, { status: 'try_later', reason: reasonFrom(message) });
    }
  }

  return {
    batchSize: Expo.pushNotificationChunkSizeLimit,
    async send(pushes) {
      const tickets = new Map<PhonePush, PushTicket>();
      await request(
        pushes.filter(({ token }) => Expo.isExpoPushToken(token)),
        tickets,
      );
      return pushes.map((push) => ({
        push,
        outcome: tickets.get(push) ?? { status: 'dead_token' },
      }));
    },
    async readReceipts(ticketIds) {
      const receipts = await withinSeconds(
        TIME_LIMIT_SECONDS,
        expo.getPushNotificationReceiptsAsync(ticketIds),
      );
      return new Map(
        Object.entries(receipts).map(([id, receipt]) => [
          id,
          receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt),
        ]),
      );
    },
  };
}
