import { sql } from 'kysely';
import { z } from 'zod';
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
