import { sql } from 'kysely';
import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';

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
  { to, subject, body, createdAt }: Omit<z.output<typeof mailSchema>, 'id'>,
) {
  await sql`insert into outbox (id, recipient, subject, body, created_at)
    select ${newId()}, email, ${subject}, ${body}, ${createdAt}
    from accounts where email = ${to} for share`.execute(db);
}

export const readOutbox = (db: Db, request: PageRequest) =>
  readPage(
    db.selectFrom('outbox').select(['id', 'recipient as to', 'subject', 'body', 'createdAt']),
    newestFirst('id'),
    request,
  );
