import { APPLICATION_STATUSES, CATEGORIES, type EndCause, type Terms } from '@single-shift/rules';
import { z } from 'zod';

export const payloadWith = <Shape extends z.ZodRawShape>(more: Shape) =>
  z.discriminatedUnion('type', [
    z
      .object({
        type: z.literal('application_status'),
        applicationId: z.string(),
        status: z.enum(APPLICATION_STATUSES),
        postingId: z.string().optional(),
      })
      .extend(more),
    z
      .object({
        type: z.enum([
          'posting_changed',
          'record_reversed',
          'pay_corrected',
          'reconfirm',
          'message',
          'dispute_refused',
        ]),
        applicationId: z.string(),
        postingId: z.string().optional(),
      })
      .extend(more),
    z.object({ type: z.literal('suspension'), until: z.string().nullable() }).extend(more),
    z
      .object({
        type: z.literal('offer'),
        postingId: z.string(),
        expiresAt: z.string().nullable().describe('Null once it has lapsed.'),
      })
      .extend(more),
    z.object({ type: z.literal('match'), postingIds: z.array(z.string()) }).extend(more),
    z.object({ type: z.literal('card_expiring'), expiresOn: z.string() }).extend(more),
    z.object({ type: z.literal('training_cancelled'), sessionId: z.string() }).extend(more),
    z
      .object({ type: z.literal('identity_status'), status: z.enum(['verified', 'rejected']) })
      .extend(more),
    z
      .object({ type: z.enum(['bank_account_changed', 'bank_account_needed', 'password_changed']) })
      .extend(more),
    z
      .object({
        type: z.literal('exchange_status'),
        exchangeId: z.string(),
        status: z.enum(['fulfilled', 'failed']),
      })
      .extend(more),
    z
      .object({
        type: z.literal('promotion'),
        promotionId: z.string(),
        prefecture: z.string().nullable(),
        category: z.enum(CATEGORIES).nullable(),
      })
      .extend(more),
    z
      .object({
        type: z.literal('payout_status'),
        payoutId: z.string(),
        status: z.enum(['paid', 'failed']),
      })
      .extend(more),
  ]);

/** What a push carries: enough for the app to open what it is about, and nothing personal. */
export const payloadSchema = payloadWith({});

/** A payload with the facts, as they then stood, that word it in any language. */
export type Notice = z.output<typeof payloadSchema> & {
  shift?: Pick<Terms, 'title' | 'venueName' | 'date' | 'startTime' | 'endTime'>;
  session?: { startsAt: string; place: string };
  receipt?: { amountYen: number; taxYen: number; feeYen: number; netYen: number };
  differenceYen?: number;
  compensationYen?: number;
  needsAcceptance?: boolean;
  /** Staff's own words, which stand in every language. */
  text?: { title: string; body: string };
  cause?: EndCause;
  reason?: string | null;
};
