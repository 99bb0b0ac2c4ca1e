import { APPLICATION_STATUSES, type EndCause, type Terms } from '@single-shift/rules';
import { z } from 'zod';

export const payloadWith = <Shape extends z.ZodRawShape>(more: Shape) =>
  z.discriminatedUnion('type', [
    z
      .object({
        type: z.literal('application_status'),
        applicationId: z.string(),
        status: z.enum(APPLICATION_STATUSES),
      })
      .extend(more),
    z.object({ type: z.literal('posting_changed'), applicationId: z.string() }).extend(more),
  ]);

/** What a push carries: enough for the app to open what it is about, and nothing personal. */
export const payloadSchema = payloadWith({});

type ShiftSummary = Pick<Terms, 'title' | 'venueName' | 'date' | 'startTime' | 'endTime'>;

/** A payload with the facts, as they then stood, that word it in any language. */
export type Notice = z.output<typeof payloadSchema> & {
  postingId: string;
  shift: ShiftSummary;
  cause?: EndCause;
  reason?: string | null;
};
