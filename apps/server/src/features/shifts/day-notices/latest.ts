import { DAY_NOTICE_KINDS } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';

export const dayNoticeSchema = z.object({
  kind: z.enum(DAY_NOTICE_KINDS),
  minutes: z.int().nullable(),
  message: z.string().nullable(),
  seen: z.boolean().describe('Whether the office has seen it.'),
});

export const latestDayNoticeOf = (applicationId: Expression<string>) =>
  sql<z.output<typeof dayNoticeSchema> | null>`(
    select json_build_object('kind', kind, 'minutes', minutes, 'message', message, 'seen', seen)
    from day_notices where application_id = ${applicationId} order by id desc limit 1)`;
