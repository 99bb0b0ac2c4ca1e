import { sql } from 'kysely';
import { z } from 'zod';
import { failed } from '../problem.ts';
import { withinSeconds } from '../time-limit.ts';
import { route } from './route.ts';

export const healthRoute = route({
  method: 'GET',
  url: '/health',
  summary: 'Whether the server and its database answer',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
  async handle({ db }) {
    await sql`select 1`.execute(db);
    return { status: 'ok' as const };
  },
});

const PATIENCE_SECONDS = 2;

export const readinessRoute = route({
  method: 'GET',
  url: '/ready',
  summary: 'Whether the database answers promptly and takes writes',
  access: 'public',
  reply: z.object({ status: z.literal('ready') }),
  async handle({ db }) {
    // After a failover, a server may be left connected to a standby.
    const writable = sql`select 1 where current_setting('transaction_read_only') = 'off'`;
    const answer = await withinSeconds(PATIENCE_SECONDS, writable.execute(db)).catch(() => null);
    if (!answer?.rows.length)
      throw failed({ code: 'unavailable', retryAfterSeconds: PATIENCE_SECONDS });
    return { status: 'ready' as const };
  },
});
