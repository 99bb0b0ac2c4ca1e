import { sql } from 'kysely';
import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';

export const mailSchema = z
  .object({
    id: z.string(),
    to: z.string(),
    subject: z.string(),
    body: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Mail' });

/** Mail that was on its way while its addressee deleted their account is not kept. */
export async function putInOutbox(
  db: Db,
  { id, to, subject, body, createdAt }: z.output<typeof mailSchema>,
) {
  await sql`insert into outbox (id, recipient, subject, body, created_at)
    select ${id}, email, ${subject}, ${body}, ${createdAt}
    from accounts where email = ${to} for share
    on conflict do nothing`.execute(db);
}

export const readOutbox = (db: Db, request: PageRequest) =>
  readPage(
    db.selectFrom('outbox').select(['id', 'recipient as to', 'subject', 'body', 'createdAt']),
    newestFirst('id'),
    request,
  );
