import { isQuietHour } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Notice } from './notice.ts';

/** For a query over `notifications`. A promotion's text is kept once, however many get it. */
export const wholeNotice = sql<Notice>`notice || coalesce(
  (select jsonb_build_object('text', jsonb_build_object('title', title, 'body', body))
   from promotions where id = (notice ->> 'promotionId')::uuid), '{}')`;

/** For a query over `notifications` and `recipients`: what the toggles and the hour let through. */
export const mayBePushed = (now: Date) =>
  sql<boolean>`case notice ->> 'type'
    when 'promotion' then push_promo and ${!isQuietHour(now)}
    when 'match' then push_shift and ${!isQuietHour(now)}
    else push_shift end`;
